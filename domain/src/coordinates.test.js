import { expect, test } from 'vitest';

import { parseCoordinates } from './coordinates.js';

test.each([
  '52.6305, -1.1359',
  '  52.6305 -1.1359 ',
  '(52.6305,-1.1359)',
  '52,6305, -1,1359',
  '52.6305, −1.1359',
  '52.6305° N, 1.1359° W',
  '52°37\'49.8"N 1°08\'09.2"W',
  '५२.६३०५, -१.१३५९',
  'geo:52.6305,-1.1359',
  'https://maps.example/place/@52.6305,-1.1359,17z',
])('parses %s', input => {
  expect(parseCoordinates(input)).toEqual({
    lat: expect.closeTo(52.6305, 4),
    lng: expect.closeTo(-1.1359, 4),
  });
});

test.each([
  '',
  'Oxford Street',
  '52.6305',
  '52.63, -1.13',
  '152.6305, -1.1359',
  '1052.6305, 1.1359',
])('returns null for "%s"', input => {
  expect(parseCoordinates(input)).toBeNull();
});
