import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../contexts/SessionContext';
import { useDueProposals } from '../../hooks/family/useProposals';
import { ProposalSummary } from './ProposalSummary';
import { VoteForm } from './VoteForm';

function ContinueButton({ proposalId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextProposal = useDueProposals().find(({ id }) => id !== proposalId);

  return nextProposal ? (
    <Button
      label={t('family.vote.next')}
      size="large"
      onPress={() => navigation.replace('Proposal', { proposalId: nextProposal.id })}
    />
  ) : (
    <Button
      label={t('family.backToFamily')}
      size="large"
      onPress={() => navigation.popTo('Tabs', { screen: 'Family' })}
    />
  );
}

export function VoterProposal({ proposal, card, group, getPerson }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [isChangingVote, setIsChangingVote] = useState(false);
  const vote = proposal.votes[userId];
  const isOpen = proposal.status === 'open';

  if (isOpen && (!vote || isChangingVote)) {
    return (
      <VoteForm
        proposal={proposal}
        card={card}
        groupName={group.name}
        seeker={getPerson(proposal.ownerUserId)}
        vote={vote}
        onDone={() => setIsChangingVote(false)}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={group.name} />}
      footer={
        <>
          <ContinueButton proposalId={proposal.id} />
          {isOpen && (
            <Button
              label={t('family.vote.change')}
              variant="tonal"
              size="large"
              onPress={() => setIsChangingVote(true)}
            />
          )}
        </>
      }
    >
      <ProposalSummary proposal={proposal} card={card} getPerson={getPerson} />
    </Screen>
  );
}
