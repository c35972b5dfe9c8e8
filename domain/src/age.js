import { HOUR_MS } from './time.js';

export const MIN_AGE = 18;
export const MAX_AGE = 110;

/**
 * Returns the whole years between two YYYY-MM-DD dates.
 * "02-29" sorts after "02-28", so in a common year that birthday falls on 1 March.
 */
export function calculateAge(birthDate, currentDate) {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = currentDate.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}

/** Returns the YYYY-MM-DD date at UTC−12, the last zone to reach a date, so nobody ages early. */
export function getAgeReferenceDate(timeMs) {
  return new Date(timeMs - 12 * HOUR_MS).toISOString().slice(0, 10);
}
