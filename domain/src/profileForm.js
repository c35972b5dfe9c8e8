// The profile forms hold values as typed. This module validates them and converts them to and from
// the fields of the operations in profileSchemas.js.
import { z } from 'zod';

import { getAgeReferenceDate } from './age.js';
import {
  getBirthDateProblem,
  parseDateParts,
  parseTimeParts,
  splitDate,
  splitTime,
} from './birthDetails.js';
import { CONSENT_PURPOSES, identitySchema, profileDetailsSchema } from './profileSchemas.js';

export const ZODIAC_METHODS = ['birthDetails', 'manual', 'none'];

// The fields that have the same name and value in the form and in profileDetailsSchema.
const PLAIN_DETAIL_FIELDS = [
  'seeking',
  'tradition',
  'community',
  'languages',
  'intent',
  'diet',
  'drinks',
  'smokes',
  'lifestyleTags',
  'bio',
];
export const DETAIL_FORM_FIELDS = [...PLAIN_DETAIL_FIELDS, 'location', 'zodiac'];
export const IDENTITY_FORM_FIELDS = ['firstName', 'birthDateParts', 'gender'];

const EMPTY_TIME_PARTS = { hour: '', minute: '', period: null };

export const EMPTY_PROFILE_FORM = {
  firstName: '',
  birthDateParts: { day: '', month: null, year: '' },
  gender: null,
  seeking: [],
  location: null,
  tradition: null,
  community: '',
  languages: [],
  intent: null,
  zodiac: { method: null, timeParts: EMPTY_TIME_PARTS, birthCity: null, sign: null },
  diet: null,
  drinks: null,
  smokes: null,
  lifestyleTags: [],
  bio: '',
  consent: Object.fromEntries(CONSENT_PURPOSES.map(purpose => [purpose, false])),
};

function getBirthDatePartsProblem(parts) {
  const birthDate = parseDateParts(parts);
  if (birthDate) {
    return getBirthDateProblem(birthDate, getAgeReferenceDate(Date.now()));
  }
  const isComplete = parts.day.trim() && parts.month && parts.year.trim().length >= 4;
  return isComplete ? 'impossibleDate' : 'incompleteDate';
}

function validateBirthDateParts(parts, refinement) {
  const problem = getBirthDatePartsProblem(parts);
  if (problem) {
    refinement.addIssue(problem);
  }
}

function validateZodiac({ method, timeParts, birthCity, sign }, refinement) {
  const problemByField = {
    method: !method && 'selectOne',
    timeParts: method === 'birthDetails' && !parseTimeParts(timeParts) && 'invalidTime',
    birthCity: method === 'birthDetails' && !birthCity && 'selectCity',
    sign: method === 'manual' && !sign && 'selectOne',
  };
  for (const [field, message] of Object.entries(problemByField)) {
    if (message) {
      refinement.addIssue({ code: 'custom', path: [field], message });
    }
  }
}

const { cityId, geoHash } = profileDetailsSchema.shape;

const profileFormSchema = z.object({
  ...identitySchema.shape,
  ...profileDetailsSchema.shape,
  birthDateParts: z.any().superRefine(validateBirthDateParts),
  location: z.object({ cityId, name: z.string(), geoHash }, 'selectCity'),
  zodiac: z.any().superRefine(validateZodiac),
  consent: z.record(z.enum(CONSENT_PURPOSES), z.literal(true, 'consentRequired')),
});

/** Returns the schema of a form that shows `fieldNames`. */
export function createProfileFormSchema(fieldNames) {
  return profileFormSchema.pick(Object.fromEntries(fieldNames.map(name => [name, true])));
}

export function pickFormValues(values, fieldNames) {
  return Object.fromEntries(fieldNames.map(name => [name, values[name]]));
}

function getZodiacMethod(profile) {
  if (profile.birthCityId) {
    return 'birthDetails';
  }
  return profile.zodiacSign ? 'manual' : 'none';
}

export function convertProfileToForm(profile) {
  return {
    ...profile,
    birthDateParts: splitDate(profile.birthDate),
    location: { cityId: profile.cityId, name: profile.city, geoHash: profile.geoHash },
    zodiac: {
      method: getZodiacMethod(profile),
      timeParts: profile.birthTime ? splitTime(profile.birthTime) : EMPTY_TIME_PARTS,
      birthCity: profile.birthCityId
        ? { cityId: profile.birthCityId, name: profile.birthPlace }
        : null,
      sign: profile.zodiacSign,
    },
  };
}

/** Returns the fields of `identitySchema` for valid form `values`. */
export function convertFormToIdentity({ firstName, birthDateParts, gender }) {
  return { firstName, birthDate: parseDateParts(birthDateParts), gender };
}

/** Returns the fields of `profileDetailsSchema` for valid form `values`. */
export function convertFormToDetails(values) {
  const { location, zodiac } = values;
  const hasBirthDetails = zodiac.method === 'birthDetails';
  return {
    ...pickFormValues(values, PLAIN_DETAIL_FIELDS),
    cityId: location.cityId,
    geoHash: location.geoHash,
    birthTime: hasBirthDetails ? parseTimeParts(zodiac.timeParts) : null,
    birthCityId: hasBirthDetails ? zodiac.birthCity.cityId : null,
    zodiacSign: zodiac.method === 'manual' ? zodiac.sign : null,
  };
}
