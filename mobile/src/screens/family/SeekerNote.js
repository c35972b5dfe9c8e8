import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';

export function SeekerNote({ note, seeker, textVariant = 'body' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  if (!note) return null;

  return (
    <Card tone="accent" style={[styles.card, !isCompact && styles.row]}>
      <Avatar photo={seeker.photo} name={seeker.firstName} size={40} />
      <Text variant={textVariant} style={!isCompact && styles.text}>
        {t('family.quote', { text: note })}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
}));
