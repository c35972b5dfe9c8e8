import { TYPOGRAPHY } from './theme';

// The Unicode blocks from Devanagari to Sinhala, which the bundled fonts do not cover.
const INDIC_SCRIPT_PATTERN = /[\u0900-\u0dff]/;
const INDIC_LINE_HEIGHT_RATIO = 1.55;
const INDIC_MAX_FONT_SIZE = 30;
// Tamil and Sinhala have wide glyphs and long words, which overflow at display sizes.
const WIDE_SCRIPT_PATTERN = /[\u0b80-\u0bff\u0d80-\u0dff]/;
const WIDE_SCRIPT_MAX_FONT_SIZE = 24;

export function isWideScript(text) {
  return WIDE_SCRIPT_PATTERN.test(text);
}

/** Returns the font style of `variant` for the script that `text` is written in. */
export function getFontStyle(variant, text) {
  const { fontFamily, systemFontWeight, fontSize, lineHeight } = TYPOGRAPHY[variant];
  if (!INDIC_SCRIPT_PATTERN.test(text)) {
    return { fontFamily, fontSize, lineHeight };
  }
  const maxFontSize = isWideScript(text) ? WIDE_SCRIPT_MAX_FONT_SIZE : INDIC_MAX_FONT_SIZE;
  const indicFontSize = Math.min(fontSize, maxFontSize);
  return {
    fontFamily: 'System',
    fontWeight: systemFontWeight,
    fontSize: indicFontSize,
    lineHeight: Math.ceil(indicFontSize * INDIC_LINE_HEIGHT_RATIO),
  };
}
