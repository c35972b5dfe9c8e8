import { FieldValue } from 'firebase-admin/firestore';

import {
  createIndexEntry,
  REGION_COLLECTION,
  SHARD_COLLECTION,
  writeIndexEntries,
} from './indexRecords.js';
import { splitIntoChunks } from '../core/batches.js';

const BATCH_SIZE = 500;

// Profiles are read in the transaction that writes their records, so no concurrent edit is lost.
// Geohash order keeps each batch within the shards of one or two regions.
async function writeAllRecords(db, bucketCount) {
  let query = db.collection('profiles').orderBy('geoHash').limit(BATCH_SIZE);
  let recordCount = 0;
  for (;;) {
    const { snapshots, entryCount } = await db.runTransaction(async transaction => {
      const { docs } = await transaction.get(query);
      const entries = docs.map(doc => createIndexEntry(doc.data(), bucketCount)).filter(Boolean);
      writeIndexEntries(transaction, db, entries);
      return { snapshots: docs, entryCount: entries.length };
    });
    recordCount += entryCount;
    if (snapshots.length < BATCH_SIZE) return recordCount;
    query = query.startAfter(snapshots.at(-1));
  }
}

function removeMisplacedRecords(db, { regionId, shardId, userIds, bucketCount }) {
  return db.runTransaction(async transaction => {
    const profileRefs = userIds.map(userId => db.collection('profiles').doc(userId));
    const removals = (await transaction.getAll(...profileRefs))
      .filter(snapshot => createIndexEntry(snapshot.data(), bucketCount)?.shardId !== shardId)
      .map(snapshot => ({ userId: snapshot.id, regionId, shardId, record: null }));
    writeIndexEntries(transaction, db, removals);
    return removals.length;
  });
}

function deleteShardIfEmpty(db, shardRef) {
  return db.runTransaction(async transaction => {
    const { regionId, records } = (await transaction.get(shardRef)).data();
    if (Object.keys(records ?? {}).length > 0) return;
    transaction.delete(shardRef);
    transaction.set(
      db.collection(REGION_COLLECTION).doc(regionId),
      { shardVersions: { [shardRef.id]: FieldValue.delete() } },
      { merge: true }
    );
  });
}

async function pruneShard(db, shardRef, bucketCount) {
  const { regionId, records } = (await shardRef.get()).data();
  const userIds = Object.keys(records ?? {});
  let removedCount = 0;
  for (const chunk of splitIntoChunks(userIds, BATCH_SIZE)) {
    removedCount += await removeMisplacedRecords(db, {
      regionId,
      shardId: shardRef.id,
      userIds: chunk,
      bucketCount,
    });
  }
  await deleteShardIfEmpty(db, shardRef);
  return removedCount;
}

/**
 * Makes the index equal to the profiles, with `bucketCount` shards per region. Discover and profile
 * edits keep working meanwhile, and an interrupted run can be repeated.
 */
export async function rebuildIndex(db, bucketCount) {
  const recordCount = await writeAllRecords(db, bucketCount);
  let removedCount = 0;
  for (const shard of (await db.collection(SHARD_COLLECTION).select().get()).docs) {
    removedCount += await pruneShard(db, shard.ref, bucketCount);
  }
  return { recordCount, removedCount };
}
