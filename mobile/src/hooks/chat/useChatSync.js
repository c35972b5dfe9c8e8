import { useNavigation } from '@react-navigation/native';
import { CancelledError, useQueryClient } from '@tanstack/react-query';
import { getPeerIdFromPairId } from '@toran/domain/pairId';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { hasConversationEnded } from '../../services/chat/conversations';
import { isRetryableError } from '../../services/errors';
import { removeCachedMember } from '../../services/safety/removeCachedMember';
import { logger } from '../../utils/logger';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import { useMemberSummaries } from '../useMemberSummaries';
import { useChatStoreQuery } from './useChatStore';
import { useConversations } from './useConversations';

function useOutboxConnection(outbox) {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // Returning to the foreground also retries at once, instead of after the current backoff.
  useEffect(() => {
    outbox?.setOnline(isOnline);
    return () => outbox?.setOnline(false);
  }, [outbox, isOnline, isForeground]);
}

function logRemovalError(error) {
  // The user's own block has removed the data, and the pending check with it.
  if (error instanceof CancelledError) return;
  logger.logWarning('an ended conversation was not removed from device storage', error);
}

function useEndedConversationCleanup(chatStore, conversations) {
  const { db } = useServices();
  const { userId } = useSession();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const previousIdsRef = useRef([]);
  const listedIds = conversations?.map(({ id }) => id);
  const listedIdsKey = listedIds && [...listedIds].sort().join();

  async function removeIfEnded(conversationId) {
    const hasEnded = await queryClient.fetchQuery({
      queryKey: ['hasConversationEnded', conversationId],
      queryFn: () => hasConversationEnded(db, conversationId),
      staleTime: 0,
      retry: (_, error) => isRetryableError(error),
    });
    if (!hasEnded) return;
    const isOpen = navigation
      .getRootState()
      ?.routes.some(route => route.params?.conversationId === conversationId);
    removeCachedMember(queryClient, getPeerIdFromPairId(conversationId, userId));
    await chatStore.removeConversation(conversationId, { shouldKeepUnsent: isOpen });
  }

  // An unlisted conversation has either ended or moved beyond the first page.
  const checkUnlistedConversations = useEffectEvent(() => {
    const knownIds = new Set([...previousIdsRef.current, ...chatStore.getConversationIds()]);
    previousIdsRef.current = listedIds;
    const unlistedIds = [...knownIds].filter(id => !listedIds.includes(id));
    Promise.all(unlistedIds.map(removeIfEnded)).catch(logRemovalError);
  });

  useEffect(() => {
    if (chatStore && isOnline && listedIdsKey !== undefined) checkUnlistedConversations();
  }, [chatStore, isOnline, listedIdsKey]);
}

/**
 * Does chat's background work on every screen: it runs the outbox, keeps the saved conversation
 * list and its names current, and removes the device's copy of a conversation that has ended.
 */
export function useChatSync() {
  const { userId } = useSession();
  const { data: chatStore } = useChatStoreQuery();
  const { data: conversations } = useConversations();

  useMemberSummaries(conversations?.map(({ id }) => getPeerIdFromPairId(id, userId)) ?? []);
  useOutboxConnection(chatStore?.outbox);
  useEndedConversationCleanup(chatStore, conversations);
}
