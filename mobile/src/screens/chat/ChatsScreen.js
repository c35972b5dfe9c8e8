import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useChatStoreQuery } from '../../hooks/chat/useChatStore';
import { useConversations } from '../../hooks/chat/useConversations';
import { ConversationRow } from './ConversationRow';

export function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const chatStoreQuery = useChatStoreQuery();
  const conversations = useConversations();

  const emptyState = (
    <EmptyState
      icon="chatbubble-ellipses"
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
      actionLabel={t('chat.list.emptyAction')}
      onAction={() => navigation.navigate('Interests')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('tabs.chats')} />} isScrollable={false} isPadded={false}>
      <QueryBoundary query={chatStoreQuery} skeleton={null}>
        {chatStore => (
          <PagedList
            query={conversations}
            items={conversations.data}
            renderItem={({ item }) => <ConversationRow conversation={item} chatStore={chatStore} />}
            emptyState={emptyState}
            hasDividers
            refreshControl={undefined}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
