import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';

const NO_VALUE = '–';

function Stat({ value, label }) {
  const styles = useStyles();
  return (
    <Card accessible style={styles.stat}>
      <Text variant="title">{value ?? NO_VALUE}</Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

export function QueueStats({ queueQuery }) {
  const { t } = useTranslation();
  const { formatDuration } = useDateFormat();
  const styles = useStyles();
  const firstPage = queueQuery.data?.pages[0];
  const oldestRequest = firstPage?.items[0];

  return (
    <View style={styles.row}>
      <Stat value={firstPage?.pendingCount} label={t('moderation.identity.waiting')} />
      <Stat
        value={
          oldestRequest && formatDuration(queueQuery.dataUpdatedAt - oldestRequest.submittedAt)
        }
        label={t('moderation.identity.oldest')}
      />
      <Stat value={firstPage?.decidedTodayCount} label={t('moderation.identity.doneToday')} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: {
    flexGrow: 1,
    minWidth: '30%',
    justifyContent: 'space-between',
    gap: 0,
    padding: spacing.md,
  },
}));
