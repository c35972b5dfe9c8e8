import { KM_PER_LATITUDE_DEGREE } from '@toran/domain/distance';
import ngeohash from 'ngeohash';

import { getExclusionsRef, parseExclusions } from '../core/exclusions.js';
import { REGION_COLLECTION, REGION_GEOHASH_LENGTH } from './indexRecords.js';

const ALL_REGIONS = ngeohash
  .bboxes(-90, -180, 90, 180, REGION_GEOHASH_LENGTH)
  .map(regionId => ({ regionId, ...ngeohash.decode(regionId) }));

/** Returns the ids of the regions that overlap the bounding box of `radiusKm` around `geoHash`. */
export function getRegionIdsInRadius(geoHash, radiusKm) {
  const centre = ngeohash.decode(geoHash);
  // Distances are rounded before they are compared, so up to radiusKm + 0.5 is in range.
  const latitudeRadius = (radiusKm + 1) / KM_PER_LATITUDE_DEGREE;
  const polewardLatitude = Math.min(90, Math.abs(centre.latitude) + latitudeRadius);
  const longitudeRadius = latitudeRadius / Math.cos((polewardLatitude * Math.PI) / 180);

  return ALL_REGIONS.filter(({ latitude, longitude, error }) => {
    const longitudeDelta = Math.abs(longitude - centre.longitude);
    return (
      Math.abs(latitude - centre.latitude) <= latitudeRadius + error.latitude &&
      Math.min(longitudeDelta, 360 - longitudeDelta) <= longitudeRadius + error.longitude
    );
  }).map(region => region.regionId);
}

/**
 * Reads the region documents that `filters` can reach, and the caller's exclusions. They are read
 * together because a radius search then needs one request for both.
 */
export async function readRegionsAndExclusions(context, filters) {
  const { db, userId, profile: viewerProfile } = context;
  const exclusionsRef = getExclusionsRef(context, userId);
  const collection = db.collection(REGION_COLLECTION);
  if (filters.maxDistanceKm !== null) {
    const regionIds = getRegionIdsInRadius(viewerProfile.geoHash, filters.maxDistanceKm);
    const regionRefs = regionIds.map(regionId => collection.doc(regionId));
    const [exclusions, ...regions] = await db.getAll(exclusionsRef, ...regionRefs);
    return {
      exclusions: parseExclusions(exclusions),
      regions: regions.filter(region => region.exists),
    };
  }
  const query = filters.isMyCityOnly
    ? collection.where('cityIds', 'array-contains', viewerProfile.cityId)
    : collection;
  const [exclusions, { docs }] = await Promise.all([
    exclusionsRef.get(),
    query.select('shardVersions').get(),
  ]);
  return { exclusions: parseExclusions(exclusions), regions: docs };
}
