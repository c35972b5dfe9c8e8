// An encrypted cursor is for a position that the caller must not learn, such as a hidden distance.
import { z } from 'zod';

import { decryptBuffer, encryptBuffer } from './encryption.js';
import { OperationError } from './OperationError.js';
import { createSignature } from './signing.js';

// GCM preserves length, so the plaintext is padded to hide the digit count of a distance.
const PADDED_LENGTH = 96;

export const encryptedCursorSchema = z.string().min(1).max(1000).nullish();

// The key is per purpose and caller, so a cursor is useless to another list or account.
function deriveKey(context, purpose) {
  return Buffer.from(createSignature(context, 'cursor', `${purpose}:${context.userId}`), 'hex');
}

/** Returns the JSON value `position` as an opaque string. */
export function encryptCursor(context, purpose, position) {
  const plaintext = Buffer.from(JSON.stringify(position).padEnd(PADDED_LENGTH));
  return encryptBuffer(plaintext, deriveKey(context, purpose)).toString('base64url');
}

/** Returns the position, or throws unless `cursor` was issued to the caller for `purpose`. */
export function decryptCursor(context, purpose, cursor) {
  try {
    return JSON.parse(decryptBuffer(Buffer.from(cursor, 'base64url'), deriveKey(context, purpose)));
  } catch (error) {
    throw new OperationError('INVALID_INPUT', `cursor cannot be decrypted: ${error.message}`, {
      issues: [{ field: 'cursor', message: 'invalid' }],
    });
  }
}
