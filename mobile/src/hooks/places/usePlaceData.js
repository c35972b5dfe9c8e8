import { useQuery } from '@tanstack/react-query';
import { PAGE_SIZE } from '@toran/domain/limits';
import { isSamePlace } from '@toran/domain/placeNames';
import { AREA_GEO_HASH_LENGTH, encodePosition } from '@toran/domain/places';
import { listNearbyPlaces } from '@toran/domain/placeSearch';
import { parsePlaceTable } from '@toran/domain/placeTable';
import { useMemo } from 'react';

import placesAsset from '../../../assets/places/places.tsv';
import { useServices } from '../../contexts/ServicesContext';
import { useOperationQuery } from '../useOperationQuery';

export const ASSET_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  structuralSharing: false,
};

function useBundledPlaces() {
  const { fileService } = useServices();
  return useQuery({
    queryKey: ['bundledPlaces'],
    queryFn: async () => parsePlaceTable(await fileService.readAssetText(placesAsset)),
    gcTime: Infinity,
    ...ASSET_QUERY_OPTIONS,
  });
}

/**
 * Gives each entry the ids of its page as `batchIds`, so that the rows of a page share one request.
 * The ids are sorted, because their order by distance would narrow down the device's position.
 */
export function addBatchIds(entries, getPlaceId) {
  let batchIds;
  return entries.map((entry, index) => {
    if (index % PAGE_SIZE === 0) {
      batchIds = entries
        .slice(index, index + PAGE_SIZE)
        .map(getPlaceId)
        .sort();
    }
    return { ...entry, batchIds };
  });
}

/** Returns a query of `[{ place, distanceKm, batchIds }]` around `{ lat, lng }`. Works offline. */
export function useNearbyPlaces({ lat, lng }, radiusKm) {
  const bundledQuery = useBundledPlaces();
  const areaGeoHash = encodePosition({ lat, lng }, AREA_GEO_HASH_LENGTH);
  const addedQuery = useOperationQuery('listAddedPlaces', { areaGeoHash }, { isPersisted: true });
  const bundledPlaces = bundledQuery.data;
  const addedPlaces = addedQuery.data?.places;

  const data = useMemo(() => {
    if (!bundledPlaces) return undefined;
    const places = addedPlaces ?? [];
    const entries = listNearbyPlaces([...bundledPlaces, ...places], { lat, lng }, radiusKm)
      // A later import can contain an approved place; the approved one holds the check-ins.
      .filter(
        ({ place }) => places.includes(place) || !places.some(added => isSamePlace(added, place))
      );
    return addBatchIds(entries, entry => entry.place.id);
  }, [bundledPlaces, addedPlaces, lat, lng, radiusKm]);

  return { ...bundledQuery, data };
}

/** Returns a query of the place, or of null. `visitorCount` is missing until the server answers. */
export function usePlace(placeId, batchIds = [placeId]) {
  const bundledPlaces = useBundledPlaces().data;
  const bundledPlace = useMemo(
    () => bundledPlaces?.find(place => place.id === placeId),
    [bundledPlaces, placeId]
  );
  const query = useOperationQuery(
    'getPlaces',
    { placeIds: batchIds },
    {
      select: ({ places }) => places.find(place => place.id === placeId) ?? null,
      staleTime: 0,
    }
  );
  return { ...query, data: query.data === undefined ? bundledPlace : query.data };
}

export function useVisitorCount({ place, batchIds }) {
  const { data } = useOperationQuery('getPlaces', { placeIds: batchIds });
  return data?.places.find(({ id }) => id === place.id)?.visitorCount;
}
