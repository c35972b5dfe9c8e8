import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getDeliveryStatus, isDelivered } from '../../services/chat/messageRows';
import { createStyles } from '../../styles/createStyles';

const STATUS_ICONS = {
  sending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
};
const JOINED_RADIUS = 6;

function getTextColors(isOwn, status) {
  if (status === 'failed') return { bodyColor: 'text', detailColor: 'error' };
  if (isOwn) return { bodyColor: 'onPrimary', detailColor: 'onPrimary' };
  return { bodyColor: 'text', detailColor: 'textSecondary' };
}

/** The corners on the sender's side tighten where consecutive bubbles meet. */
export function BubbleFrame({ message, isOwn, isGroupStart = true, children }) {
  const styles = useStyles();
  const joinedStyle = isOwn ? styles.ownJoined : styles.peerJoined;
  const status = getDeliveryStatus(message);

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.peer,
        !isGroupStart && joinedStyle,
        status === 'sending' && styles.sending,
        status === 'failed' && styles.failed,
      ]}
    >
      {children}
    </View>
  );
}

export function BubbleText({ message, isOwn, numberOfLines }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useDateFormat();
  const status = getDeliveryStatus(message);
  const { bodyColor, detailColor } = getTextColors(isOwn, status);

  return (
    <View style={styles.content}>
      <Text color={bodyColor} numberOfLines={numberOfLines}>
        {message.body}
      </Text>
      <View style={styles.details}>
        <Text variant="timestamp" color={detailColor} style={styles.detailText}>
          {isDelivered(message) ? formatTime(message.sentAt) : t(`chat.status.${status}`)}
        </Text>
        {isOwn && <Icon name={STATUS_ICONS[status]} size={15} color={detailColor} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bubble: { borderRadius: radii.card },
  own: { borderBottomRightRadius: JOINED_RADIUS, backgroundColor: colors.primary },
  peer: { borderBottomLeftRadius: JOINED_RADIUS, backgroundColor: colors.surfaceMuted },
  ownJoined: { borderTopRightRadius: JOINED_RADIUS },
  peerJoined: { borderTopLeftRadius: JOINED_RADIUS },
  // A lower opacity would take the text below a contrast of 4.5.
  sending: { opacity: 0.88 },
  failed: { backgroundColor: colors.errorTint },
  content: { paddingTop: 9, paddingBottom: 6, paddingHorizontal: 14 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  detailText: { flexShrink: 1 },
}));
