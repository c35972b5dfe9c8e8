import { removeVoter } from '@toran/domain/proposalState';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { getGroupRef } from './groupStore.js';
import {
  CONTENDED_TRANSACTION_OPTIONS,
  readOpenProposals,
  updateOpenProposal,
} from './proposalStore.js';

/**
 * Removes a member, with their votes on open proposals, and closes the proposals that no longer
 * wait for anyone. Reads before it writes, so call it after the other reads of `transaction`.
 */
export async function removeMember(transaction, context, { groupId, userId }) {
  for (const proposal of await readOpenProposals(transaction, context, groupId)) {
    updateOpenProposal(transaction, context, proposal, open => removeVoter(open, userId));
  }
  transaction.update(
    getGroupRef(context, groupId),
    'viewerIds',
    FieldValue.arrayRemove(userId),
    new FieldPath('members', userId),
    FieldValue.delete()
  );
}

/** Does nothing if `userId` is not a member of the group, so that a retry succeeds. */
export function leaveGroup(context, { groupId, userId }) {
  return context.db.runTransaction(async transaction => {
    const group = (await transaction.get(getGroupRef(context, groupId))).data();
    if (group?.members[userId]) {
      await removeMember(transaction, context, { groupId, userId });
    }
  }, CONTENDED_TRANSACTION_OPTIONS);
}
