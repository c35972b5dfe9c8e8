import { loadDraftStore } from './draftStore';
import { loadMessageCache } from './messageCache';
import { loadOutbox } from './outbox';

/** Returns everything that chat keeps on the device for one account. */
export async function loadChatStore(dependencies) {
  const [outbox, drafts, messageCache] = await Promise.all([
    loadOutbox(dependencies),
    loadDraftStore(dependencies),
    loadMessageCache(dependencies),
  ]);

  return {
    outbox,
    drafts,
    messageCache,

    /** Returns the ids of the conversations that have any data on the device. */
    getConversationIds() {
      const ids = [
        ...outbox.getEntries().map(entry => entry.conversationId),
        ...drafts.getConversationIds(),
        ...messageCache.getConversationIds(),
      ];
      return [...new Set(ids)];
    },

    /** With `shouldKeepUnsent`, unsent messages stay so that the sender can see them fail. */
    async removeConversation(conversationId, { shouldKeepUnsent = false } = {}) {
      await Promise.all([
        outbox.removeEntries(
          entry =>
            entry.conversationId === conversationId &&
            (entry.status === 'sent' || !shouldKeepUnsent)
        ),
        drafts.setDraft(conversationId, ''),
        messageCache.removeMessages(conversationId).catch(dependencies.onStorageError),
      ]);
    },
  };
}
