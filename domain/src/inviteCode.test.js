import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatInviteCode, INVITE_CODE_ALPHABET, parseInviteCode } from './inviteCode.js';

test.each([
  ['the exact code', 'K7QM4XTD'],
  ['lower case', 'k7qm4xtd'],
  ['outer and inner spaces', '  k7qm 4xtd\n'],
  ['dashes', 'K7-QM–4X-TD'],
  ['Gujarati digits', 'K૭QM૪XTD'],
  ['Devanagari digits', 'K७QM४XTD'],
  ['full-width characters', 'Ｋ７ＱＭ４ＸＴＤ'],
  ['bidirectional control characters', '\u202aK7QM 4XTD\u202c'],
  ['a page link', 'https://toran.example/invite?code=K7QM4XTD'],
  ['a page link with other parameters', 'https://toran.example/invite?lang=gu&code=k7qm4xtd&a=1'],
  ['a link with the code in its path', 'https://toran.example/invite/k7qm4xtd/'],
  ['an app link', 'toran://invite/K7QM4XTD'],
  ['a message with a link', 'DEAR PAPA, join: https://toran.example/invite?code=K7QM4XTD. Thanks'],
  ['a message without a link', 'Dear papa, your code is K7QM 4XTD.'],
  ['a message with upper-case words', 'DEAR PAPA, the code: K7QM-4XTD'],
])('parses %s', (_description, input) => {
  expect(parseInviteCode(input)).toBe('K7QM4XTD');
});

test.each([
  ['an empty string', ''],
  ['7 characters', 'K7QM4XT'],
  ['9 characters', 'K7QM4XTDA'],
  ['the digit 0', 'K7QM4XT0'],
  ['the letter O', 'K7QM4XTO'],
  ['the digit 1', 'K7QM4XT1'],
  ['the letter I', 'K7QM4XTI'],
  ['the letter L', 'K7QM4XTL'],
  ['a link with a 9-character code', 'https://toran.example/invite?code=K7QM4XTDA'],
  ['prose', 'dear papa, please call me'],
  ['input over 2,000 characters', `K7QM4XTD${' '.repeat(2000)}`],
  ['a non-string', undefined],
])('returns null for %s', (_description, input) => {
  expect(parseInviteCode(input)).toBeNull();
});

test('parses every formatted code back to itself', () => {
  const unit = fc.constantFrom(...INVITE_CODE_ALPHABET);
  fc.assert(
    fc.property(fc.string({ unit, minLength: 8, maxLength: 8 }), code => {
      expect(parseInviteCode(formatInviteCode(code).toLowerCase())).toBe(code);
    }),
    { seed: 1 }
  );
});
