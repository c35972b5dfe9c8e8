import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressEnabledControl } from '@toran/dev/testing/userActions';
import { Image } from 'expo-image';

beforeEach(async () => {
  const { clearModerationQueues } = await loadFixtures('moderationScenario');
  await clearModerationQueues(backend);
});

async function openFirstReview() {
  const { createApplicant } = await loadFixtures('verification');
  const applicant = await createApplicant(backend, { firstName: 'Meera' });
  await createApplicant(backend, { firstName: 'Dilini' });
  await renderApp({ account: await backend.createModerator() });
  await pressEnabledControl('button', 'Review next');
  await screen.findByRole('button', { name: 'Enlarge: Selfie', disabled: false });
  return { getRequest: () => backend.getDocument(`verificationRequests/${applicant.requestId}`) };
}

test('five taps approve a clean request and open the next', async () => {
  const { getRequest } = await openFirstReview();

  for (const name of [/First name is Meera/, /Born 15 June 1997/, /Same face/, /Pose/]) {
    expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
    await pressEnabledControl('checkbox', name);
  }
  await pressEnabledControl('button', 'Verify');

  expect(await screen.findByRole('checkbox', { name: /First name is Dilini/ })).not.toBeChecked();
  expect((await getRequest()).status).toBe('verified');
});

test('a rejection sends the reason code and the note', async () => {
  const { getRequest } = await openFirstReview();

  await pressEnabledControl('button', 'Reject…');
  await pressEnabledControl('radio', 'Wrong pose');
  fireEvent.changeText(screen.getByLabelText(/Note to the member/), 'Your hand was out of view.');
  await pressEnabledControl('button', 'Reject request');

  await screen.findByText('First name is Dilini');
  expect(await getRequest()).toMatchObject({
    reason: 'pose_mismatch',
    note: 'Your hand was out of view.',
  });
});

test('the ID and the selfie are neither cached nor saved on the device', async () => {
  await openFirstReview();

  const privateImages = screen
    .UNSAFE_getAllByType(Image)
    .filter(image => image.props.source?.uri?.startsWith('data:'));
  const savedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(privateImages.map(image => image.props.cachePolicy)).toEqual(['none', 'none']);
  expect(JSON.stringify(savedEntries)).not.toContain('getVerificationImages');
});

test('leaving the review releases the lease', async () => {
  const { getRequest } = await openFirstReview();

  await pressEnabledControl('button', 'Back');

  await waitFor(async () =>
    expect(await getRequest()).toMatchObject({ lease: null, recusedModeratorIds: [] })
  );
});

test('a moderator suspends the subject of a report', async () => {
  const { fileReport } = await loadFixtures('verification');
  const target = await backend.createMember({ firstName: 'Varun' });
  await fileReport(backend, { reporter: await backend.createMember(), target });
  await renderApp({ account: await backend.createModerator() });

  await pressEnabledControl('tab', /Reports/);
  await pressEnabledControl('button', /Varun/);
  await pressEnabledControl('button', 'Suspend…');
  await pressEnabledControl('radio', 'Harassment');
  await pressEnabledControl('button', 'Suspend account');

  await screen.findByText('No open reports');
  expect((await backend.getDocument(`users/${target.userId}`)).status).toBe('suspended');
});
