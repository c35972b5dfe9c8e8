import { formatCallDuration } from '@toran/domain/calls';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { createStyles } from '../../styles/createStyles';
import { getCallIcon, getCallTitle } from './callTitles';

/** A finished call in a conversation, on the side of the user who started it. */
export function CallRow({ message, timeLabel }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const styles = useStyles();
  const isOutgoing = message.senderId === userId;
  const isMissed = message.callState === 'missed' && !isOutgoing;
  const duration = formatCallDuration(message.durationSeconds);

  return (
    <View accessible style={[styles.row, isOutgoing && styles.outgoing]}>
      <IconTile icon={getCallIcon(message.callKind)} tone={isMissed ? 'error' : 'secondary'} />
      <View style={styles.details}>
        <Text variant="label">{getCallTitle(t, message, userId)}</Text>
        <Text variant="caption">
          {message.callState === 'ended'
            ? t('calls.row.timeAndDuration', { time: timeLabel, duration })
            : timeLabel}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.md,
    maxWidth: '85%',
    marginTop: spacing.sm,
    padding: spacing.md,
    paddingEnd: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  outgoing: { alignSelf: 'flex-end' },
  details: { flexShrink: 1 },
}));
