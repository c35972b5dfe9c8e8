import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';

export function SeekerNote({ note, seeker, textVariant = 'body' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!note) return null;

  return (
    <Card tone="accent" style={styles.card}>
      <Avatar photo={seeker.photo} name={seeker.firstName} size={40} />
      <Text variant={textVariant} style={styles.text}>
        {t('family.quote', { text: note })}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
}));
