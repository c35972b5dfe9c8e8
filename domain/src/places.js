import ngeohash from 'ngeohash';
import { z } from 'zod';

import { calculateDistanceKm } from './distance.js';
import { createTextSchema } from './schemas.js';

export const PLACE_CATEGORIES = ['temple', 'gurdwara', 'monastery', 'cultural_centre'];
export const MAX_PLACE_LENGTH = { name: 100, address: 150 };

// A cell of 8 characters is about 38 × 19 m; a cell of 3 is about 156 km square at the equator.
export const PIN_GEO_HASH_LENGTH = 8;
export const AREA_GEO_HASH_LENGTH = 3;

function createGeoHashSchema(length) {
  return z.string('required').regex(new RegExp(`^[0-9b-hjkmnp-z]{${length}}$`), 'invalid');
}

export const pinGeoHashSchema = createGeoHashSchema(PIN_GEO_HASH_LENGTH);
export const areaGeoHashSchema = createGeoHashSchema(AREA_GEO_HASH_LENGTH);

export const placeSuggestionSchema = z.strictObject({
  name: createTextSchema(MAX_PLACE_LENGTH.name, { isRequired: true }),
  category: z.enum(PLACE_CATEGORIES, 'required'),
  address: createTextSchema(MAX_PLACE_LENGTH.address, { isRequired: true }),
  geoHash: pinGeoHashSchema,
});

/** Returns the great-circle distance in metres between two `{ lat, lng }` positions. */
export function calculateDistanceMeters(positionA, positionB) {
  const distanceKm = calculateDistanceKm(
    { latitude: positionA.lat, longitude: positionA.lng },
    { latitude: positionB.lat, longitude: positionB.lng }
  );
  return distanceKm * 1000;
}

export function encodePosition({ lat, lng }, geoHashLength) {
  return ngeohash.encode(lat, lng, geoHashLength);
}

/** Returns the `{ lat, lng }` of the centre of the cell `geoHash`. */
export function decodePosition(geoHash) {
  const { latitude, longitude } = ngeohash.decode(geoHash);
  return { lat: latitude, lng: longitude };
}

/** Returns `geoHash` and its neighbouring cells. */
export function listSurroundingGeoHashes(geoHash) {
  return [...new Set([geoHash, ...ngeohash.neighbors(geoHash)])];
}

/** Rounds to 5 decimal places, about 1 m. */
export function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}
