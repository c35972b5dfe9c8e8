import { deleteQueryResults } from '../core/batches.js';

// The decisions that a member learns of anyway. The other actions could reveal a report.
const EXPORTED_ACTIONS = [
  'verificationApproved',
  'verificationRejected',
  'verificationRevoked',
  'attemptGranted',
  'photoApproved',
  'photoRemoved',
  'accountSuspended',
  'accountReinstated',
];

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
    const [reports, auditEntries] = await Promise.all([
      db.collection('reports').where('reporterId', '==', userId).get(),
      db
        .collection('auditLog')
        .where('targetUserId', '==', userId)
        .where('action', 'in', EXPORTED_ACTIONS)
        .select('action', 'createdAt')
        .get(),
    ]);
    return {
      reportsFiled: reports.docs.map(snapshot => projectOwnReport(snapshot.data())),
      moderationDecisions: auditEntries.docs.map(snapshot => snapshot.data()),
    };
  },

  // Audit entries are kept, and reports expire through their TTL policy.
  async deleteAccountData(context, { userId }) {
    await deleteQueryResults(getAuditDetailsQuery(context, userId));
  },
};
