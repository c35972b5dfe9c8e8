import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';
import { getAccountName } from './accountName';

export function MessageEvidence({ report: { messages, reporter, target } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('moderation.report.messages')}
        caption={t('moderation.report.messagesCaption')}
      />
      <Card style={styles.section}>
        {messages.map(({ senderId, body, sentAt }, index) => {
          const isFromTarget = senderId === target.userId;
          return (
            <View
              key={index}
              accessible
              style={[styles.bubble, isFromTarget ? styles.targetBubble : styles.reporterBubble]}
            >
              <Text variant="timestamp" color="textSecondary">
                {`${getAccountName(t, isFromTarget ? target : reporter)} · ${formatDateTime(sentAt)}`}
              </Text>
              <Text>{body}</Text>
            </View>
          );
        })}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  section: { gap: spacing.sm },
  bubble: {
    maxWidth: '88%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  targetBubble: { alignSelf: 'flex-start', backgroundColor: colors.primaryTint },
  reporterBubble: { alignSelf: 'flex-end', backgroundColor: colors.surfaceMuted },
}));
