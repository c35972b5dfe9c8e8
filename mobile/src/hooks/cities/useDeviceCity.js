import { useMutation, useQueryClient } from '@tanstack/react-query';
import { PROFILE_GEO_HASH_LENGTH } from '@toran/domain/profileSchemas';
import ngeohash from 'ngeohash';

import { useServices } from '../../contexts/ServicesContext';
import { getDevicePosition } from '../../services/places/devicePosition';
import { getCityDirectoryOptions } from './useCityDirectory';

/** Returns a mutation that resolves to the device's `{ city, geoHash }`. The position is not kept. */
export function useDeviceCity() {
  const { fileService, locationService } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const position = await getDevicePosition(locationService, { shouldPrompt: true });
      const directory = await queryClient.ensureQueryData(getCityDirectoryOptions(fileService));
      return {
        city: directory.findNearestCity(position),
        geoHash: ngeohash.encode(position.lat, position.lng, PROFILE_GEO_HASH_LENGTH),
      };
    },
  });
}
