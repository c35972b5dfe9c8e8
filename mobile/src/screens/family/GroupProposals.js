import { useNavigation } from '@react-navigation/native';
import { closeProposalIfDue, isVoteDue } from '@toran/domain/proposalState';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListGroup } from '../../components/ListGroup';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { useSession } from '../../contexts/SessionContext';
import {
  useClosedProposals,
  useOpenProposals,
  useProposalCards,
} from '../../hooks/family/useProposals';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { createStyles } from '../../styles/createStyles';
import { ClosedProposalRow } from './ClosedProposalRow';
import { DueProposalCard, OpenProposalCard } from './OpenProposalCard';

const SUMMARY_ROW_COUNT = 3;

function CardSection({ title, proposals, renderCard }) {
  const styles = useStyles();
  if (proposals.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {proposals.map(renderCard)}
    </View>
  );
}

function HistorySection({ groupId, items, query, isSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (items.length === 0) return null;
  const shownItems = isSummary ? items.slice(0, SUMMARY_ROW_COUNT) : items;

  return (
    <>
      <ListGroup title={t('family.list.decided')}>
        {shownItems.map(item => (
          <ClosedProposalRow key={item.id} proposal={item} card={item.card} />
        ))}
      </ListGroup>
      {shownItems.length < items.length && (
        <Button
          variant="text"
          label={t('family.list.seeAll')}
          onPress={() => navigation.navigate('FamilyGroup', { groupId })}
        />
      )}
      {!isSummary && query.hasNextPage && (
        <Button
          variant="text"
          label={t('family.list.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

/** A group's due, open and closed proposals. `isSummary` limits the closed ones to the newest. */
export function GroupProposals({ group, getPerson, isSummary = false }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const currentTime = useCurrentTime();
  const openQuery = useOpenProposals();
  const historyQuery = useClosedProposals(group.id);
  const proposals = (openQuery.data ?? [])
    .filter(proposal => proposal.groupId === group.id)
    .map(proposal => closeProposalIfDue(proposal, currentTime));
  const { query: cardsQuery, getCard } = useProposalCards(proposals);

  const isDue = proposal => isVoteDue(proposal, userId, currentTime);
  const storedItems = historyQuery.data?.pages.flatMap(page => page.items) ?? [];
  // These are past their deadline, and the closing job has not moved them to the history yet.
  const overdueItems = proposals
    .filter(({ id, status }) => status !== 'open' && !storedItems.some(item => item.id === id))
    .map(proposal => ({ ...proposal, card: getCard(proposal) }))
    .filter(item => item.card !== undefined);
  const failedQuery = [openQuery, cardsQuery, historyQuery].find(query => query.error);
  const isEmpty =
    openQuery.data && historyQuery.data && proposals.length + storedItems.length === 0;

  return (
    <>
      <ErrorNotice error={failedQuery?.error} onRetry={() => failedQuery.refetch()} />
      <CardSection
        title={t('family.list.due')}
        proposals={proposals.filter(isDue)}
        renderCard={proposal => (
          <DueProposalCard key={proposal.id} proposal={proposal} card={getCard(proposal)} />
        )}
      />
      <CardSection
        title={t('family.list.waiting')}
        proposals={proposals.filter(proposal => proposal.status === 'open' && !isDue(proposal))}
        renderCard={proposal => (
          <OpenProposalCard
            key={proposal.id}
            proposal={proposal}
            card={getCard(proposal)}
            getPerson={getPerson}
          />
        )}
      />
      <HistorySection
        groupId={group.id}
        items={[...overdueItems, ...storedItems]}
        query={historyQuery}
        isSummary={isSummary}
      />
      {historyQuery.isPending && historyQuery.isPaused && (
        <Notice icon="cloud-offline-outline" message={t('common.offlineWithoutData')} />
      )}
      {historyQuery.isLoading && <ListSkeleton rowCount={2} />}
      {isEmpty && (
        <Notice
          icon="sparkles-outline"
          message={
            group.ownerUserId === userId
              ? t('family.list.emptyOwner')
              : t('family.list.emptyVoter', { name: getPerson(group.ownerUserId).firstName })
          }
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ section: { gap: spacing.sm } }));
