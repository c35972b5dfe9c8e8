import { expect, test } from 'vitest';

import { createPlaceSearch, listNearbyPlaces } from './placeSearch.js';

const CENTER = { lat: 52.6, lng: -1.1 };
const PLACES = [
  ['Guru Nanak Gurdwara', 'gurdwara', 52.62, 'Holy Bones'],
  ['Shree Sanatan Mandir', 'temple', 52.61, 'Weymouth Street'],
  ['Sri Murugan Kovil', 'temple', 52.63, ''],
  ['Singh Sabha Gurudwara', 'gurdwara', 52.64, ''],
  ['Casa del Tíbet', 'cultural_centre', 52.65, ''],
  ['श्री राम मंदिर', 'temple', 52.66, ''],
  ['Distant Temple', 'temple', 53.6, ''],
].map(([name, category, lat, address]) => ({ name, category, lat, lng: -1.1, address }));

function searchNames(query) {
  return createPlaceSearch(listNearbyPlaces(PLACES, CENTER))(query).map(entry => entry.place.name);
}

test('lists the places within 100 km, nearest first', () => {
  const distances = listNearbyPlaces(PLACES, CENTER).map(entry => Math.round(entry.distanceKm));

  expect(distances).toEqual([1, 2, 3, 4, 6, 7]);
});

test('lists a place across the antimeridian', () => {
  const places = [{ lat: -16.8, lng: -179.99 }];

  expect(listNearbyPlaces(places, { lat: -16.8, lng: 179.99 })).toHaveLength(1);
});

test.each([
  ['sanatan temple', ['Shree Sanatan Mandir']],
  ['  SRI   Sanatan ', ['Shree Sanatan Mandir']],
  ['murugan mandir', ['Sri Murugan Kovil']],
  ['gurudwara', ['Guru Nanak Gurdwara', 'Singh Sabha Gurudwara']],
  ['gurdwara', ['Guru Nanak Gurdwara', 'Singh Sabha Gurudwara']],
  ['nanak guru', ['Guru Nanak Gurdwara']],
  ['murgan', ['Sri Murugan Kovil']],
  ['san', ['Shree Sanatan Mandir']],
  ['weymouth', ['Shree Sanatan Mandir']],
  ['tibet center', ['Casa del Tíbet']],
  ['राम', ['श्री राम मंदिर']],
  ['cathedral', []],
  ['[*', []],
])('"%s" finds %j', (query, expectedNames) => {
  expect(searchNames(query)).toEqual(expectedNames);
});

test('a blank query returns the whole area', () => {
  expect(searchNames('  ')).toHaveLength(6);
});
