import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressControl, typeText } from '@toran/dev/testing/userActions';
import { convertProfileToForm, EMPTY_PROFILE_FORM } from '@toran/domain/profileForm';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from '../../services/errors';

jest.mock('expo-image-picker', () =>
  jest.requireActual('@toran/dev/testing/photoMocks').createImagePickerMock()
);
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@toran/dev/testing/photoMocks').createImageManipulatorMock()
);

async function fillBasics({ day = '21', month = 'March', year = '1995' } = {}) {
  await typeText('First name', 'Anjali');
  await typeText('Day', day);
  await pressControl('button', 'Month');
  await pressControl('radio', month);
  await typeText('Year', year);
  await pressControl('radio', 'Woman');
  await pressControl('checkbox', 'Men');
  await pressControl('button', 'Where you live');
  fireEvent.changeText(await screen.findByPlaceholderText('Search for a city'), 'leicester');
  await pressControl('button', /^Leicester/);
}

async function pickLibraryPhoto(buffer) {
  const uri = await (await loadFixtures('media')).writeTestImageFile(buffer);
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
  await pressControl('button', 'Add a photo');
  await pressControl('button', 'Choose from my photos');
}

/** Opens the app with a saved draft whose first four steps are complete. */
async function renderPhotosStep() {
  const { CREATE_PROFILE_INPUT } = await loadFixtures('profiles');
  const account = await backend.createAccount();
  const app = await renderApp({ account });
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
  return app;
}

test('acceptance check 1: a birth date that makes the user 17 blocks onboarding with an age message', async () => {
  await renderApp({ account: await backend.createAccount() });
  const birthDate = new Date();
  birthDate.setMonth(birthDate.getMonth() - 17 * 12 - 6);
  const month = birthDate.toLocaleString('en-GB', { month: 'long' });
  await fillBasics({ day: '15', month, year: String(birthDate.getFullYear()) });

  await pressControl('button', 'Continue');

  expect(await screen.findByText('You must be 18 or older to use Toran.')).toBeOnTheScreen();
  expect(screen.queryByText('Your roots')).toBeNull();
});

test('an impossible date gets a message and keeps what was typed', async () => {
  await renderApp({ account: await backend.createAccount() });
  await fillBasics({ day: '31', month: 'February' });

  await pressControl('button', 'Continue');

  expect(await screen.findByText(/That date doesn’t exist/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Anjali');
});

test('answers survive a restart in step 5 and become the profile, then Verification opens', async () => {
  const account = await backend.createAccount();
  const app = await renderApp({ account });
  await fillBasics({ day: '૨૧' });
  await pressControl('button', 'Continue');
  await pressControl('radio', 'Jain');
  await pressControl('button', 'Languages you speak');
  await pressControl('checkbox', 'Gujarati');
  await pressControl('button', 'Done');
  await pressControl('radio', 'A life partner');
  await pressControl('button', 'Continue');
  await pressControl('radio', 'I’ll choose my sign');
  await pressControl('radio', 'Simha · Leo');
  await pressControl('button', 'Continue');
  await pressControl('radio', 'Vegan');
  await pressControl('radio', 'Never');
  await pressControl('radio', 'I don’t smoke');
  await pressControl('button', 'Continue');
  await pickLibraryPhoto();
  await screen.findByLabelText('Photo 1, main photo');

  await app.restart();
  await screen.findByLabelText('Photo 1, main photo');
  screen.getAllByRole('checkbox').forEach(checkbox => fireEvent.press(checkbox));
  await pressControl('button', 'Create my profile');

  expect(await screen.findByRole('heading', { name: 'Verification' })).toBeOnTheScreen();
  expect(await backend.getDocument(`profiles/${account.userId}`)).toMatchObject({
    firstName: 'Anjali',
    birthDate: '1995-03-21',
    city: 'Leicester',
    tradition: 'jain',
    languages: ['gu'],
    zodiacSign: 'leo',
    diet: 'vegan',
    smokes: false,
  });
});

test('going back after a restart shows the earlier answers', async () => {
  await renderPhotosStep();
  await screen.findByText('Your photos');

  await pressControl('button', 'Back');

  expect(await screen.findByRole('radio', { name: 'Vegetarian' })).toBeChecked();
});

test('a photo taken while Android destroyed the app is added after the restart', async () => {
  const uri = await (await loadFixtures('media')).writeTestImageFile();
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri }] });

  await renderPhotosStep();

  expect(await screen.findByLabelText('Photo 1, main photo')).toBeOnTheScreen();
});

test('a failed upload succeeds on retry', async () => {
  const app = await renderPhotosStep();
  app.services.fileService.uploadFile.mockRejectedValueOnce(new AppError('UPLOAD_FAILED'));
  await pickLibraryPhoto();

  await pressControl('button', 'Not added');
  await pressControl('button', 'Try again');

  expect(await screen.findByLabelText('Photo 1, main photo')).toBeOnTheScreen();
});

test('a file that is not an image gets a message', async () => {
  await renderPhotosStep();

  await pickLibraryPhoto('not an image');

  expect(await screen.findByText(/We can’t open that file as a photo/)).toBeOnTheScreen();
});

test('only the camera is offered when photo access is denied', async () => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    canAskAgain: false,
  });
  await renderPhotosStep();

  await pressControl('button', 'Add a photo');

  expect(await screen.findByText(/Photo access is off/)).toBeOnTheScreen();
  expect(screen.queryByText('Choose from my photos')).toBeNull();
});

test('a relative who becomes a member starts with the name they already gave', async () => {
  await renderApp({ account: await backend.createRelative({ firstName: 'Nirav' }) });

  await pressControl('tab', 'Settings');
  await pressControl('button', /Become a member/);

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Nirav');
});
