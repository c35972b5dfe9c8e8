import { useQueryClient } from '@tanstack/react-query';
import { getPeerIdFromPairId } from '@toran/domain/pairId';
import { useEffect, useMemo } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { mergeMessages } from '../../services/chat/messageRows';
import { useOperationMutation } from '../useOperationMutation';
import { useOutboxEntries } from './useChatStore';
import { useMessageHistory } from './useMessageHistory';

function applyReaction(messages, { messageId, emoji }, userId) {
  return messages.map(message =>
    message.id === messageId
      ? { ...message, reactions: { ...message.reactions, [userId]: emoji } }
      : message
  );
}

/** A refusal means that the peer's status has changed, and their summary says how. */
function usePeerRefreshOnRefusal(peerId, messages) {
  const queryClient = useQueryClient();
  const hasRefusal = messages?.some(message => message.status === 'failed');

  useEffect(() => {
    if (!hasRefusal) return undefined;
    const refreshPeer = () => {
      queryClient.invalidateQueries({ queryKey: ['memberSummary', peerId] });
    };
    refreshPeer();
    // Again once the message is retried or discarded, since the refusal may have been lifted.
    return refreshPeer;
  }, [queryClient, peerId, hasRefusal]);
}

/**
 * Extends `useMessageHistory` with the user's unconfirmed changes: queued messages and a pending
 * reaction. `toggleReaction(message, emoji)` removes the reaction if it is already `emoji`.
 */
export function useMessages(chatStore, conversationId, { recentMessages, onReactionError }) {
  const { userId } = useSession();
  const historyQuery = useMessageHistory(chatStore, conversationId, recentMessages);
  const allOutboxEntries = useOutboxEntries(chatStore);
  const reaction = useOperationMutation('setMessageReaction', { onError: onReactionError });
  const pendingReaction = reaction.isPending ? reaction.variables : null;
  const history = historyQuery.data;

  const messages = useMemo(() => {
    const outboxEntries = allOutboxEntries.filter(entry => entry.conversationId === conversationId);
    if (!history && outboxEntries.length === 0) return undefined;
    const merged = mergeMessages({ history: history ?? [], outboxEntries, userId });
    return pendingReaction ? applyReaction(merged, pendingReaction, userId) : merged;
  }, [history, allOutboxEntries, conversationId, pendingReaction, userId]);
  usePeerRefreshOnRefusal(getPeerIdFromPairId(conversationId, userId), messages);

  function toggleReaction(message, emoji) {
    const nextEmoji = message.reactions?.[userId] === emoji ? null : emoji;
    reaction.mutate({ conversationId, messageId: message.id, emoji: nextEmoji });
  }

  return { ...historyQuery, data: messages, toggleReaction };
}
