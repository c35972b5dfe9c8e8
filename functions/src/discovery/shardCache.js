import { parseIndexRecord, SHARD_COLLECTION } from './indexRecords.js';
import { groupCandidates } from './traitGroups.js';

// One cache per Firestore client, which lives as long as the function instance.
const cacheByDatabase = new WeakMap();

function getRegionCache(db, regionId) {
  if (!cacheByDatabase.has(db)) cacheByDatabase.set(db, new Map());
  const cache = cacheByDatabase.get(db);
  if (!cache.has(regionId)) cache.set(regionId, new Map());
  return cache.get(regionId);
}

async function readShard(db, shardId) {
  const snapshot = await db.collection(SHARD_COLLECTION).doc(shardId).get();
  const records = Object.entries(snapshot.get('records') ?? {});
  return groupCandidates(records.map(([userId, record]) => parseIndexRecord(userId, record)));
}

function loadRegionShards(db, regionSnapshot) {
  const regionCache = getRegionCache(db, regionSnapshot.id);
  const shardVersions = regionSnapshot.get('shardVersions');
  for (const shardId of regionCache.keys()) {
    if (!(shardId in shardVersions)) regionCache.delete(shardId);
  }

  return Object.entries(shardVersions).map(([shardId, version]) => {
    // The read starts after `version` was observed, so its result is never older than `version`.
    // The promise is cached so that concurrent requests share one read.
    if (regionCache.get(shardId)?.version !== version) {
      const shardPromise = readShard(db, shardId).catch(error => {
        regionCache.delete(shardId);
        throw error;
      });
      regionCache.set(shardId, { version, shardPromise });
    }
    return regionCache.get(shardId).shardPromise;
  });
}

/** Returns the grouped candidates of each shard of the regions, reading only changed shards. */
export function loadShards(db, regionSnapshots) {
  return Promise.all(regionSnapshots.flatMap(snapshot => loadRegionShards(db, snapshot)));
}
