import Fuse from 'fuse.js';

import { KM_PER_LATITUDE_DEGREE } from './distance.js';
import { getCanonicalWord, splitWords } from './placeNames.js';
import { calculateDistanceMeters } from './places.js';

const AREA_RADIUS_KM = 100;
// fuse.js scans every row, so this bounds the time per keystroke in the densest areas.
const MAX_AREA_PLACE_COUNT = 1000;
const MAX_QUERY_WORD_COUNT = 8;
const MAX_QUERY_WORD_LENGTH = 32;
const MIN_FUZZY_WORD_LENGTH = 4;
// Allows one error in 4 characters; `distance` keeps the match at the start of the word.
const FUSE_OPTIONS = { threshold: 0.26, distance: 8 };

/** Returns a test for the box around a circle, which is far cheaper than a distance. */
function createBoundingBoxTest(center, radiusKm) {
  const maxLatDelta = radiusKm / KM_PER_LATITUDE_DEGREE;
  const polewardLat = Math.min(90, Math.abs(center.lat) + maxLatDelta);
  const maxLngDelta = maxLatDelta / Math.cos((polewardLat * Math.PI) / 180);
  return ({ lat, lng }) => {
    const lngDelta = Math.abs(lng - center.lng);
    return (
      Math.abs(lat - center.lat) <= maxLatDelta && Math.min(lngDelta, 360 - lngDelta) <= maxLngDelta
    );
  };
}

/** Returns `[{ place, distanceKm }]` for the places around `center`, nearest first. */
export function listNearbyPlaces(places, center, radiusKm = AREA_RADIUS_KM) {
  return places
    .filter(createBoundingBoxTest(center, radiusKm))
    .map(place => ({ place, distanceKm: calculateDistanceMeters(center, place) / 1000 }))
    .filter(entry => entry.distanceKm <= radiusKm)
    .sort((entryA, entryB) => entryA.distanceKm - entryB.distanceKm)
    .slice(0, MAX_AREA_PLACE_COUNT);
}

function indexEntriesByWord(entries) {
  const entriesByWord = new Map();
  for (const entry of entries) {
    const { name, address, category } = entry.place;
    const words = splitWords(`${name} ${address} ${category.replace('_', ' ')}`);
    for (const word of new Set([...words, ...words.map(getCanonicalWord)])) {
      if (!entriesByWord.has(word)) {
        entriesByWord.set(word, []);
      }
      entriesByWord.get(word).push(entry);
    }
  }
  return entriesByWord;
}

/**
 * Returns `searchPlaces(query)` over the result of `listNearbyPlaces`. Every query word must match.
 * Exact prefix matches come first, then misspelt ones, each nearest first.
 */
export function createPlaceSearch(entries) {
  const entriesByWord = indexEntriesByWord(entries);
  const vocabulary = [...entriesByWord.keys()];
  const fuse = new Fuse(vocabulary, FUSE_OPTIONS);
  // A keystroke changes one word, so the matches of the other words are reused.
  const matchesByQueryWord = new Map();

  function collectEntries(words) {
    return new Set(words.flatMap(word => entriesByWord.get(word)));
  }

  function matchQueryWord(queryWord) {
    if (!matchesByQueryWord.has(queryWord)) {
      const canonicalWord = getCanonicalWord(queryWord);
      const exactWords = vocabulary.filter(
        word => word.startsWith(queryWord) || word === canonicalWord
      );
      const fuzzyResults = queryWord.length < MIN_FUZZY_WORD_LENGTH ? [] : fuse.search(queryWord);
      matchesByQueryWord.set(queryWord, {
        exactEntries: collectEntries(exactWords),
        fuzzyEntries: collectEntries(fuzzyResults.map(result => result.item)),
      });
    }
    return matchesByQueryWord.get(queryWord);
  }

  return function searchPlaces(query) {
    const matches = splitWords(query)
      .slice(0, MAX_QUERY_WORD_COUNT)
      .map(word => matchQueryWord(word.slice(0, MAX_QUERY_WORD_LENGTH)));
    const isExact = entry => matches.every(match => match.exactEntries.has(entry));
    const results = entries.filter(entry =>
      matches.every(match => match.exactEntries.has(entry) || match.fuzzyEntries.has(entry))
    );
    return [...results.filter(isExact), ...results.filter(entry => !isExact(entry))];
  };
}
