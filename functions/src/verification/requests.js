import { FieldValue } from 'firebase-admin/firestore';

import { scheduleImageDeletion } from './imageStore.js';
import { changePendingCount } from './queueCounters.js';

export function getRequestRef({ db }, requestId) {
  return db.doc(`verificationRequests/${requestId}`);
}

export function getPendingRequestsQuery({ db }) {
  return db.collection('verificationRequests').where('status', '==', 'pending');
}

/** Returns the request as of `transaction`, or null. */
export async function readRequest(transaction, context, requestId) {
  const snapshot = await transaction.get(getRequestRef(context, requestId));
  return snapshot.exists ? { id: requestId, ...snapshot.data() } : null;
}

export async function loadRequests(context, requestIds) {
  if (requestIds.length === 0) return [];
  const snapshots = await context.db.getAll(...requestIds.map(id => getRequestRef(context, id)));
  return snapshots
    .filter(snapshot => snapshot.exists)
    .map(snapshot => ({ id: snapshot.id, ...snapshot.data() }));
}

/**
 * Takes a pending request out of the queue. Its images become undecryptable with the commit; the
 * caller then removes the objects with `deleteImages`, and a job does so if that fails.
 */
export function closeRequest(transaction, context, request, changes) {
  transaction.update(getRequestRef(context, request.id), {
    ...changes,
    imageKey: FieldValue.delete(),
    lease: null,
  });
  scheduleImageDeletion(transaction, context, { imageId: request.imageId, delayMs: 0 });
  changePendingCount(transaction, context, -1);
}

/** The fields of a request that both its owner and moderators may see. */
export function projectRequest({ documentType, status, reason, note, submittedAt, reviewedAt }) {
  return { documentType, status, reason, note, submittedAt, reviewedAt };
}
