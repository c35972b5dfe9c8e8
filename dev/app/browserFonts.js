// Chromium on Linux chooses a fallback font by a word's first letter, and can choose one without
// the other letters. These rules extend Roboto, which is in react-native-web's system font stack,
// with the installed Noto fonts that Android uses.
const UNICODE_RANGE_BY_SCRIPT = {
  Devanagari: 'U+0900-097F',
  Gurmukhi: 'U+0A00-0A7F',
  Gujarati: 'U+0A80-0AFF',
  Tamil: 'U+0B80-0BFF',
  Sinhala: 'U+0D80-0DFF',
};
const WEIGHT_BY_STYLE_NAME = { Regular: 400, Bold: 700 };
const JOINER_RANGE = 'U+200C-200D';

export const INDIC_FONT_CSS = Object.entries(UNICODE_RANGE_BY_SCRIPT)
  .flatMap(([script, unicodeRange]) =>
    Object.entries(WEIGHT_BY_STYLE_NAME).map(
      ([styleName, weight]) => `@font-face {
        font-family: Roboto;
        font-weight: ${weight};
        src: local('NotoSans${script}-${styleName}');
        unicode-range: ${unicodeRange}, ${JOINER_RANGE};
      }`
    )
  )
  .join('\n');
