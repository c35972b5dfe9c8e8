import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchPhoto } from '../../components/ArchPhoto';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { createStyles } from '../../styles/createStyles';
import { formatCardFacts, formatCardName } from './proposalLabels';

/** Everything that relatives see of a candidate. The seeker's preview uses the same component. */
export function ReducedProfile({ card }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.profile}>
      <ArchPhoto
        photo={card.photo}
        name={card.firstName}
        label={t('common.photoOf', { name: card.firstName })}
        width={184}
        height={224}
        outline="accent"
      />
      <View style={styles.nameRow}>
        <Text variant="title" align="center" style={styles.name}>
          {formatCardName(t, card)}
        </Text>
        <VerifiedBadge size={22} isInteractive />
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
