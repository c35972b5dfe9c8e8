import { listTilesInBounds, projectPosition, createTileKey } from '@toran/domain/mapProjection';

const EQUATOR_LENGTH_KM = 40_075;
const COVERAGE_RADIUS_KM = 35;

// Cities get tiles from these populations up. Lower a threshold to trade app size for coverage.
const COVERAGE_GROUPS = [
  { minPopulation: 90_000, countryCodes: 'GB IE NZ SG HK AE QA BH KW MU FJ TT GY SR' },
  { minPopulation: 190_000, countryCodes: 'CA AU US' },
  {
    minPopulation: 450_000,
    countryCodes: 'DE NL BE FR IT ES PT CH AT SE NO DK MY ZA KE UG OM LK NP',
  },
  { minPopulation: 1_500_000, countryCodes: 'IN TH TZ' },
];

function isCityCovered({ countryCode, population }) {
  return COVERAGE_GROUPS.some(
    group => population >= group.minPopulation && group.countryCodes.includes(countryCode)
  );
}

function listTilesAround(position) {
  const { x, y } = projectPosition(position);
  const radius =
    COVERAGE_RADIUS_KM / (EQUATOR_LENGTH_KM * Math.cos((position.lat * Math.PI) / 180));
  return listTilesInBounds({
    left: x - radius,
    top: y - radius,
    right: x + radius,
    bottom: y + radius,
  });
}

/** Returns the `{ x, y }` tiles around the covered `cities` and around `starterPlaces`. */
export function listCoveredTiles(cities, starterPlaces) {
  const tiles = [...cities.filter(isCityCovered), ...starterPlaces].flatMap(listTilesAround);
  const uniqueTiles = new Map(tiles.map(tile => [createTileKey(tile), tile]));
  return [...uniqueTiles.values()].sort((tileA, tileB) => tileA.x - tileB.x || tileA.y - tileB.y);
}
