import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns a keyed hash of `value`. `purpose` keeps the hashes of different uses unrelated. */
export function createSignature({ config }, purpose, value) {
  return createHmac('sha256', config.signingSecret).update(`${purpose}:${value}`).digest('hex');
}

export function isSignatureValid(context, purpose, value, signature) {
  const expected = Buffer.from(createSignature(context, purpose, value));
  const actual = Buffer.from(String(signature));
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
