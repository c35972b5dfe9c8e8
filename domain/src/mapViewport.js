// A camera is `{ lat, lng, zoom }`. Screen points are in density-independent pixels.
import { projectPosition, unprojectPoint } from './mapProjection.js';

export const MIN_ZOOM = 6;
// About 9 km across a phone in England; beyond it the tiles have nothing more to show.
export const MAX_TILE_ZOOM = 12;
export const MAX_WORLD_ZOOM = 8;
const MIN_FITTED_ZOOM = 9;
const MAX_FITTED_ZOOM = 11.5;
const FITTED_RADIUS = 120;
const WORLD_SIZE_AT_ZOOM_0 = 256;
const EQUATOR_LENGTH_METERS = 40_075_017;
const SCALE_STEPS_KM = [200, 100, 50, 20, 10, 5, 2, 1];
const MAX_SCALE_BAR_WIDTH = 90;
const MAX_LABEL_COUNT = 14;
const LABEL_SIZE = { height: 22, characterWidth: 8 };
// A label that would cover a pin takes the first free one of these `[x, y]` offsets.
const LABEL_OFFSETS = [
  [0, 0],
  [0, 34],
  [0, -34],
  [-68, 0],
  [68, 0],
  [-48, -36],
  [48, 36],
  [0, 52],
];

function getWorldSize(zoom) {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function getMetersPerPixel({ lat, zoom }) {
  return (EQUATOR_LENGTH_METERS * Math.cos((lat * Math.PI) / 180)) / getWorldSize(zoom);
}

/** Returns the zoom level at which a circle of `radiusKm` around `center` is in view. */
export function calculateFittedZoom(center, radiusKm) {
  const zoom = Math.log2(
    (getMetersPerPixel({ ...center, zoom: 0 }) * FITTED_RADIUS) / (radiusKm * 1000)
  );
  return Math.max(MIN_FITTED_ZOOM, Math.min(MAX_FITTED_ZOOM, Math.round(zoom * 2) / 2));
}

/** Returns the camera that shows what `camera` shows after a scale about its centre and a move. */
export function transformCamera(camera, { translateX, translateY, scale }) {
  const { x, y } = projectPosition(camera);
  const zoom = camera.zoom + Math.log2(scale);
  const worldSize = getWorldSize(zoom);
  const center = unprojectPoint({
    x: (x - translateX / worldSize + 1) % 1,
    y: Math.max(0, Math.min(1, y - translateY / worldSize)),
  });
  return { ...center, zoom };
}

/** Describes a `width` × `height` canvas that is centred on `camera`. */
export function createViewport(camera, { width, height }) {
  const worldSize = getWorldSize(camera.zoom);
  const center = projectPosition(camera);
  const left = center.x - width / 2 / worldSize;
  const top = center.y - height / 2 / worldSize;
  const bounds = { left, top, right: left + width / worldSize, bottom: top + height / worldSize };
  const northWest = unprojectPoint({ x: left, y: top });
  const southEast = unprojectPoint({ x: bounds.right, y: bounds.bottom });
  return {
    camera,
    width,
    height,
    worldSize,
    bounds,
    geoBounds: {
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
      north: northWest.lat,
    },
  };
}

export function getScreenPoint({ bounds, worldSize }, position) {
  const { x, y } = projectPosition(position);
  return { x: (x - bounds.left) * worldSize, y: (y - bounds.top) * worldSize };
}

/** Returns the longest round `{ distanceKm, width }` that fits the scale bar. */
export function calculateScaleBar(camera) {
  const getWidth = distanceKm => (distanceKm * 1000) / getMetersPerPixel(camera);
  const distanceKm = SCALE_STEPS_KM.find(step => getWidth(step) <= MAX_SCALE_BAR_WIDTH) ?? 1;
  return { distanceKm, width: getWidth(distanceKm) };
}

function areBoxesOverlapping(boxA, boxB) {
  return (
    Math.abs(boxA.x - boxB.x) < (boxA.width + boxB.width) / 2 &&
    Math.abs(boxA.y - boxB.y) < (boxA.height + boxB.height) / 2
  );
}

/**
 * Returns `[{ city, x, y }]` for the first of `cities` that are in view and overlap neither each
 * other nor `obstacles`, which are boxes `{ x, y, width, height }` centred on their point.
 */
export function layOutCityLabels(viewport, cities, obstacles) {
  const { west, south, east, north } = viewport.geoBounds;
  const labels = [];
  for (const city of cities) {
    if (labels.length === MAX_LABEL_COUNT) break;
    if (city.lat < south || city.lat > north || city.lng < west || city.lng > east) continue;
    const { x, y } = getScreenPoint(viewport, city);
    const size = {
      width: (city.name.length + 2) * LABEL_SIZE.characterWidth,
      height: LABEL_SIZE.height,
    };
    const boxes = LABEL_OFFSETS.map(([offsetX, offsetY]) => ({
      city,
      x: x + offsetX,
      y: y + offsetY,
      ...size,
    }));
    const freeBox = boxes.find(
      box => !obstacles.some(obstacle => areBoxesOverlapping(box, obstacle))
    );
    if (freeBox && !labels.some(label => areBoxesOverlapping(freeBox, label))) {
      labels.push(freeBox);
    }
  }
  return labels;
}
