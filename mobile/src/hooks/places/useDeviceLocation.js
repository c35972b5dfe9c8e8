import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@toran/domain/time';

import { useServices } from '../../contexts/ServicesContext';
import { getDevicePosition } from '../../services/places/devicePosition';
import { useIsScreenFocused } from '../useIsScreenFocused';

const PERMISSION_KEY = ['locationPermission'];
// Held in memory only: this query is never persisted.
const POSITION_KEY = ['devicePosition'];
const POSITION_STALE_TIME_MS = 2 * MINUTE_MS;

/** Returns the permission and, once it is granted, the position. It never prompts by itself. */
export function useDeviceLocation() {
  const { locationService } = useServices();
  const queryClient = useQueryClient();
  const options = { networkMode: 'always', retry: false, subscribed: useIsScreenFocused() };

  // Always stale, so that it is read again when the user returns from the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => locationService.getPermission(),
    staleTime: 0,
    ...options,
  });
  const isGranted = permission?.status === 'granted';
  const positionQuery = useQuery({
    queryKey: [...POSITION_KEY, { isApproximate: permission?.isApproximate }],
    queryFn: () => getDevicePosition(locationService),
    enabled: isGranted,
    staleTime: POSITION_STALE_TIME_MS,
    ...options,
  });

  async function requestPermission() {
    if (permission?.status === 'denied' && !permission.canAskAgain) {
      await locationService.openSettings();
    } else {
      queryClient.setQueryData(PERMISSION_KEY, await locationService.requestPermission());
    }
  }

  return {
    permission,
    isDenied: permission?.status === 'denied',
    position: isGranted ? positionQuery.data : undefined,
    error: isGranted && !positionQuery.isFetching ? positionQuery.error : null,
    isLocating: positionQuery.isFetching,
    /** Asks for permission if it is missing, and otherwise takes a new fix. */
    locateDevice: () => (isGranted ? positionQuery.refetch() : requestPermission()),
    openSettings: () => locationService.openSettings(),
  };
}

/** Returns a mutation that takes a new fix, prompting if needed, and resolves to `convert(fix)`. */
export function usePositionMutation(convertPosition, options) {
  const { locationService } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const position = await getDevicePosition(locationService, { shouldPrompt: true });
      queryClient.setQueryData(
        [...POSITION_KEY, { isApproximate: position.isApproximate }],
        position
      );
      return convertPosition(position);
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
    },
    ...options,
  });
}
