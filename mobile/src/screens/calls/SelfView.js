import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useServices } from '../../contexts/ServicesContext';
import { createStyles } from '../../styles/createStyles';

/** The user's own camera, with the button that switches between front and back. */
export function SelfView({ call }) {
  const { t } = useTranslation();
  const { callService } = useServices();
  const { VideoView } = callService;
  const styles = useStyles();

  return (
    <View style={styles.selfView}>
      <View style={styles.frame}>
        {call.localStream && (
          <VideoView
            stream={call.localStream}
            isMirrored={call.isFrontCamera}
            isInset
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <IconButton
        icon="camera-reverse"
        label={t('calls.controls.flip')}
        onPress={callService.flipCamera}
        style={styles.flipButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  selfView: { alignItems: 'flex-end', gap: spacing.sm },
  frame: {
    width: 92,
    height: 126,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  flipButton: { backgroundColor: colors.scrim },
}));
