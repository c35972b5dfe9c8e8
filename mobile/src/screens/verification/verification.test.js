import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { simulatedCamera } from '@toran/dev/testing/cameraMock';
import { openChats, renderChatScenario } from '@toran/dev/testing/chatActions';
import { setAppState, setOnline } from '@toran/dev/testing/deviceState';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressEnabledButton } from '@toran/dev/testing/userActions';
import { BackHandler, Linking } from 'react-native';

import { AppError } from '../../services/errors';

jest.mock('expo-camera', () => jest.requireActual('@toran/dev/testing/cameraMock'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@toran/dev/testing/photoMocks').createImageManipulatorMock()
);

let imageDirectory;

beforeAll(async () => {
  imageDirectory = await mkdtemp(path.join(tmpdir(), 'toran-captures-'));
});

afterAll(() => rm(imageDirectory, { recursive: true }));

beforeEach(async () => {
  const { createTestImage } = await loadFixtures('media');
  const jpeg = await createTestImage().jpeg().toBuffer();
  simulatedCamera.isGranted = true;
  simulatedCamera.pictureUris = ['id.jpg', 'selfie.jpg', 'retake.jpg'].map(name =>
    path.join(imageDirectory, name)
  );
  await Promise.all(simulatedCamera.pictureUris.map(uri => writeFile(uri, jpeg)));
});

async function openVerification() {
  const account = await backend.createMember({ verification: 'none' });
  const app = await renderApp({ account });
  await pressEnabledButton(/settings/i);
  await pressEnabledButton('Get verified');
  await screen.findByText('Two quick photos');
  return { account, app, services: app.services };
}

async function openCamera() {
  await pressEnabledButton('Get verified');
  fireEvent.press(await screen.findByRole('radio', { name: /Passport/ }));
  await pressEnabledButton('Open camera');
}

async function takePicture() {
  await pressEnabledButton('Take photo');
  await pressEnabledButton('Use photo');
}

async function openSendStep() {
  const scenario = await openVerification();
  await openCamera();
  await takePicture();
  await takePicture();
  return scenario;
}

test('a failed upload is retried without a new capture, and the status becomes pending', async () => {
  const { services } = await openSendStep();
  services.fileService.uploadFile.mockRejectedValueOnce(new AppError('UPLOAD_FAILED'));

  await pressEnabledButton('Send for review');
  await pressEnabledButton('Try again');

  expect(await screen.findByText('We’re checking your ID')).toBeOnTheScreen();
  expect(simulatedCamera.pictureUris).toHaveLength(1);
});

test('the selfie step, reached offline, opens the camera on reconnecting', async () => {
  await openVerification();
  await openCamera();
  await setOnline(false);
  await takePicture();
  await screen.findByText('Connect to the internet to see this.');

  await setOnline(true);

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('the Android back button returns to the previous step and keeps its picture', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openVerification();
  await openCamera();
  await takePicture();

  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => void handleBackPress());

  expect(await screen.findByText('Can you read it clearly?')).toBeOnTheScreen();
});

test('an expired pose needs only a new selfie', async () => {
  const { account, services } = await openSendStep();
  await backend.db.doc(`verificationStates/${account.userId}`).update('pose.expiresAt', 0);

  await pressEnabledButton('Send for review');
  await pressEnabledButton('Take a new selfie');
  await takePicture();
  await pressEnabledButton('Send for review');

  await screen.findByText('We’re checking your ID');
  const uploadedNames = services.fileService.uploadFile.mock.calls.map(([{ uri }]) =>
    path.basename(uri)
  );
  expect(uploadedNames).toEqual(['id.jpg', 'selfie.jpg', 'retake.jpg']);
});

test('screen capture is blocked, and the picture is kept, only until the flow is discarded', async () => {
  const { screenCaptureGuard, fileService } = (await openVerification()).services;
  await openCamera();
  await pressEnabledButton('Take photo');
  await screen.findByText('Can you read it clearly?');
  await pressEnabledButton('Back');
  await pressEnabledButton('Back');
  expect(
    [
      screenCaptureGuard.preventCapture,
      screenCaptureGuard.allowCapture,
      fileService.deleteFile,
    ].map(mock => mock.mock.calls.length)
  ).toEqual([1, 0, 0]);

  await pressEnabledButton(/^Discard/);

  await waitFor(() => expect(screenCaptureGuard.allowCapture).toHaveBeenCalledTimes(1));
  expect(fileService.deleteFile).toHaveBeenCalledWith(path.join(imageDirectory, 'id.jpg'));
});

test('a picture left by a killed app is deleted at the next launch', async () => {
  const { app, services } = await openVerification();
  await openCamera();
  await takePicture();
  // A killed app runs no clean-up, whereas the test renderer unmounts.
  services.fileService.deleteFile.mockReturnValue(new Promise(() => {}));

  await app.restart();

  await waitFor(() =>
    expect(app.services.fileService.deleteFile).toHaveBeenCalledWith(
      path.join(imageDirectory, 'id.jpg')
    )
  );
});

test('a denied camera links to the system settings, and works on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  simulatedCamera.isGranted = false;
  await openVerification();
  await openCamera();

  await pressEnabledButton('Open phone settings');
  simulatedCamera.isGranted = true;
  await setAppState('active');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a rejection appears live, with its fix and the attempts left', async () => {
  const { failAttempts } = await loadFixtures('verification');
  const { account } = await openVerification();

  await failAttempts(backend, {
    member: account,
    moderator: await backend.createModerator(),
    attemptCount: 1,
    reason: 'name_mismatch',
  });

  expect(
    await screen.findByText('Change your first name to the one on your ID, then try again.')
  ).toBeOnTheScreen();
  expect(screen.getByText('3 attempts left')).toBeOnTheScreen();
});

test('a shutter press before the first frame takes the picture once a frame arrives', async () => {
  await openVerification();
  await openCamera();
  simulatedCamera.notReadyCount = 2;

  await pressEnabledButton('Take photo');

  expect(await screen.findByText('Can you read it clearly?')).toBeOnTheScreen();
});

test('the badge in a row of the chat list explains what was checked', async () => {
  await renderChatScenario();
  await openChats();
  await screen.findByRole('button', { name: /^Rohan · New match/ });

  await pressEnabledButton('ID verified');

  expect(
    await screen.findByRole('heading', { name: 'What “ID verified” means' })
  ).toBeOnTheScreen();
});
