import { MAX_ATTEMPT_COUNT } from '@toran/domain/verification';

// Bounds the attempts that a reviewer sees, and the size of the document.
const MAX_HISTORY_LENGTH = 10;

const INITIAL_STATE = {
  attemptCount: 0,
  attemptLimit: MAX_ATTEMPT_COUNT,
  // Newest first; the first is the pending request while `profile.verification` is 'pending'.
  requestIds: [],
  // { requestId, code, expiresAt }
  pose: null,
  // { reason, note } of the latest rejection or revocation
  rejection: null,
};

export function getStateRef({ db }, userId) {
  return db.doc(`verificationStates/${userId}`);
}

/** Returns the server-only verification state of `userId` as of `transaction`. */
export async function readState(transaction, context, userId) {
  const snapshot = await transaction.get(getStateRef(context, userId));
  return { ...INITIAL_STATE, ...snapshot.data() };
}

export async function loadState(context, userId) {
  const snapshot = await getStateRef(context, userId).get();
  return { ...INITIAL_STATE, ...snapshot.data() };
}

export function writeState(transaction, context, userId, changes) {
  transaction.set(getStateRef(context, userId), changes, { merge: true });
}

export function getRemainingAttemptCount(state) {
  return state.attemptLimit - state.attemptCount;
}

export function prependRequestId(state, requestId) {
  return [requestId, ...state.requestIds].slice(0, MAX_HISTORY_LENGTH);
}
