import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

/** The buttons of a card in each state. `response` is the respondToSacredCard mutation. */
export function CardActions({ card, response }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getActionProps(action) {
    return {
      label: t(`sacredConnect.action.${action}`),
      disabled: response.isPending,
      isLoading: response.isPending && response.variables.action === action,
      onPress: () => response.mutate({ cardId: card.id, action }),
    };
  }

  function openMatch() {
    navigation.navigate('Match', { matchId: card.matchId });
    // Skipping a revealed card only dismisses it.
    response.mutate({ cardId: card.id, action: 'skip' });
  }

  if (card.state === 'revealed') {
    return (
      <Button
        variant="accent"
        icon="heart"
        label={t('sacredConnect.openMatch')}
        onPress={openMatch}
      />
    );
  }
  if (card.state === 'revealSent')
    return <Button variant="outline" {...getActionProps('retract')} />;
  if (card.state === 'waiting') return <Button variant="outline" {...getActionProps('skip')} />;
  return (
    <ButtonRow>
      <Button variant="outline" {...getActionProps('skip')} />
      {card.state === 'new' ? (
        <Button variant="accent" icon="sparkles" {...getActionProps('connect')} />
      ) : (
        <Button variant="accent" icon="eye" {...getActionProps('reveal')} />
      )}
    </ButtonRow>
  );
}
