import Fuse from 'fuse.js';

import { createCitySearchKey } from './cities.js';

const MAX_RESULT_COUNT = 20;
const MAX_QUERY_LENGTH = 80;
// Fuzzy matching is about 50 times slower per city, so it covers only the most populous ones.
const FUZZY_CITY_COUNT = 2500;
const MIN_FUZZY_QUERY_LENGTH = 4;
const INFORMAL_COUNTRY_NAMES = { GB: 'uk britain', US: 'usa america', AE: 'uae' };

// A match's score is its weight times the population, so "lon" ranks London above Lon, and
// "bombay" ranks Mumbai above Bombay Beach.
const MATCH_WEIGHT = { name: 20, alias: 2, namePrefix: 1, wordPrefix: 0.3, aliasPrefix: 0.02 };

function getMatchWeight({ nameKey, aliasKeys }, queryKey) {
  if (nameKey === queryKey) {
    return MATCH_WEIGHT.name;
  }
  if (aliasKeys.includes(queryKey)) {
    return MATCH_WEIGHT.alias;
  }
  if (nameKey.startsWith(queryKey)) {
    return MATCH_WEIGHT.namePrefix;
  }
  if (nameKey.includes(` ${queryKey}`)) {
    return MATCH_WEIGHT.wordPrefix;
  }
  return aliasKeys.some(aliasKey => aliasKey.startsWith(queryKey)) ? MATCH_WEIGHT.aliasPrefix : 0;
}

function isInArea(city, areaWords) {
  const informalNames = INFORMAL_COUNTRY_NAMES[city.countryCode] ?? '';
  const regionInitials = city.region.match(/[A-Z]/g)?.join('') ?? '';
  const areaKey = createCitySearchKey(
    [city.region, regionInitials, city.country, city.countryCode, informalNames].join(' ')
  );
  return areaWords.every(word => ` ${areaKey}`.includes(` ${word}`));
}

function rankCities(entries, queryKey, areaWords) {
  const matches = [];
  for (const entry of entries) {
    const weight = getMatchWeight(entry, queryKey);
    if (weight > 0 && (areaWords.length === 0 || isInArea(entry.city, areaWords))) {
      matches.push({ city: entry.city, score: weight * entry.city.population });
    }
  }
  return matches
    .sort((matchA, matchB) => matchB.score - matchA.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(match => match.city);
}

/**
 * Returns `searchCities(query)` over `cities`, which must be sorted most populous first.
 * A query is a name or alias, optionally followed by a region or country: "London, Ontario".
 */
export function createCitySearch(cities) {
  const entries = cities.map(city => ({
    city,
    nameKey: createCitySearchKey(city.name),
    aliasKeys: city.aliases.map(createCitySearchKey),
  }));
  const fuzzyIndex = new Fuse(entries.slice(0, FUZZY_CITY_COUNT), {
    keys: ['nameKey'],
    threshold: 0.25,
  });

  return function searchCities(query) {
    const queryKey = createCitySearchKey(query.slice(0, MAX_QUERY_LENGTH));
    if (queryKey === '') {
      return [];
    }
    const words = queryKey.split(' ');
    for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount -= 1) {
      const nameKey = words.slice(0, nameWordCount).join(' ');
      const results = rankCities(entries, nameKey, words.slice(nameWordCount));
      if (results.length > 0) {
        return results;
      }
    }
    if (queryKey.length < MIN_FUZZY_QUERY_LENGTH) {
      return [];
    }
    return fuzzyIndex.search(queryKey, { limit: 5 }).map(result => result.item.city);
  };
}
