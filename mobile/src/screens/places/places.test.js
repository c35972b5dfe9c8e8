import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeLocationService } from '@toran/dev/fixtures/createFakeLocationService';
import { setOnline } from '@toran/dev/testing/deviceState';
import { backend, loadFixtures, renderApp } from '@toran/dev/testing/renderApp';
import { pressButton } from '@toran/dev/testing/userActions';

import { getDevicePosition } from '../../services/places/devicePosition';

const PLACE_NAME = 'Shree Sanatan Mandir';
// About 25 m and 1 km from the place.
const AT_PLACE = { lat: 52.6480731, lng: -1.1152419 };
const ONE_KM_AWAY = { lat: 52.6568632, lng: -1.11508 };

async function openPlaces(locationOptions, { profile } = {}) {
  const account = await backend.createMember(profile);
  const locationService = createFakeLocationService(locationOptions);
  await renderApp({ account, services: { locationService } });
  fireEvent.press(await screen.findByRole('tab', { name: /Places/ }));
  return { account, locationService };
}

async function openPlaceDetail() {
  fireEvent.changeText(await screen.findByLabelText('Search a place or city'), 'sanatan temple');
  fireEvent.press(await screen.findByText(PLACE_NAME));
  await screen.findByText('Directions');
}

function listCheckIns({ userId }) {
  return backend.listDocuments('checkIns', { userId });
}

test('acceptance check 8: a check-in 1 km from the temple is refused', async () => {
  const { account } = await openPlaces({ position: ONE_KM_AWAY });
  await openPlaceDetail();

  await pressButton('Check in');

  expect(await screen.findByText(/You need to be at the place/)).toBeOnTheScreen();
  expect(await listCheckIns(account)).toEqual([]);
});

test('acceptance check 11: with location denied, city search is shown and Check in is disabled', async () => {
  await openPlaces({ status: 'denied' });

  await pressButton('Search by city');
  fireEvent.changeText(screen.getAllByRole('searchbox').at(-1), 'Singapore');
  await pressButton(/^Singapore/);
  fireEvent.press(await screen.findByText('Sri Mariamman Temple'));

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeDisabled();
  expect(screen.getByText(/Checking in needs your location, and it’s off/)).toBeOnTheScreen();
});

test("no request, document, stored value or log line holds the device's exact coordinates", async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const consoleSpies = ['log', 'info', 'warn', 'error'].map(level => jest.spyOn(console, level));
  const { account } = await openPlaces({ position: AT_PLACE });
  await openPlaceDetail();

  await pressButton('Check in');
  await pressButton('Confirm check-in');
  await screen.findByText(/^Checked in until/);

  const requests = JSON.stringify(fetchSpy.mock.calls);
  const otherOutput = JSON.stringify([
    await listCheckIns(account),
    await backend.getDocument(`profiles/${account.userId}`),
    await backend.listDocuments('rateLimits', { userId: account.userId }),
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    consoleSpies.map(spy => spy.mock.calls.map(String)),
  ]);
  [fetchSpy, ...consoleSpies].forEach(spy => spy.mockRestore());
  expect(requests.match(/geoHash\\":\\"\w*/g)).toEqual([expect.stringMatching(/"gcr5w87c$/)]);
  expect(requests).not.toMatch(/52\.6|-1\.1/);
  expect(otherOutput).not.toMatch(/52\.6480|-1\.1152|gcr5w87c/);
});

test('a member who joins Sacred Connect at check-in is never listed', async () => {
  const { account } = await openPlaces({ position: AT_PLACE }, { profile: { showInPlaces: true } });
  await openPlaceDetail();

  await pressButton('Check in');
  fireEvent.press(await screen.findByRole('radio', { name: /Join Sacred Connect/ }));
  await pressButton('Confirm check-in');

  await waitFor(() => expect(screen.getByRole('switch', { name: /Sacred Connect/ })).toBeChecked());
  expect(await listCheckIns(account)).toMatchObject([{ visible: false }]);
});

test('a lapsed permission does not prompt when the position is refreshed', async () => {
  const locationService = createFakeLocationService({ status: 'undetermined' });

  await expect(getDevicePosition(locationService)).rejects.toMatchObject({
    code: 'LOCATION_DENIED',
  });
});

test('a check-in while offline is refused and is not sent after reconnecting', async () => {
  const { account } = await openPlaces({ position: AT_PLACE });
  await openPlaceDetail();
  await setOnline(false);

  await pressButton('Check in');

  expect(await screen.findByRole('alert', { name: /^You.re offline/ })).toBeOnTheScreen();
  await setOnline(true);
  expect(await listCheckIns(account)).toEqual([]);
});

test('a failed fix shows its cause, and a retry reaches the check-in', async () => {
  const { locationService } = await openPlaces({ position: { ...AT_PLACE, accuracyMeters: 800 } });
  await openPlaceDetail();
  await pressButton('Check in');
  await screen.findByText(/isn’t accurate enough/);

  locationService.position = AT_PLACE;
  await pressButton('Check in');

  expect(await screen.findByText('How would you like to appear?')).toBeOnTheScreen();
});

test('a location request that never resolves times out after 15 s', async () => {
  const locationService = createFakeLocationService({ hasSignal: false });
  jest.useFakeTimers();

  const result = getDevicePosition(locationService).catch(error => error.code);
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  jest.useRealTimers();

  expect(await result).toBe('LOCATION_TIMEOUT');
});

test('the system prompt appears only after the explanation is accepted', async () => {
  const { locationService } = await openPlaces({ status: 'undetermined', position: AT_PLACE });
  await screen.findByText('See what’s near you');
  expect(await locationService.getPermission()).toMatchObject({ status: 'undetermined' });

  await pressButton('Use my location');

  expect(await screen.findByRole('img', { name: 'Your location' })).toBeOnTheScreen();
});

test('place, city and tile data are not read at app start', async () => {
  const readAssetText = jest.fn();

  await renderApp({
    account: await backend.createMember(),
    services: ({ fileService }) => ({ fileService: { ...fileService, readAssetText } }),
  });

  await screen.findByRole('tab', { name: /Places/ });
  expect(readAssetText).not.toHaveBeenCalled();
});

test('an approved suggestion is listed like any other place', async () => {
  const { createAddedPlace } = await loadFixtures('places');
  // A remote cell and a unique name keep this apart from other tests' places.
  const place = await createAddedPlace(backend, {
    name: `Hall ${Date.now()}`,
    geoHash: 'ge2kuttc',
  });

  await openPlaces({ position: place });
  fireEvent.changeText(await screen.findByLabelText('Search a place or city'), place.name);

  expect(await screen.findByText(place.name)).toBeOnTheScreen();
});
