import { describe, expect, test } from 'vitest';

import {
  getBirthDateProblem,
  parseDateParts,
  parseTimeParts,
  splitDate,
  splitTime,
} from './birthDetails.js';

describe('parseDateParts', () => {
  test.each([
    ['clean input', { day: '21', month: 3, year: '1995' }, '1995-03-21'],
    ['outer spaces and a leading zero', { day: ' 05 ', month: 11, year: '1995 ' }, '1995-11-05'],
    ['Gujarati digits', { day: '૨૧', month: 3, year: '૧૯૯૫' }, '1995-03-21'],
    ['a leap day', { day: '29', month: 2, year: '1996' }, '1996-02-29'],
  ])('accepts %s', (_description, parts, expectedDate) => {
    expect(parseDateParts(parts)).toBe(expectedDate);
  });

  test.each([
    ['29 February of a common year', { day: '29', month: 2, year: '1995' }],
    ['31 April', { day: '31', month: 4, year: '1995' }],
    ['day 0', { day: '0', month: 4, year: '1995' }],
    ['a two-digit year', { day: '1', month: 4, year: '95' }],
    ['a missing month', { day: '1', month: null, year: '1995' }],
    ['letters', { day: '1e1', month: 4, year: '1995' }],
  ])('rejects %s', (_description, parts) => {
    expect(parseDateParts(parts)).toBeNull();
  });
});

test('splitDate returns the parts of a date without a time zone conversion', () => {
  expect(splitDate('1995-03-21')).toEqual({ day: '21', month: 3, year: '1995' });
});

test.each([
  ['2008-06-15', null],
  ['2008-06-16', 'underAge'],
  ['2030-01-01', 'implausibleBirthDate'],
  ['1895-01-01', 'implausibleBirthDate'],
])('getBirthDateProblem of %s on 2026-06-15 is %s', (birthDate, expectedProblem) => {
  expect(getBirthDateProblem(birthDate, '2026-06-15')).toBe(expectedProblem);
});

test.each([
  [{ hour: '12', minute: '05', period: 'am' }, '00:05'],
  [{ hour: '12', minute: '5', period: 'pm' }, '12:05'],
  [{ hour: '७', minute: '३०', period: 'pm' }, '19:30'],
  [{ hour: '19', minute: '30', period: null }, '19:30'],
  [{ hour: '00', minute: '10', period: null }, '00:10'],
  [{ hour: '7', minute: '30', period: null }, null],
  [{ hour: '24', minute: '00', period: 'pm' }, null],
  [{ hour: '7', minute: '60', period: 'am' }, null],
])('parseTimeParts of %j is %s', (parts, expectedTime) => {
  expect(parseTimeParts(parts)).toBe(expectedTime);
});

test('splitTime returns the time on the 12-hour clock', () => {
  expect(splitTime('00:05')).toEqual({ hour: '12', minute: '05', period: 'am' });
});
