import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { CITY_IDS, DETAILS_INPUT, IDENTITY_INPUT } from '@toran/dev/fixtures/profiles';
import { DAY_MS } from '@toran/domain/time';
import { afterEach, describe, expect, test, vi } from 'vitest';

const backend = useTestBackend();

afterEach(() => vi.restoreAllMocks());

async function updateProfile(member, overrides) {
  await backend.callOperation(member, 'updateProfile', { ...DETAILS_INPUT, ...overrides });
  return backend.getDocument(`profiles/${member.userId}`);
}

async function updateIdentity(member, overrides) {
  const input = { ...IDENTITY_INPUT, isResetConfirmed: true, ...overrides };
  await backend.callOperation(member, 'updateIdentity', input);
  return backend.getDocument(`profiles/${member.userId}`);
}

async function createMemberAtLocationLimit() {
  const member = await backend.createMember();
  for (let count = 0; count < 5; count += 1) {
    await updateProfile(member, { cityId: CITY_IDS.london });
    await updateProfile(member, { cityId: CITY_IDS.leicester });
  }
  return member;
}

describe('updateProfile', () => {
  test('changes city and intent and keeps the verification', async () => {
    const changes = { cityId: CITY_IDS.london, intent: 'community' };

    expect(await updateProfile(await backend.createMember(), changes)).toMatchObject({
      city: 'London',
      geoHash: 'gcpvj',
      intent: 'community',
      verification: 'verified',
    });
  });

  test('is allowed while verification is pending', async () => {
    const member = await backend.createMember({ verification: 'pending' });

    expect((await updateProfile(member, { bio: 'New bio' })).bio).toBe('New bio');
  });

  test('refuses an identity field', async () => {
    await expect(
      updateProfile(await backend.createMember(), { firstName: 'Priya' })
    ).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('forgets the birth details when the member stops using astrology', async () => {
    const member = await backend.createMember();
    await updateProfile(member, { birthTime: '10:00', birthCityId: CITY_IDS.mumbai });

    expect(await updateProfile(member, { zodiacSign: null })).toMatchObject({
      birthTime: null,
      birthPlace: null,
      zodiacSign: null,
    });
  });

  test('tells the other features about the change', async () => {
    const member = await backend.createMember();
    const handleProfileChange = vi.spyOn(backend.lifecycle, 'handleProfileChange');

    await updateProfile(member);

    expect(handleProfileChange).toHaveBeenCalledWith(expect.anything(), {
      userId: member.userId,
      changedFields: expect.arrayContaining(['tradition', 'bio']),
    });
  });

  test('refuses the 11th location change in 24 hours', async () => {
    const member = await createMemberAtLocationLimit();

    await expect(updateProfile(member, { geoHash: 'gcr5w' })).rejects.toMatchObject({
      code: 'LOCATION_CHANGE_LIMIT',
    });
  });

  test('accepts other edits at the location limit', async () => {
    const member = await createMemberAtLocationLimit();

    expect((await updateProfile(member, { bio: 'New bio' })).bio).toBe('New bio');
  });

  test('accepts a location change 24 hours after the limit', async () => {
    const member = await createMemberAtLocationLimit();
    backend.clock.advanceTime(DAY_MS);

    expect((await updateProfile(member, { cityId: CITY_IDS.london })).city).toBe('London');
  });
});

describe('updateIdentity', () => {
  test.each([{ firstName: 'Anju' }, { birthDate: '1996-06-15' }, { gender: 'non_binary' }])(
    'resets verification after the change %j',
    async changes => {
      expect(await updateIdentity(await backend.createMember(), changes)).toMatchObject({
        ...changes,
        verification: 'none',
      });
    }
  );

  test('keeps verification when only outer spaces differ', async () => {
    const profile = await updateIdentity(await backend.createMember(), { firstName: ' Anjali ' });

    expect(profile.verification).toBe('verified');
  });

  test('keeps a rejection', async () => {
    const member = await backend.createMember({ verification: 'rejected' });

    expect((await updateIdentity(member, { firstName: 'Anju' })).verification).toBe('rejected');
  });

  test.each([
    [
      'an unconfirmed reset',
      'verified',
      { firstName: 'Anju', isResetConfirmed: false },
      'RESET_NOT_CONFIRMED',
    ],
    ['a change during review', 'pending', { firstName: 'Anju' }, 'PROFILE_LOCKED'],
    [
      'an age under 18',
      'none',
      { birthDate: `${new Date().getFullYear() - 17}-01-01` },
      'UNDER_AGE',
    ],
  ])('refuses %s', async (_description, verification, changes, expectedCode) => {
    const member = await backend.createMember({ verification });

    await expect(updateIdentity(member, changes)).rejects.toMatchObject({ code: expectedCode });
  });

  test('recalculates the Moon sign for a new birth date', async () => {
    const member = await backend.createMember({ birthTime: '10:00', birthCityId: CITY_IDS.mumbai });

    expect((await updateIdentity(member, { birthDate: '1995-11-07' })).zodiacSign).toBe('aries');
  });
});

test('getMoonSign returns the sign of the birth details', async () => {
  const input = { birthDate: '1995-11-07', birthTime: '10:00', birthCityId: CITY_IDS.mumbai };

  expect(await backend.callOperation(await backend.createAccount(), 'getMoonSign', input)).toEqual({
    zodiacSign: 'aries',
  });
});
