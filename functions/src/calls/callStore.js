import { SECOND_MS } from '@toran/domain/time';
import { FieldValue } from 'firebase-admin/firestore';

import { OperationError } from '../core/OperationError.js';

export function parseCall(snapshot) {
  return { ...snapshot.data(), id: snapshot.id, ref: snapshot.ref };
}

/** Returns the call, or throws the same error whether it is missing or belongs to other users. */
export async function readOwnCall(transaction, { db, userId }, callId) {
  const snapshot = await transaction.get(db.doc(`calls/${callId}`));
  if (!snapshot.get('participantIds')?.includes(userId)) {
    throw new OperationError('CALL_ENDED', `callId=${callId} has no participant userId=${userId}`);
  }
  return parseCall(snapshot);
}

export function createLiveCallsQuery({ db }, userIds) {
  return db
    .collection('calls')
    .where('participantIds', 'array-contains-any', userIds)
    .where('isLive', '==', true);
}

export function isCallExpired({ clock }, call) {
  return clock.getTime() >= call.expiresAt;
}

export function deleteSignals(writer, call) {
  call.participantIds.forEach(userId => writer.delete(call.ref.collection('signals').doc(userId)));
}

function getFinalState(call, isDeclined) {
  if (call.state === 'active') return 'ended';
  return isDeclined ? 'declined' : 'missed';
}

/** Ends a live call, adds its row to the conversation, and returns its final state. */
export function finishCall(transaction, context, call, { isDeclined = false } = {}) {
  const { db, clock } = context;
  const isExpired = isCallExpired(context, call);
  const state = getFinalState(call, isDeclined && !isExpired);
  // After a lease expires, the last refresh is the last time at which the call is known to be live.
  const endedAt = isExpired ? (call.refreshedAt ?? call.expiresAt) : clock.getTime();
  const durationSeconds =
    state === 'ended' ? Math.round((endedAt - call.answeredAt) / SECOND_MS) : 0;

  transaction.update(call.ref, { state, isLive: false, endedAt, durationSeconds });
  deleteSignals(transaction, call);
  transaction.create(db.collection(`conversations/${call.conversationId}/messages`).doc(), {
    kind: 'call',
    senderId: call.callerId,
    callKind: call.kind,
    callState: state,
    durationSeconds,
    body: '',
    sentAt: FieldValue.serverTimestamp(),
  });
  return state;
}

/** Ends the calls that `query` selects; it must select only live calls. */
export function finishCalls(context, query) {
  return context.db.runTransaction(async transaction => {
    const { docs } = await transaction.get(query);
    docs.forEach(snapshot => finishCall(transaction, context, parseCall(snapshot)));
  });
}
