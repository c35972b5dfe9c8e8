import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setOnline } from '@toran/dev/testing/deviceState';
import { backend, readSignInCode, renderApp } from '@toran/dev/testing/renderApp';
import { pressControl } from '@toran/dev/testing/userActions';

import { AppError } from '../../services/errors';
import { createApi } from '../../services/api';

async function openSettings({ account, services } = {}) {
  const member = account ?? (await backend.createMember());
  const app = await renderApp({ account: member, services });
  await pressControl('button', 'Profile and settings');
  return { app, member };
}

function waitUntilStored(path, expectedFields) {
  return waitFor(async () => expect(await backend.getDocument(path)).toMatchObject(expectedFields));
}

test('saves a privacy switch', async () => {
  const { member } = await openSettings();

  await pressControl('switch', 'Show my city');

  await waitUntilStored(`profiles/${member.userId}`, { showCity: false });
});

test('keeps a privacy switch unchanged and says why when offline', async () => {
  await openSettings();
  await setOnline(false);

  await pressControl('switch', 'Show my city');

  expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Show my city' })).toBeChecked();
});

test('pauses the profile after a confirmation', async () => {
  const { member } = await openSettings();

  await pressControl('switch', 'Pause my profile');
  await pressControl('button', 'Pause profile');

  await waitUntilStored(`profiles/${member.userId}`, { isPaused: true });
});

test('saves one channel of one notification category', async () => {
  const { member } = await openSettings();

  await pressControl('button', 'Notifications');
  await pressControl('switch', 'Family: By e-mail');

  await waitUntilStored(`settings/${member.userId}`, {
    notifications: { family: { email: false } },
  });
});

test('keeps the chosen appearance after a restart', async () => {
  const { app } = await openSettings();
  await pressControl('button', 'Appearance');
  await pressControl('radio', 'Dark');

  await app.restart();
  await pressControl('button', 'Profile and settings');

  expect(await screen.findByText('Anjali', { exact: false })).toHaveStyle({ color: '#F8EFEA' });
});

test('shares the export as one JSON file', async () => {
  const { app, member } = await openSettings();
  const { shareFile } = app.services.shareService;

  await pressControl('button', 'Download my data');

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  const [[{ contents, mimeType }]] = shareFile.mock.calls;
  expect(mimeType).toBe('application/json');
  expect(JSON.parse(contents).account.email).toBe(member.email);
});

test('shows the operator from the server configuration in the privacy notice', async () => {
  await openSettings();

  await pressControl('button', 'Privacy notice');

  expect(await screen.findByText('Toran Development')).toBeOnTheScreen();
});

test('deletes an account without a password after a code', async () => {
  const account = await backend.createMember({ user: { hasPassword: false } });
  // The emulator's clock cannot be advanced, so the first refusal of an old session is simulated.
  function createServices({ functions }) {
    const api = createApi(functions);
    let isSessionOld = true;
    async function callOperation(operation, input) {
      if (operation === 'verifySignInCode') isSessionOld = false;
      if (operation === 'deleteAccount' && isSessionOld)
        throw new AppError('RECENT_SIGN_IN_REQUIRED');
      return api.callOperation(operation, input);
    }
    return { api: { callOperation } };
  }
  await openSettings({ account, services: createServices });

  await pressControl('button', 'Delete account');
  await pressControl('button', 'Delete my account');
  await pressControl('button', 'Delete for good');
  await pressControl('button', /Send.* code/);
  fireEvent.changeText(
    await screen.findByLabelText(/digit code/),
    await readSignInCode(account.email)
  );
  await pressControl('button', 'Delete for good');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  await waitUntilStored(`users/${account.userId}`, { status: 'deleted' });
});

test('a family-only account opens onboarding from Settings', async () => {
  await renderApp({ account: await backend.createRelative() });

  await pressControl('tab', 'Settings');
  await pressControl('button', 'Become a member');

  expect(await screen.findByLabelText('Step 1 of 5')).toBeOnTheScreen();
});

test('a family-only account changes its name', async () => {
  const account = await backend.createRelative();
  await renderApp({ account });
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Change your name');

  fireEvent.changeText(await screen.findByLabelText('Your first name'), 'Hansaben');
  await pressControl('button', 'Save');

  await waitUntilStored(`users/${account.userId}`, { firstName: 'Hansaben' });
});
