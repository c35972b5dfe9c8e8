import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { parseCities } from '@toran/domain/cities';

import { OperationError } from '../core/OperationError.js';

let cityById;

function loadCities() {
  // package.json maps #data to the domain workspace here, and to a copy in the deployed bundle.
  const filePath = createRequire(import.meta.url).resolve('#data/cities.tsv');
  return new Map(parseCities(readFileSync(filePath, 'utf8')).map(city => [city.id, city]));
}

export function getCity(cityId) {
  cityById ??= loadCities();
  const city = cityById.get(cityId);
  if (!city) {
    throw new OperationError('CITY_NOT_FOUND', `cityId=${cityId} is not in cities.tsv`);
  }
  return city;
}
