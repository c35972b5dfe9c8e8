import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useChatStoreQuery } from '../../hooks/chat/useChatStore';
import { useConversation } from '../../hooks/chat/useConversations';
import { isConversationEndedError } from '../../services/chat/conversations';
import { EndedConversation } from './EndedConversation';
import { MessageListSkeleton } from './MessageListSkeleton';
import { OpenConversation } from './OpenConversation';

function ConversationContent({ conversationId }) {
  const chatStoreQuery = useChatStoreQuery();
  const conversationQuery = useConversation(conversationId);
  const sharedProps = { conversationId, chatStore: chatStoreQuery.data };

  if (!chatStoreQuery.data) {
    return (
      <Screen header={<ScreenHeader hasBorder />} isScrollable={false}>
        <QueryBoundary query={chatStoreQuery} skeleton={<MessageListSkeleton />} />
      </Screen>
    );
  }
  if (isConversationEndedError(conversationQuery.error)) {
    return <EndedConversation {...sharedProps} />;
  }
  return <OpenConversation {...sharedProps} conversation={conversationQuery.data} />;
}

export function ConversationScreen({ route }) {
  const { conversationId } = route.params;
  // A notification can change the parameter of a mounted screen; the key resets its state.
  return <ConversationContent key={conversationId} conversationId={conversationId} />;
}
