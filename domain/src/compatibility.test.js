import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  calculateCompatibility,
  calculateMaxCompatibility,
  describeCompatibility,
  getCompatibilityTraits,
} from './compatibility.js';
import { DIETS, DRINKING_HABITS, LIFESTYLE_TAGS, TRADITIONS, ZODIAC_SIGNS } from './enums.js';

const BASE_PROFILE = {
  zodiacSign: 'leo',
  tradition: 'hindu',
  community: '',
  languages: [],
  diet: 'vegetarian',
  drinks: 'no',
  smokes: false,
  lifestyleTags: [],
};

const profileArbitrary = fc.record({
  zodiacSign: fc.constantFrom(null, ...ZODIAC_SIGNS),
  tradition: fc.constantFrom(...TRADITIONS),
  community: fc.constantFrom('', 'Tamil', 'Gujarati'),
  languages: fc.subarray(['en', 'gu', 'ta']),
  diet: fc.constantFrom(...DIETS),
  drinks: fc.constantFrom(...DRINKING_HABITS),
  smokes: fc.boolean(),
  lifestyleTags: fc.subarray(LIFESTYLE_TAGS),
});

function calculateScores(fieldsA, fieldsB) {
  return calculateCompatibility({ ...BASE_PROFILE, ...fieldsA }, { ...BASE_PROFILE, ...fieldsB });
}

describe('calculateCompatibility', () => {
  test('scores two Hindu vegetarians, Leo and Aries, with no tags as 80', () => {
    expect(calculateScores({}, { zodiacSign: 'aries' })).toEqual({
      total: 80,
      zodiac: 25,
      culture: 15,
      diet: 25,
      lifestyle: 15,
    });
  });

  test.each([
    ['cancer', 'pisces', 25],
    ['leo', 'gemini', 18],
    ['taurus', 'scorpio', 18],
    ['leo', 'cancer', 8],
    ['virgo', 'libra', 8],
    ['leo', null, 12],
    [undefined, undefined, 12],
  ])('scores signs %s and %s as %i', (signA, signB, expectedScore) => {
    expect(calculateScores({ zodiacSign: signA }, { zodiacSign: signB }).zodiac).toBe(
      expectedScore
    );
  });

  test.each([
    ['non_veg', 'non_veg', 25],
    ['vegan', 'jain_veg', 18],
    ['eggetarian', 'vegetarian', 12],
    ['eggetarian', 'vegan', 12],
    ['jain_veg', 'eggetarian', 12],
    ['eggetarian', 'non_veg', 5],
    ['vegan', 'non_veg', 5],
  ])('scores diets %s and %s as %i', (dietA, dietB, expectedScore) => {
    expect(calculateScores({ diet: dietA }, { diet: dietB }).diet).toBe(expectedScore);
  });

  test.each([
    [' Gujarati ', 'gujarati', 20],
    ['Konkan\u00ee', 'Konkani\u0302', 20],
    ['  ', '', 15],
    [undefined, null, 15],
    ['Tamil', 'Telugu', 15],
  ])('scores culture with communities %j and %j as %i', (communityA, communityB, expectedScore) => {
    const scores = calculateScores({ community: communityA }, { community: communityB });
    expect(scores.culture).toBe(expectedScore);
  });

  test('adds 5 once for any number of shared languages', () => {
    const languages = ['en', 'gu'];
    expect(calculateScores({ languages }, { languages, tradition: 'jain' }).culture).toBe(5);
  });

  test('rounds a tag share of 2.5 up', () => {
    const scores = calculateScores(
      { lifestyleTags: ['seva', 'yoga'] },
      { lifestyleTags: ['seva', 'art', 'pets'] }
    );
    expect(scores.lifestyle).toBe(18);
  });

  test('counts a repeated tag once', () => {
    const scores = calculateScores(
      { lifestyleTags: ['seva', 'seva'] },
      { lifestyleTags: ['seva'] }
    );
    expect(scores.lifestyle).toBe(25);
  });

  test('gives the same scores in both directions', () => {
    const property = fc.property(profileArbitrary, profileArbitrary, (fieldsA, fieldsB) => {
      expect(calculateScores(fieldsA, fieldsB)).toEqual(calculateScores(fieldsB, fieldsA));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('calculateMaxCompatibility', () => {
  test('scores each unknown trait as equal', () => {
    const traits = getCompatibilityTraits(BASE_PROFILE);
    expect(calculateMaxCompatibility(traits, { tradition: 'jain', diet: 'vegan' })).toBe(58);
  });

  test('is never below the total of a profile with the known traits', () => {
    const namesArbitrary = fc.subarray(Object.keys(getCompatibilityTraits(BASE_PROFILE)));
    const property = fc.property(
      profileArbitrary,
      profileArbitrary,
      namesArbitrary,
      (profileA, profileB, knownNames) => {
        const [traitsA, traitsB] = [profileA, profileB].map(getCompatibilityTraits);
        const knownTraits = Object.fromEntries(knownNames.map(name => [name, traitsB[name]]));

        expect(calculateMaxCompatibility(traitsA, knownTraits)).toBeGreaterThanOrEqual(
          calculateCompatibility(profileA, profileB).total
        );
      }
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

test('describeCompatibility returns the reason and shared values of each part', () => {
  const description = describeCompatibility(
    { ...BASE_PROFILE, community: 'gujarati', languages: ['en', 'gu'], lifestyleTags: ['seva'] },
    {
      ...BASE_PROFILE,
      zodiacSign: 'aries',
      community: 'Gujarati',
      languages: ['gu'],
      diet: 'vegan',
      drinks: 'social',
      lifestyleTags: ['art', 'seva'],
    }
  );

  expect(description).toEqual({
    zodiac: { reason: 'sameElement', element: 'fire' },
    culture: { tradition: 'hindu', community: 'Gujarati', languages: ['gu'] },
    diet: { reason: 'bothMeatFree', diet: null },
    lifestyle: { isDrinkingSame: false, isSmokingSame: true, tags: ['seva'] },
  });
});
