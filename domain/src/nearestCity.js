import { calculateDistanceKm } from './distance.js';

// Cities this much farther away than the closest one are still candidates.
const CANDIDATE_MARGIN_KM = 20;
// Keeps the score above zero at the very centre of a small town.
const DISTANCE_OFFSET_KM = 2;

/** Returns the distance between the centre of `city` and a `{ lat, lng }` position. */
export function calculateCityDistanceKm(city, position) {
  return calculateDistanceKm(
    { latitude: city.lat, longitude: city.lng },
    { latitude: position.lat, longitude: position.lng }
  );
}

/**
 * Returns the city that `position` most likely belongs to. Distance is divided by the square root
 * of the population, which approximates a city's radius, so a London borough resolves to London.
 */
export function findNearestCity(cities, position) {
  const distances = cities.map(city => calculateCityDistanceKm(city, position));
  const minDistanceKm = distances.reduce((min, distanceKm) => Math.min(min, distanceKm));
  const [nearest] = cities
    .map((city, index) => ({ city, distanceKm: distances[index] }))
    .filter(({ distanceKm }) => distanceKm <= minDistanceKm + CANDIDATE_MARGIN_KM)
    .map(({ city, distanceKm }) => ({
      city,
      score: (distanceKm + DISTANCE_OFFSET_KM) / Math.sqrt(city.population),
    }))
    .sort((candidateA, candidateB) => candidateA.score - candidateB.score);
  return nearest.city;
}
