import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  createRandom,
  generateProfile,
  pickValue,
  rankByBruteForce,
  storeProfiles,
} from '@toran/dev/fixtures/discoverPopulation';
import { getAgeReferenceDate } from '@toran/domain/age';
import { DEFAULT_DISCOVER_FILTERS } from '@toran/domain/discoverFilters';
import { isMatchEligible } from '@toran/domain/eligibility';
import { DIETS, TRADITIONS } from '@toran/domain/enums';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';

import { createCandidate } from './indexRecords.js';
import { getRegionIdsInRadius } from './indexRegions.js';
import { createRanker, selectTopRanks } from './ranking.js';
import { groupCandidates } from './traitGroups.js';

const backend = useTestBackend();
const getRandom = createRandom(7);
const profiles = Array.from({ length: 1500 }, () => generateProfile(getRandom, 7));

const filtersArbitrary = fc.record(
  {
    maxDistanceKm: fc.constantFrom(null, 10, 25, 50, 100, 250),
    minAge: fc.integer({ min: 18, max: 35 }),
    maxAge: fc.integer({ min: 35, max: 110 }),
    traditions: fc.oneof(fc.constant([]), fc.subarray(TRADITIONS)),
    diets: fc.oneof(fc.constant([]), fc.subarray(DIETS)),
    isMyCityOnly: fc.constantFrom(false, false, true),
  },
  { noNullPrototype: true }
);

async function listAllUserIds(viewer, filters) {
  const userIds = [];
  let cursor = null;
  do {
    const page = await backend.callOperation(viewer, 'discoverProfiles', { filters, cursor });
    userIds.push(...page.items.map(item => item.userId));
    cursor = page.nextCursor;
  } while (cursor);
  return userIds;
}

async function editRandomProfile() {
  const profile = pickValue(getRandom, profiles);
  const { geoHash, cityId, diet, lifestyleTags, isPaused, showCity } = generateProfile(
    getRandom,
    7
  );
  const changes = { geoHash, cityId, diet, lifestyleTags, isPaused, showCity };
  await backend.updateMember(profile, changes);
  Object.assign(profile, changes);
}

beforeAll(() => storeProfiles(backend, profiles));

test('paging equals a brute-force ranking for random filters, with edits between searches', async () => {
  let comparedCount = 0;
  const property = fc.asyncProperty(filtersArbitrary, async filters => {
    await editRandomProfile();
    const { userId, ...fields } = generateProfile(getRandom, 7);
    const viewer = await backend.createMember({
      ...fields,
      user: { userId },
      intent: 'match',
      verification: 'verified',
      status: 'active',
    });
    profiles.push(viewer.profile);
    const currentDate = getAgeReferenceDate(backend.clock.getTime());

    const expectedIds = rankByBruteForce(profiles, {
      viewer: viewer.profile,
      filters,
      currentDate,
    });

    expect(await listAllUserIds(viewer, filters)).toEqual(expectedIds);
    comparedCount += expectedIds.length;
  });

  await fc.assert(property, { seed: 1, numRuns: 30, endOnFailure: true });
  expect(comparedCount).toBeGreaterThan(500);
});

test('paging reaches each of 1,700 nearby members among 100,000 once, in order', () => {
  const eligibleFields = {
    gender: 'man',
    seeking: ['woman'],
    intent: 'match',
    verification: 'verified',
    status: 'active',
    isPaused: false,
  };
  const viewer = {
    ...profiles[0],
    gender: 'woman',
    seeking: ['man'],
    intent: 'match',
    geoHash: 'gcpvj',
  };
  const population = Array.from({ length: 100000 }, (_value, index) => ({
    ...profiles[index % profiles.length],
    ...eligibleFields,
    userId: `member-${index}`,
    geoHash: index < 1700 ? `gcpv${index % 10}` : 'dr5re',
  }));
  const search = {
    filters: { ...DEFAULT_DISCOVER_FILTERS, maxDistanceKm: 100 },
    currentDate: '2027-01-01',
  };
  const shards = [
    groupCandidates(population.map(profile => createCandidate(profile.userId, profile))),
  ];
  const ranker = createRanker({
    ...search,
    viewerProfile: viewer,
    isEligible: isMatchEligible,
    excludedIds: new Set(),
  });

  const ranks = [];
  for (let pageIndex = 0; pageIndex < 86; pageIndex++) {
    ranks.push(...selectTopRanks(shards, ranker, { afterRank: ranks.at(-1), count: 20 }));
  }

  expect(ranks).toHaveLength(1700);
  expect(ranks.map(rank => rank.userId)).toEqual(
    rankByBruteForce(population, { ...search, viewer })
  );
});

test('a first page ranks fewer than a quarter of the members', () => {
  const shards = [
    groupCandidates(profiles.map(profile => createCandidate(profile.userId, profile))),
  ];
  const ranker = createRanker({
    viewerProfile: profiles[0],
    filters: DEFAULT_DISCOVER_FILTERS,
    isEligible: () => true,
    excludedIds: new Set(),
    currentDate: '2027-01-01',
  });
  const getRank = vi.fn(ranker.getRank);

  selectTopRanks(shards, { ...ranker, getRank }, { afterRank: null, count: 21 });

  expect(getRank.mock.calls.length).toBeLessThan(profiles.length / 4);
});

test.each([
  ['inside one region', 'gcr5q', ['gc']],
  ['across the prime meridian', 'gcpvj', ['gc', 'u1']],
  ['across the antimeridian and the equator', 'xbpbp', ['2p', '80', 'rz', 'xb']],
])('a 25 km search %s reads the expected regions', (_description, geoHash, expectedIds) => {
  expect(getRegionIdsInRadius(geoHash, 25).sort()).toEqual(expectedIds);
});
