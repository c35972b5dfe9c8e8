import { getMemberCount } from '@toran/domain/family';
import { removeVoter } from '@toran/domain/proposalState';
import { FieldValue } from 'firebase-admin/firestore';

import { drainQuery } from '../core/batches.js';
import { queryCandidateLinks, unlinkCandidate } from './candidateEffects.js';
import { deleteGroup } from './deleteGroup.js';
import { queryGroupsOfUser } from './groupStore.js';
import { getMarkersRef } from './markerStore.js';
import { leaveGroup } from './membership.js';
import {
  CONTENDED_TRANSACTION_OPTIONS,
  getProposalRef,
  queryProposalsOfViewer,
  readProposal,
} from './proposalStore.js';

const BATCH_SIZE = 100;

function exportGroup(group, userId) {
  const { name, ownerUserId, members, createdAt } = group;
  return ownerUserId === userId
    ? { name, isOwner: true, createdAt, memberCount: getMemberCount(group) }
    : { name, isOwner: false, ...members[userId] };
}

function exportProposal(proposal, candidateUserId = null) {
  const { groupName, note, status, approveCount, declineCount, createdAt, closedAt } = proposal;
  return {
    candidateUserId,
    groupName,
    note,
    status,
    approveCount,
    declineCount,
    createdAt,
    closedAt,
  };
}

/** Selects by `viewerIds`, which never holds the candidate, so no proposal about the user is read. */
export async function exportAccountData(context, { userId }) {
  const [groups, proposalSnapshots, links] = await Promise.all([
    queryGroupsOfUser(context, userId).get(),
    queryProposalsOfViewer(context, userId).get(),
    context.db.collection('proposalCandidates').where('ownerUserId', '==', userId).get(),
  ]);
  const candidateIdByProposalId = new Map(
    links.docs.map(link => [link.id, link.get('candidateUserId')])
  );
  const proposals = proposalSnapshots.docs.map(snapshot => snapshot.data());
  return {
    familyGroups: groups.docs.map(snapshot => exportGroup(snapshot.data(), userId)),
    familyProposals: proposals
      .filter(({ ownerUserId }) => ownerUserId === userId)
      .map(proposal => exportProposal(proposal, candidateIdByProposalId.get(proposal.id))),
    familyVotes: proposals
      .filter(({ votes }) => votes[userId])
      .map(({ groupName, votes }) => ({ groupName, ...votes[userId] })),
  };
}

/** Calls `handleDocument(id)`, which takes the document out of `query`, until `query` is empty. */
async function forEachUntilEmpty(query, handleDocument) {
  for (;;) {
    const { docs } = await query.limit(BATCH_SIZE).get();
    if (docs.length === 0) return;
    for (const { id } of docs) {
      await handleDocument(id);
    }
  }
}

function anonymizeVote(context, { proposalId, userId }) {
  return context.db.runTransaction(async transaction => {
    const proposal = await readProposal(transaction, context, proposalId);
    if (proposal) {
      transaction.set(getProposalRef(context, proposalId), removeVoter(proposal, userId));
    }
  }, CONTENDED_TRANSACTION_OPTIONS);
}

export async function deleteAccountData(context, { userId }) {
  const { db } = context;
  await forEachUntilEmpty(
    db.collection('familyGroups').where('ownerUserId', '==', userId),
    groupId => deleteGroup(context, { groupId, ownerUserId: userId })
  );
  await forEachUntilEmpty(queryGroupsOfUser(context, userId), groupId =>
    leaveGroup(context, { groupId, userId })
  );
  await forEachUntilEmpty(queryProposalsOfViewer(context, userId), proposalId =>
    anonymizeVote(context, { proposalId, userId })
  );
  await forEachUntilEmpty(queryCandidateLinks(context, userId), proposalId =>
    unlinkCandidate(context, proposalId)
  );
  await drainQuery(
    db.collection('familyInvites').where('removedUserIds', 'array-contains', userId),
    (batch, { ref }) => batch.update(ref, { removedUserIds: FieldValue.arrayRemove(userId) })
  );
  await getMarkersRef(context, userId).delete();
}
