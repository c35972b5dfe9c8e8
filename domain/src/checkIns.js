import { isProfileListed, isProfileVerified } from './eligibility.js';
import { calculateDistanceMeters, decodePosition } from './places.js';
import { DAY_MS } from './time.js';

export const CHECK_IN_RADIUS_METERS = 300;
export const CHECK_IN_DURATION_MS = 30 * DAY_MS;
// Above this error radius, a fix cannot show on which side of the 300 m circle the device is.
const MAX_ACCURACY_METERS = 150;
// Half the diagonal of an 8-character geohash cell at the equator, rounded up.
const GEO_HASH_TOLERANCE_METERS = 22;

export function createCheckInId(placeId, userId) {
  return `${placeId}_${userId}`;
}

/** Returns the error code that prevents a check-in at `place` from `position`, or null. */
export function getCheckInErrorCode(position, place) {
  const accuracyMeters = position.accuracyMeters ?? 0;
  const distanceMeters = calculateDistanceMeters(position, place);
  if (position.isApproximate) {
    return 'LOCATION_APPROXIMATE';
  }
  const isCertainlyOutside = distanceMeters - accuracyMeters > CHECK_IN_RADIUS_METERS;
  if (accuracyMeters > MAX_ACCURACY_METERS && !isCertainlyOutside) {
    return 'LOCATION_INACCURATE';
  }
  return distanceMeters > CHECK_IN_RADIUS_METERS ? 'TOO_FAR_FROM_PLACE' : null;
}

/** Returns whether a device in the 8-character cell `geoHash` can be in range of `place`. */
export function isGeoHashInCheckInRange(geoHash, place) {
  const distanceMeters = calculateDistanceMeters(decodePosition(geoHash), place);
  return distanceMeters <= CHECK_IN_RADIUS_METERS + GEO_HASH_TOLERANCE_METERS;
}

export function canUseSacredConnect(profile) {
  return isProfileVerified(profile) && profile.intent !== 'community';
}

/** A listed name would identify the anonymous card, so Sacred Connect hides the check-in. */
export function isCheckInVisible(profile, { isSacredConnectOn }) {
  return isProfileListed(profile) && profile.showInPlaces && !isSacredConnectOn;
}
