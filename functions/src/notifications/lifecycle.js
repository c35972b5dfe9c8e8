import { deleteQueryResults } from '../core/batches.js';

const COLLECTION_NAMES = ['inboxItems', 'mailJobs'];
const PAIR_NOTIFICATION_TYPES = ['interestReceived', 'matchCreated', 'messageReceived'];

async function deletePairNotifications({ db }, [userAId, userBId]) {
  const queries = COLLECTION_NAMES.flatMap(name =>
    [
      [userAId, userBId],
      [userBId, userAId],
    ].map(([recipientId, aboutUserId]) =>
      db
        .collection(name)
        .where('recipientId', '==', recipientId)
        .where('aboutUserId', '==', aboutUserId)
        .where('type', 'in', PAIR_NOTIFICATION_TYPES)
    )
  );
  await Promise.all(queries.map(deleteQueryResults));
}

export async function handleBlockChange(context, { blockerId, blockedId, isBlocked }) {
  if (isBlocked) await deletePairNotifications(context, [blockerId, blockedId]);
}

export function handleMatchEnd(context, { userIds }) {
  return deletePairNotifications(context, userIds);
}

export async function exportAccountData({ db }, { userId }) {
  const [inbox, settings] = await Promise.all([
    db.collection('inboxItems').where('recipientId', '==', userId).get(),
    db.doc(`settings/${userId}`).get(),
  ]);
  return {
    notificationSettings: settings.get('notifications') ?? {},
    notifications: inbox.docs.map(snapshot => {
      const { type, params, createdAt, isRead } = snapshot.data();
      return { type, params, createdAt, isRead };
    }),
  };
}

export async function deleteAccountData({ db }, { userId }) {
  for (const name of COLLECTION_NAMES) {
    await deleteQueryResults(db.collection(name).where('recipientId', '==', userId));
    await deleteQueryResults(db.collection(name).where('aboutUserId', '==', userId));
  }
  await db.doc(`settings/${userId}`).delete();
}
