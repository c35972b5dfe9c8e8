import { TYPOGRAPHY } from './theme';

const MAX_FONT_SCALE = 2;
// The Unicode blocks from Devanagari to Sinhala, which the bundled fonts do not cover.
const INDIC_SCRIPT_PATTERN = /[\u0900-\u0dff]/;
const INDIC_LINE_HEIGHT_RATIO = 1.55;
const INDIC_MAX_FONT_SIZE = 30;
// Tamil and Sinhala have wide glyphs and long words, which overflow at display sizes.
// `minWindowWidthEm` is the window width that a long word needs, with the margins around it.
const WIDE_SCRIPTS = [
  { pattern: /[\u0b80-\u0bff]/, minWindowWidthEm: 13 },
  { pattern: /[\u0d80-\u0dff]/, minWindowWidthEm: 10 },
];
const WIDE_SCRIPT_MAX_FONT_SIZE = 24;
// Smaller text shares the scale limit of this size, which preserves the ratios between its sizes.
const SCALE_LIMIT_MIN_FONT_SIZE = 18;

function findWideScript(text) {
  return WIDE_SCRIPTS.find(({ pattern }) => pattern.test(text));
}

export function isWideScript(text) {
  return Boolean(findWideScript(text));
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

/** Returns the `maxFontSizeMultiplier` of `text`, at which its words still fit on a line. */
export function getMaxFontScale(variant, text, windowWidth) {
  const { maxFontScale = MAX_FONT_SCALE } = TYPOGRAPHY[variant];
  const wideScript = findWideScript(text);
  if (!wideScript) return maxFontScale;

  const fontSize = Math.max(getFontStyle(variant, text).fontSize, SCALE_LIMIT_MIN_FONT_SIZE);
  const fittingScale = windowWidth / (wideScript.minWindowWidthEm * fontSize);
  return Math.max(1, Math.min(maxFontScale, fittingScale));
}
