import { randomBytes } from 'node:crypto';

/** Returns 128 random bits as 32 hexadecimal characters. */
export function createRandomId() {
  return randomBytes(16).toString('hex');
}
