import { expect, test } from 'vitest';

import { calculateGeoHashDistanceKm } from './distance.js';

test.each([
  ['one cell', 'gcpvj', 'gcpvj', 0],
  ['cells adjacent on the equator', 's0000', 's0001', 5],
  ['cells on either side of the antimeridian', 'xbpbp', '80000', 5],
  ['antipodal cells', 's0000', '2pbpb', 20015],
  ['a missing first cell', null, 'gcpvj', null],
  ['a missing second cell', 'gcpvj', undefined, null],
])('calculateGeoHashDistanceKm handles %s', (_description, geoHashA, geoHashB, expectedKm) => {
  expect(calculateGeoHashDistanceKm(geoHashA, geoHashB)).toBe(expectedKm);
});
