import { isSamePlace } from '@toran/domain/placeNames';
import {
  AREA_GEO_HASH_LENGTH,
  encodePosition,
  listSurroundingGeoHashes,
} from '@toran/domain/places';

import { OperationError } from '../core/OperationError.js';

const MAX_ADDED_PLACE_COUNT = 300;
// A 6-character cell and its neighbours contain the 150 m duplicate radius.
const DUPLICATE_GEO_HASH_LENGTH = 6;

let bundledPlacesPromise;

/** Loads the dataset on first use, so that other operations start without parsing it. */
function loadBundledPlaces() {
  bundledPlacesPromise ??= import('@toran/domain/data/places.json', {
    with: { type: 'json' },
  }).then(({ default: places }) => new Map(places.map(place => [place.id, place])));
  return bundledPlacesPromise;
}

function projectPlace({ id, name, category, lat, lng, address }) {
  return { id, name, category, lat, lng, address };
}

/** Returns the bundled or moderator-approved place `placeId`, or null. */
export async function loadPlace({ db }, placeId) {
  const bundledPlaces = await loadBundledPlaces();
  const place = bundledPlaces.get(placeId) ?? (await db.doc(`places/${placeId}`).get()).data();
  return place ? projectPlace(place) : null;
}

/** Returns the approved places in and around the 3-character cell `areaGeoHash`. */
export async function loadAddedPlaces({ db }, areaGeoHash) {
  const { docs } = await db
    .collection('places')
    .where('areaGeoHash', 'in', listSurroundingGeoHashes(areaGeoHash))
    .limit(MAX_ADDED_PLACE_COUNT)
    .get();
  return docs.map(snapshot => projectPlace(snapshot.data()));
}

export function writeAddedPlace(transaction, { db }, place) {
  transaction.create(db.doc(`places/${place.id}`), {
    ...place,
    areaGeoHash: encodePosition(place, AREA_GEO_HASH_LENGTH),
    duplicateGeoHash: encodePosition(place, DUPLICATE_GEO_HASH_LENGTH),
  });
}

/** Throws if `candidate` (`{ name, lat, lng }`) describes a bundled or approved place. */
export async function assertPlaceIsNew(transaction, { db }, candidate) {
  const cells = listSurroundingGeoHashes(encodePosition(candidate, DUPLICATE_GEO_HASH_LENGTH));
  const { docs } = await transaction.get(
    db.collection('places').where('duplicateGeoHash', 'in', cells)
  );
  const bundledPlaces = await loadBundledPlaces();
  const listedPlace = [...bundledPlaces.values(), ...docs.map(snapshot => snapshot.data())].find(
    place => isSamePlace(place, candidate)
  );
  if (listedPlace) {
    throw new OperationError('PLACE_ALREADY_LISTED', `duplicate of placeId=${listedPlace.id}`);
  }
}
