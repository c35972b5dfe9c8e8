import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useMemberSummary } from '../../hooks/useMemberSummaries';
import { createStyles } from '../../styles/createStyles';
import { CardPortrait } from './CardPortrait';

export function usePortraitWidth() {
  const { width, height } = useWindowDimensions();
  return Math.min(width * 0.73, height * 0.34);
}

export function CardDetails({ card }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: member } = useMemberSummary(card.userId);

  return (
    <View style={styles.card}>
      <CardPortrait
        card={card}
        revealedMember={member?.isAvailable ? member : null}
        width={usePortraitWidth()}
      />
      <Text variant="title" role="heading" align="center" aria-live="polite">
        {t(`sacredConnect.card.${card.state}.title`)}
      </Text>
      <View style={styles.tags}>
        <Tag label={t(`profile.tradition.${card.tradition}`)} />
        <Tag label={t('sacredConnect.ageRange', card.ageRange)} />
        <Tag label={t('sacredConnect.compatibility', { percent: card.compatibility })} />
      </View>
      <Text variant="secondary" align="center">
        {t(`sacredConnect.card.${card.state}.message`)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingTop: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
}));
