import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 320;
const LARGE_FONT_SCALE = 1.5;

/** Returns true on the narrowest phones and with very large text; stricter than a compact layout. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width <= NARROW_WINDOW_WIDTH || fontScale >= LARGE_FONT_SCALE;
}
