import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { LOOPBACK_HOST } from '@toran/dev/ports';
import { simulatedCamera } from '@toran/dev/testing/cameraMock';
import { backend, loadFixtures, readSignInCode, renderApp } from '@toran/dev/testing/renderApp';
import { pressEnabledButton, typeText } from '@toran/dev/testing/userActions';
import { convertProfileToForm, EMPTY_PROFILE_FORM } from '@toran/domain/profileForm';
import * as ImagePicker from 'expo-image-picker';
import { connectFunctionsEmulator } from 'firebase/functions';

jest.mock('expo-camera', () => jest.requireActual('@toran/dev/testing/cameraMock'));
jest.mock('expo-image-picker', () =>
  jest.requireActual('@toran/dev/testing/photoMocks').createImagePickerMock()
);
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@toran/dev/testing/photoMocks').createImageManipulatorMock()
);

const SERVER_MESSAGE = 'We can’t reach Toran right now. Please try again.';
const UPLOAD_MESSAGE = 'The upload didn’t finish. Check your connection and try again.';
// The first request is the app's; the others are the server's.
const OBJECT_STORE_OUTAGES = [
  ['PUT /upload', UPLOAD_MESSAGE],
  ['GET /object', SERVER_MESSAGE],
  ['PUT /object', SERVER_MESSAGE],
];

let services;

beforeAll(async () => {
  services = await (await loadFixtures('outages')).startStoppableServices();
});
afterEach(() => services.startAll());
afterAll(() => services.close());

function renderStoppableApp(account) {
  return renderApp({
    account,
    services({ functions }) {
      connectFunctionsEmulator(functions, LOOPBACK_HOST, services.functions.port);
      return { functions };
    },
  });
}

/** Opens the last onboarding step of `account`, with the answers of the first four saved. */
async function openPhotosStep(account) {
  const { CREATE_PROFILE_INPUT } = await loadFixtures('profiles');
  const app = await renderStoppableApp(account);
  await screen.findByText('About you');
  const values = {
    ...EMPTY_PROFILE_FORM,
    ...convertProfileToForm({ ...CREATE_PROFILE_INPUT, city: 'Leicester' }),
  };
  await AsyncStorage.setItem(
    `account:${account.userId}:onboardingDraft`,
    JSON.stringify({ stepIndex: 4, values })
  );
  await app.restart();
}

async function captureIdAndSelfie(account) {
  const { writeTestImageFile } = await loadFixtures('media');
  simulatedCamera.pictureUris = [await writeTestImageFile(), await writeTestImageFile()];
  await renderStoppableApp(account);
  await pressEnabledButton(/settings/i);
  await pressEnabledButton('Get verified');
  await screen.findByText('Two quick photos');
  await pressEnabledButton('Get verified');
  fireEvent.press(await screen.findByRole('radio', { name: /Passport/ }));
  for (const name of ['Open camera', 'Take photo', 'Use photo', 'Take photo', 'Use photo']) {
    await pressEnabledButton(name);
  }
}

test('with SMTP stopped, sign-in keeps the address and succeeds on retry', async () => {
  const { email } = await backend.createMember();
  await renderStoppableApp();
  await pressEnabledButton('Continue with e-mail');
  await typeText('E-mail address', email);
  services.smtp.stop();

  await pressEnabledButton('Send code');
  await screen.findByText('We couldn’t send your code. Please try again in a moment.');
  await services.startAll();
  await pressEnabledButton('Send code');
  await typeText('6-digit code', await readSignInCode(email));

  expect(await screen.findByRole('tab', { name: /Discover/ })).toBeOnTheScreen();
});

test('with Functions stopped, onboarding keeps its answers and photo and succeeds on retry', async () => {
  const account = await backend.createAccount();
  const [photo] = await (await loadFixtures('media')).addTestPhoto(backend, account);
  await openPhotosStep(account);
  await screen.findByLabelText('Photo 1, main photo');
  screen.getAllByRole('checkbox').forEach(checkbox => fireEvent.press(checkbox));
  services.functions.stop();

  await pressEnabledButton('Create my profile');
  await screen.findByText(SERVER_MESSAGE);
  await services.startAll();
  await pressEnabledButton('Create my profile');

  await screen.findByRole('heading', { name: 'Verification' });
  expect(await backend.getDocument(`profiles/${account.userId}`)).toMatchObject({
    bio: 'Pharmacist and weekend walker.',
    photos: [{ id: photo.id }],
  });
});

test('with Functions stopped, a vote keeps its comment and succeeds on retry', async () => {
  const { createOpenProposal } = await loadFixtures('family');
  const { voters, proposalId } = await createOpenProposal(backend, { voterCount: 2 });
  await renderStoppableApp(voters[0]);
  await pressEnabledButton('Give your opinion');
  await pressEnabledButton('Add a comment (optional)');
  await typeText('Or write your own', 'He seems kind.');
  await pressEnabledButton('Done');
  services.functions.stop();

  await pressEnabledButton('Approve');
  await screen.findByText(SERVER_MESSAGE);
  await services.startAll();
  await pressEnabledButton('Approve');

  await screen.findByRole('button', { name: 'Change my vote' });
  const { votes } = await backend.getDocument(`proposals/${proposalId}`);
  expect(votes[voters[0].userId]).toMatchObject({ value: 'approve', comment: 'He seems kind.' });
});

test.each([...OBJECT_STORE_OUTAGES, ['DELETE /object', SERVER_MESSAGE]])(
  'with the object store stopped at %s, a picked photo is added once on retry',
  async (requestPrefix, message) => {
    const account = await backend.createAccount();
    const uri = await (await loadFixtures('media')).writeTestImageFile();
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
    await openPhotosStep(account);
    await pressEnabledButton('Add a photo');
    services.objectStore.stopOnRequest(requestPrefix);

    await pressEnabledButton('Choose from my photos');
    await screen.findByText(message);
    await services.startAll();
    await pressEnabledButton('Not added');
    await pressEnabledButton('Try again');

    await screen.findByLabelText('Photo 1, main photo');
    expect((await backend.callOperation(account, 'getOwnPhotos')).photos).toHaveLength(1);
  }
);

test.each(OBJECT_STORE_OUTAGES)(
  'with the object store stopped at %s, verification keeps its captures and uses one attempt',
  async (requestPrefix, message) => {
    const account = await backend.createMember({ verification: 'none' });
    await captureIdAndSelfie(account);
    services.objectStore.stopOnRequest(requestPrefix);

    await pressEnabledButton('Send for review');
    await screen.findByText(message);
    await services.startAll();
    await pressEnabledButton('Try again');

    await screen.findByText('We’re checking your ID');
    expect(
      await backend.listDocuments('verificationRequests', { userId: account.userId })
    ).toMatchObject([{ attemptNumber: 1, documentType: 'passport' }]);
  }
);
