import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the font scale, for breakpoints that depend on text. */
export function useScaledWindowWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
