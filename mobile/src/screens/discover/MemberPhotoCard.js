import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Photo } from '../../components/Photo';
import { PressableScale } from '../../components/PressableScale';
import { createStyles } from '../../styles/createStyles';
import { ThemeScope, useTheme } from '../../styles/ThemeProvider';
import { describeMember } from './memberText';

// Large text makes the card taller instead of covering this part of the photo.
const CLEAR_HEIGHT_SHARE = 0.45;

/** A photo that opens the member's profile, with `children` over a gradient at its bottom. */
export function MemberPhotoCard({ member, minHeight, style, captionStyle, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gradients } = useTheme();
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={describeMember(t, member)}
      onPress={() => navigation.navigate('ProfileDetail', { userId: member.userId })}
      style={[styles.card, { minHeight, paddingTop: minHeight * CLEAR_HEIGHT_SHARE }, style]}
    >
      <Photo photo={member.photo} size="medium" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={gradients.photoScrim} style={[styles.caption, captionStyle]}>
        <ThemeScope scheme="photo">{children}</ThemeScope>
      </LinearGradient>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
  caption: { gap: spacing.md, padding: spacing.lg, paddingTop: 72 },
}));
