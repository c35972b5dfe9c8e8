import { setTimeout as delay } from 'node:timers/promises';

import { writePeerSignal } from '../fixtures/calls.js';

const ANSWER_DELAY_MS = 10_000;

async function answerIfStillRinging(backend, callId) {
  await delay(ANSWER_DELAY_MS);
  const call = await backend.getDocument(`calls/${callId}`);
  if (call?.state !== 'ringing') return;

  const callee = { userId: call.calleeId };
  await backend.callOperation(callee, 'acceptCall', { callId });
  await writePeerSignal(backend, callId, callee, { isCameraOn: call.kind === 'video' });
}

/** Answers calls on behalf of sample members, so that one person can try a whole call. */
export function answerRingingCalls(backend) {
  const ringingCalls = backend.db.collection('calls').where('state', '==', 'ringing');
  return ringingCalls.onSnapshot(snapshot => {
    snapshot
      .docChanges()
      .filter(change => change.type === 'added')
      .forEach(change => answerIfStillRinging(backend, change.doc.id).catch(console.error));
  });
}
