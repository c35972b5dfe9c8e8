import { KM_PER_LATITUDE_DEGREE } from '@toran/domain/distance';
import ngeohash from 'ngeohash';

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

/** Reads the region documents that can hold a member who satisfies `search`. */
export async function readRegions(db, { viewerProfile, filters }) {
  const regions = db.collection(REGION_COLLECTION);
  if (filters.maxDistanceKm !== null) {
    const regionIds = getRegionIdsInRadius(viewerProfile.geoHash, filters.maxDistanceKm);
    const snapshots = await db.getAll(...regionIds.map(regionId => regions.doc(regionId)), {
      fieldMask: ['shardVersions'],
    });
    return snapshots.filter(snapshot => snapshot.exists);
  }
  const query = filters.isMyCityOnly
    ? regions.where('cityIds', 'array-contains', viewerProfile.cityId)
    : regions;
  return (await query.select('shardVersions').get()).docs;
}
