import { doc, getDocFromServer, runTransaction, serverTimestamp } from 'firebase/firestore';

// The outbox schedules retries itself.
const SINGLE_ATTEMPT = { maxAttempts: 1 };

/**
 * Returns the outbox's connection to Firestore.
 *
 * A write uses a transaction because it is one request that fails when offline. `setDoc` would
 * wait in the SDK's in-memory queue, a second outbox that could still send a discarded message.
 */
export function createMessageTransport({ db, userId }) {
  function getMessageRef({ conversationId, id }) {
    return doc(db, 'conversations', conversationId, 'messages', id);
  }

  return {
    async writeMessage(entry) {
      const message = {
        kind: 'text',
        senderId: userId,
        body: entry.body,
        replyToId: entry.replyToId,
        reactions: {},
        readAt: null,
        sentAt: serverTimestamp(),
      };
      await runTransaction(
        db,
        async transaction => transaction.set(getMessageRef(entry), message),
        SINGLE_ATTEMPT
      );
    },

    async hasMessage(entry) {
      const snapshot = await getDocFromServer(getMessageRef(entry));
      return snapshot.exists();
    },
  };
}
