import { ZODIAC_SIGNS } from './enums.js';
import { normalizeText } from './text.js';

export const COMPATIBILITY_PARTS = ['zodiac', 'culture', 'diet', 'lifestyle'];
export const MAX_PART_SCORE = 25;

const ELEMENTS = ['fire', 'earth', 'air', 'water'];
const COMPLEMENT_BY_ELEMENT = { fire: 'air', air: 'fire', earth: 'water', water: 'earth' };
const ZODIAC_SCORE_BY_REASON = { sameElement: 25, complementary: 18, unknown: 12, different: 8 };
const DIET_SCORE_BY_REASON = { same: 25, bothMeatFree: 18, eggsDiffer: 12, different: 5 };

function getElement(zodiacSign) {
  return zodiacSign ? ELEMENTS[ZODIAC_SIGNS.indexOf(zodiacSign) % ELEMENTS.length] : null;
}

function getZodiacReason(elementA, elementB) {
  if (!elementA || !elementB) return 'unknown';
  if (elementA === elementB) return 'sameElement';
  return COMPLEMENT_BY_ELEMENT[elementA] === elementB ? 'complementary' : 'different';
}

function getDietReason(dietA, dietB) {
  if (dietA === dietB) return 'same';
  if (dietA === 'non_veg' || dietB === 'non_veg') return 'different';
  return dietA === 'eggetarian' || dietB === 'eggetarian' ? 'eggsDiffer' : 'bothMeatFree';
}

function isCommunityShared(traitsA, traitsB) {
  return traitsA.communityKey !== '' && traitsA.communityKey === traitsB.communityKey;
}

function getSharedValues(valuesA, valuesB) {
  return valuesA.filter(value => valuesB.includes(value));
}

function calculateCultureScore(traitsA, traitsB) {
  const hasSharedLanguage = traitsA.languages.some(code => traitsB.languages.includes(code));
  return (
    (traitsA.tradition === traitsB.tradition ? 15 : 0) +
    (isCommunityShared(traitsA, traitsB) ? 5 : 0) +
    (hasSharedLanguage ? 5 : 0)
  );
}

function calculateLifestyleScore(traitsA, traitsB) {
  const sharedCount = getSharedValues(traitsA.lifestyleTags, traitsB.lifestyleTags).length;
  const unionCount = traitsA.lifestyleTags.length + traitsB.lifestyleTags.length - sharedCount;
  return (
    (traitsA.drinks === traitsB.drinks ? 8 : 0) +
    (traitsA.smokes === traitsB.smokes ? 7 : 0) +
    (unionCount === 0 ? 0 : Math.round((10 * sharedCount) / unionCount))
  );
}

/** Returns the normalized inputs of the score, which Discover computes once per member. */
export function getCompatibilityTraits(profile) {
  return {
    element: getElement(profile.zodiacSign),
    tradition: profile.tradition,
    communityKey: normalizeText((profile.community ?? '').normalize('NFKC').toLowerCase()),
    languages: profile.languages ?? [],
    diet: profile.diet,
    drinks: profile.drinks,
    smokes: profile.smokes,
    lifestyleTags: [...new Set(profile.lifestyleTags)],
  };
}

/** Scores two results of `getCompatibilityTraits`. */
export function calculateTraitCompatibility(traitsA, traitsB) {
  const zodiac = ZODIAC_SCORE_BY_REASON[getZodiacReason(traitsA.element, traitsB.element)];
  const culture = calculateCultureScore(traitsA, traitsB);
  const diet = DIET_SCORE_BY_REASON[getDietReason(traitsA.diet, traitsB.diet)];
  const lifestyle = calculateLifestyleScore(traitsA, traitsB);
  return { total: zodiac + culture + diet + lifestyle, zodiac, culture, diet, lifestyle };
}

/**
 * Returns the highest total that `traits` can score with any traits that include `knownTraits`.
 * Discover skips members by this bound, so no value of a trait may score more than an equal one.
 */
export function calculateMaxCompatibility(traits, knownTraits) {
  return calculateTraitCompatibility(traits, { ...traits, ...knownTraits }).total;
}

/** Returns `{ total, zodiac, culture, diet, lifestyle }`: four integers of 0–25 and their sum. */
export function calculateCompatibility(profileA, profileB) {
  return calculateTraitCompatibility(
    getCompatibilityTraits(profileA),
    getCompatibilityTraits(profileB)
  );
}

/** Returns the reason codes and shared values behind each part of the score. */
export function describeCompatibility(profileA, profileB) {
  const traitsA = getCompatibilityTraits(profileA);
  const traitsB = getCompatibilityTraits(profileB);
  const zodiacReason = getZodiacReason(traitsA.element, traitsB.element);
  const dietReason = getDietReason(traitsA.diet, traitsB.diet);
  return {
    zodiac: {
      reason: zodiacReason,
      element: zodiacReason === 'sameElement' ? traitsA.element : null,
    },
    culture: {
      tradition: traitsA.tradition === traitsB.tradition ? traitsA.tradition : null,
      community: isCommunityShared(traitsA, traitsB) ? normalizeText(profileB.community) : null,
      languages: getSharedValues(traitsA.languages, traitsB.languages),
    },
    diet: { reason: dietReason, diet: dietReason === 'same' ? traitsA.diet : null },
    lifestyle: {
      isDrinkingSame: traitsA.drinks === traitsB.drinks,
      isSmokingSame: traitsA.smokes === traitsB.smokes,
      tags: getSharedValues(traitsA.lifestyleTags, traitsB.lifestyleTags),
    },
  };
}
