import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createDiscoveryFixtures } from '@toran/dev/fixtures/discovery';
import { DEFAULT_DISCOVER_FILTERS } from '@toran/domain/discoverFilters';
import { DAY_MS } from '@toran/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { deleteQueryResults } from '../core/batches.js';
import { deleteProfile } from '../core/profileStore.js';
import { rebuildIndex } from './rebuildIndex.js';

const backend = useTestBackend();
const { callWithPeer, createMembers } = createDiscoveryFixtures(backend);
let viewer;

function getDiscoverPage(filters = {}, { account = viewer, cursor } = {}) {
  return backend.callOperation(account, 'discoverProfiles', {
    filters: { ...DEFAULT_DISCOVER_FILTERS, ...filters },
    cursor,
  });
}

function getNames(page) {
  return page.items.map(item => item.firstName);
}

const SEPARATIONS = {
  'blocked by the viewer': peer => callWithPeer('blockMember', viewer, peer),
  'blocking the viewer': peer => callWithPeer('blockMember', peer, viewer),
  async unmatched(peer) {
    await backend.matchMembers(viewer, peer);
    await callWithPeer('unmatchMember', peer, viewer);
  },
  paused: peer => backend.updateMember(peer, { isPaused: true }),
  unverified: peer => backend.updateMember(peer, { verification: 'none' }),
  suspended: peer => backend.updateMember(peer, { status: 'suspended' }),
  deleted: peer =>
    backend.db.runTransaction(async transaction =>
      deleteProfile(transaction, backend.context, peer.profile)
    ),
};

beforeEach(async () => {
  const names = ['profiles', 'discoverShards', 'discoverRegions'];
  await Promise.all(names.map(name => deleteQueryResults(backend.db.collection(name))));
  viewer = await backend.createMember({ seeking: ['woman'] });
});

test.each(Object.keys(SEPARATIONS))(
  'a member who is %s leaves Discover, My city and Profile Detail',
  async cause => {
    const peer = await backend.createMember();
    expect((await getDiscoverPage()).items).toHaveLength(1);

    await SEPARATIONS[cause](peer);

    expect((await getDiscoverPage()).items).toEqual([]);
    expect((await backend.callOperation(viewer, 'listCityMembers')).items).toEqual([]);
    await expect(callWithPeer('getProfile', viewer, peer)).rejects.toMatchObject({
      code: 'MEMBER_UNAVAILABLE',
    });
  }
);

describe('discoverProfiles', () => {
  test('omits community-only, matched and one-sided members', async () => {
    await backend.createMember({ intent: 'community' });
    await backend.createMember({ gender: 'man' });
    await backend.createMember({ seeking: ['man'] });
    await backend.matchMembers(viewer, await backend.createMember());

    expect(await getDiscoverPage()).toEqual({ items: [], nextCursor: null });
  });

  test('sorts by compatibility, then distance', async () => {
    await backend.createMember({ firstName: 'Lower score', diet: 'non_veg' });
    await backend.createMember({ firstName: 'Far', geoHash: 'dr5re' });
    await backend.createMember({ firstName: 'Near', geoHash: 'gcr5r' });

    expect(getNames(await getDiscoverPage())).toEqual(['Near', 'Far', 'Lower score']);
  });

  test('returns no birth data, geohash or unrounded distance', async () => {
    await backend.createMember({ geoHash: 'gcpvj', birthTime: '04:25', birthPlace: 'Rajkot' });

    const page = await getDiscoverPage();

    expect(JSON.stringify(page)).not.toMatch(/1997-06|04:25|Rajkot|gcpvj/);
    expect(page.items[0].distanceKm).toBe(140);
  });

  test('refills a page whose index records are stale', async () => {
    await createMembers(23);
    const { items } = await getDiscoverPage();
    await backend.db.doc(`profiles/${items[0].userId}`).delete();
    await backend.db.doc(`profiles/${items[1].userId}`).update({ isPaused: true });

    const firstPage = await getDiscoverPage();
    const secondPage = await getDiscoverPage({}, { cursor: firstPage.nextCursor });

    expect([firstPage.items.length, secondPage.items.length]).toEqual([20, 1]);
  });

  test('refuses the cursor of another account', async () => {
    const [account] = await createMembers(21);
    const { nextCursor: cursor } = await getDiscoverPage();

    await expect(getDiscoverPage({}, { account, cursor })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  test.each([{ maxDistanceKm: 7 }, { minAge: 17 }, { minAge: 40, maxAge: 30 }])(
    'refuses filters %j',
    async filters => {
      await expect(getDiscoverPage(filters)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
    }
  );

  test('gives an unverified account 50 pages per 24 hours', async () => {
    await backend.updateMember(viewer, { verification: 'pending' });
    for (let pageCount = 0; pageCount < 50; pageCount++) await getDiscoverPage();

    await expect(getDiscoverPage()).rejects.toMatchObject({ code: 'BROWSE_LIMIT_REACHED' });
    backend.clock.advanceTime(DAY_MS);
    expect(await getDiscoverPage()).toEqual({ items: [], nextCursor: null });
  });
});

describe('hidden city', () => {
  test('omits the city and distance from the card', async () => {
    await backend.createMember({ showCity: false });

    expect((await getDiscoverPage()).items).toMatchObject([{ city: null, distanceKm: null }]);
  });

  test('is absent from "my city only" and My city', async () => {
    await backend.createMember({ showCity: false });

    expect((await getDiscoverPage({ isMyCityOnly: true })).items).toEqual([]);
    expect((await backend.callOperation(viewer, 'listCityMembers')).items).toEqual([]);
  });

  test('sorts at the next distance step', async () => {
    await backend.createMember({ firstName: 'Hidden at 0 km', showCity: false });
    await backend.createMember({ firstName: 'At 3 km', geoHash: 'gcr5r' });
    await backend.createMember({ firstName: 'At 140 km', geoHash: 'gcpvj' });

    expect(getNames(await getDiscoverPage())).toEqual(['At 3 km', 'Hidden at 0 km', 'At 140 km']);
  });
});

describe('listCityMembers', () => {
  test('lists every intent and gender in the city, whichever region holds them', async () => {
    await backend.createMember({ firstName: 'Community', intent: 'community', gender: 'man' });
    await backend.createMember({ firstName: 'Across a region border', geoHash: 'u1200' });
    await backend.createMember({ firstName: 'Elsewhere', cityId: 'other' });

    expect(getNames(await backend.callOperation(viewer, 'listCityMembers'))).toEqual([
      'Community',
      'Across a region border',
    ]);
  });

  test('includes a match, with its id', async () => {
    const matchId = await backend.matchMembers(viewer, await backend.createMember());

    const { items } = await backend.callOperation(viewer, 'listCityMembers');

    expect(items).toMatchObject([{ relationship: { state: 'matched', matchId } }]);
  });
});

describe('getProfile', () => {
  test('reports the relationship from each side of a pending interest', async () => {
    const peer = await backend.createMember();
    await callWithPeer('sendInterest', viewer, peer);

    expect((await callWithPeer('getProfile', viewer, peer)).relationship.state).toBe('sent');
    expect((await callWithPeer('getProfile', peer, viewer)).relationship.state).toBe('received');
  });

  test('offers a hello and no proposal for a community-only member', async () => {
    const peer = await backend.createMember({ intent: 'community' });

    expect((await callWithPeer('getProfile', viewer, peer)).relationship).toMatchObject({
      contactKind: 'hello',
      canPropose: false,
    });
  });

  test('keeps a paused match visible', async () => {
    const peer = await backend.createMember({ isPaused: true });
    await backend.matchMembers(viewer, peer);

    expect((await callWithPeer('getProfile', viewer, peer)).relationship.state).toBe('matched');
  });

  test('previews the own profile without the hidden city or a pending photo', async () => {
    const photos = [...viewer.profile.photos, { id: 'new', path: 'photos/new', status: 'pending' }];
    await backend.updateMember(viewer, { showCity: false, photos });

    const preview = await callWithPeer('getProfile', viewer, viewer);

    expect(preview).toMatchObject({ city: null, relationship: { state: 'self' } });
    expect(preview.photos).toHaveLength(1);
  });
});

describe('rebuildIndex', () => {
  test('moves every record to the new bucket count without changing the ranking', async () => {
    await createMembers(5);
    const expectedIds = (await getDiscoverPage()).items.map(item => item.userId);

    const counts = await rebuildIndex(backend.db, 1);

    expect(counts).toEqual({ recordCount: 6, removedCount: 6 });
    expect(await backend.listDocuments('discoverShards')).toMatchObject([{ id: 'gc_1_0' }]);
    expect((await getDiscoverPage()).items.map(item => item.userId)).toEqual(expectedIds);
  });

  test('restores a lost record and removes an orphaned one', async () => {
    const orphan = await backend.createMember();
    await backend.db.doc(`profiles/${orphan.userId}`).delete();
    await backend.db
      .doc('profiles/lost')
      .set({ ...orphan.profile, userId: 'lost', firstName: 'Lost' });

    expect(await rebuildIndex(backend.db, 8)).toEqual({ recordCount: 2, removedCount: 1 });
    expect(getNames(await getDiscoverPage())).toEqual(['Lost']);
  });
});
