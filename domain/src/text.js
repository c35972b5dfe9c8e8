// Code points of the digit zero in Devanagari, Gurmukhi, Gujarati and Tamil.
const ZERO_CODE_POINTS = [0x966, 0xa66, 0xae6, 0xbe6];
const INDIC_DIGIT_PATTERN = /[\u0966-\u096f\u0a66-\u0a6f\u0ae6-\u0aef\u0be6-\u0bef]/g;

/** Replaces Indic and full-width digits in `text` with ASCII digits. */
export function normalizeDigits(text) {
  return text.normalize('NFKC').replace(INDIC_DIGIT_PATTERN, digit => {
    const codePoint = digit.codePointAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find(zero => codePoint - zero < 10);
    return String(codePoint - zeroCodePoint);
  });
}

/** Returns `text` in the form that is stored: NFC, without outer white space. */
export function normalizeText(text) {
  return text.normalize('NFC').trim();
}

/** Counts UTF-16 code units of the stored form, the unit of `string.size()` in security rules. */
export function getTextLength(text) {
  return normalizeText(text).length;
}
