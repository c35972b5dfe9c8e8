import { calculateMoonSign } from '@toran/domain/moonSign';
import { calculateCityDistanceKm } from '@toran/domain/nearestCity';
import { PROFILE_GEO_HASH_LENGTH } from '@toran/domain/profileSchemas';
import ngeohash from 'ngeohash';

import { getCity } from './cityData.js';

// A cell farther than this from the city would make the city name and the distance disagree.
const MAX_CELL_DISTANCE_KM = 100;

function isCellNearCity(geoHash, city) {
  const { latitude, longitude } = ngeohash.decode(geoHash);
  return calculateCityDistanceKm(city, { lat: latitude, lng: longitude }) <= MAX_CELL_DISTANCE_KM;
}

/** Returns the profile's location fields. Without a usable `geoHash`, the city centre is used. */
export function deriveLocationFields({ cityId, geoHash }) {
  const city = getCity(cityId);
  return {
    cityId,
    city: city.name,
    geoHash:
      geoHash && isCellNearCity(geoHash, city)
        ? geoHash
        : ngeohash.encode(city.lat, city.lng, PROFILE_GEO_HASH_LENGTH),
  };
}

/** Returns the profile's zodiac fields. Birth time and place are kept only when both are given. */
export function deriveZodiacFields({ birthDate, birthTime, birthCityId, zodiacSign }) {
  if (!birthTime || !birthCityId) {
    return { birthTime: null, birthCityId: null, birthPlace: null, zodiacSign };
  }
  const { name, timeZone } = getCity(birthCityId);
  return {
    birthTime,
    birthCityId,
    birthPlace: name,
    zodiacSign: calculateMoonSign({ birthDate, birthTime, timeZone }),
  };
}
