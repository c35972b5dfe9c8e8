import { loadStoredList, readJson, takeWithinJsonLength } from './storedList';

const INDEX_KEY = 'chat.cachedConversationIds';
// Increment when the shape of a message changes; values of another version are ignored.
const CACHE_VERSION = 1;
const MAX_CONVERSATION_COUNT = 20;
const MAX_MESSAGE_COUNT = 30;
// About 100 kB per conversation and 2 MB in total, within Android's 6 MB AsyncStorage database.
const MAX_JSON_LENGTH = 33_000;

function getStorageKey(conversationId) {
  return `chat.messages.${conversationId}`;
}

/** Returns the store of the newest messages of the most recently opened conversations. */
export async function loadMessageCache({ storage }) {
  const index = await loadStoredList(storage, INDEX_KEY);

  function getOtherIds(conversationId) {
    return index.getItems().filter(id => id !== conversationId);
  }

  // The value is removed before its index entry, so an interruption leaves no unlisted value.
  async function removeMessages(conversationId) {
    await storage.removeItem(getStorageKey(conversationId));
    await index.setItems(getOtherIds(conversationId));
  }

  return {
    getConversationIds: index.getItems,
    removeMessages,

    /** Resolves to the saved messages, oldest first, or to null when there are none. */
    async readMessages(conversationId) {
      const value = await readJson(storage, getStorageKey(conversationId));
      return value?.version === CACHE_VERSION ? value.messages : null;
    },

    async writeMessages(conversationId, messages) {
      const newestMessages = messages.slice(-MAX_MESSAGE_COUNT).reverse();
      const value = {
        version: CACHE_VERSION,
        messages: takeWithinJsonLength(newestMessages, MAX_JSON_LENGTH).reverse(),
      };
      await Promise.all([
        index.setItems([conversationId, ...getOtherIds(conversationId)]),
        storage.setItem(getStorageKey(conversationId), JSON.stringify(value)),
      ]);
      await Promise.all(index.getItems().slice(MAX_CONVERSATION_COUNT).map(removeMessages));
    },
  };
}
