// Web Mercator. A world point is `{ x, y }` in [0, 1), from the north-west corner.

export const TILE_ZOOM = 8;
export const TILE_COUNT = 2 ** TILE_ZOOM;
// Path coordinates per tile side and per world side.
export const TILE_EXTENT = 2048;
export const WORLD_EXTENT = 8192;
// Tiles per side of a pack. One asset per tile would add a Metro module for each.
const PACK_SIZE = 4;
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectPosition({ lat, lng }) {
  const sine = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }) {
  const lat = Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
  return { lat, lng: (x - 0.5) * 360 };
}

/** Returns the `{ x, y }` indexes of the tiles that intersect `bounds`, given in world units. */
export function listTilesInBounds({ left, top, right, bottom }) {
  const getTileIndex = value =>
    Math.max(0, Math.min(TILE_COUNT - 1, Math.floor(value * TILE_COUNT)));
  const tiles = [];
  for (let x = getTileIndex(left); x <= getTileIndex(right); x += 1) {
    for (let y = getTileIndex(top); y <= getTileIndex(bottom); y += 1) {
      tiles.push({ x, y });
    }
  }
  return tiles;
}

export function createTileKey({ x, y }) {
  return `${x}_${y}`;
}

/** Android resource names allow only letters, digits and underscores. */
export function createPackName({ x, y }) {
  return `pack_${Math.floor(x / PACK_SIZE)}_${Math.floor(y / PACK_SIZE)}`;
}

/** Parses a TSV with a header row into `{ [tileKey]: { [layerName]: svgPathData } }`. */
export function parseTilePack(tsvText) {
  const [header, ...rows] = tsvText
    .split(/\r?\n/)
    .filter(row => row !== '')
    .map(row => row.split('\t'));
  const layerNames = header.slice(1);
  return Object.fromEntries(
    rows.map(([tileKey, ...paths]) => [
      tileKey,
      Object.fromEntries(layerNames.map((layerName, index) => [layerName, paths[index]])),
    ])
  );
}
