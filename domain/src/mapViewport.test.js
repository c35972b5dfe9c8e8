import { expect, test } from 'vitest';

import {
  calculateFittedZoom,
  calculateScaleBar,
  createViewport,
  getScreenPoint,
  layOutCityLabels,
  transformCamera,
} from './mapViewport.js';

const CAMERA = { lat: 52.6369, lng: -1.1398, zoom: 10 };
const SIZE = { width: 400, height: 600 };

test('after a gesture, the old centre is drawn where the fingers left it', () => {
  const camera = transformCamera(CAMERA, { translateX: 50, translateY: -30, scale: 2 });

  expect(camera.zoom).toBe(11);
  expect(getScreenPoint(createViewport(camera, SIZE), CAMERA)).toEqual({
    x: expect.closeTo(250),
    y: expect.closeTo(270),
  });
});

test('a pan across the antimeridian wraps the longitude', () => {
  const camera = transformCamera(
    { lat: 0, lng: 179.9, zoom: 8 },
    { translateX: -100, translateY: 0, scale: 1 }
  );

  expect(camera.lng).toBeCloseTo(-179.55, 2);
});

test('the scale bar shows a round distance', () => {
  expect(calculateScaleBar(CAMERA)).toEqual({ distanceKm: 5, width: expect.closeTo(53.9, 1) });
});

test.each([
  [0, 11.5],
  [12, 10],
  [90, 9],
])('a radius of %i km fits zoom %d', (radiusKm, expectedZoom) => {
  expect(calculateFittedZoom(CAMERA, radiusKm)).toBe(expectedZoom);
});

test('omits labels that overlap an earlier one or are out of view', () => {
  const cities = [
    { name: 'Leicester', lat: 52.6369, lng: -1.1398 },
    { name: 'Braunstone', lat: 52.63, lng: -1.17 },
    { name: 'London', lat: 51.5, lng: -0.12 },
    { name: 'Loughborough', lat: 52.77, lng: -1.2 },
  ];

  const labels = layOutCityLabels(createViewport(CAMERA, SIZE), cities, []);

  expect(labels.map(label => label.city.name)).toEqual(['Leicester', 'Loughborough']);
});

test('moves a label off a pin', () => {
  const pin = { x: 200, y: 300, width: 30, height: 30 };

  const [label] = layOutCityLabels(
    createViewport(CAMERA, SIZE),
    [{ ...CAMERA, name: 'Leicester' }],
    [pin]
  );

  expect(label.y).toBeCloseTo(334);
});
