import { isProfileVerified } from '@toran/domain/eligibility';
import { getInterestStatus } from '@toran/domain/interests';

import { deleteQueryResults, drainQuery } from '../core/batches.js';
import { loadProfiles } from '../core/profileStore.js';
import { getInterestPairRefs, writeInterestAnswer } from './interestStore.js';

function queryInterests({ db }, field, userId) {
  return db.collection('interests').where(field, '==', userId);
}

/** Calls `applyChange(transaction, snapshot)` for each unanswered interest between two users. */
function changeUnansweredInterests(context, userIds, applyChange) {
  return context.db.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...getInterestPairRefs(context, ...userIds));
    snapshots
      .filter(snapshot => snapshot.get('status') === 'sent')
      .forEach(snapshot => applyChange(transaction, snapshot));
  });
}

// Declined interests are kept, or blocking and unblocking would lift the cooldown.
function deleteUnansweredInterests(context, userIds) {
  return changeUnansweredInterests(context, userIds, (transaction, { ref }) =>
    transaction.delete(ref)
  );
}

export const expireInterests = {
  schedule: 'every 60 minutes',

  runJob({ db, clock }) {
    const query = db
      .collection('interests')
      .where('status', '==', 'sent')
      .where('expiresAt', '<=', clock.getTime());
    // The precondition protects an interest that is sent again after this query read it.
    return drainQuery(query, (batch, { ref, updateTime }) =>
      batch.update(ref, { status: 'expired' }, { lastUpdateTime: updateTime })
    );
  },
};

/** A Sacred Connect match answers an interest that was pending between the same pair. */
export const acceptInterestsOfMatch = {
  document: 'matches/{matchId}',
  event: 'created',

  async handleEvent({ after: match }, context) {
    if (match.source === 'interest') return;
    await changeUnansweredInterests(context, match.userIds, (transaction, snapshot) =>
      writeInterestAnswer(transaction, context, snapshot.data(), 'accepted')
    );
  },
};

export const interestsLifecycle = {
  // Interests that can no longer be accepted are deleted, so that the badge agrees with the list.
  async handleProfileChange(context, { userId }) {
    const [profile] = await loadProfiles(context, [userId]);
    if (isProfileVerified(profile)) return;
    const fields = profile?.status === 'active' ? ['fromUserId'] : ['fromUserId', 'toUserId'];
    for (const field of fields) {
      await deleteQueryResults(
        queryInterests(context, field, userId).where('status', '==', 'sent')
      );
    }
  },

  async handleBlockChange(context, { blockerId, blockedId, isBlocked }) {
    if (isBlocked) await deleteUnansweredInterests(context, [blockerId, blockedId]);
  },

  async handleMatchEnd(context, { userIds }) {
    await deleteUnansweredInterests(context, userIds);
  },

  async exportAccountData(context, { userId }) {
    const [sent, received, matches] = await Promise.all([
      queryInterests(context, 'fromUserId', userId).get(),
      queryInterests(context, 'toUserId', userId).get(),
      context.db.collection('matches').where('userIds', 'array-contains', userId).get(),
    ]);
    return {
      interests: [...sent.docs, ...received.docs].map(snapshot => {
        const { fromUserId, toUserId, createdAt, answeredAt } = snapshot.data();
        const status = getInterestStatus(snapshot.data(), context.clock.getTime());
        return { fromUserId, toUserId, status, createdAt, answeredAt };
      }),
      matches: matches.docs.map(snapshot => {
        const { userIds, source, createdAt, endedAt } = snapshot.data();
        return { id: snapshot.id, userIds, source, createdAt, endedAt };
      }),
    };
  },

  async deleteAccountData(context, { userId }) {
    await deleteQueryResults(queryInterests(context, 'fromUserId', userId));
    await deleteQueryResults(queryInterests(context, 'toUserId', userId));
  },
};
