import { deleteQueryResults } from '../core/batches.js';

function getAuditDetailsQuery({ db }, userId) {
  return db.collection('auditDetails').where('targetUserId', '==', userId);
}

// A Sacred Connect card is anonymous, so a report about one never names its target.
function projectOwnReport({ source, targetUserId, reason, note, createdAt }) {
  return { source, reason, note, createdAt, ...(source !== 'sacred' && { targetUserId }) };
}

export const moderationLifecycle = {
  // Reports about the user, and moderators' notes on them, could identify a reporter.
  async exportAccountData({ db }, { userId }) {
    const { docs } = await db.collection('reports').where('reporterId', '==', userId).get();
    return { reportsFiled: docs.map(snapshot => projectOwnReport(snapshot.data())) };
  },

  // Audit entries are kept, and reports expire through their TTL policy.
  async deleteAccountData(context, { userId }) {
    await deleteQueryResults(getAuditDetailsQuery(context, userId));
  },
};
