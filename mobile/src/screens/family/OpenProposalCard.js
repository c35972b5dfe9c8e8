import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { Text } from '../../components/Text';
import { useTextVariants } from '../../hooks/family/useTextVariants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';
import { useIsNarrowLayout } from '../../styles/useIsNarrowLayout';
import { PhotoRow } from './PhotoRow';
import { formatCardFacts, formatCardName, formatProgress } from './proposalLabels';
import { TallyBar } from './TallyBar';

function NameSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={120} height={22} />
    </SkeletonGroup>
  );
}

/** `card` is undefined while it loads. */
export function OpenProposalCard({ proposal, card, getPerson }) {
  const variants = useTextVariants();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeLeft } = useDateFormat();
  const styles = useStyles();

  return (
    <Card onPress={() => navigation.navigate('Proposal', { proposalId: proposal.id })}>
      <PhotoRow card={card} photoWidth={76}>
        {card === null ? (
          <Text variant="subheading">{t('family.unavailable')}</Text>
        ) : (
          <>
            <View>
              <View style={styles.titleRow}>
                {card ? (
                  <Text variant="subheading">{formatCardName(t, card)}</Text>
                ) : (
                  <NameSkeleton />
                )}
                <Text variant={variants.caption}>{formatTimeLeft(proposal.closesAt)}</Text>
              </View>
              {card && (
                <Text variant={variants.caption}>{formatCardFacts(t, card, 'common.percent')}</Text>
              )}
            </View>
            <TallyBar proposal={proposal} />
            <Text variant={variants.caption}>{formatProgress(t, proposal, getPerson)}</Text>
          </>
        )}
      </PhotoRow>
    </Card>
  );
}

/** A proposal that awaits the user's vote, in large type with a labelled button. */
export function DueProposalCard({ proposal, card }) {
  const { t } = useTranslation();
  // The family wording has a non-breaking space, which makes it too wide for a narrow card.
  const percentKey = useIsNarrowLayout() ? 'common.percentCompatible' : 'family.percentCompatible';
  const navigation = useNavigation();
  const { formatTimeLeft } = useDateFormat();
  const styles = useStyles();

  return (
    <Card style={styles.dueCard}>
      <PhotoRow card={card} photoWidth={96}>
        {card === undefined && <NameSkeleton />}
        {card && (
          <View>
            <Text variant="heading">{formatCardName(t, card)}</Text>
            <Text variant="bodyLarge">{formatCardFacts(t, card, percentKey)}</Text>
          </View>
        )}
        <Text variant="bodyStrong" color="accentText">
          {formatTimeLeft(proposal.closesAt)}
        </Text>
      </PhotoRow>
      <Button
        label={t('family.list.giveOpinion')}
        size="large"
        onPress={() => navigation.navigate('Proposal', { proposalId: proposal.id })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  dueCard: { gap: spacing.lg },
}));
