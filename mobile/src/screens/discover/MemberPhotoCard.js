import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { Photo } from '../../components/Photo';
import { createStyles } from '../../styles/createStyles';
import { ThemeScope, useTheme } from '../../styles/ThemeProvider';
import { MemberTouchArea } from './MemberTouchArea';

// Large text makes the card taller instead of covering this part of the photo.
const CLEAR_HEIGHT_SHARE = 0.55;

/** A photo that opens the member's profile, with `children` over a gradient at its bottom. */
export function MemberPhotoCard({ member, minHeight, style, captionStyle, children }) {
  const { gradients } = useTheme();
  const styles = useStyles();
  const clearHeight = minHeight * CLEAR_HEIGHT_SHARE;

  return (
    <MemberTouchArea
      member={member}
      style={[styles.card, { minHeight, paddingTop: clearHeight }, style]}
    >
      <View style={[styles.photoLayer, { height: minHeight }]}>
        <Photo photo={member.photo} size="medium" style={styles.fill} />
        <LinearGradient colors={gradients.photoScrim} style={[styles.fill, { top: clearHeight }]} />
      </View>
      <View style={[styles.caption, captionStyle]}>
        <ThemeScope scheme="photo">{children}</ThemeScope>
      </View>
    </MemberTouchArea>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.photoCaption,
  },
  photoLayer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 },
  caption: { gap: spacing.md, padding: spacing.lg, paddingTop: 72 },
}));
