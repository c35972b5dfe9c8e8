import { createDevConfig } from '@toran/dev/backend/devConfig';
import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  createCallPair,
  makeMemberBusy,
  startActiveCall,
  startCall,
  TURN_CONFIG,
} from '@toran/dev/fixtures/calls';
import { describe, expect, test } from 'vitest';

import { createIceServers } from './turnCredentials.js';

const backend = useTestBackend({ config: createDevConfig(TURN_CONFIG) });
const backendWithoutTurn = useTestBackend();

function getCall(callId) {
  return backend.getDocument(`calls/${callId}`);
}

function listCallRows({ conversationId }) {
  return backend.listDocuments(`conversations/${conversationId}/messages`);
}

describe('startCall', () => {
  test('rings the other participant', async () => {
    const pair = await createCallPair(backend);

    const callId = await startCall(backend, pair, 'video');

    expect(await getCall(callId)).toMatchObject({
      state: 'ringing',
      kind: 'video',
      calleeId: pair.callee.userId,
    });
  });

  test('creates one call when the request is retried', async () => {
    const { caller, conversationId } = await createCallPair(backend);
    const input = { callId: 'retried', conversationId, kind: 'voice' };

    await backend.callOperation(caller, 'startCall', input);
    await backend.callOperation(caller, 'startCall', input);

    expect(await backend.listDocuments('calls', { conversationId })).toHaveLength(1);
  });

  test('creates one call when both participants call at once', async () => {
    const { caller, callee, conversationId } = await createCallPair(backend);

    const results = await Promise.allSettled([
      startCall(backend, { caller, conversationId }),
      startCall(backend, { caller: callee, conversationId }),
    ]);

    expect(results.map(result => result.reason?.code ?? 'started').sort()).toEqual([
      'CALL_IN_PROGRESS',
      'started',
    ]);
  });

  test('records a busy, missed call when the callee is in another call', async () => {
    const pair = await createCallPair(backend);
    await makeMemberBusy(backend, pair.callee);

    const callId = await startCall(backend, pair);

    expect(await getCall(callId)).toMatchObject({ state: 'missed', isBusy: true, isLive: false });
  });

  test('replaces a call whose lease has expired', async () => {
    const pair = await createCallPair(backend);
    const expiredCallId = await startActiveCall(backend, pair);
    backend.clock.advanceTime(90_000);

    const callId = await startCall(backend, pair);

    expect([(await getCall(expiredCallId)).state, (await getCall(callId)).state]).toEqual([
      'ended',
      'ringing',
    ]);
  });

  test('refuses a member outside the conversation', async () => {
    const { conversationId } = await createCallPair(backend);
    const caller = await backend.createMember();

    await expect(startCall(backend, { caller, conversationId })).rejects.toMatchObject({
      code: 'CALL_NOT_ALLOWED',
    });
  });

  test.each([{ status: 'suspended' }, { verification: 'none' }])(
    'refuses a callee with %o',
    async callee => {
      const pair = await createCallPair(backend, { callee });

      await expect(startCall(backend, pair)).rejects.toMatchObject({ code: 'CALL_NOT_ALLOWED' });
    }
  );

  test.each(['blockMember', 'unmatchMember'])(
    'refuses B calling A after A uses %s',
    async operationName => {
      const pair = await createCallPair(backend);
      await backend.callOperation(pair.callee, operationName, { userId: pair.caller.userId });

      await expect(startCall(backend, pair)).rejects.toMatchObject({ code: 'CALL_NOT_ALLOWED' });
    }
  );

  test('reports that calls are unavailable when no TURN server is configured', async () => {
    const pair = await createCallPair(backendWithoutTurn);

    await expect(startCall(backendWithoutTurn, pair)).rejects.toMatchObject({
      code: 'CALLS_UNAVAILABLE',
    });
  });
});

describe('acceptCall', () => {
  test('activates the call and returns the TURN server', async () => {
    const pair = await createCallPair(backend);
    const callId = await startCall(backend, pair);

    const { iceServers } = await backend.callOperation(pair.callee, 'acceptCall', { callId });

    expect((await getCall(callId)).state).toBe('active');
    expect(iceServers[0].urls).toEqual(['turn:turn.toran.test:3478']);
  });

  test('refuses the caller', async () => {
    const pair = await createCallPair(backend);
    const callId = await startCall(backend, pair);

    await expect(
      backend.callOperation(pair.caller, 'acceptCall', { callId })
    ).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test('refuses after 45 seconds of ringing', async () => {
    const pair = await createCallPair(backend);
    const callId = await startCall(backend, pair);
    backend.clock.advanceTime(45_000);

    await expect(
      backend.callOperation(pair.callee, 'acceptCall', { callId })
    ).rejects.toMatchObject({ code: 'CALL_ENDED' });
  });
});

describe('endCall', () => {
  test.each([
    ['caller', 'missed'],
    ['callee', 'declined'],
  ])('by the %s while ringing leaves a %s row', async (side, expectedState) => {
    const pair = await createCallPair(backend);
    const callId = await startCall(backend, pair);

    await backend.callOperation(pair[side], 'endCall', { callId });

    expect(await listCallRows(pair)).toMatchObject([
      { kind: 'call', callState: expectedState, senderId: pair.caller.userId },
    ]);
  });

  test('by both participants leaves one row with the duration', async () => {
    const pair = await createCallPair(backend);
    const callId = await startActiveCall(backend, pair);
    backend.clock.advanceTime(60_000);

    await backend.callOperation(pair.caller, 'endCall', { callId });
    await backend.callOperation(pair.callee, 'endCall', { callId });

    const rows = await listCallRows(pair);
    expect(rows.map(row => [row.callState, Math.floor(row.durationSeconds / 60)])).toEqual([
      ['ended', 1],
    ]);
  });

  test('deletes the signalling documents', async () => {
    const pair = await createCallPair(backend);
    const callId = await startActiveCall(backend, pair);
    await backend.db.doc(`calls/${callId}/signals/${pair.callee.userId}`).set({ sdp: 'v=0' });

    await backend.callOperation(pair.caller, 'endCall', { callId });

    expect(await backend.listDocuments(`calls/${callId}/signals`)).toEqual([]);
  });

  test('refuses a member outside the call', async () => {
    const callId = await startCall(backend, await createCallPair(backend));
    const outsider = await backend.createMember();

    await expect(backend.callOperation(outsider, 'endCall', { callId })).rejects.toMatchObject({
      code: 'CALL_ENDED',
    });
  });
});

describe('expiry', () => {
  test('refreshCall keeps an active call live beyond its first lease', async () => {
    const pair = await createCallPair(backend);
    const callId = await startActiveCall(backend, pair);
    backend.clock.advanceTime(60_000);
    await backend.callOperation(pair.caller, 'refreshCall', { callId });
    backend.clock.advanceTime(60_000);

    await backend.runJob('expireCalls');

    expect((await getCall(callId)).state).toBe('active');
  });

  test('refreshCall marks an unanswered call as missed after 45 seconds', async () => {
    const pair = await createCallPair(backend);
    const callId = await startCall(backend, pair);
    backend.clock.advanceTime(45_000);

    expect(await backend.callOperation(pair.callee, 'refreshCall', { callId })).toEqual({
      remainingMs: 0,
    });
    expect((await getCall(callId)).state).toBe('missed');
  });

  test('the job ends an abandoned call at its last refresh', async () => {
    const callId = await startActiveCall(backend, await createCallPair(backend));
    backend.clock.advanceTime(300_000);

    await backend.runJob('expireCalls');

    expect(await getCall(callId)).toMatchObject({ state: 'ended', durationSeconds: 0 });
  });
});

describe('account events', () => {
  test.each(['blockMember', 'unmatchMember'])('%s ends an active call', async operationName => {
    const pair = await createCallPair(backend);
    const callId = await startActiveCall(backend, pair);

    await backend.callOperation(pair.callee, operationName, { userId: pair.caller.userId });

    expect((await getCall(callId)).state).toBe('ended');
  });

  test.each([
    [{ status: 'suspended' }, 'ended'],
    [{ verification: 'rejected' }, 'ended'],
    [{ isPaused: true }, 'active'],
  ])('the profile change %o leaves the call %s', async (changes, expectedState) => {
    const pair = await createCallPair(backend);
    const callId = await startActiveCall(backend, pair);

    await backend.updateMember(pair.callee, changes);

    expect((await getCall(callId)).state).toBe(expectedState);
  });

  test('the export lists the calls of the user', async () => {
    const pair = await createCallPair(backend);
    await startCall(backend, pair, 'video');

    const { calls } = await backend.lifecycle.exportAccountData(backend.context, pair.callee);

    expect(calls).toMatchObject([{ direction: 'incoming', kind: 'video', state: 'ringing' }]);
  });

  test('deletion removes the calls of the user and their signalling', async () => {
    const pair = await createCallPair(backend);
    const callId = await startActiveCall(backend, pair);
    await backend.db.doc(`calls/${callId}/signals/${pair.callee.userId}`).set({ sdp: 'v=0' });

    await backend.lifecycle.deleteAccountData(backend.context, pair.callee);

    expect(await getCall(callId)).toBeNull();
    expect(await backend.listDocuments(`calls/${callId}/signals`)).toEqual([]);
  });
});

test('TURN credentials expire after one hour and are signed as coturn expects', () => {
  const context = { config: TURN_CONFIG, clock: { getTime: () => 1_800_000_000_000 } };

  expect(createIceServers(context, 'call-1')).toMatchObject([
    { username: '1800003600:call-1', credential: 'EsCVhcghMPMBRhtZFD4T4ipHW0c=' },
  ]);
});
