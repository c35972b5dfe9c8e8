import { useNavigation } from '@react-navigation/native';
import { getRemindableVoterIds } from '@toran/domain/proposalState';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../components/ToastProvider';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOperationMutation } from '../../hooks/useOperationMutation';
import { NextStepButton } from './NextStepButton';
import { ProposalSummary } from './ProposalSummary';
import { WithdrawButton } from './WithdrawButton';

/** The action that brings in more votes: an invite while there are no voters, else a reminder. */
function CollectVotesButton({ proposal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const currentTime = useCurrentTime();
  const reminder = useOperationMutation('remindVoters', {
    onSuccess: () => showToast(t('family.proposal.reminded')),
    onError: showErrorToast,
  });

  if (proposal.voterIds.length === 0) {
    return (
      <Button
        label={t('family.group.inviteFamily')}
        icon="person-add"
        onPress={() => navigation.navigate('FamilyInvite', { groupId: proposal.groupId })}
      />
    );
  }
  if (getRemindableVoterIds(proposal, currentTime).length === 0) {
    return <Footnote text={t('family.proposal.remindLater')} align="center" />;
  }
  return (
    <Button
      label={t('family.proposal.remind')}
      icon="notifications"
      isLoading={reminder.isPending}
      onPress={() => reminder.mutate({ proposalId: proposal.id })}
    />
  );
}

export function SeekerProposal({ proposal, card, getPerson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = proposal.status === 'open';

  return (
    <Screen
      header={<ScreenHeader title={t('family.proposal.title')} />}
      footer={
        <>
          {isOpen ? <CollectVotesButton proposal={proposal} /> : <NextStepButton card={card} />}
          <Button
            label={t('family.proposal.viewProfile')}
            variant="tonal"
            onPress={() => navigation.navigate('ProfileDetail', { userId: card.userId })}
          />
        </>
      }
    >
      <ProposalSummary proposal={proposal} card={card} getPerson={getPerson} />
      {isOpen && <WithdrawButton proposalId={proposal.id} />}
    </Screen>
  );
}
