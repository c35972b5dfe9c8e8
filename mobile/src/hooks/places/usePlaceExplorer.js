import { calculateFittedZoom } from '@toran/domain/mapViewport';
import { calculateDistanceMeters, decodePosition, encodePosition } from '@toran/domain/places';
import { createPlaceSearch } from '@toran/domain/placeSearch';
import { useDeferredValue, useMemo, useState } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { useMaxZoom } from './useMapTiles';
import { useNearbyPlaces } from './usePlaceData';

// While the map is centred this close to the device, the list is ordered from the device.
const DEVICE_AREA_RADIUS_METERS = 30_000;
// Otherwise it is ordered from a 5 km cell, so that a small pan does not reorder it.
const CENTER_GEO_HASH_LENGTH = 5;
const FITTED_PLACE_COUNT = 5;

function createLazySearch(entries) {
  let searchPlaces;
  return query => {
    if (query.trim() === '') return entries;
    searchPlaces ??= createPlaceSearch(entries);
    return searchPlaces(query);
  };
}

/**
 * Holds the camera, search text and category of the Places tab. The camera starts at `position`, or
 * in the member's city, and the listed area follows it.
 */
export function usePlaceExplorer(position) {
  const { profile } = useSession();
  const [selectedCamera, setSelectedCamera] = useState(null);
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(null);

  const { lat, lng } = selectedCamera ?? position ?? decodePosition(profile.geoHash);
  const isAroundDevice =
    Boolean(position) &&
    calculateDistanceMeters(position, { lat, lng }) <= DEVICE_AREA_RADIUS_METERS;
  const areaQuery = useNearbyPlaces(
    isAroundDevice ? position : decodePosition(encodePosition({ lat, lng }, CENTER_GEO_HASH_LENGTH))
  );

  const searchPlaces = useMemo(() => createLazySearch(areaQuery.data ?? []), [areaQuery.data]);
  const query = useDeferredValue(searchText);
  const entries = useMemo(
    () => searchPlaces(query).filter(entry => !category || entry.place.category === category),
    [searchPlaces, query, category]
  );

  const maxZoom = useMaxZoom({ lat, lng });
  const fittedRadiusKm = areaQuery.data?.slice(0, FITTED_PLACE_COUNT).at(-1)?.distanceKm ?? 0;
  const zoom = Math.min(
    maxZoom,
    selectedCamera?.zoom ?? calculateFittedZoom({ lat, lng }, fittedRadiusKm)
  );
  const camera = useMemo(() => ({ lat, lng, zoom }), [lat, lng, zoom]);

  return {
    areaQuery,
    entries,
    isAroundDevice,
    camera,
    maxZoom,
    searchText,
    query,
    category,
    setSearchText,
    setCategory,
    /** Takes a camera, a `{ lat, lng }` to fit, or null to return to the start. */
    setCamera: setSelectedCamera,
  };
}
