import { expect, test } from 'vitest';

import { getIpAddress } from './ipAddress.js';

test.each([
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::/64'],
  ['2001:db8:1:2::e', '2001:db8:1:2::/64'],
  ['2001:db8::2:a:b:c:d', '2001:db8:0:2::/64'],
  ['2001:db8::', '2001:db8:0:0::/64'],
])('X-Forwarded-For %j is throttled as %s', (header, expectedAddress) => {
  expect(getIpAddress({ headers: { 'x-forwarded-for': header } })).toBe(expectedAddress);
});
