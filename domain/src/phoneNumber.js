import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { normalizeDigits } from './text.js';

/** Returns `input` in E.164 form, or null. `defaultRegionCode` applies to a national number. */
export function normalizePhoneNumber(input, defaultRegionCode) {
  // Numbers copied from a contacts app carry invisible direction marks.
  const text = normalizeDigits(input).replace(/[\s\p{Cf}]/gu, '');
  // 00 is typed as the international prefix even in regions that dial another, such as 011.
  const phoneNumbers = [text.replace(/^00/, '+'), text]
    .map(candidate =>
      parsePhoneNumberFromString(candidate, { defaultCountry: defaultRegionCode?.toUpperCase() })
    )
    .filter(phoneNumber => phoneNumber?.isPossible());
  const bestMatch = phoneNumbers.find(phoneNumber => phoneNumber.isValid()) ?? phoneNumbers[0];
  return bestMatch?.number ?? null;
}
