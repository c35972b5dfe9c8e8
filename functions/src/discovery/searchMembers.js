import { getAgeReferenceDate } from '@toran/domain/age';
import { isProfileListed } from '@toran/domain/eligibility';
import { PAGE_SIZE } from '@toran/domain/limits';
import { DAY_MS } from '@toran/domain/time';

import { loadProfiles } from '../core/profileStore.js';
import { consumeRateLimits } from '../core/rateLimits.js';
import { decryptCursor, encryptCursor } from '../core/cursor.js';
import { createCandidate } from './indexRecords.js';
import { readRegionsAndExclusions } from './indexRegions.js';
import { compareRanks, createRanker, selectTopRanks } from './ranking.js';
import { loadShards } from './shardCache.js';
import { listSeparatedIds } from '../core/exclusions.js';

const UNVERIFIED_PAGE_LIMIT = {
  name: 'unverifiedPages',
  limit: 50,
  windowMs: DAY_MS,
  errorCode: 'BROWSE_LIMIT_REACHED',
};
// Bounds the reads of one request if the index has many stale records.
const MAX_FILL_COUNT = 5;

const CURSOR_PURPOSE = 'memberSearch';

function isRankCurrent(rank, profile, { getRank }) {
  const currentRank = isProfileListed(profile) && getRank(createCandidate(rank.userId, profile));
  return Boolean(currentRank) && compareRanks(currentRank, rank) === 0;
}

/** Loads the top-ranked profiles, drops those whose record is stale, and refills the page. */
async function fillPage(context, { shards, ranker, afterRank }) {
  const profiles = [];
  let lastRank = afterRank;
  for (let fillCount = 0; fillCount < MAX_FILL_COUNT && profiles.length < PAGE_SIZE; fillCount++) {
    const missingCount = PAGE_SIZE - profiles.length;
    const ranks = selectTopRanks(shards, ranker, { afterRank: lastRank, count: missingCount + 1 });
    const pageRanks = ranks.slice(0, missingCount);
    const loadedProfiles = await loadProfiles(
      context,
      pageRanks.map(rank => rank.userId)
    );
    profiles.push(
      ...loadedProfiles.filter((profile, index) => isRankCurrent(pageRanks[index], profile, ranker))
    );

    if (ranks.length <= missingCount) return { profiles, lastRank: null };
    lastRank = pageRanks.at(-1);
  }
  return { profiles, lastRank };
}

/**
 * Returns one page of the exact ranking of listed members for the caller.
 * `isEligible(viewerProfile, candidate)` narrows the members beyond `filters`.
 */
export async function searchMembers(context, { filters, cursor, isEligible, areMatchesIncluded }) {
  const { db, clock, userId, profile: viewerProfile } = context;
  const afterRank = cursor ? decryptCursor(context, CURSOR_PURPOSE, cursor) : null;
  if (viewerProfile.verification !== 'verified') {
    await consumeRateLimits(context, [UNVERIFIED_PAGE_LIMIT]);
  }

  const { regions, exclusions } = await readRegionsAndExclusions(context, filters);
  const shards = await loadShards(db, regions);
  const excludedIds = new Set([
    userId,
    ...listSeparatedIds(exclusions),
    ...(areMatchesIncluded ? [] : exclusions.matchedIds),
  ]);
  const currentDate = getAgeReferenceDate(clock.getTime());
  const ranker = createRanker({ viewerProfile, filters, isEligible, excludedIds, currentDate });

  const { profiles, lastRank } = await fillPage(context, { shards, ranker, afterRank });
  return {
    profiles,
    exclusions,
    nextCursor: lastRank && encryptCursor(context, CURSOR_PURPOSE, lastRank),
  };
}
