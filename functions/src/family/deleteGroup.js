import { deleteQueryResults, drainQuery } from '../core/batches.js';
import { getGroupRef } from './groupStore.js';
import { queryInvitesOfGroup } from './inviteStore.js';
import { deleteProposal, queryProposalsOfGroup, readOpenProposals } from './proposalStore.js';

/** Deletes what remains of a group that has `isDeleted` set. Safe to resume. */
export async function purgeGroup(context, groupId) {
  await drainQuery(queryProposalsOfGroup(context, groupId), (batch, snapshot) =>
    deleteProposal(batch, context, snapshot.data())
  );
  await deleteQueryResults(queryInvitesOfGroup(context, groupId));
  await getGroupRef(context, groupId).delete();
}

/**
 * Ends all access in one transaction, then deletes the history, whose size is unbounded, in batches.
 * Does nothing unless `ownerUserId` owns the group.
 */
export async function deleteGroup(context, { groupId, ownerUserId }) {
  const isOwned = await context.db.runTransaction(async transaction => {
    const snapshot = await transaction.get(getGroupRef(context, groupId));
    if (snapshot.get('ownerUserId') !== ownerUserId) return false;

    const openProposals = await readOpenProposals(transaction, context, groupId);
    openProposals.forEach(proposal => deleteProposal(transaction, context, proposal));
    transaction.update(snapshot.ref, { isDeleted: true, viewerIds: [], members: {} });
    return true;
  });
  if (isOwned) {
    await purgeGroup(context, groupId);
  }
}
