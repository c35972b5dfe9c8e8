import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useMessages } from '../../hooks/chat/useMessages';
import { usePeer } from '../../hooks/chat/usePeer';
import { ClosedNotice, getClosedReason } from './ClosedNotice';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { FirstMessagePrompt } from './FirstMessagePrompt';
import { KeyboardSpacer } from './KeyboardSpacer';
import { MessageList } from './MessageList';
import { MessageListSkeleton } from './MessageListSkeleton';
import { MessageMenu } from './MessageMenu';

/** `conversation` is undefined until it has loaded; the cached messages do not wait for it. */
export function OpenConversation({ conversationId, conversation, chatStore }) {
  const { userId, profile } = useSession();
  const { showErrorToast } = useToast();
  const peer = usePeer(conversationId, conversation?.status);
  const messagesQuery = useMessages(chatStore, conversationId, {
    recentMessages: conversation?.recentMessages,
    onReactionError: error => showErrorToast(error),
  });
  const inputRef = useRef(null);
  const [replyTarget, setReplyTarget] = useState(null);
  const [menuTarget, setMenuTarget] = useState(null);
  const closedReason = getClosedReason({ peer, profile });
  const canSend = !closedReason;
  const closeMenu = useCallback(() => setMenuTarget(null), []);
  const startReply = useCallback(message => {
    setReplyTarget(message);
    inputRef.current?.focus();
  }, []);

  function renderMessages(messages) {
    if (messages.length === 0) return canSend && <FirstMessagePrompt peer={peer} />;
    return (
      <MessageList
        conversationId={conversationId}
        messagesQuery={messagesQuery}
        outbox={chatStore.outbox}
        peerName={peer.name}
        unreadCount={conversation?.unreadCounts[userId]}
        onOpenMenu={setMenuTarget}
        onReply={canSend ? startReply : undefined}
      />
    );
  }

  return (
    <View style={styles.fill}>
      {/* If this view were flattened, changing `aria-hidden` would reparent the native list. */}
      <View collapsable={false} style={styles.fill} aria-hidden={Boolean(menuTarget)}>
        <Screen
          header={
            <ConversationHeader conversationId={conversationId} peer={peer} canSend={canSend} />
          }
          isScrollable={false}
          isPadded={false}
        >
          <View style={[styles.messages, !messagesQuery.data && styles.padded]}>
            <QueryBoundary query={messagesQuery} skeleton={<MessageListSkeleton />}>
              {renderMessages}
            </QueryBoundary>
          </View>
          {canSend ? (
            <Composer
              conversationId={conversationId}
              chatStore={chatStore}
              inputRef={inputRef}
              peerName={peer.name}
              replyTarget={replyTarget}
              onReplyTargetChange={setReplyTarget}
            />
          ) : (
            <ClosedNotice reason={closedReason} />
          )}
          <KeyboardSpacer />
        </Screen>
      </View>
      {menuTarget && (
        <MessageMenu
          {...menuTarget}
          canSend={canSend}
          onReact={messagesQuery.toggleReaction}
          onReply={startReply}
          onClose={closeMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  messages: { flex: 1, overflow: 'hidden' },
  padded: { paddingHorizontal: 20 },
});
