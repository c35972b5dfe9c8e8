import { calculateAge, MAX_AGE, MIN_AGE } from './age.js';
import { normalizeDigits } from './text.js';

function parseInteger(text, pattern) {
  const digits = normalizeDigits(text).trim();
  return pattern.test(digits) ? Number(digits) : null;
}

function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/** Returns YYYY-MM-DD for typed `day` and `year` and a `month` from 1, or null if no such date exists. */
export function parseDateParts({ day, month, year }) {
  const dayNumber = parseInteger(day, /^\d{1,2}$/);
  const yearNumber = parseInteger(year, /^[1-9]\d{3}$/);
  if (!dayNumber || !month || !yearNumber) {
    return null;
  }
  const dayCount = new Date(Date.UTC(yearNumber, month, 0)).getUTCDate();
  return dayNumber <= dayCount
    ? `${yearNumber}-${padTwoDigits(month)}-${padTwoDigits(dayNumber)}`
    : null;
}

export function splitDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { day: String(day), month, year: String(year) };
}

/** Returns 'underAge', 'implausibleBirthDate', or null when `birthDate` is acceptable. */
export function getBirthDateProblem(birthDate, currentDate) {
  const age = calculateAge(birthDate, currentDate);
  if (age < 0 || age > MAX_AGE) {
    return 'implausibleBirthDate';
  }
  return age < MIN_AGE ? 'underAge' : null;
}

/**
 * Returns HH:mm for typed `hour` and `minute`, or null if they are invalid or ambiguous.
 * `period` ('am' or 'pm') is needed for hours 1 to 12; other hours are read on the 24-hour clock.
 */
export function parseTimeParts({ hour, minute, period }) {
  const hourNumber = parseInteger(hour, /^([01]?\d|2[0-3])$/);
  const minuteNumber = parseInteger(minute, /^[0-5]?\d$/);
  if (hourNumber === null || minuteNumber === null) {
    return null;
  }
  const needsPeriod = hourNumber >= 1 && hourNumber <= 12;
  if (needsPeriod && !period) {
    return null;
  }
  const periodOffset = period === 'pm' ? 12 : 0;
  const hourOfDay = needsPeriod ? (hourNumber % 12) + periodOffset : hourNumber;
  return `${padTwoDigits(hourOfDay)}:${padTwoDigits(minuteNumber)}`;
}

export function splitTime(time) {
  const [hour, minute] = time.split(':');
  return {
    hour: String(Number(hour) % 12 || 12),
    minute,
    period: Number(hour) < 12 ? 'am' : 'pm',
  };
}
