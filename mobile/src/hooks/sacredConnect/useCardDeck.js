import { PAGE_SIZE } from '@toran/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import { useOperationMutation } from '../useOperationMutation';

/** Returns the cards to offer, most urgent first. Undecided cards are offered one at a time. */
function listOfferedCards({ mutualCards, newCards, waitingCards }, selectedCardId) {
  const selectMutualCards = state => mutualCards.filter(card => card.state === state);
  const newCard = newCards.find(({ id }) => id === selectedCardId) ?? newCards[0];
  return [
    ...selectMutualCards('revealed'),
    ...selectMutualCards('mutual'),
    ...(newCard ? [newCard] : []),
    ...selectMutualCards('revealSent'),
    ...waitingCards,
  ];
}

/** Returns true from a Connect until the listeners report whether it was mutual. */
function isAwaitingConnectResult({ variables, isError }, { newCards, mutualCards, waitingCards }) {
  if (variables?.action !== 'connect' || isError) return false;
  const isConnectedCard = ({ id }) => id === variables.cardId;
  // A full page of waiting cards does not report one more.
  if (waitingCards.length === PAGE_SIZE) return newCards.some(isConnectedCard);
  return ![...mutualCards, ...waitingCards].some(isConnectedCard);
}

/** Chooses the `card` to show from `useSacredCards`' data, and returns the `response` mutation. */
export function useCardDeck(cardGroups) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const [selectedCardId, setSelectedCardId] = useState(null);
  const response = useOperationMutation('respondToSacredCard', {
    onSuccess(_, { action }) {
      if (action !== 'connect') return;
      setSelectedCardId(null);
      showToast(t('sacredConnect.connectSaved'));
    },
    onError: error => showErrorToast(error),
  });

  const cards = cardGroups ? listOfferedCards(cardGroups, selectedCardId) : [];
  const card = cards.find(({ id }) => id === selectedCardId) ?? cards[0];

  // Skip and Reveal are final, so a more urgent card must not replace the one that is being read.
  const isDecisionOffered = ['new', 'mutual'].includes(card?.state);
  if (
    isDecisionOffered &&
    card.id !== selectedCardId &&
    !isAwaitingConnectResult(response, cardGroups)
  ) {
    setSelectedCardId(card.id);
  }

  return {
    card,
    otherCards: cards.filter(otherCard => otherCard !== card),
    selectCard: setSelectedCardId,
    response,
  };
}
