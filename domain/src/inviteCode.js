import { normalizeDigits } from './text.js';

// Omits 0, O, 1, I and L, which are confused when a code is read aloud or retyped.
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
const MAX_INVITE_INPUT_LENGTH = 2000;

const SYMBOL = `[${INVITE_CODE_ALPHABET}]`;
const CODE_PATTERN = new RegExp(`^${SYMBOL}{8}$`);
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212.,"'“”‘’*_-]/g;
// Messaging apps wrap copied text in zero-width and bidirectional control characters.
const CONTROL_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const LINK_PATTERN = new RegExp(`invite/?(?:\\?(?:\\S*&)?code=|/)(${SYMBOL}{8})(?![a-z0-9])`, 'i');
// Case-sensitive, because lower-case prose such as "dear papa" also fits the alphabet.
const MESSAGE_PATTERN = new RegExp(`\\b(${SYMBOL}{4})[ -]?(${SYMBOL}{4})\\b`, 'g');

function findCodeInMessage(text) {
  const codes = [...text.matchAll(MESSAGE_PATTERN)].map(match => match[1] + match[2]);
  return codes.find(code => /\d/.test(code)) ?? codes[0] ?? null;
}

/** Returns the 8-character code in a typed code, an invite link or an invite message, or null. */
export function parseInviteCode(input) {
  if (typeof input !== 'string' || input.length > MAX_INVITE_INPUT_LENGTH) {
    return null;
  }
  const text = normalizeDigits(input).replace(CONTROL_PATTERN, '');
  const typedCode = text.replace(SEPARATOR_PATTERN, '').toUpperCase();
  if (CODE_PATTERN.test(typedCode)) {
    return typedCode;
  }
  return text.match(LINK_PATTERN)?.[1].toUpperCase() ?? findCodeInMessage(text);
}

/** Returns `code` as two groups of four characters. */
export function formatInviteCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
