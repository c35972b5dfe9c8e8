import { z } from 'zod';

import { MAX_LENGTH } from './limits.js';
import { createTextSchema } from './schemas.js';

export const REPORT_REASONS = [
  'fake_profile',
  'under_18',
  'asking_for_money',
  'harassment',
  'caste_or_religious_abuse',
  'inappropriate_content',
  'other',
];

/** Number of most recent messages that a chat report attaches as evidence. */
export const REPORT_MESSAGE_COUNT = 20;

/** The fields of the report form; an operation extends it with the id of the target. */
export const reportInputSchema = z.strictObject({
  reason: z.enum(REPORT_REASONS, 'required'),
  note: createTextSchema(MAX_LENGTH.reportNote),
  shouldBlock: z.boolean(),
});
