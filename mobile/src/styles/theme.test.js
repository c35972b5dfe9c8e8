import { getFontStyle } from './getFontStyle';
import { THEMES } from './theme';

const TEXT_PAIRS = [
  ['text', 'background'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surfaceMuted'],
  ['primary', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['secondary', 'secondaryTint'],
  ['onSecondary', 'secondary'],
  ['accentText', 'accentTint'],
  ['onAccent', 'accent'],
  ['error', 'errorTint'],
  ['onError', 'error'],
];

// The relative luminance of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('the %s theme', scheme => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (...tokenNames) => {
    const luminances = tokenNames.map(name => calculateLuminance(THEMES[scheme].colors[name]));
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  ['ગુજરાતી', 30],
  ['தமிழ்', 24],
])('a display heading in %s has font size %i', (text, expectedFontSize) => {
  expect(getFontStyle('display', text).fontSize).toBe(expectedFontSize);
});

test('Latin text uses the bundled font', () => {
  expect(getFontStyle('body', 'Anjali')).toEqual({
    fontFamily: 'DMSans_400Regular',
    fontSize: 16,
    lineHeight: 22,
  });
});

test.each(['हिन्दी', 'ગુજરાતી', 'ਪੰਜਾਬੀ', 'தமிழ்', 'සිංහල'])(
  '%s uses the system font with a taller line',
  text => {
    expect(getFontStyle('bodyStrong', text)).toEqual({
      fontFamily: 'System',
      fontWeight: '600',
      fontSize: 16,
      lineHeight: 25,
    });
  }
);
