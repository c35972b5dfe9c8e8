import { isSamePlace } from '@toran/domain/placeNames';
import { encodePosition, listSurroundingGeoHashes } from '@toran/domain/places';

// A 6-character cell is wider than the 150 m duplicate radius up to latitude 82°.
const CELL_GEO_HASH_LENGTH = 6;
const IMPORTED_ID_PREFIX = 'osm-';

/** Maps each known name and position (`record`) to the place that it describes. */
function createSpatialIndex() {
  const entriesByCell = new Map();
  return {
    addRecord(record, place) {
      const cell = encodePosition(record, CELL_GEO_HASH_LENGTH);
      entriesByCell.set(cell, [...(entriesByCell.get(cell) ?? []), { record, place }]);
    },
    findPlace(candidate) {
      return listSurroundingGeoHashes(encodePosition(candidate, CELL_GEO_HASH_LENGTH))
        .flatMap(cell => entriesByCell.get(cell) ?? [])
        .find(entry => isSamePlace(entry.record, candidate))?.place;
    },
  };
}

function updatePlace(place, { providerId, name, category, lat, lng, address }) {
  // A starter place keeps its edited name and category.
  const isImported = place.id.startsWith(IMPORTED_ID_PREFIX);
  Object.assign(place, { providerId, lat, lng }, isImported && { name, category });
  place.address = isImported ? address || place.address : place.address || address;
}

/**
 * Merges `candidates` into `existingPlaces`. No existing place is removed or changes its id, because
 * check-ins refer to it. Returns `{ places, addedCount, matchedCount, duplicates }`.
 */
export function mergePlaces(existingPlaces, candidates) {
  const placesById = new Map(existingPlaces.map(place => [place.id, { ...place }]));
  const placesByProviderId = new Map(
    [...placesById.values()].map(place => [place.providerId, place])
  );
  const spatialIndex = createSpatialIndex();
  placesById.forEach(place => spatialIndex.addRecord(place, place));
  const findKnownPlace = ({ id, providerId }) =>
    placesByProviderId.get(providerId) ?? placesById.get(id);

  // Known elements go first, so that their duplicates cannot claim their place. The descending order
  // prefers ways (building outlines) to nodes, and makes the result independent of the export's order.
  const sortedCandidates = candidates.toSorted(
    (candidateA, candidateB) =>
      placesByProviderId.has(candidateB.providerId) -
        placesByProviderId.has(candidateA.providerId) || (candidateA.id < candidateB.id ? 1 : -1)
  );
  const visitedPlaces = new Set();
  const duplicates = [];
  for (const candidate of sortedCandidates) {
    const place = findKnownPlace(candidate) ?? spatialIndex.findPlace(candidate);
    if (!place) {
      const addedPlace = { ...candidate };
      placesById.set(addedPlace.id, addedPlace);
      spatialIndex.addRecord(candidate, addedPlace);
      visitedPlaces.add(addedPlace);
    } else if (visitedPlaces.has(place)) {
      place.address ||= candidate.address;
      duplicates.push(candidate);
    } else {
      updatePlace(place, candidate);
      spatialIndex.addRecord(candidate, place);
      visitedPlaces.add(place);
    }
  }

  const addedCount = placesById.size - existingPlaces.length;
  return {
    places: [...placesById.keys()].sort().map(id => placesById.get(id)),
    addedCount,
    matchedCount: visitedPlaces.size - addedCount,
    duplicates,
  };
}
