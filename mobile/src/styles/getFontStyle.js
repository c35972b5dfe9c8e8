import { TYPOGRAPHY } from './theme';

// The Unicode blocks from Devanagari to Sinhala, which the bundled fonts do not cover.
const INDIC_SCRIPT_PATTERN = /[\u0900-\u0dff]/;
const INDIC_LINE_HEIGHT_RATIO = 1.55;
// Indic glyphs are wider and taller than Latin ones, so long words overflow at display sizes.
const INDIC_MAX_FONT_SIZE = 24;

/** Returns the font style of `variant` for the script that `text` is written in. */
export function getFontStyle(variant, text) {
  const { fontFamily, systemFontWeight, fontSize, lineHeight } = TYPOGRAPHY[variant];
  if (!INDIC_SCRIPT_PATTERN.test(text)) {
    return { fontFamily, fontSize, lineHeight };
  }
  const indicFontSize = Math.min(fontSize, INDIC_MAX_FONT_SIZE);
  return {
    fontFamily: 'System',
    fontWeight: systemFontWeight,
    fontSize: indicFontSize,
    lineHeight: Math.ceil(indicFontSize * INDIC_LINE_HEIGHT_RATIO),
  };
}
