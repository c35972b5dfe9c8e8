import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeLocationService } from '@toran/dev/fixtures/createFakeLocationService';
import { setOnline } from '@toran/dev/testing/deviceState';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressControl } from '@toran/dev/testing/userActions';

import { createI18n } from '../../services/i18n';

async function openEditProfile(overrides, services) {
  const { createPortraitMember } = await loadFixtures('media');
  const account = await createPortraitMember(backend, 'woman-01', overrides);
  const app = await renderApp({ account, services });
  await pressControl('button', /settings/i);
  await pressControl('button', 'Edit profile');
  await screen.findByLabelText('A few words about you');
  return { app, account, getProfile: () => backend.getDocument(`profiles/${account.userId}`) };
}

test('saving with the UI in Hindi sends enum values', async () => {
  const { app, getProfile } = await openEditProfile();
  await AsyncStorage.setItem('languageCode', 'hi');
  const { t } = await createI18n();
  await app.restart();
  await pressControl('button', t('common.profileAndSettings'));
  await pressControl('button', t('settings.editProfile'));

  await pressControl('radio', t('profile.tradition.sikh'));
  await pressControl('radio', t('profile.intent.friends'));
  await pressControl('button', t('common.save'));

  await screen.findByText(t('common.saved'));
  expect(await getProfile()).toMatchObject({ tradition: 'sikh', intent: 'friends' });
});

test('the device position gives the nearest city and a 5-character geohash', async () => {
  const locationService = createFakeLocationService({
    position: { lat: 51.56, lng: -0.103 },
    status: 'granted',
  });
  const { getProfile } = await openEditProfile({}, { locationService });
  await pressControl('button', 'Where you live: Leicester');

  await pressControl('button', 'Use my location');
  await screen.findByText('London');
  await pressControl('button', 'Save');

  await screen.findByText('Saved');
  expect(await getProfile()).toMatchObject({ city: 'London', geoHash: 'gcpvm' });
});

test('a photo added by a verified member is marked as in review', async () => {
  const { addTestPhoto } = await loadFixtures('media');
  const { account } = await openEditProfile();
  await pressControl('button', /^Photos/);
  await screen.findByLabelText('Photo 1, main photo');

  await addTestPhoto(backend, account);

  expect(await screen.findByLabelText('Photo 2, in review')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openEditProfile();
  fireEvent.changeText(screen.getByLabelText('A few words about you'), 'New bio');

  await pressControl('button', 'Back');
  await pressControl('button', 'Keep editing');

  expect(screen.getByLabelText('A few words about you')).toHaveDisplayValue('New bio');
});

test('saving keeps a field that another device changed meanwhile', async () => {
  const { account, getProfile } = await openEditProfile();
  fireEvent.changeText(screen.getByLabelText('A few words about you'), 'New bio');
  // The changed name shows that the app has received the new profile.
  await backend.updateMember(account, { firstName: 'Anju', diet: 'vegan' });
  await screen.findByText(/Anju/);

  await pressControl('button', 'Save');

  await screen.findByText('Saved');
  expect(await getProfile()).toMatchObject({ bio: 'New bio', diet: 'vegan' });
});

test('unsaved changes below the current screen are asked about when it navigates away', async () => {
  const { app, account } = await openEditProfile();
  fireEvent.changeText(screen.getByLabelText('A few words about you'), 'New bio');
  await pressControl('button', /^Photos/);
  await screen.findByLabelText('Photo 1, main photo');

  act(() =>
    app.services.pushService.emitTestEvent({
      id: 'item',
      recipientId: account.userId,
      type: 'interestReceived',
      params: {},
    })
  );

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('an over-long bio is refused and kept', async () => {
  await openEditProfile();
  fireEvent.changeText(screen.getByLabelText('A few words about you'), 'a'.repeat(501));

  await pressControl('button', 'Save');

  expect(await screen.findByText('Please check the marked answers.')).toBeOnTheScreen();
  expect(screen.getByText('501/500')).toBeOnTheScreen();
});

test('saving offline shows the cause and keeps the edit', async () => {
  await openEditProfile();
  fireEvent.changeText(screen.getByLabelText('A few words about you'), 'New bio');
  await setOnline(false);

  await pressControl('button', 'Save');

  expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('A few words about you')).toHaveDisplayValue('New bio');
});

test('changing a verified name resets verification after a warning', async () => {
  const { getProfile } = await openEditProfile();
  await pressControl('button', /Name, birth date and gender/);
  fireEvent.changeText(await screen.findByLabelText('First name'), 'Anju');

  await pressControl('button', 'Save');
  await pressControl('button', 'Save and verify again');

  await screen.findByRole('heading', { name: 'Verification' });
  expect(await getProfile()).toMatchObject({ firstName: 'Anju', verification: 'none' });
});

test('identity fields are read-only while verification is pending', async () => {
  await openEditProfile({ verification: 'pending', birthDate: '1995-03-21' });

  await pressControl('button', /Name, birth date and gender/);

  expect(await screen.findByText('21 March 1995')).toBeOnTheScreen();
  expect(screen.queryByLabelText('First name')).toBeNull();
});

test('a photo can become the main photo without dragging', async () => {
  const { account, getProfile } = await openEditProfile({ photoCount: 2 });
  await pressControl('button', /^Photos/);

  await pressControl('button', 'Photo 2');
  await pressControl('button', 'Make main photo');

  await waitFor(async () =>
    expect((await getProfile()).photos[0].id).toBe(account.profile.photos[1].id)
  );
});
