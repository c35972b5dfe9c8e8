import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../styles/createStyles';

// ISO/IEC 7810 ID-1, the size of a bank card.
export const ID_ASPECT_RATIO = 85.6 / 53.98;
export const SELFIE_ASPECT_RATIO = 4 / 5;
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

/** Outlines the viewfinder or a preview, leaving room for the instruction on a short screen. */
export function CaptureFrame({ aspectRatio, children }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.outline, { maxWidth: height * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio }]}>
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
