import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useSession } from '../../contexts/SessionContext';
import { useCardDeck } from '../../hooks/sacredConnect/useCardDeck';
import { useSacredCards } from '../../hooks/sacredConnect/useSacredCards';
import { createStyles } from '../../styles/createStyles';
import { CardActions } from './CardActions';
import { CardDetails, usePortraitWidth } from './CardDetails';
import { HowItWorks } from './HowItWorks';
import { NoCards } from './NoCards';
import { OtherCards } from './OtherCards';

function getIneligibilityReason(profile) {
  if (profile.verification !== 'verified') return 'unverified';
  if (profile.intent === 'community') return 'communityOnly';
  return profile.isPaused ? 'paused' : null;
}

function CardSkeleton() {
  const styles = useStyles();
  const width = usePortraitWidth();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={width} height={width * 1.28} radius={26} />
      <Skeleton width="70%" height={28} />
      <Skeleton width="55%" height={32} />
    </SkeletonGroup>
  );
}

export function SacredConnectScreen({ navigation }) {
  const { t } = useTranslation();
  const ineligibilityReason = getIneligibilityReason(useSession().profile);
  const query = useSacredCards();
  const scrollRef = useRef(null);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const { card, otherCards, selectCard, response } = useCardDeck(
    ineligibilityReason ? undefined : query.data
  );

  function showCard(cardId) {
    selectCard(cardId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const headerButtons = (
    <>
      {card && card.state !== 'revealed' && (
        <IconButton
          icon="flag-outline"
          label={t('sacredConnect.report')}
          onPress={() => navigation.navigate('Report', { sacredCardId: card.id })}
        />
      )}
      <IconButton
        icon="information-circle-outline"
        label={t('sacredConnect.howItWorks')}
        onPress={() => setIsInfoOpen(true)}
      />
    </>
  );

  return (
    <Screen
      background="sacred"
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('sacredConnect.title')} right={headerButtons} />}
      footer={card && <CardActions card={card} response={response} />}
    >
      {ineligibilityReason ? (
        <NoCards reason={ineligibilityReason} />
      ) : (
        <QueryBoundary query={query} skeleton={<CardSkeleton />}>
          {({ placeCount }) =>
            card ? (
              <>
                <CardDetails key={card.id} card={card} />
                <OtherCards cards={otherCards} onSelect={showCard} />
              </>
            ) : (
              <NoCards reason={placeCount === 0 ? 'noPlaces' : 'noPeople'} />
            )
          }
        </QueryBoundary>
      )}
      <Sheet
        isOpen={isInfoOpen}
        onClose={() => setIsInfoOpen(false)}
        title={t('sacredConnect.howItWorks')}
      >
        <HowItWorks />
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { alignItems: 'center', gap: spacing.lg },
}));
