import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useTextVariants } from '../../hooks/family/useTextVariants';
import { createStyles } from '../../styles/createStyles';
import { formatCardName, formatResult, getProposalTone } from './proposalLabels';

export function ClosedProposalRow({ proposal, card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const variants = useTextVariants();
  const hasResult = Boolean(card) || proposal.status === 'withdrawn';

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Proposal', { proposalId: proposal.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {card ? (
        <Avatar photo={card.photo} name={card.firstName} />
      ) : (
        <IconTile icon="person-outline" size={44} />
      )}
      <View style={styles.content}>
        <Text variant={variants.name} color={card ? 'text' : 'textSecondary'}>
          {card ? formatCardName(t, card) : t('family.unavailable')}
        </Text>
        {hasResult && (
          <Tag
            tone={getProposalTone(proposal)}
            label={formatResult(t, 'family.compactMarker', proposal)}
          />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ opacities, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
}));
