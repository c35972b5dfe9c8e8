import { z } from 'zod';

import { MAX_LENGTH } from './limits.js';
import { getTextLength, normalizeText } from './text.js';

// Validation messages are keys under `validation` in the catalogs; the app translates them.

export const documentIdSchema = z.string().regex(/^(?!__)[\w-]{1,200}$/, 'invalid');

export const emptyInputSchema = z.strictObject({});

/** Returns a schema that outputs normalized text of at most `maxLength`. */
export function createTextSchema(maxLength, { isRequired = false } = {}) {
  return z
    .string('required')
    .overwrite(normalizeText)
    .refine(text => text.length > 0 || !isRequired, 'required')
    .refine(text => getTextLength(text) <= maxLength, 'tooLong');
}

// Control characters include line breaks; the other ranges are bidirectional overrides.
const SINGLE_LINE_PATTERN = /^[^\p{Cc}\u202a-\u202e\u2066-\u2069]*$/u;

/** Like `createTextSchema`, for text that is shown inside a line of other text. */
export function createSingleLineSchema(maxLength, options) {
  return createTextSchema(maxLength, options).regex(SINGLE_LINE_PATTERN, 'invalid');
}

export const firstNameSchema = createTextSchema(MAX_LENGTH.firstName, { isRequired: true }).refine(
  name => /\p{L}/u.test(name) && SINGLE_LINE_PATTERN.test(name),
  'invalidName'
);
