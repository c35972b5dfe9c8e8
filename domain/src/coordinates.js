import { normalizeDigits } from './text.js';

// 4 decimal places resolve about 11 m. Fewer could put the pin outside the check-in radius.
const DECIMAL = String.raw`(?<![\d.])(-?\d{1,3}[.,]\d{4,})\s*°?\s*`;
const SEXAGESIMAL = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:\.\d+)?)(?:["”]|['′]{2})\s*`;
const DECIMAL_PAIR_PATTERN = new RegExp(`${DECIMAL}([NS])?[\\s,;/]+${DECIMAL}([EW]\\b)?`, 'i');
const SEXAGESIMAL_PAIR_PATTERN = new RegExp(
  `${SEXAGESIMAL}([NS])[\\s,;]*${SEXAGESIMAL}([EW])`,
  'i'
);

function applyHemisphere(degrees, hemisphere = '') {
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

function convertDecimal([text, hemisphere]) {
  return applyHemisphere(Number(text.replace(',', '.')), hemisphere);
}

function convertSexagesimal([degrees, minutes, seconds, hemisphere]) {
  return applyHemisphere(Number(degrees) + minutes / 60 + seconds / 3600, hemisphere);
}

function matchPosition(text) {
  const sexagesimal = SEXAGESIMAL_PAIR_PATTERN.exec(text);
  if (sexagesimal) {
    return {
      lat: convertSexagesimal(sexagesimal.slice(1, 5)),
      lng: convertSexagesimal(sexagesimal.slice(5)),
    };
  }
  const decimal = DECIMAL_PAIR_PATTERN.exec(text);
  return (
    decimal && { lat: convertDecimal(decimal.slice(1, 3)), lng: convertDecimal(decimal.slice(3)) }
  );
}

/** Returns the `{ lat, lng }` in `input`, as maps apps copy coordinates, or null. */
export function parseCoordinates(input) {
  const position = matchPosition(normalizeDigits(input).replace(/[−–]/g, '-'));
  const isValid = position && Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180;
  return isValid ? position : null;
}
