import { createCallSession } from './createCallSession';

const CALL = {
  callId: 'call-1',
  conversationId: 'a_b',
  peerId: 'b',
  kind: 'voice',
  isOutgoing: true,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createMocks(names) {
  return Object.fromEntries(names.map(name => [name, jest.fn(async () => ({}))]));
}

function createTestSession(signalingOverrides) {
  const harness = { media: createMocks(['setMicrophone', 'connect', 'setIceServers', 'close']) };
  harness.signaling = {
    ...createMocks(['startCall', 'endCall', 'refreshCall', 'sendSignal']),
    subscribeToSignal: () => jest.fn(),
    subscribeToCall(_callId, onCall) {
      harness.answerCall = () => onCall({ state: 'active', isLive: true });
      return jest.fn();
    },
    ...signalingOverrides,
  };
  harness.session = createCallSession({
    call: CALL,
    signaling: harness.signaling,
    audio: createMocks([
      'start',
      'stop',
      'startRingtone',
      'stopRingback',
      'requestHeadsetPermission',
    ]),
    createMedia(events) {
      harness.setConnected = events.onConnectionChange;
      return harness.media;
    },
    onChange(state) {
      harness.state = state;
    },
  });
  return harness;
}

async function createConnectedSession() {
  const harness = createTestSession();
  await harness.session.startOutgoingCall();
  harness.answerCall();
  harness.setConnected(true);
  return harness;
}

test.each([
  [44_999, 'ringing'],
  [45_000, 'missed'],
])('after %i ms without an answer the call is %s', async (elapsedMs, expectedPhase) => {
  const harness = createTestSession();
  await harness.session.startOutgoingCall();

  jest.advanceTimersByTime(elapsedMs);

  expect(harness.state.phase).toBe(expectedPhase);
});

test('a call that does not reconnect within 30 seconds fails and releases its media', async () => {
  const harness = await createConnectedSession();

  harness.setConnected(false);
  jest.advanceTimersByTime(30_000);

  expect(harness.state.error.code).toBe('CALL_CONNECTION_LOST');
  expect(harness.media.close).toHaveBeenCalledTimes(1);
});

test('the lease is refreshed every 30 seconds until the call ends', async () => {
  const harness = await createConnectedSession();

  jest.advanceTimersByTime(60_000);
  harness.session.hangUp();
  jest.advanceTimersByTime(60_000);

  expect(harness.signaling.refreshCall).toHaveBeenCalledTimes(2);
});

test('a hang-up while the call is being created ends it once it exists', async () => {
  let resolveStart;
  const harness = createTestSession({
    startCall: () => new Promise(resolve => (resolveStart = resolve)),
  });
  const dialing = harness.session.startOutgoingCall();
  await jest.advanceTimersByTimeAsync(0);
  harness.session.hangUp();
  harness.signaling.endCall.mockClear();

  resolveStart({});
  await dialing;

  expect(harness.signaling.endCall).toHaveBeenCalledWith('call-1');
});

test('an unanswered incoming call leaves the call to any device that has answered it', () => {
  const harness = createTestSession();
  harness.session.startIncomingCall(45_000);

  jest.advanceTimersByTime(45_000);

  expect(harness.state.phase).toBe('missed');
  expect(harness.signaling.endCall).not.toHaveBeenCalled();
});
