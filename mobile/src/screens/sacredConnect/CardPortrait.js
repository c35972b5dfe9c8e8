import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ArchFrame } from '../../components/ArchFrame';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { createStyles } from '../../styles/createStyles';

const UNBLUR_DURATION_MS = 1400;
// Smooths the upscaled 16 px image. The server's downscale is what hides the face.
const SMOOTHING_RADIUS = 4;

export function BlurredPhoto({ card }) {
  return (
    <Image
      source={card.blurredPhotoUri}
      blurRadius={SMOOTHING_RADIUS}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Shows the blurred image, and fades it out once `revealedMember` is known. */
export function CardPortrait({ card, revealedMember, width }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const blurOpacity = useSharedValue(1);
  const blurStyle = useAnimatedStyle(() => ({ opacity: blurOpacity.get() }));
  const isRevealed = Boolean(revealedMember);

  useEffect(() => {
    if (isRevealed) blurOpacity.set(withTiming(0, { duration: UNBLUR_DURATION_MS }));
  }, [isRevealed, blurOpacity]);

  const label = isRevealed
    ? t('common.photoOf', { name: revealedMember.firstName })
    : t('sacredConnect.blurredPhoto');
  return (
    <View accessible role="img" aria-label={label} style={styles.portrait}>
      <ArchFrame width={width} height={width * 1.28} outline="accent" tone="neutral">
        {isRevealed && <Photo photo={revealedMember.photo} style={StyleSheet.absoluteFill} />}
        <Animated.View style={[styles.blurLayer, blurStyle]}>
          <BlurredPhoto card={card} />
          <View style={styles.badge}>
            <Icon name="eye-off-outline" size={26} color="white" />
          </View>
        </Animated.View>
      </ArchFrame>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  portrait: { alignSelf: 'center' },
  blurLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  badge: { padding: 15, borderRadius: radii.full, backgroundColor: colors.scrim },
}));
