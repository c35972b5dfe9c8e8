import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { MANDIR, createVisitor, writeVisitors } from '@toran/dev/fixtures/places';
import { DAY_MS } from '@toran/domain/time';
import { beforeEach, expect, test } from 'vitest';

import { deleteQueryResults } from '../core/batches.js';

const backend = useTestBackend();
const placeId = MANDIR.id;
let viewer;

beforeEach(async () => {
  await deleteQueryResults(backend.db.collection('checkIns'));
  viewer = await backend.createMember();
});

function listVisitors(cursor) {
  return backend.callOperation(viewer, 'listPlaceVisitors', { placeId, cursor });
}

async function getVisitorState() {
  const { places } = await backend.callOperation(viewer, 'getPlaces', { placeIds: [placeId] });
  const { items } = await listVisitors();
  return { count: places[0].visitorCount, names: items.map(visitor => visitor.firstName) };
}

test('counts and lists a visible verified visitor', async () => {
  await createVisitor(backend, { firstName: 'Meera' });

  expect(await getVisitorState()).toEqual({ count: 1, names: ['Meera'] });
});

test('a visitor has a first name and a photo, and no time', async () => {
  await createVisitor(backend);

  const { items } = await listVisitors();

  expect(Object.keys(items[0])).toEqual(['userId', 'firstName', 'photo']);
});

test.each([
  { showInPlaces: false },
  { isPaused: true },
  { verification: 'none' },
  { status: 'suspended' },
])('a visitor leaves the count and the list on %j', async changes => {
  const visitor = await createVisitor(backend);

  await backend.updateMember(visitor, changes);

  expect(await getVisitorState()).toEqual({ count: 0, names: [] });
});

test('a visitor appears once verified', async () => {
  const visitor = await createVisitor(backend, { firstName: 'Meera', verification: 'pending' });

  await backend.updateMember(visitor, { verification: 'verified' });

  expect(await getVisitorState()).toEqual({ count: 1, names: ['Meera'] });
});

test('a check-in stops counting after 30 days', async () => {
  await createVisitor(backend);

  backend.clock.advanceTime(30 * DAY_MS);

  expect(await getVisitorState()).toEqual({ count: 0, names: [] });
});

test.each(['blockedIds', 'blockedByIds', 'unmatchedIds'])(
  "a visitor in the viewer's %s is hidden",
  async listName => {
    const visitor = await createVisitor(backend);

    await backend.db.doc(`exclusions/${viewer.userId}`).set({ [listName]: [visitor.userId] });

    expect(await getVisitorState()).toEqual({ count: 0, names: [] });
  }
);

test('pages stay full and reach each visitor once when 35 of 80 are blocked', async () => {
  await writeVisitors(backend, { place: MANDIR, visitorCount: 80, template: viewer });
  const blockedIds = Array.from({ length: 35 }, (_, index) => `${placeId}-visitor-${index * 2}`);
  await backend.db.doc(`exclusions/${viewer.userId}`).set({ blockedIds });

  const pages = [await listVisitors()];
  while (pages.at(-1).nextCursor) {
    pages.push(await listVisitors(pages.at(-1).nextCursor));
  }

  const userIds = pages.flatMap(page => page.items.map(visitor => visitor.userId));
  expect(pages.map(page => page.items.length)).toEqual([20, 20, 5]);
  expect(new Set([...userIds, ...blockedIds]).size).toBe(80);
});

test('getPlaces omits an unknown id', async () => {
  expect(await backend.callOperation(viewer, 'getPlaces', { placeIds: ['unknown'] })).toEqual({
    places: [],
  });
});
