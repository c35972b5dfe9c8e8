import { queryOptions, useQuery } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { loadCityDirectory } from '../../services/cities/cityDirectory';

export function getCityDirectoryOptions(fileService) {
  return queryOptions({
    queryKey: ['cityDirectory'],
    queryFn: () => loadCityDirectory(fileService),
    staleTime: Infinity,
    // The list is a bundled asset, so it loads offline too.
    networkMode: 'always',
  });
}

/** Queries `{ cities, searchCities(query), getCity(cityId), findNearestCity({ lat, lng }) }`. */
export function useCityDirectory(options) {
  const { fileService } = useServices();
  return useQuery({ ...getCityDirectoryOptions(fileService), ...options });
}
