import { stopProcess } from '../../dev/stack/processes.js';
import {
  createPortraitCallPair,
  denyDevice,
  expectCallText,
  expectConnected,
  pressCallButton,
  pressCallControl,
} from '../support/callDriver.js';
import { openConversation } from '../support/chatDriver.js';
import { expect, test } from '../support/index.js';
import {
  getConnectionState,
  getReceivedByteCount,
  installMediaProbe,
  listPeerCandidateTypes,
  listTrackStates,
} from './mediaProbe.js';
import { startTurnServer } from './turnServer.js';

let turnProcess;

test.beforeEach(async ({ backend }) => {
  turnProcess = await startTurnServer(backend.config);
});

test.afterEach(() => stopProcess(turnProcess));

async function connectCall({ backend, openApp }, { kind, deniedCalleeDevice }) {
  const pair = await createPortraitCallPair(backend);
  const callerPage = await openApp({ account: pair.caller, beforeLoad: installMediaProbe });
  const calleePage = await openApp({
    account: pair.callee,
    async beforeLoad(page) {
      await installMediaProbe(page);
      if (deniedCalleeDevice) await denyDevice(page, deniedCalleeDevice);
    },
  });

  await openConversation(callerPage);
  await pressCallButton(callerPage, kind);
  await pressCallControl(calleePage, 'accept');
  const pages = [callerPage, calleePage];
  await Promise.all(pages.map(expectConnected));
  return { pair, pages, callerPage, calleePage };
}

async function expectBytesToArrive(page, kind) {
  const initialCount = await getReceivedByteCount(page, kind);
  await expect.poll(() => getReceivedByteCount(page, kind)).toBeGreaterThan(initialCount + 1000);
}

async function expectMediaStopped(page) {
  await expect.poll(() => listTrackStates(page)).toEqual(['audio:ended', 'video:ended']);
  expect(await getConnectionState(page)).toBe('closed');
}

test('audio and video arrive both ways through the relay, until a hang-up', async ({
  backend,
  openApp,
}) => {
  const { pages, calleePage } = await connectCall({ backend, openApp }, { kind: 'video' });

  for (const page of pages) {
    await expectBytesToArrive(page, 'audio');
    await expectBytesToArrive(page, 'video');
    expect(await listPeerCandidateTypes(page)).toEqual(['relay']);
  }

  await pressCallControl(calleePage, 'hangUp');
  await Promise.all(pages.map(expectMediaStopped));
});

test('a block stops the tracks on both sides', async ({ backend, openApp }) => {
  const { pages, pair } = await connectCall({ backend, openApp }, { kind: 'video' });

  await backend.callOperation(pair.callee, 'blockMember', { userId: pair.caller.userId });

  await Promise.all(pages.map(expectMediaStopped));
});

test('the camera and mute controls change the tracks of a voice call', async ({
  backend,
  openApp,
}) => {
  const { callerPage, calleePage } = await connectCall({ backend, openApp }, { kind: 'voice' });

  await pressCallControl(calleePage, 'camera');
  await expectBytesToArrive(callerPage, 'video');
  await pressCallControl(calleePage, 'flip');
  await pressCallControl(calleePage, 'mute');

  await expectCallText(callerPage, 'Rohan is muted');
  expect(await listTrackStates(calleePage)).toEqual([
    'audio:disabled',
    'video:ended',
    'video:live',
  ]);
});

test('with the camera denied, the call connects without that track', async ({
  backend,
  openApp,
}) => {
  const { callerPage, calleePage } = await connectCall(
    { backend, openApp },
    { kind: 'video', deniedCalleeDevice: 'video' }
  );

  await expectCallText(calleePage, 'Toran can’t use your camera');
  await expectBytesToArrive(callerPage, 'audio');
  await expectBytesToArrive(calleePage, 'video');
});

test('the call reconnects after the TURN server restarts', async ({ backend, openApp }) => {
  const { pages, callerPage } = await connectCall({ backend, openApp }, { kind: 'voice' });

  await stopProcess(turnProcess);
  await expectCallText(callerPage, 'Reconnecting…');
  turnProcess = await startTurnServer(backend.config);

  await Promise.all(pages.map(expectConnected));
  await Promise.all(pages.map(page => expectBytesToArrive(page, 'audio')));
});
