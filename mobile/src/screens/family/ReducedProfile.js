import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchPhoto } from '../../components/ArchPhoto';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';
import { formatCardFacts, formatCardName } from './proposalLabels';

const PHOTO_SIZE = { width: 184, height: 224 };
const COMPACT_PHOTO_SIZE = { width: 138, height: 168 };

/** Everything that relatives see of a candidate. The seeker's preview uses the same component. */
export function ReducedProfile({ card }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const photoSize = useIsCompactLayout() ? COMPACT_PHOTO_SIZE : PHOTO_SIZE;

  return (
    <View style={styles.profile}>
      <ArchPhoto
        photo={card.photo}
        name={card.firstName}
        label={t('common.photoOf', { name: card.firstName })}
        {...photoSize}
        outline="accent"
      />
      <View style={styles.nameRow}>
        <Text variant="title" align="center" style={styles.name}>
          {formatCardName(t, card)}
        </Text>
        <VerifiedBadge size={22} />
      </View>
      <Text variant="bodyLarge" align="center">
        {formatCardFacts(t, card, 'family.percentCompatible')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  profile: { alignItems: 'center' },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
}));
