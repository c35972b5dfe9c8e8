import { z } from 'zod';

import {
  DIETS,
  DRINKING_HABITS,
  GENDERS,
  INTENTS,
  LIFESTYLE_TAGS,
  SPOKEN_LANGUAGES,
  TRADITIONS,
  ZODIAC_SIGNS,
} from './enums.js';
import { MAX_LENGTH } from './limits.js';
import { createSingleLineSchema, createTextSchema, firstNameSchema } from './schemas.js';

/** Changes whenever the terms or the wording of a consent changes. */
export const CONSENT_VERSION = 1;
export const CONSENT_PURPOSES = ['terms', 'sensitiveData', 'familySharing'];

export const MAX_LANGUAGE_COUNT = 10;
export const MAX_TAG_COUNT = 10;
export const PROFILE_GEO_HASH_LENGTH = 5;

function createSelectionSchema(values, { minCount = 0, maxCount = values.length } = {}) {
  return z
    .array(z.enum(values, 'invalid'), 'selectAtLeastOne')
    .min(minCount, 'selectAtLeastOne')
    .max(maxCount, 'tooManySelected')
    .refine(selection => new Set(selection).size === selection.length, 'invalid');
}

export const cityIdSchema = z.string().regex(/^\d{1,10}$/, 'invalid');
export const birthDateSchema = z.iso.date('impossibleDate');
export const birthTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalidTime');

/** The fields that a moderator checks against the ID. */
export const identitySchema = z.strictObject({
  firstName: firstNameSchema,
  birthDate: birthDateSchema,
  gender: z.enum(GENDERS, 'selectOne'),
});

/** The fields that a member can change without a new identity check. */
export const profileDetailsSchema = z.strictObject({
  seeking: createSelectionSchema(GENDERS, { minCount: 1 }),
  cityId: cityIdSchema,
  // The cell of the device position; null stands for the city centre.
  geoHash: z
    .string()
    .regex(/^[0-9b-hjkmnp-z]{5}$/, 'invalid')
    .nullable(),
  tradition: z.enum(TRADITIONS, 'selectOne'),
  community: createSingleLineSchema(MAX_LENGTH.community),
  languages: createSelectionSchema(SPOKEN_LANGUAGES, { minCount: 1, maxCount: MAX_LANGUAGE_COUNT }),
  intent: z.enum(INTENTS, 'selectOne'),
  // With both birthTime and birthCityId, the server calculates the sign and ignores zodiacSign.
  birthTime: birthTimeSchema.nullable(),
  birthCityId: cityIdSchema.nullable(),
  zodiacSign: z.enum(ZODIAC_SIGNS, 'selectOne').nullable(),
  diet: z.enum(DIETS, 'selectOne'),
  drinks: z.enum(DRINKING_HABITS, 'selectOne'),
  smokes: z.boolean('selectOne'),
  lifestyleTags: createSelectionSchema(LIFESTYLE_TAGS, { maxCount: MAX_TAG_COUNT }),
  bio: createTextSchema(MAX_LENGTH.bio),
});
