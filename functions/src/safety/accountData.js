import { FieldValue } from 'firebase-admin/firestore';

import { deleteQueryResults, drainQuery } from '../core/batches.js';
import { getExclusionsRef } from '../core/exclusions.js';
import { projectBlock } from './blocks.js';

const EXCLUSION_LIST_NAMES = ['blockedIds', 'blockedByIds', 'matchedIds', 'unmatchedIds'];

/** Exports the user's own blocks. Blocks of the user are private to the blocker. */
export async function exportBlocks({ db }, { userId }) {
  const { docs } = await db.collection('blocks').where('blockerId', '==', userId).get();
  return { blockedMembers: docs.map(snapshot => projectBlock(snapshot.data())) };
}

export async function deleteBlocksAndExclusions(context, { userId }) {
  const { db } = context;
  await deleteQueryResults(db.collection('blocks').where('blockerId', '==', userId));
  await deleteQueryResults(db.collection('blocks').where('blockedId', '==', userId));
  for (const listName of EXCLUSION_LIST_NAMES) {
    await drainQuery(
      db.collection('exclusions').where(listName, 'array-contains', userId).select(),
      (batch, { ref }) => batch.update(ref, { [listName]: FieldValue.arrayRemove(userId) })
    );
  }
  await getExclusionsRef(context, userId).delete();
}
