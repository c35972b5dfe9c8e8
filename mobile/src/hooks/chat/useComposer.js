import { MAX_LENGTH } from '@toran/domain/limits';
import { getTextLength, normalizeText } from '@toran/domain/text';
import { randomUUID } from 'expo-crypto';

import { useDraft } from './useChatStore';

/** Returns the conversation's draft and `sendDraft`, which moves it to the outbox. */
export function useComposer(chatStore, conversationId) {
  const { drafts, outbox } = chatStore;
  const text = useDraft(chatStore, conversationId);
  const length = getTextLength(text);

  /** Rejects, with the draft restored, when the outbox cannot take the message. */
  async function sendDraft({ replyToId }) {
    // Read from the store, not from this render, so that a double tap sends once.
    const draft = drafts.getDraft(conversationId);
    if (getTextLength(draft) === 0) return;

    const enqueued = outbox.enqueueMessage({
      id: randomUUID(),
      conversationId,
      body: normalizeText(draft),
      replyToId,
      createdAt: Date.now(),
    });
    drafts.setDraft(conversationId, '');
    try {
      await enqueued;
    } catch (error) {
      drafts.setDraft(conversationId, draft + drafts.getDraft(conversationId));
      throw error;
    }
  }

  return {
    text,
    setText: nextText => drafts.setDraft(conversationId, nextText),
    excessLength: Math.max(length - MAX_LENGTH.message, 0),
    canSend: length > 0 && length <= MAX_LENGTH.message,
    sendDraft,
  };
}
