import { getCheckInErrorCode } from '@toran/domain/checkIns';
import { PIN_GEO_HASH_LENGTH, encodePosition } from '@toran/domain/places';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { AppError } from '../../services/errors';
import { assertOnline } from '../../services/network';
import { selectActiveCheckIns, subscribeToOwnCheckIns } from '../../services/places/ownCheckIns';
import { useLiveQuery } from '../useLiveQuery';
import { useOperationMutation } from '../useOperationMutation';
import { usePositionMutation } from './useDeviceLocation';

/** Returns a live query of the user's active check-ins, newest first. */
export function useOwnCheckIns() {
  const { db } = useServices();
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: ['ownCheckIns'],
    subscribe: (onData, onError) => subscribeToOwnCheckIns(db, userId, onData, onError),
    isPersisted: true,
  });
  return { ...query, data: query.data && selectActiveCheckIns(query.data) };
}

export function useCheckedInPlaceIds() {
  return useOwnCheckIns().data?.map(checkIn => checkIn.placeId) ?? [];
}

/** Returns a mutation for an operation that changes who is listed at a place. */
export function useCheckInMutation(operation, options) {
  return useOperationMutation(operation, {
    invalidates: ['getPlaces', 'listPlaceVisitors'],
    ...options,
  });
}

/** Checks the distance on the device. Resolves to the geohash that the server checks in turn. */
export function usePresenceCheck(place, options) {
  function convertPosition(position) {
    const errorCode = getCheckInErrorCode(position, place);
    if (errorCode) throw new AppError(errorCode);
    return encodePosition(position, PIN_GEO_HASH_LENGTH);
  }
  return usePositionMutation(convertPosition, { onMutate: assertOnline, ...options });
}
