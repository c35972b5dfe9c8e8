import { createCitySearchKey } from './cities.js';
import { calculateDistanceMeters } from './places.js';

const SPELLINGS_BY_CANONICAL_WORD = {
  temple:
    'mandir mandira mandiram kovil koil kuil devasthanam derasar jinalaya pagoda wat मंदिर मन्दिर મંદિર દેરાસર ਮੰਦਰ ਮੰਦਿਰ கோவில் கோயில் කෝවිල පන්සල',
  gurdwara:
    'gurudwara gurudwar gurduwara gurdawara gurudvara gurdvara गुरुद्वारा ગુરુદ્વારા ਗੁਰਦੁਆਰਾ குருத்வாரா',
  monastery: 'vihara vihar viharaya gompa nunnery विहार විහාරය',
  centre: 'center kendra',
  sri: 'shri shree sree siri',
  shiva: 'siva shiv sivan',
  ganesh: 'ganesha ganapathy ganapati vinayagar vinayakar',
  lakshmi: 'laxmi',
  iskcon: 'iskon',
};

const CANONICAL_WORD_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_CANONICAL_WORD).flatMap(([canonicalWord, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, canonicalWord])
  )
);

const HONORIFICS_AND_PARTICLES = new Set(['the', 'of', 'and', 'sri', 'ji', 'sahib']);
const GENERIC_WORDS = new Set([
  'temple',
  'gurdwara',
  'monastery',
  'centre',
  'hindu',
  'buddhist',
  'jain',
  'sikh',
  'guru',
]);
const DUPLICATE_RADIUS_METERS = 150;

/** Splits `text` into lower-case words without Latin accents or punctuation. */
export function splitWords(text) {
  const key = createCitySearchKey(text.normalize('NFKC').replace(/[&"“”:;!?]/g, ' '));
  return key === '' ? [] : key.split(' ');
}

export function getCanonicalWord(word) {
  return CANONICAL_WORD_BY_SPELLING.get(word) ?? word;
}

function listSignificantWords(name) {
  const words = splitWords(name).map(getCanonicalWord);
  return [...new Set(words)].filter(word => !HONORIFICS_AND_PARTICLES.has(word));
}

function areNamesEquivalent(nameA, nameB) {
  const [shorterWords, longerWords] = [nameA, nameB]
    .map(listSignificantWords)
    .sort((wordsA, wordsB) => wordsA.length - wordsB.length);
  if (!shorterWords.every(word => longerWords.includes(word))) {
    return false;
  }
  // "Shiva Temple" is contained in "Shiva Vishnu Temple", so one distinctive word proves nothing.
  const distinctiveWordCount = shorterWords.filter(word => !GENERIC_WORDS.has(word)).length;
  return shorterWords.length === longerWords.length || distinctiveWordCount >= 2;
}

/** Returns whether two `{ name, lat, lng }` records describe one place. */
export function isSamePlace(placeA, placeB) {
  return (
    calculateDistanceMeters(placeA, placeB) <= DUPLICATE_RADIUS_METERS &&
    areNamesEquivalent(placeA.name, placeB.name)
  );
}
