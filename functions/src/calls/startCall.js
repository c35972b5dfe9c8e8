import { CALL_KINDS, RING_TIMEOUT_MS } from '@toran/domain/calls';
import { getPeerId } from '@toran/domain/pairId';
import { documentIdSchema } from '@toran/domain/schemas';
import { DAY_MS, HOUR_MS } from '@toran/domain/time';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { OperationError } from '../core/OperationError.js';
import { readCallableParticipantIds } from './callPermission.js';
import { createLiveCallsQuery, finishCall, isCallExpired, parseCall } from './callStore.js';
import { createIceServers } from './turnCredentials.js';

const CALL_RETENTION_MS = 30 * DAY_MS;

function createCallRecord({ clock, userId }, { conversationId, participantIds, kind, isBusy }) {
  const startedAt = clock.getTime();
  return {
    conversationId,
    participantIds,
    callerId: userId,
    calleeId: getPeerId(participantIds, userId),
    kind,
    state: 'ringing',
    isLive: true,
    isBusy,
    startedAt,
    answeredAt: null,
    refreshedAt: null,
    endedAt: null,
    durationSeconds: 0,
    expiresAt: startedAt + RING_TIMEOUT_MS,
    deleteAt: new Date(startedAt + CALL_RETENTION_MS),
  };
}

async function createCall(transaction, context, { callId, conversationId, kind }) {
  const { db, userId } = context;
  const participantIds = await readCallableParticipantIds(transaction, context, conversationId);
  const ref = db.doc(`calls/${callId}`);
  const existingCall = (await transaction.get(ref)).data();
  if (existingCall?.callerId === userId) return;

  const { docs } = await transaction.get(createLiveCallsQuery(context, participantIds));
  const liveCalls = docs.map(parseCall);
  const currentCalls = liveCalls.filter(call => !isCallExpired(context, call));
  if (existingCall || currentCalls.some(call => call.participantIds.includes(userId))) {
    throw new OperationError('CALL_IN_PROGRESS', `userId=${userId} or callId=${callId} is in use`);
  }

  liveCalls
    .filter(call => !currentCalls.includes(call))
    .forEach(call => finishCall(transaction, context, call));

  const isBusy = currentCalls.length > 0;
  const record = createCallRecord(context, { conversationId, participantIds, kind, isBusy });
  transaction.create(ref, record);
  if (isBusy) finishCall(transaction, context, { ...record, ref });
}

/** The app generates `callId`, which makes a retry idempotent. */
export const startCall = {
  accessLevel: ACCESS_LEVEL.VERIFIED,
  inputSchema: z.strictObject({
    callId: documentIdSchema,
    conversationId: documentIdSchema,
    kind: z.enum(CALL_KINDS),
  }),
  rateLimits: [{ name: 'startCall', limit: 30, windowMs: HOUR_MS }],

  async handleRequest(input, context) {
    if (context.config.turnUrls.length === 0) {
      throw new OperationError('CALLS_UNAVAILABLE', 'TURN_URLS is not configured');
    }
    await context.db.runTransaction(transaction => createCall(transaction, context, input));
    return { iceServers: createIceServers(context, input.callId) };
  },
};
