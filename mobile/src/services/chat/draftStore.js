import { loadStoredList, takeWithinJsonLength } from './storedList';

const STORAGE_KEY = 'chat.drafts';
// Well above the message limit, so that an over-long draft is kept for the user to shorten.
const MAX_DRAFT_LENGTH = 10_000;
const MAX_JSON_LENGTH = 100_000;

/** Returns the store of unsent text per conversation. The oldest drafts are evicted first. */
export async function loadDraftStore({ storage, onStorageError }) {
  const list = await loadStoredList(storage, STORAGE_KEY);

  return {
    subscribe: list.subscribe,

    getConversationIds: () => list.getItems().map(draft => draft.conversationId),

    getDraft(conversationId) {
      return list.getItems().find(draft => draft.conversationId === conversationId)?.text ?? '';
    },

    setDraft(conversationId, text) {
      const otherDrafts = list.getItems().filter(draft => draft.conversationId !== conversationId);
      const drafts = text
        ? [{ conversationId, text: text.slice(0, MAX_DRAFT_LENGTH) }, ...otherDrafts]
        : otherDrafts;
      return list.setItems(takeWithinJsonLength(drafts, MAX_JSON_LENGTH)).catch(onStorageError);
    },
  };
}
