import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Returns the IV, the ciphertext and the authentication tag in one buffer. `key` has 32 bytes. */
export function encryptBuffer(plaintext, key) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]);
}

/** Returns the plaintext, or throws unless `encryptBuffer` produced `buffer` with `key`. */
export function decryptBuffer(buffer, key) {
  const iv = buffer.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: TAG_BYTES });
  decipher.setAuthTag(buffer.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(buffer.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
}
