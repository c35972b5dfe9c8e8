import {
  makeMemberBusy,
  respondToCall,
  startCall,
  writePeerSignal,
} from '../../dev/fixtures/calls.js';
import { installMediaProbe } from '../calls/mediaProbe.js';
import {
  closeCallScreen,
  createPortraitCallPair,
  denyDevice,
  expectCallText,
  expectConnected,
  pressCallButton,
  pressCallControl,
} from '../support/callDriver.js';
import { openConversation } from '../support/chatDriver.js';
import {
  captureScreen,
  expect,
  getTranslator,
  MAIN_VARIANTS,
  test,
  VARIANTS,
} from '../support/index.js';
import { installSpecimenCamera } from '../support/specimenCamera.js';

function installSelfieCamera(page) {
  return installSpecimenCamera(page, {
    firstName: 'Anjali',
    birthDate: '1997-06-15',
    portraitName: 'woman-01',
  });
}

function reversePair({ caller, callee, conversationId }) {
  return { caller: callee, callee: caller, conversationId };
}

/** Lets `handleRoute` answer the requests for one server operation. */
function routeOperation(page, operationName, handleRoute) {
  return page.route('**/us-central1/api', route =>
    route.request().postDataJSON()?.data.operation === operationName
      ? handleRoute(route)
      : route.fallback()
  );
}

// The call screen is the same in light and dark mode.
for (const variant of MAIN_VARIANTS.filter(candidate => candidate !== VARIANTS.dark)) {
  test(`incoming and connected video call (${variant.name})`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const pair = reversePair(await createPortraitCallPair(backend));
    const page = await openApp({ account: pair.callee, variant, beforeLoad: installSelfieCamera });
    await expect(page.getByRole('tablist')).toBeVisible();

    const callId = await startCall(backend, pair, 'video');
    await expectCallText(page, 'Rohan', t);
    await captureScreen(page, 'call-incoming');

    await writePeerSignal(backend, callId, pair.caller, { isCameraOn: false });
    await pressCallControl(page, 'accept', t);
    await expectConnected(page);
    await expectCallText(page, t('calls.peerCameraOff', { name: 'Rohan' }), t);
    await captureScreen(page, 'call-video-peer-camera-off');

    await writePeerSignal(backend, callId, pair.caller, { isCameraOn: true });
    await expect(page.getByText(t('calls.peerCameraOff', { name: 'Rohan' }))).toBeHidden();
    await captureScreen(page, 'call-video');
  });
}

test('voice call from ringing to its row in the conversation', async ({ backend, openApp }) => {
  const pair = await createPortraitCallPair(backend);
  const page = await openApp({ account: pair.caller });
  await openConversation(page);

  await pressCallButton(page, 'voice');
  await expectCallText(page, 'Rohan');
  await captureScreen(page, 'call-outgoing');

  const callId = await respondToCall(backend, pair, 'acceptCall');
  await expectConnected(page);
  await pressCallControl(page, 'mute');
  await writePeerSignal(backend, callId, pair.callee, { isMuted: true });
  await expectCallText(page, 'Rohan is muted');
  await captureScreen(page, 'call-voice-muted');

  await page.context().setOffline(true);
  await expectCallText(page, 'Reconnecting…');
  await captureScreen(page, 'call-reconnecting');

  await page.context().setOffline(false);
  await expectConnected(page);
  await backend.callOperation(pair.callee, 'endCall', { callId });
  await expectCallText(page, 'Call ended');
  await captureScreen(page, 'call-ended');
  await closeCallScreen(page);

  await pressCallButton(page, 'video');
  await respondToCall(backend, pair, 'endCall');
  await expectCallText(page, 'Call declined');
  await captureScreen(page, 'call-declined');

  const missedCallId = await startCall(backend, reversePair(pair));
  await expectCallText(page, 'Incoming voice call');
  await backend.callOperation(pair.callee, 'endCall', { callId: missedCallId });
  await expectCallText(page, 'Missed call');
  await captureScreen(page, 'call-missed');

  await makeMemberBusy(backend, pair.callee);
  await pressCallControl(page, 'callBack');
  await expectCallText(page, 'On another call');
  await captureScreen(page, 'call-busy');

  await closeCallScreen(page);
  await captureScreen(page, 'call-rows', { withDarkMode: true });
});

test('calls unavailable', async ({ backend, openApp }) => {
  const page = await openApp({ account: (await createPortraitCallPair(backend)).caller });
  const error = { status: 'FAILED_PRECONDITION', details: { code: 'CALLS_UNAVAILABLE' } };
  await routeOperation(page, 'startCall', route => route.fulfill({ status: 400, json: { error } }));
  await openConversation(page);

  await pressCallButton(page, 'voice');

  await expectCallText(page, 'Calls aren’t available');
  await captureScreen(page, 'call-unavailable');
});

test('connecting with the camera denied', async ({ backend, openApp }) => {
  const pair = reversePair(await createPortraitCallPair(backend));
  const page = await openApp({
    account: pair.callee,
    async beforeLoad(newPage) {
      await installMediaProbe(newPage);
      await denyDevice(newPage, 'video');
    },
  });
  // An unanswered request holds the call in its connecting phase.
  await routeOperation(page, 'acceptCall', () => {});
  await startCall(backend, pair, 'video');

  await pressCallControl(page, 'accept');

  await expectCallText(page, 'Toran can’t use your camera');
  await captureScreen(page, 'call-connecting-camera-denied');
});
