import { describe, expect, test } from 'vitest';

import { calculateAge, getAgeReferenceDate } from './age.js';

describe('calculateAge', () => {
  test.each([
    ['the day before a birthday', '2008-06-15', '2026-06-14', 17],
    ['a birthday', '2008-06-15', '2026-06-15', 18],
    ['31 December for a January birthday', '2008-01-01', '2025-12-31', 17],
    ['28 February of a common year for a leap-day birthday', '2008-02-29', '2026-02-28', 17],
    ['1 March of a common year for a leap-day birthday', '2008-02-29', '2026-03-01', 18],
    ['29 February for a leap-day birthday', '2008-02-29', '2028-02-29', 20],
  ])('counts whole years on %s', (_description, birthDate, currentDate, expectedAge) => {
    expect(calculateAge(birthDate, currentDate)).toBe(expectedAge);
  });
});

describe('getAgeReferenceDate', () => {
  test('returns the previous UTC date before 12:00 UTC', () => {
    expect(getAgeReferenceDate(Date.parse('2026-06-15T11:59:59Z'))).toBe('2026-06-14');
  });

  test('returns the UTC date from 12:00 UTC', () => {
    expect(getAgeReferenceDate(Date.parse('2026-06-15T12:00:00Z'))).toBe('2026-06-15');
  });
});
