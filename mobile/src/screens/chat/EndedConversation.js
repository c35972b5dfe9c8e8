import { useNavigation } from '@react-navigation/native';
import { getPeerIdFromPairId } from '@toran/domain/pairId';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../contexts/SessionContext';
import { useOutboxEntries } from '../../hooks/chat/useChatStore';

/** Shown alike after a block and an unmatch. Unsent messages stay visible until the user leaves. */
export function EndedConversation({ conversationId, chatStore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const peerId = getPeerIdFromPairId(conversationId, useSession().userId);
  const unsentEntries = useOutboxEntries(chatStore).filter(
    entry => entry.conversationId === conversationId && entry.status !== 'sent'
  );

  useEffect(
    () => () => {
      chatStore.removeConversation(conversationId);
    },
    [chatStore, conversationId]
  );

  const footer = (
    <>
      <Button
        label={t('chat.ended.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Chats' })}
      />
      <Button
        label={t('safety.report.anonymousTitle')}
        variant="text"
        onPress={() => navigation.navigate('Report', { userId: peerId, conversationId })}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <EmptyState
        icon="chatbubble-outline"
        tone="neutral"
        hasGarland={false}
        title={t('chat.ended.title')}
        message={t('chat.ended.message')}
      />
      {unsentEntries.map(({ id, status, body }) => (
        <Notice
          key={id}
          tone={status === 'failed' ? 'error' : 'neutral'}
          title={t(`chat.status.${status}`)}
          message={body}
        />
      ))}
    </Screen>
  );
}
