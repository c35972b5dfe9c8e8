import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { parseCities } from './cities.js';
import { createCitySearch } from './citySearch.js';
import { findNearestCity } from './nearestCity.js';

const cities = parseCities(readFileSync(new URL('../data/cities.tsv', import.meta.url), 'utf8'));
const searchCities = createCitySearch(cities);

function formatCity(city) {
  return `${city.name}, ${city.countryCode}`;
}

describe('searchCities', () => {
  test.each([
    ['outer spaces and any case', '  lEICESTER ', 'Leicester, GB'],
    ['a prefix', 'lon', 'London, GB'],
    ['a name typed without its accents', 'sao paulo', 'São Paulo, BR'],
    ['a name typed with its accents', 'Montréal', 'Montréal, CA'],
    ['a former name', 'Bombay', 'Mumbai, IN'],
    ['a name in Gujarati', 'અમદાવાદ', 'Ahmedabad, IN'],
    ['a name in Tamil', 'சென்னை', 'Chennai, IN'],
    ['a name with its region', 'London, Ontario', 'London, CA'],
    ['a name with the initials of its region', 'surrey bc', 'Surrey, CA'],
    ['a name with an informal country name', 'Birmingham USA', 'Birmingham, US'],
    ['an abbreviation with a full stop', 'St. Albans', 'St Albans, GB'],
    ['a misspelling', 'Leicster', 'Leicester, GB'],
  ])('finds a city by %s', (_description, query, expectedCity) => {
    expect(formatCity(searchCities(query)[0])).toBe(expectedCity);
  });

  test.each(['', ' , ', 'zzzzzz', '.*(['])('finds nothing for %j', query => {
    expect(searchCities(query)).toEqual([]);
  });

  test('returns at most 20 cities', () => {
    expect(searchCities('a')).toHaveLength(20);
  });
});

describe('findNearestCity', () => {
  test.each([
    ['Belgrave Road', { lat: 52.648, lng: -1.122 }, 'Leicester, GB'],
    ['Islington', { lat: 51.536, lng: -0.103 }, 'London, GB'],
    ['a town beside a larger city', { lat: 52.77, lng: -1.205 }, 'Loughborough, GB'],
    ['a suburb that is a city itself', { lat: 43.69, lng: -79.76 }, 'Brampton, CA'],
  ])('resolves %s', (_description, position, expectedCity) => {
    expect(formatCity(findNearestCity(cities, position))).toBe(expectedCity);
  });
});

test('every city has a time zone that the runtime knows', () => {
  const timeZones = [...new Set(cities.map(city => city.timeZone))];

  expect(() =>
    timeZones.map(timeZone => new Intl.DateTimeFormat('en', { timeZone }))
  ).not.toThrow();
});
