import ngeohash from 'ngeohash';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the unrounded great-circle distance between two `{ latitude, longitude }` points. */
export function calculateDistanceKm(pointA, pointB) {
  const latitudeA = pointA.latitude * RADIANS_PER_DEGREE;
  const latitudeB = pointB.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (pointB.longitude - pointA.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((latitudeB - latitudeA) / 2) ** 2 +
    Math.cos(latitudeA) * Math.cos(latitudeB) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the whole km between the centres of two geohash cells, or null if either is missing. */
export function calculateGeoHashDistanceKm(geoHashA, geoHashB) {
  if (!geoHashA || !geoHashB) return null;
  return Math.round(calculateDistanceKm(ngeohash.decode(geoHashA), ngeohash.decode(geoHashB)));
}
