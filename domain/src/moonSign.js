import { TZDate } from '@date-fns/tz';
import { EclipticGeoMoon, MakeTime } from 'astronomy-engine';

import { ZODIAC_SIGNS } from './enums.js';

const DAYS_PER_JULIAN_CENTURY = 36525;
const DEGREES_PER_SIGN = 30;

function calculateLahiriAyanamsa(astronomicalTime) {
  const centuriesSinceJ2000 = astronomicalTime.tt / DAYS_PER_JULIAN_CENTURY;
  return 23.857092 + 1.396888 * centuriesSinceJ2000 + 0.000307 * centuriesSinceJ2000 ** 2;
}

/** Returns the sidereal (Lahiri) Moon sign of a birth at local `birthTime` in IANA `timeZone`. */
export function calculateMoonSign({ birthDate, birthTime, timeZone }) {
  const [year, month, day] = birthDate.split('-').map(Number);
  const [hour, minute] = birthTime.split(':').map(Number);
  const birthInstant = new TZDate(year, month - 1, day, hour, minute, timeZone);
  const astronomicalTime = MakeTime(new Date(birthInstant.getTime()));

  const tropicalLongitude = EclipticGeoMoon(astronomicalTime).lon;
  const siderealLongitude =
    (tropicalLongitude - calculateLahiriAyanamsa(astronomicalTime) + 360) % 360;
  return ZODIAC_SIGNS[Math.floor(siderealLongitude / DEGREES_PER_SIGN)];
}
