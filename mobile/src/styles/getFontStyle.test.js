import { getMaxFontScale } from './getFontStyle';

test.each([
  ['English body text', 'body', 'Family', 320, 2],
  ['a Gujarati title', 'title', 'પરિવાર', 320, 1.5],
  ['Tamil body text on a phone', 'body', 'குடும்பம்', 351, 1.5],
  ['Tamil body text on a tablet', 'body', 'குடும்பம்', 768, 2],
  ['a Tamil title in a narrow window', 'title', 'குடும்பம்', 280, 1],
])('limits the font scale of %s', (_, variant, text, windowWidth, expectedScale) => {
  expect(getMaxFontScale(variant, text, windowWidth)).toBe(expectedScale);
});
