import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { getPositionNorthOf, MANDIR } from '@toran/dev/fixtures/places';
import { recordServerLog } from '@toran/dev/fixtures/serverLog';
import { decodePosition, encodePosition } from '@toran/domain/places';
import { beforeAll, expect, test } from 'vitest';

const backend = useTestBackend();
const NEAR_POSITION = getPositionNorthOf(MANDIR, 200);
const FAR_POSITION = getPositionNorthOf(MANDIR, 1000);
const NEAR_GEO_HASH = encodePosition(NEAR_POSITION, 8);
const CHECK_IN_INPUTS = [
  { geoHash: NEAR_GEO_HASH },
  { geoHash: encodePosition(FAR_POSITION, 8) },
  { geoHash: NEAR_GEO_HASH, placeId: 'unknown' },
  { geoHash: encodePosition(NEAR_POSITION, 9) },
  { geoHash: NEAR_GEO_HASH, ...NEAR_POSITION },
];
let responses;
let log;

/** Returns the forms of the two positions in `text`, down to 6 geohash characters or 3 decimals. */
function findPositions(text) {
  const forms = [NEAR_POSITION, FAR_POSITION].flatMap(position => {
    const cellCentre = decodePosition(encodePosition(position, 8));
    const coordinates = [position, cellCentre].flatMap(({ lat, lng }) => [lat, lng]);
    return [
      encodePosition(position, 6),
      ...coordinates.map(value => value.toFixed(8).slice(0, -5)),
    ];
  });
  return forms.filter(form => text.includes(form));
}

beforeAll(async () => {
  const requests = CHECK_IN_INPUTS.map(input => ({
    operation: 'createCheckIn',
    input: { placeId: MANDIR.id, ...input },
  }));
  ({ responses, log } = await recordServerLog(backend, await backend.createMember(), requests));
});

test('the requests cover a success, refusals and validation errors', () => {
  expect(responses.map(({ error }) => error?.message ?? 'success')).toEqual([
    'success',
    'TOO_FAR_FROM_PLACE',
    'PLACE_NOT_FOUND',
    'INVALID_INPUT',
    'INVALID_INPUT',
  ]);
});

test('the recorded log has a line for each refusal', () => {
  expect(log.match(/TOO_FAR_FROM_PLACE|PLACE_NOT_FOUND|INVALID_INPUT/g)).toHaveLength(4);
});

test('no log line holds a geohash or a coordinate', () => {
  expect(findPositions(log)).toEqual([]);
});

test('no response holds a geohash or a coordinate', () => {
  expect(findPositions(JSON.stringify(responses))).toEqual([]);
});

test('no document holds a geohash or a coordinate', async () => {
  const collections = await backend.db.listCollections();
  const documents = await Promise.all(collections.map(({ id }) => backend.listDocuments(id)));

  expect(findPositions(JSON.stringify(documents))).toEqual([]);
});
