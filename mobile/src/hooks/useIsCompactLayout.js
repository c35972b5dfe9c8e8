import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_REGULAR_WIDTH = 330;

/** Returns true if a narrow window or a large font scale leaves no room for content beside text. */
export function useIsCompactLayout() {
  return useScaledWindowWidth() < MIN_REGULAR_WIDTH;
}
