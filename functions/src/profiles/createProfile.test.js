import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { addTestPhoto } from '@toran/dev/fixtures/media';
import { CITY_IDS, CREATE_PROFILE_INPUT } from '@toran/dev/fixtures/profiles';
import { afterEach, expect, test, vi } from 'vitest';

const backend = useTestBackend();

afterEach(() => vi.restoreAllMocks());

async function submitProfile(account, overrides) {
  await backend.callOperation(account, 'createProfile', { ...CREATE_PROFILE_INPUT, ...overrides });
  return backend.getDocument(`profiles/${account.userId}`);
}

async function completeOnboarding(overrides, existingAccount) {
  const account = existingAccount ?? (await backend.createAccount());
  await addTestPhoto(backend, account);
  return submitProfile(account, overrides);
}

test('starts unverified, showing the city and hidden from visitor lists', async () => {
  expect(await completeOnboarding()).toMatchObject({
    verification: 'none',
    status: 'active',
    isPaused: false,
    showCity: true,
    showInPlaces: false,
  });
});

test('moves the staged photos to the profile', async () => {
  const profile = await completeOnboarding();

  expect(profile.photos).toHaveLength(1);
  expect(await backend.getDocument(`stagedPhotos/${profile.userId}`)).toBeNull();
});

test('records the versioned consent', async () => {
  const { userId, createdAt } = await completeOnboarding();

  expect(await backend.getDocument(`consents/${userId}`)).toEqual({
    version: 1,
    purposes: ['terms', 'sensitiveData', 'familySharing'],
    acceptedAt: createdAt,
  });
});

test('makes a family-only account a member', async () => {
  const { userId } = await completeOnboarding({}, await backend.createRelative());

  expect((await backend.getDocument(`users/${userId}`)).role).toBe('member');
});

test('trims the name and keeps its script', async () => {
  expect((await completeOnboarding({ firstName: '  અંજલિ ' })).firstName).toBe('અંજલિ');
});

test.each([
  ['the city centre without a device cell', null, 'gcr5q'],
  ['a device cell near the city', 'gcr5w', 'gcr5w'],
  ['the city centre for a device cell far from the city', 'dr5ru', 'gcr5q'],
])('stores %s', async (_description, geoHash, expectedGeoHash) => {
  expect(await completeOnboarding({ geoHash })).toMatchObject({
    city: 'Leicester',
    geoHash: expectedGeoHash,
  });
});

test('calculates the Moon sign from birth time and place, ignoring the given sign', async () => {
  // Kartik Purnima 1995: the full Moon was in Bharani.
  const birthDetails = {
    birthDate: '1995-11-07',
    birthTime: '10:00',
    birthCityId: CITY_IDS.mumbai,
  };

  expect(await completeOnboarding({ ...birthDetails, zodiacSign: 'leo' })).toMatchObject({
    zodiacSign: 'aries',
    birthPlace: 'Mumbai',
  });
});

test('refuses a member whose 18th birthday has not begun at UTC−12', async () => {
  vi.spyOn(backend.clock, 'getTime').mockReturnValue(Date.parse('2030-06-15T11:59:00Z'));

  await expect(completeOnboarding({ birthDate: '2012-06-15' })).rejects.toMatchObject({
    code: 'UNDER_AGE',
  });
});

test('accepts a member whose 18th birthday has begun at UTC−12', async () => {
  vi.spyOn(backend.clock, 'getTime').mockReturnValue(Date.parse('2030-06-15T12:00:00Z'));

  expect((await completeOnboarding({ birthDate: '2012-06-15' })).birthDate).toBe('2012-06-15');
});

test.each([
  ['an impossible date', { birthDate: '1995-02-30' }, 'INVALID_INPUT'],
  ['a future date', { birthDate: '2995-02-01' }, 'BIRTH_DATE_IMPLAUSIBLE'],
  ['a blank name', { firstName: '   ' }, 'INVALID_INPUT'],
  ['a name with a line break', { firstName: 'An\njali' }, 'INVALID_INPUT'],
  ['a 501-character bio', { bio: 'a'.repeat(501) }, 'INVALID_INPUT'],
  ['a label in place of an enum value', { tradition: 'जैन' }, 'INVALID_INPUT'],
  ['a repeated tag', { lifestyleTags: ['seva', 'seva'] }, 'INVALID_INPUT'],
  ['a verification status', { verification: 'verified' }, 'INVALID_INPUT'],
  ['an unknown city', { cityId: '1' }, 'CITY_NOT_FOUND'],
  ['another consent version', { consentVersion: 0 }, 'CONSENT_OUTDATED'],
  ['no photo', {}, 'PHOTO_REQUIRED'],
])('refuses %s', async (_description, overrides, expectedCode) => {
  await expect(submitProfile(await backend.createAccount(), overrides)).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('leaves an existing profile unchanged', async () => {
  const member = await backend.createMember({ firstName: 'Priya' });

  expect(await submitProfile(member)).toMatchObject({
    firstName: 'Priya',
    verification: 'verified',
  });
});
