import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  MANDIR,
  SUGGESTION,
  checkIn,
  createAddedPlace,
  createVisitor,
} from '@toran/dev/fixtures/places';
import { encodePosition } from '@toran/domain/places';
import { beforeEach, describe, expect, test } from 'vitest';

import { deleteQueryResults } from '../core/batches.js';
import { deleteAccountData, exportAccountData } from './placeLifecycle.js';

const backend = useTestBackend();
let member;
let moderator;

beforeEach(async () => {
  await deleteQueryResults(backend.db.collection('placeSuggestions'));
  await deleteQueryResults(backend.db.collection('places'));
  [member, moderator] = await Promise.all([backend.createMember(), backend.createModerator()]);
});

function suggestPlace(overrides, account = member) {
  return backend.callOperation(account, 'suggestPlace', { ...SUGGESTION, ...overrides });
}

function reviewSuggestion({ suggestionId }, status) {
  return backend.callOperation(moderator, 'reviewPlaceSuggestion', { suggestionId, status });
}

async function listAddedNames(areaGeoHash = 'gcr') {
  const { places } = await backend.callOperation(member, 'listAddedPlaces', { areaGeoHash });
  return places.map(place => place.name);
}

describe('suggestPlace', () => {
  test('refuses an unverified member', async () => {
    const account = await backend.createMember({ verification: 'none' });

    await expect(suggestPlace({}, account)).rejects.toMatchObject({
      code: 'VERIFICATION_REQUIRED',
    });
  });

  test('a retry queues one suggestion, shown without its author', async () => {
    await suggestPlace({ name: '  Example Hall ' });
    await suggestPlace({ name: 'Example Hall' });

    const { items } = await backend.callOperation(moderator, 'listPlaceSuggestions');

    expect(items.map(item => item.name)).toEqual(['Example Hall']);
    expect(JSON.stringify(items)).not.toContain(member.userId);
  });

  test('a pending suggestion is not listed', async () => {
    await suggestPlace();

    expect(await listAddedNames()).toEqual([]);
  });

  test('refuses another spelling of a bundled place', async () => {
    await expect(
      suggestPlace({ name: 'Sri Sanatan Temple', geoHash: encodePosition(MANDIR, 8) })
    ).rejects.toMatchObject({ code: 'PLACE_ALREADY_LISTED' });
  });

  test('refuses the sixth suggestion in 24 hours', async () => {
    for (const name of ['One', 'Two', 'Three', 'Four', 'Five']) {
      await suggestPlace({ name });
    }

    await expect(suggestPlace({ name: 'Six' })).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });
});

describe('reviewPlaceSuggestion', () => {
  test('an approved place is listed in its own area only', async () => {
    await reviewSuggestion(await suggestPlace(), 'approved');

    expect([await listAddedNames('gcr'), await listAddedNames('dr5')]).toEqual([
      ['Example Community Hall'],
      [],
    ]);
  });

  test('an approved place takes check-ins and counts visitors', async () => {
    const place = await createAddedPlace(backend);
    await createVisitor(backend, { place });

    const { places } = await backend.callOperation(member, 'getPlaces', { placeIds: [place.id] });

    expect(places).toMatchObject([{ name: 'Example Community Hall', visitorCount: 1 }]);
  });

  test('a rejected suggestion leaves the queue and is not listed', async () => {
    await reviewSuggestion(await suggestPlace(), 'rejected');

    expect(await backend.callOperation(moderator, 'listPlaceSuggestions')).toEqual({
      items: [],
      pendingCount: 0,
      nextCursor: null,
    });
    expect(await listAddedNames()).toEqual([]);
  });

  test('a retried approval writes one audit entry', async () => {
    const suggestion = await suggestPlace();

    await reviewSuggestion(suggestion, 'approved');
    await reviewSuggestion(suggestion, 'approved');

    expect(
      await backend.listDocuments('auditLog', { targetId: suggestion.suggestionId })
    ).toMatchObject([{ action: 'placeApproved' }]);
  });

  test('refuses to reverse a decision', async () => {
    const suggestion = await suggestPlace();
    await reviewSuggestion(suggestion, 'rejected');

    await expect(reviewSuggestion(suggestion, 'approved')).rejects.toMatchObject({
      code: 'SUGGESTION_ALREADY_REVIEWED',
    });
  });

  test("refuses to approve a second member's suggestion of an approved place", async () => {
    const suggestion = await suggestPlace();
    await createAddedPlace(backend);

    await expect(reviewSuggestion(suggestion, 'approved')).rejects.toMatchObject({
      code: 'PLACE_ALREADY_LISTED',
    });
  });
});

describe('account data', () => {
  test('the export holds check-ins and suggestions', async () => {
    await checkIn(backend, member);
    await suggestPlace();

    expect(await exportAccountData(backend.context, member)).toMatchObject({
      checkIns: [{ placeName: 'Shree Sanatan Mandir', isSacredConnectOn: false }],
      placeSuggestions: [{ name: 'Example Community Hall', status: 'pending' }],
    });
  });

  test('deletion removes check-ins and suggestions, and keeps the approved place', async () => {
    await checkIn(backend, member);
    await reviewSuggestion(await suggestPlace(), 'approved');

    await deleteAccountData(backend.context, member);

    expect(await exportAccountData(backend.context, member)).toEqual({
      checkIns: [],
      placeSuggestions: [],
    });
    expect(await listAddedNames()).toEqual(['Example Community Hall']);
  });
});
