import { expect, test } from 'vitest';

import {
  createPackName,
  listTilesInBounds,
  parseTilePack,
  projectPosition,
  unprojectPoint,
} from './mapProjection.js';

test('Leicester is in the Web Mercator tile 127, 83 at zoom 8', () => {
  const { x, y } = projectPosition({ lat: 52.6369, lng: -1.1398 });

  expect(listTilesInBounds({ left: x, right: x, top: y, bottom: y })).toEqual([{ x: 127, y: 83 }]);
});

test('unprojectPoint inverts projectPosition', () => {
  expect(unprojectPoint(projectPosition({ lat: -36.85, lng: 174.76 }))).toEqual({
    lat: expect.closeTo(-36.85, 6),
    lng: expect.closeTo(174.76, 6),
  });
});

test('a pack holds 4 by 4 tiles', () => {
  expect(createPackName({ x: 127, y: 83 })).toBe('pack_31_20');
});

test('parses a pack whose last layer is empty', () => {
  expect(parseTilePack('tile\tsea\troads\n1_2\tM0 0l1 1\t\n')).toEqual({
    '1_2': { sea: 'M0 0l1 1', roads: '' },
  });
});
