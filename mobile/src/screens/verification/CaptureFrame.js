import { useWindowDimensions, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';

// ISO/IEC 7810 ID-1, the size of a bank card.
export const ID_ASPECT_RATIO = 85.6 / 53.98;
export const SELFIE_ASPECT_RATIO = 4 / 5;
const MAX_WINDOW_HEIGHT_FRACTION = { regular: 0.42, compact: 0.32 };

/** Outlines the viewfinder or a preview, leaving room for the instruction on a short screen. */
export function CaptureFrame({ aspectRatio, children }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const heightFraction = MAX_WINDOW_HEIGHT_FRACTION[useIsCompactLayout() ? 'compact' : 'regular'];
  return (
    <View style={[styles.outline, { maxWidth: height * heightFraction * aspectRatio }]}>
      <View style={[styles.window, { aspectRatio }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  outline: {
    alignSelf: 'center',
    width: '100%',
    padding: 10,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.photo,
  },
  window: { overflow: 'hidden', borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
}));
