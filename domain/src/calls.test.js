import { expect, test } from 'vitest';

import { formatCallDuration } from './calls.js';

test.each([
  [0, '00:00'],
  [252, '04:12'],
  [3599, '59:59'],
  [3605, '1:00:05'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatCallDuration(totalSeconds)).toBe(expectedText);
});
