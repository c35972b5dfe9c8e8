import { z } from 'zod';

import { normalizeDigits } from './text.js';
import { MINUTE_MS, SECOND_MS } from './time.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_DELAY_MS = 30 * SECOND_MS;
const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z
  .string('invalidEmail')
  .trim()
  .toLowerCase()
  .max(254, 'invalidEmail')
  .regex(z.regexes.email, 'invalidEmail');

/** Accepts any text with enough digits; the server parses it with `normalizePhoneNumber`. */
export const phoneInputSchema = z
  .string('invalidPhoneNumber')
  .max(40, 'invalidPhoneNumber')
  .refine(text => normalizeDigits(text).replace(/\D/g, '').length >= 5, 'invalidPhoneNumber');

export const signInCodeSchema = z
  .string('invalidCode')
  .overwrite(text => normalizeDigits(text).replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalidCode');

export const passwordSchema = z
  .string('passwordTooShort')
  .min(MIN_PASSWORD_LENGTH, 'passwordTooShort')
  .max(128, 'passwordTooLong');
