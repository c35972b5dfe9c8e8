import { describe, expect, test } from 'vitest';

import { calculateMoonSign } from './moonSign.js';
import { getSunSign } from './sunSign.js';

describe('calculateMoonSign', () => {
  // A full-moon festival is named after the Moon's nakshatra, which fixes its sidereal sign.
  test.each([
    ['Chaitra Purnima 2023, in Hasta', '2023-04-06', 'virgo'],
    ['Vesak 2023, in Svati', '2023-05-05', 'libra'],
    ['Kartik Purnima 2023, in Krittika', '2023-11-27', 'taurus'],
    ['Thaipusam 2024, in Pushya', '2024-01-25', 'cancer'],
  ])('returns the sign of %s', (_description, birthDate, expectedSign) => {
    expect(calculateMoonSign({ birthDate, birthTime: '10:00', timeZone: 'Asia/Kolkata' })).toBe(
      expectedSign
    );
  });

  test('reads birthTime in timeZone', () => {
    const birth = { birthDate: '2023-04-06', birthTime: '20:00' };

    expect(calculateMoonSign({ ...birth, timeZone: 'Asia/Kolkata' })).toBe('virgo');
    expect(calculateMoonSign({ ...birth, timeZone: 'America/Vancouver' })).toBe('libra');
  });
});

test.each([
  ['1995-01-19', 'capricorn'],
  ['1995-03-20', 'pisces'],
  ['1995-03-21', 'aries'],
  ['1995-08-01', 'leo'],
  ['1995-12-22', 'capricorn'],
])('getSunSign of %s is %s', (birthDate, expectedSign) => {
  expect(getSunSign(birthDate)).toBe(expectedSign);
});
