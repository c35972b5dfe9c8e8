import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useSacredCards } from '../../hooks/sacredConnect/useSacredCards';
import { useOperationMutation } from '../../hooks/useOperationMutation';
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

/** Returns the cards to offer, most urgent first. Undecided cards are offered one at a time. */
function listOfferedCards({ mutualCards, newCards, waitingCards }) {
  const selectMutualCards = state => mutualCards.filter(card => card.state === state);
  return [
    ...selectMutualCards('revealed'),
    ...selectMutualCards('mutual'),
    ...newCards.slice(0, 1),
    ...selectMutualCards('revealSent'),
    ...waitingCards,
  ];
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
  const { showToast, showErrorToast } = useToast();
  const ineligibilityReason = getIneligibilityReason(useSession().profile);
  const query = useSacredCards();
  const scrollRef = useRef(null);
  const [selectedCardId, setSelectedCardId] = useState(null);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const response = useOperationMutation('respondToSacredCard', {
    onMutate: ({ cardId, action }) => setSelectedCardId(action === 'connect' ? null : cardId),
    onSuccess: (result, { action }) =>
      action === 'connect' && showToast(t('sacredConnect.connectSaved')),
    onError: error => showErrorToast(error),
  });

  const cards = query.data && !ineligibilityReason ? listOfferedCards(query.data) : [];
  const card = cards.find(({ id }) => id === selectedCardId) ?? cards[0];

  function selectCard(cardId) {
    setSelectedCardId(cardId);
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
                <OtherCards
                  cards={cards.filter(({ id }) => id !== card.id)}
                  onSelect={selectCard}
                />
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
