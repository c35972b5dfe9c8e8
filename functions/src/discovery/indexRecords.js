import { createHash, randomUUID } from 'node:crypto';

import { getCompatibilityTraits } from '@toran/domain/compatibility';
import { isProfileListed } from '@toran/domain/eligibility';
import { FieldValue } from 'firebase-admin/firestore';

export const REGION_COLLECTION = 'discoverRegions';
export const SHARD_COLLECTION = 'discoverShards';
export const REGION_GEOHASH_LENGTH = 2;

// Records are positional to keep shards small. Changing this list requires an index rebuild.
const RECORD_FIELDS = [
  'geoHash',
  'cityId',
  'showCity',
  'birthDate',
  'gender',
  'seeking',
  'intent',
  'zodiacSign',
  'tradition',
  'community',
  'languages',
  'diet',
  'drinks',
  'smokes',
  'lifestyleTags',
];

/** Returns the in-memory form of a profile that filtering and ranking read. */
export function createCandidate(userId, profile) {
  return {
    userId,
    geoHash: profile.geoHash,
    cityId: profile.cityId,
    showCity: profile.showCity,
    birthDate: profile.birthDate,
    gender: profile.gender,
    seeking: profile.seeking,
    intent: profile.intent,
    traits: getCompatibilityTraits(profile),
  };
}

/** Returns the candidate that the stored `record` string describes. */
export function parseIndexRecord(userId, record) {
  const values = JSON.parse(record);
  const profile = {};
  RECORD_FIELDS.forEach((field, index) => {
    profile[field] = values[index];
  });
  return createCandidate(userId, profile);
}

/** Returns the record of `profile` and its location in the index, or null if it is not listed. */
export function createIndexEntry(profile, bucketCount) {
  if (!isProfileListed(profile)) return null;
  const regionId = profile.geoHash.slice(0, REGION_GEOHASH_LENGTH);
  const bucket = createHash('sha256').update(profile.userId).digest().readUInt32BE() % bucketCount;
  return {
    userId: profile.userId,
    cityId: profile.cityId,
    regionId,
    // The id includes bucketCount so that a rebuild with another count never adds to a full shard.
    shardId: `${regionId}_${bucketCount}_${bucket}`,
    record: JSON.stringify(RECORD_FIELDS.map(field => profile[field])),
  };
}

/**
 * Stores `entries` with blind writes; an entry whose `record` is null is removed. Each written
 * shard gets a new random version in its region document. Caches compare versions for equality,
 * because a timestamp watermark misses a write that commits after a later-stamped one.
 */
export function writeIndexEntries(writer, db, entries) {
  for (const shardId of new Set(entries.map(entry => entry.shardId))) {
    const shardEntries = entries.filter(entry => entry.shardId === shardId);
    const [{ regionId }] = shardEntries;
    const records = Object.fromEntries(
      shardEntries.map(({ userId, record }) => [userId, record ?? FieldValue.delete()])
    );
    const cityIds = new Set(shardEntries.filter(entry => entry.record).map(entry => entry.cityId));

    writer.set(
      db.collection(SHARD_COLLECTION).doc(shardId),
      { regionId, records },
      { merge: true }
    );
    writer.set(
      db.collection(REGION_COLLECTION).doc(regionId),
      {
        shardVersions: { [shardId]: randomUUID() },
        ...(cityIds.size > 0 && { cityIds: FieldValue.arrayUnion(...cityIds) }),
      },
      { merge: true }
    );
  }
}

/** Updates the index for one profile write. `previousProfile` and `profile` may each be null. */
export function writeIndexRecord(transaction, { db, config }, { previousProfile, profile }) {
  const previousEntry = createIndexEntry(previousProfile, config.discoverBucketCount);
  const entry = createIndexEntry(profile, config.discoverBucketCount);

  if (previousEntry && previousEntry.shardId !== entry?.shardId) {
    writeIndexEntries(transaction, db, [{ ...previousEntry, record: null }]);
  }
  if (entry && entry.record !== previousEntry?.record) {
    writeIndexEntries(transaction, db, [entry]);
  }
}
