import { COMPATIBILITY_PARTS, MAX_PART_SCORE } from '@toran/domain/compatibility';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CompatibilityRing } from '../../components/CompatibilityRing';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';
import { formatReasons, formatVerdict } from './compatibilityText';

function PartBar({ name, reason, score }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.part}>
      <View style={styles.row}>
        <Text variant="caption" style={styles.text}>
          <Text variant="label">{name}</Text>
          {` · ${reason}`}
        </Text>
        <Text variant="caption">
          {t('compatibility.score', { score, maxScore: MAX_PART_SCORE })}
        </Text>
      </View>
      <ProgressBar progress={score / MAX_PART_SCORE} label={name} />
    </View>
  );
}

export function CompatibilityCard({ member }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const reasons = formatReasons(t, member.compatibilityReasons);

  return (
    <Card style={styles.card}>
      <View style={isCompact ? styles.part : styles.row}>
        <CompatibilityRing percent={member.compatibility} />
        <View style={!isCompact && styles.text}>
          <Text variant="subheading" role="heading">
            {formatVerdict(t, member.compatibility)}
          </Text>
          <Text variant="caption">{t('compatibility.caption')}</Text>
        </View>
      </View>
      {COMPATIBILITY_PARTS.map(part => (
        <PartBar
          key={part}
          name={t(`compatibility.part.${part}`)}
          reason={reasons[part]}
          score={member.compatibilityParts[part]}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  part: { gap: spacing.xs },
}));
