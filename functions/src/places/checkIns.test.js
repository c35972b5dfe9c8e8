import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { GURDWARA, MANDIR, checkIn } from '@toran/dev/fixtures/places';
import { encodePosition } from '@toran/domain/places';
import { DAY_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

const backend = useTestBackend();

function listCheckIns({ userId }) {
  return backend.listDocuments('checkIns', { userId });
}

function setSacredConnect(account, isSacredConnectOn) {
  return backend.callOperation(account, 'setPlaceSacredConnect', {
    placeId: MANDIR.id,
    isSacredConnectOn,
  });
}

describe('createCheckIn', () => {
  test('refuses a device 1 km away when the app has not checked the distance', async () => {
    const member = await backend.createMember();

    await expect(checkIn(backend, member, { distanceMeters: 1000 })).rejects.toMatchObject({
      code: 'TOO_FAR_FROM_PLACE',
    });
    expect(await listCheckIns(member)).toEqual([]);
  });

  test('the logged refusal holds neither the geohash nor the distance', async () => {
    const member = await backend.createMember();

    const error = await checkIn(backend, member, { distanceMeters: 1000 }).catch(reason => reason);

    expect([error.message, error.details]).toEqual([
      'geoHash is more than 300 m from placeId=shree-sanatan-mandir-leicester',
      {},
    ]);
  });

  test('stores a private check-in for 30 days, without a position', async () => {
    const member = await backend.createMember({ verification: 'none' });

    await checkIn(backend, member, { distanceMeters: 295 });

    const [storedCheckIn] = await listCheckIns(member);
    expect(storedCheckIn).toEqual({
      id: `shree-sanatan-mandir-leicester_${member.userId}`,
      userId: member.userId,
      placeId: 'shree-sanatan-mandir-leicester',
      createdAt: expect.any(Number),
      expiresAt: storedCheckIn.createdAt + 2_592_000_000,
      visible: false,
      isSacredConnectOn: false,
      deleteAt: expect.anything(),
    });
  });

  test.each([
    ['coordinates', { lat: MANDIR.lat, lng: MANDIR.lng }],
    ['a 9-character geohash', { geoHash: encodePosition(MANDIR, 9) }],
  ])('refuses input with %s', async (description, input) => {
    const member = await backend.createMember();

    await expect(checkIn(backend, member, input)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('refuses an unknown place', async () => {
    const member = await backend.createMember();

    await expect(checkIn(backend, member, { placeId: 'unknown' })).rejects.toMatchObject({
      code: 'PLACE_NOT_FOUND',
    });
  });

  test('a second check-in renews the first and keeps Sacred Connect on', async () => {
    const member = await backend.createMember({ showInPlaces: true });
    const { expiresAt } = await checkIn(backend, member, { isSacredConnectOn: true });
    backend.clock.advanceTime(10 * DAY_MS);

    await checkIn(backend, member);

    const checkIns = await listCheckIns(member);
    expect(checkIns).toMatchObject([{ isSacredConnectOn: true, visible: false }]);
    expect(Math.round((checkIns[0].expiresAt - expiresAt) / DAY_MS)).toBe(10);
  });

  test('a check-in after expiry does not inherit Sacred Connect', async () => {
    const member = await backend.createMember();
    await checkIn(backend, member, { isSacredConnectOn: true });
    backend.clock.advanceTime(31 * DAY_MS);

    await checkIn(backend, member);

    expect(await listCheckIns(member)).toMatchObject([{ isSacredConnectOn: false }]);
  });

  test('choosing to be listed also lists earlier check-ins', async () => {
    const member = await backend.createMember();
    await checkIn(backend, member, { place: GURDWARA });

    await checkIn(backend, member, { shouldShowInPlaces: true });

    expect(await listCheckIns(member)).toMatchObject([{ visible: true }, { visible: true }]);
  });

  test.each([{ verification: 'pending' }, { intent: 'community' }])(
    'refuses Sacred Connect to a member with %j',
    async profile => {
      const member = await backend.createMember(profile);

      await expect(checkIn(backend, member, { isSacredConnectOn: true })).rejects.toMatchObject({
        code: 'SACRED_CONNECT_NOT_ELIGIBLE',
      });
    }
  );
});

describe('setPlaceSacredConnect', () => {
  test('turning it on hides the check-in', async () => {
    const member = await backend.createMember({ showInPlaces: true });
    await checkIn(backend, member);

    await setSacredConnect(member, true);

    expect(await listCheckIns(member)).toMatchObject([{ isSacredConnectOn: true, visible: false }]);
  });

  test.each([true, false])('turning it off follows showInPlaces=%s', async showInPlaces => {
    const member = await backend.createMember({ showInPlaces });
    await checkIn(backend, member, { isSacredConnectOn: true });

    await setSacredConnect(member, false);

    expect(await listCheckIns(member)).toMatchObject([{ visible: showInPlaces }]);
  });

  test('a later showInPlaces change does not list the check-in', async () => {
    const member = await backend.createMember();
    await checkIn(backend, member, { isSacredConnectOn: true });

    await backend.updateMember(member, { showInPlaces: true });

    expect(await listCheckIns(member)).toMatchObject([{ visible: false }]);
  });

  test('refuses an expired check-in', async () => {
    const member = await backend.createMember();
    await checkIn(backend, member);
    backend.clock.advanceTime(30 * DAY_MS);

    await expect(setSacredConnect(member, true)).rejects.toMatchObject({
      code: 'CHECK_IN_NOT_FOUND',
    });
  });
});

test('removeCheckIn deletes the check-in and is safe to retry', async () => {
  const member = await backend.createMember();
  await checkIn(backend, member);

  await backend.callOperation(member, 'removeCheckIn', { placeId: MANDIR.id });
  await backend.callOperation(member, 'removeCheckIn', { placeId: MANDIR.id });

  expect(await listCheckIns(member)).toEqual([]);
});
