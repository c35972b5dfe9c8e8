import { z } from 'zod';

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
