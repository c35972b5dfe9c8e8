import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeCallService, silentCallAudio } from '@toran/dev/app/createFakeCallService';
import { failRequests, setOnline } from '@toran/dev/testing/deviceState';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';

let fixtures;
let pair;

beforeEach(async () => {
  fixtures = await loadFixtures('calls');
  pair = await fixtures.createCallPair(backend);
});

async function pressByLabel(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

async function openConversationAsCaller(services) {
  const app = await renderApp({ account: pair.caller, services });
  fireEvent.press(await screen.findByText('Chats'));
  fireEvent.press(await screen.findByText('Rohan'));
  await screen.findByLabelText('Voice call');
  return app;
}

async function receiveCall(kind, services) {
  await renderApp({ account: pair.callee, services });
  const callId = await fixtures.startCall(backend, pair, kind);
  await screen.findByText(`Incoming ${kind} call`);
  return callId;
}

async function acceptCall(kind, services) {
  const callId = await receiveCall(kind, services);
  await pressByLabel('Accept');
  await screen.findByText(/^00:\d\d$/);
  return callId;
}

function expectCallState(callId, expectedState) {
  return waitFor(async () => {
    expect((await backend.getDocument(`calls/${callId}`)).state).toBe(expectedState);
  });
}

test('an outgoing call rings, connects, ends and leaves a row in the conversation', async () => {
  await openConversationAsCaller();

  await pressByLabel('Voice call');
  expect(await screen.findByText('Calling…')).toBeOnTheScreen();
  await fixtures.respondToCall(backend, pair, 'acceptCall');
  expect(await screen.findByText(/^00:\d\d$/)).toBeOnTheScreen();
  await pressByLabel('Hang up');
  expect(await screen.findByText(/^Call ended · 00:\d\d$/)).toBeOnTheScreen();
  await pressByLabel('Close');

  expect(await screen.findByText(/lasted 00:\d\d$/)).toBeOnTheScreen();
});

test('a call to a member who is in another call shows that they are busy', async () => {
  await fixtures.makeMemberBusy(backend, pair.callee);
  await openConversationAsCaller();

  await pressByLabel('Video call');

  expect(await screen.findByText('On another call')).toBeOnTheScreen();
});

test('a call is refused at once while offline', async () => {
  await openConversationAsCaller();
  await setOnline(false);

  await pressByLabel('Voice call');

  expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  expect(screen.queryByText('Calling…')).toBeNull();
});

test('acceptance check 10: B cannot call A after A blocks B', async () => {
  const { services } = await openConversationAsCaller();
  const { callee, conversationId } = pair;
  await backend.callOperation(callee, 'blockMember', { userId: pair.caller.userId });

  // The buttons disappear with the conversation; this is a tap that was already on its way.
  act(() => services.callService.start({ conversationId, peerId: callee.userId, kind: 'voice' }));

  expect(await screen.findByText('You can’t call this person.')).toBeOnTheScreen();
  expect(await backend.listDocuments('calls', { conversationId })).toEqual([]);
});

test('an incoming call rings although the request that checks it fails', async () => {
  failRequests(/refreshCall/);

  await receiveCall('voice');

  expect(screen.getByLabelText('Accept')).toBeOnTheScreen();
});

test('declining an incoming call tells the caller', async () => {
  const callId = await receiveCall('voice');

  await pressByLabel('Decline');

  await expectCallState(callId, 'declined');
});

test('an incoming call that the caller cancels shows as missed', async () => {
  const callId = await receiveCall('voice');

  await backend.callOperation(pair.caller, 'endCall', { callId });

  expect(await screen.findByText('Missed call')).toBeOnTheScreen();
});

test('muting is signalled to the peer', async () => {
  const callId = await acceptCall('voice');

  await pressByLabel('Mute');

  await waitFor(async () => {
    const signal = await backend.getDocument(`calls/${callId}/signals/${pair.callee.userId}`);
    expect(signal?.isMuted).toBe(true);
  });
});

test('with the microphone denied, the call connects and a banner explains it', async () => {
  await acceptCall('video', defaults => ({
    callService: createFakeCallService({ ...defaults, deniedDevices: ['microphone'] }),
  }));

  expect(screen.getByText(/can’t use your microphone, so you can’t be heard/)).toBeOnTheScreen();
});

test('a call shows that it is reconnecting until the network returns', async () => {
  await acceptCall('voice');

  await setOnline(false);
  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
  await setOnline(true);

  expect(await screen.findByText(/^00:\d\d$/)).toBeOnTheScreen();
});

describe('background audio', () => {
  afterEach(() => jest.restoreAllMocks());

  test('is enabled once a call has connected', async () => {
    const enableBackgroundAudio = jest.spyOn(silentCallAudio, 'enableBackgroundAudio');

    await acceptCall('voice');

    await waitFor(() =>
      expect(enableBackgroundAudio).toHaveBeenCalledWith({ title: 'Call', message: 'Connected' })
    );
  });

  test('is not enabled with the microphone denied, on which Android would throw', async () => {
    const enableBackgroundAudio = jest.spyOn(silentCallAudio, 'enableBackgroundAudio');

    await acceptCall('voice', services => ({
      callService: createFakeCallService({ ...services, deniedDevices: ['microphone'] }),
    }));

    expect(enableBackgroundAudio).not.toHaveBeenCalled();
  });
});
