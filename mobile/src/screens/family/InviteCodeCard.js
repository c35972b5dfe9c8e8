import { formatInviteCode } from '@toran/domain/inviteCode';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';

export function InviteCodeCard({ invite }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Text variant="caption" align="center">
        {t('family.invite.codeLabel')}
      </Text>
      <Text variant="display" align="center" selectable style={styles.code}>
        {formatInviteCode(invite.code)}
      </Text>
      <Text variant="caption" align="center">
        {t('family.invite.validUntil', { date: formatDate(invite.expiresAt) })}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.xs, borderStyle: 'dashed', borderColor: colors.accent },
  code: { letterSpacing: 4 },
}));
