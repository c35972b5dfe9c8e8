import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { OperationError } from '../core/OperationError.js';
import { createSignature } from '../core/signing.js';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
// GCM preserves length, so the plaintext is padded to hide the digit count of the distance.
const PADDED_LENGTH = 96;

// The key is per viewer, so a cursor is useless to another account.
function deriveKey(context) {
  return Buffer.from(createSignature(context, 'discoverCursor', context.userId), 'hex');
}

/** Returns `rank` as an opaque string. */
export function encryptCursor(context, rank) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(context), iv);
  const plaintext = JSON.stringify(rank).padEnd(PADDED_LENGTH);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64url');
}

/** Returns the rank in `cursor`, or throws INVALID_INPUT if it was not issued to the caller. */
export function decryptCursor(context, cursor) {
  const bytes = Buffer.from(cursor, 'base64url');
  try {
    const decipher = createDecipheriv(ALGORITHM, deriveKey(context), bytes.subarray(0, IV_LENGTH), {
      authTagLength: TAG_LENGTH,
    });
    decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
    const ciphertext = bytes.subarray(IV_LENGTH + TAG_LENGTH);
    return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  } catch (error) {
    throw new OperationError('INVALID_INPUT', `cursor cannot be decrypted: ${error.message}`, {
      issues: [{ field: 'cursor', message: 'invalid' }],
    });
  }
}
