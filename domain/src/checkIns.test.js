import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getCheckInErrorCode, isGeoHashInCheckInRange } from './checkIns.js';
import { calculateDistanceMeters, encodePosition } from './places.js';

const PLACE = { lat: 52.64787, lng: -1.11508 };

function getPositionNorth(distanceMeters) {
  return { lat: PLACE.lat + distanceMeters / 111_195, lng: PLACE.lng };
}

test.each([
  [299, 10, null],
  [301, 10, 'TOO_FAR_FROM_PLACE'],
  [0, null, null],
  [0, 150, null],
  [0, 151, 'LOCATION_INACCURATE'],
  [600, 500, 'LOCATION_INACCURATE'],
  [1000, 500, 'TOO_FAR_FROM_PLACE'],
])('a fix at %i m with accuracy %s m gives %s', (distanceMeters, accuracyMeters, expected) => {
  const position = { ...getPositionNorth(distanceMeters), accuracyMeters };

  expect(getCheckInErrorCode(position, PLACE)).toBe(expected);
});

test('refuses an approximate position even at the place', () => {
  expect(getCheckInErrorCode({ ...PLACE, isApproximate: true }, PLACE)).toBe(
    'LOCATION_APPROXIMATE'
  );
});

test('the server accepts every position within 300 m and none beyond 345 m', () => {
  const offset = fc.integer({ min: -4000, max: 4000 }).map(value => value / 1_000_000);
  const latitude = fc.integer({ min: -60, max: 60 });

  fc.assert(
    fc.property(latitude, offset, offset, (lat, latOffset, lngOffset) => {
      const place = { lat, lng: 103.8452 };
      const position = { lat: lat + latOffset, lng: place.lng + lngOffset };
      const distanceMeters = calculateDistanceMeters(position, place);
      fc.pre(distanceMeters <= 300 || distanceMeters > 345);

      expect(isGeoHashInCheckInRange(encodePosition(position, 8), place)).toBe(
        distanceMeters <= 300
      );
    }),
    { seed: 1, numRuns: 2000 }
  );
});
