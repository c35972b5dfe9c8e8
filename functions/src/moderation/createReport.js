/**
 * Writes an open report without reading, and returns its id.
 *
 * `source` is 'profile', 'chat' or 'sacred'. `messages` ({ senderId, body, sentAt } in epoch ms,
 * oldest first) and `targetProfile` are copied, so the evidence outlasts edits and deletion.
 * A caller that must be safe to retry passes `reportId` and first checks `reports/{reportId}`.
 */
export function createReport(transaction, { db, clock }, report) {
  const {
    reportId,
    reporterId,
    targetUserId,
    reason,
    note,
    source,
    messages = [],
    targetProfile,
  } = report;
  const reportRef = reportId ? db.doc(`reports/${reportId}`) : db.collection('reports').doc();

  transaction.create(reportRef, {
    reporterId,
    targetUserId,
    reason,
    note,
    source,
    messages: messages.map(({ senderId, body, sentAt }) => ({ senderId, body, sentAt })),
    profileSnapshot: targetProfile
      ? { firstName: targetProfile.firstName, bio: targetProfile.bio }
      : null,
    status: 'open',
    createdAt: clock.getTime(),
  });
  return reportRef.id;
}
