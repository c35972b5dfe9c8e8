import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { createStyles } from '../../styles/createStyles';

function getDeniedMessage(t, { isMicrophoneDenied, isCameraDenied }) {
  if (isMicrophoneDenied && isCameraDenied) return t('calls.denied.both');
  if (isMicrophoneDenied) return t('calls.denied.microphone');
  return isCameraDenied ? t('calls.denied.camera') : null;
}

/** Explains why either side of a live call cannot be heard or seen. */
export function CallNotices({ call, peerName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPeerCameraOff = call.kind === 'video' && call.isPeerCameraOn === false;

  return (
    <View style={styles.notices}>
      {call.isPeerMuted && (
        <Tag icon="mic-off" label={t('calls.peerMuted', { name: peerName })} style={styles.tag} />
      )}
      {isPeerCameraOff && (
        <Tag
          icon="videocam-off"
          label={t('calls.peerCameraOff', { name: peerName })}
          style={styles.tag}
        />
      )}
      <Notice
        message={getDeniedMessage(t, call)}
        actionLabel={t('common.openSettings')}
        onAction={() => Linking.openSettings()}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notices: { gap: spacing.sm },
  tag: { alignSelf: 'center' },
}));
