import { expect, test } from 'vitest';

import { normalizePhoneNumber } from './phoneNumber.js';

test.each([
  ['07911 123456', 'GB', '+447911123456'],
  [' +44 (0) 7911-123-456 ', 'IN', '+447911123456'],
  ['0044 7911 123456', 'US', '+447911123456'],
  ['0011 44 7911 123456', 'AU', '+447911123456'],
  ['(415) 555-2671', 'US', '+14155552671'],
  ['098765 43210', 'IN', '+919876543210'],
  ['91 98765 43210', 'IN', '+919876543210'],
  ['९८७६५ ४३२१०', 'IN', '+919876543210'],
  ['૯૮૭૬૫૪૩૨૧૦', 'IN', '+919876543210'],
  ['੯੮੭੬੫੪੩੨੧੦', 'IN', '+919876543210'],
  ['௯௮௭௬௫௪௩௨௧௦', 'IN', '+919876543210'],
  ['\u202a+91 98765 43210\u202c', 'GB', '+919876543210'],
  ['+919876543210', undefined, '+919876543210'],
])('normalizes %j in %s', (input, regionCode, expected) => {
  expect(normalizePhoneNumber(input, regionCode)).toBe(expected);
});

test.each(['', '123', 'hello', '+44 7911 123456 789012'])('returns null for %j', input => {
  expect(normalizePhoneNumber(input, 'GB')).toBeNull();
});
