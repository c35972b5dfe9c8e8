import { parseCities } from '@toran/domain/cities';
import { createCitySearch } from '@toran/domain/citySearch';
import citiesAsset from '@toran/domain/data/cities.tsv';
import { findNearestCity } from '@toran/domain/nearestCity';

/** Reads and indexes the bundled city list. */
export async function loadCityDirectory(fileService) {
  const cities = parseCities(await fileService.readAssetText(citiesAsset));
  return {
    cities,
    searchCities: createCitySearch(cities),
    getCity: cityId => cities.find(city => city.id === cityId) ?? null,
    findNearestCity: position => findNearestCity(cities, position),
  };
}
