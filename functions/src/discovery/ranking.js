import { calculateAge } from '@toran/domain/age';
import {
  calculateMaxCompatibility,
  calculateTraitCompatibility,
  getCompatibilityTraits,
} from '@toran/domain/compatibility';
import { DISTANCE_STEPS_KM } from '@toran/domain/discoverFilters';
import { calculateGeoHashDistanceKm } from '@toran/domain/distance';
import { isShownInViewerCity } from '@toran/domain/eligibility';

import { listGroups } from './traitGroups.js';

// Greater than any distance on Earth.
const UNBOUNDED_DISTANCE_KM = 30000;

/** Orders ranks by descending score, then ascending distance, then user id. */
export function compareRanks(rankA, rankB) {
  if (rankA.score !== rankB.score) return rankB.score - rankA.score;
  if (rankA.distanceKm !== rankB.distanceKm) return rankA.distanceKm - rankB.distanceKm;
  if (rankA.userId === rankB.userId) return 0;
  return rankA.userId < rankB.userId ? -1 : 1;
}

// A hidden member sorts at the next filter step. At the true distance, the distances shown on the
// neighbouring cards would bracket it.
function roundUpToDistanceStep(distanceKm) {
  return DISTANCE_STEPS_KM.find(stepKm => distanceKm <= stepKm) ?? UNBOUNDED_DISTANCE_KM;
}

function isValueAccepted(acceptedValues, value) {
  return acceptedValues.length === 0 || acceptedValues.includes(value);
}

function areTraitsAccepted({ traditions, diets }, { tradition, diet }) {
  return isValueAccepted(traditions, tradition) && isValueAccepted(diets, diet);
}

/**
 * Returns two functions for one search:
 * - `getRank(candidate, minScore)` gives `{ score, distanceKm, userId }`, or null for a candidate
 *   that scores below `minScore` or does not satisfy the search.
 * - `listGroupBounds()` gives `{ group, maxScore }` for each group that `filters` accept, by
 *   descending `maxScore`.
 */
export function createRanker({ viewerProfile, filters, isEligible, excludedIds, currentDate }) {
  const viewerTraits = getCompatibilityTraits(viewerProfile);
  const distanceKmByGeoHash = new Map();

  function getDistanceKm(geoHash) {
    if (!distanceKmByGeoHash.has(geoHash)) {
      distanceKmByGeoHash.set(geoHash, calculateGeoHashDistanceKm(viewerProfile.geoHash, geoHash));
    }
    return distanceKmByGeoHash.get(geoHash);
  }

  // Checks run cheapest first; minScore rejects most candidates before the age and distance.
  function getRank(candidate, minScore = 0) {
    const { userId, traits } = candidate;
    if (!isEligible(viewerProfile, candidate)) return null;
    if (filters.isMyCityOnly && !isShownInViewerCity(viewerProfile, candidate)) return null;
    if (!areTraitsAccepted(filters, traits)) return null;

    const score = calculateTraitCompatibility(viewerTraits, traits).total;
    if (score < minScore || excludedIds.has(userId)) return null;

    const age = calculateAge(candidate.birthDate, currentDate);
    if (age < filters.minAge || age > filters.maxAge) return null;

    const distanceKm = getDistanceKm(candidate.geoHash);
    if (filters.maxDistanceKm !== null && distanceKm > filters.maxDistanceKm) return null;

    return {
      score,
      distanceKm: candidate.showCity ? distanceKm : roundUpToDistanceStep(distanceKm),
      userId,
    };
  }

  function listGroupBounds() {
    return listGroups()
      .filter(group => areTraitsAccepted(filters, group))
      .map(group => ({ group, maxScore: calculateMaxCompatibility(viewerTraits, group) }))
      .sort((boundA, boundB) => boundB.maxScore - boundA.maxScore);
  }

  return { getRank, listGroupBounds };
}

function insertRank(topRanks, rank, count) {
  const previousIndex = topRanks.findLastIndex(topRank => compareRanks(topRank, rank) <= 0);
  // During a rebuild a member can be in two shards.
  if (topRanks[previousIndex]?.userId === rank.userId) return;

  topRanks.splice(previousIndex + 1, 0, rank);
  if (topRanks.length > count) topRanks.pop();
}

/** Returns the best `count` ranks that sort after `afterRank` (null for the first page), in order. */
export function selectTopRanks(shards, { getRank, listGroupBounds }, { afterRank, count }) {
  const topRanks = [];
  let minScore = 0;
  for (const { group, maxScore } of listGroupBounds()) {
    // A candidate that scores exactly minScore can still win on distance or user id.
    if (maxScore < minScore) break;

    for (const candidatesByGroup of shards) {
      for (const candidate of candidatesByGroup.get(group) ?? []) {
        const rank = getRank(candidate, minScore);
        if (!rank || (afterRank && compareRanks(rank, afterRank) <= 0)) continue;

        insertRank(topRanks, rank, count);
        if (topRanks.length === count) minScore = topRanks[count - 1].score;
      }
    }
  }
  return topRanks;
}
