const MAX_HISTORY_LENGTH = 10;
// Bounds the reads of one page when an account has been reported many times.
const MAX_COUNTED_REPORTS = 100;

/** Returns the number of open reports about each of `userIds` (at most 30). */
export async function countOpenReports({ db }, userIds) {
  if (userIds.length === 0) return [];
  const { docs } = await db
    .collection('reports')
    .where('targetUserId', 'in', userIds)
    .where('status', '==', 'open')
    .select('targetUserId')
    .limit(MAX_COUNTED_REPORTS)
    .get();
  return userIds.map(
    userId => docs.filter(snapshot => snapshot.get('targetUserId') === userId).length
  );
}

/** Returns the latest reports about `userId`, newest first, without reporter or evidence. */
export async function loadReportHistory({ db }, userId) {
  const { docs } = await db
    .collection('reports')
    .where('targetUserId', '==', userId)
    .orderBy('createdAt', 'desc')
    .select('reason', 'status', 'createdAt')
    .limit(MAX_HISTORY_LENGTH)
    .get();
  return docs.map(snapshot => ({ id: snapshot.id, ...snapshot.data() }));
}
