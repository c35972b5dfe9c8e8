import { ZODIAC_SIGNS } from './enums.js';

// From January to December, the day on which the Sun enters the next tropical sign.
const SIGN_START_DAYS = [20, 19, 21, 20, 21, 21, 23, 23, 23, 23, 22, 22];
const JANUARY_SIGN_INDEX = ZODIAC_SIGNS.indexOf('capricorn');

/** Returns the Western Sun sign of the YYYY-MM-DD `birthDate`. */
export function getSunSign(birthDate) {
  const [, month, day] = birthDate.split('-').map(Number);
  const signOffset = day >= SIGN_START_DAYS[month - 1] ? month : month - 1;
  return ZODIAC_SIGNS[(JANUARY_SIGN_INDEX + signOffset) % ZODIAC_SIGNS.length];
}
