import { isCheckInVisible } from '@toran/domain/checkIns';
import { PAGE_SIZE } from '@toran/domain/limits';
import { areaGeoHashSchema } from '@toran/domain/places';
import { documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { listSeparatedIds, loadExclusions } from '../core/exclusions.js';
import { loadProfiles } from '../core/profileStore.js';
import { projectVisitor } from '../core/projections.js';
import { loadAddedPlaces, loadPlace } from './placeStore.js';
import { MAX_IN_VALUE_COUNT, splitIntoChunks } from '../core/batches.js';

function queryVisibleCheckIns({ db, clock }, placeId) {
  return db
    .collection('checkIns')
    .where('placeId', '==', placeId)
    .where('visible', '==', true)
    .where('expiresAt', '>', clock.getTime());
}

/**
 * Returns the active visible check-ins of the people that a block or an unmatch hides from the
 * caller. The reads depend on the number of those people, not on the number of visitors.
 */
async function loadHiddenCheckIns(context) {
  const userIds = [...new Set(listSeparatedIds(await loadExclusions(context, context.userId)))];
  const queries = splitIntoChunks(userIds, MAX_IN_VALUE_COUNT).map(chunk =>
    context.db.collection('checkIns').where('userId', 'in', chunk).where('visible', '==', true)
  );
  const results = await Promise.all(queries.map(query => query.get()));
  return results
    .flatMap(({ docs }) => docs.map(snapshot => snapshot.data()))
    .filter(checkIn => checkIn.expiresAt > context.clock.getTime());
}

function listUserIdsAtPlace(checkIns, placeId) {
  return checkIns.filter(checkIn => checkIn.placeId === placeId).map(checkIn => checkIn.userId);
}

/** Returns each existing place of `placeIds` with the number of visitors that the caller can see. */
export const getPlaces = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({ placeIds: z.array(documentIdSchema).max(PAGE_SIZE) }),

  async handleRequest({ placeIds }, context) {
    const hiddenCheckIns = await loadHiddenCheckIns(context);
    const places = await Promise.all(
      placeIds.map(async placeId => {
        const place = await loadPlace(context, placeId);
        if (!place) return null;
        const aggregate = await queryVisibleCheckIns(context, placeId).count().get();
        const hiddenCount = listUserIdsAtPlace(hiddenCheckIns, placeId).length;
        return { ...place, visitorCount: Math.max(0, aggregate.data().count - hiddenCount) };
      })
    );
    return { places: places.filter(Boolean) };
  },
};

export const listPlaceVisitors = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({ placeId: documentIdSchema, cursor: documentIdSchema.nullish() }),

  async handleRequest({ placeId, cursor }, context) {
    const hiddenUserIds = listUserIdsAtPlace(await loadHiddenCheckIns(context), placeId);
    // Ordered by the random user id, because an order by time would reveal who visited when.
    const query = queryVisibleCheckIns(context, placeId)
      .orderBy('userId')
      .orderBy('expiresAt')
      .limit(PAGE_SIZE + 1 + hiddenUserIds.length);
    const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
    const checkIns = docs
      .map(snapshot => snapshot.data())
      .filter(checkIn => !hiddenUserIds.includes(checkIn.userId));

    const pageCheckIns = checkIns.slice(0, PAGE_SIZE);
    const profiles = await loadProfiles(
      context,
      pageCheckIns.map(checkIn => checkIn.userId)
    );
    return {
      // `visible` is updated just after the profile, so the profile takes precedence.
      items: profiles
        .filter((profile, index) => isCheckInVisible(profile, pageCheckIns[index]))
        .map(profile => projectVisitor(context, profile)),
      nextCursor: checkIns.length > PAGE_SIZE ? pageCheckIns.at(-1).userId : null,
    };
  },
};

export const listAddedPlaces = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({ areaGeoHash: areaGeoHashSchema }),

  async handleRequest({ areaGeoHash }, context) {
    return { places: await loadAddedPlaces(context, areaGeoHash) };
  },
};
