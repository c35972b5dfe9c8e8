import { useNavigation } from '@react-navigation/native';
import { createMessagePreview } from '@toran/domain/chat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { TouchArea } from '../../components/TouchArea';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useSession } from '../../contexts/SessionContext';
import { useDraft, useOutboxEntries } from '../../hooks/chat/useChatStore';
import { usePeer } from '../../hooks/chat/usePeer';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';
import { getCallTitle } from '../calls/callTitles';
import { joinFacts } from '../discover/memberText';
import { FamilyMarker } from '../family/FamilyMarker';
import { PeerAvatar, PeerName } from './PeerIdentity';

function describeLastMessage(t, { lastMessage, status }, userId) {
  if (!lastMessage) {
    return status === 'active'
      ? { text: t('chat.list.newMatch'), color: 'primary' }
      : { text: t('chat.list.noMessages') };
  }
  if (lastMessage.kind === 'call') return { text: getCallTitle(t, lastMessage, userId) };
  const { preview: text, senderId } = lastMessage;
  return { text: senderId === userId ? t('chat.list.ownPreview', { text }) : text };
}

/** Returns the row's `{ text, color }`. Unsent text comes first, unless a message is unread. */
function usePreview(conversation, chatStore) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const draft = useDraft(chatStore, conversation.id).trim();
  const unsentEntry = useOutboxEntries(chatStore)
    .filter(entry => entry.conversationId === conversation.id && entry.status !== 'sent')
    .at(-1);

  if (conversation.unreadCounts[userId] > 0) {
    return { ...describeLastMessage(t, conversation, userId), color: 'text' };
  }
  if (unsentEntry) {
    const values = { text: createMessagePreview(unsentEntry.body) };
    return unsentEntry.status === 'failed'
      ? { text: t('chat.list.failedPreview', values), color: 'error' }
      : { text: t('chat.list.sendingPreview', values) };
  }
  if (draft) {
    const text = t('chat.list.draftPreview', { text: createMessagePreview(draft) });
    return { text, color: 'accentText' };
  }
  return describeLastMessage(t, conversation, userId);
}

export const ConversationRow = memo(function ConversationRow({ conversation, chatStore }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { formatListTime } = useDateFormat();
  const peer = usePeer(conversation.id, conversation.status);
  const preview = usePreview(conversation, chatStore);
  const unreadCount = conversation.unreadCounts[userId] ?? 0;
  const isUnread = unreadCount > 0;
  const openConversation = () =>
    navigation.navigate('Conversation', { conversationId: conversation.id });

  return (
    <TouchArea onPress={openConversation} style={styles.row}>
      <PeerAvatar peer={peer} size={56} />
      <View style={styles.content}>
        <View style={[styles.line, styles.titleLine]}>
          <View style={styles.identity}>
            <PressableScale
              aria-label={joinFacts([peer.name, preview.text])}
              onPress={openConversation}
              style={styles.name}
            >
              <PeerName peer={peer} variant="subheading" />
            </PressableScale>
            {peer.isVerified && <VerifiedBadge size={16} />}
          </View>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : undefined}
          >
            {formatListTime(conversation.lastMessageAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={isUnread ? 'label' : 'secondary'}
            color={preview.color}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview.text}
          </Text>
          {isUnread && (
            <View
              accessible
              role="img"
              aria-label={t('chat.list.unreadCount', { count: unreadCount })}
            >
              <CountBadge count={unreadCount} style={styles.badge} />
            </View>
          )}
        </View>
        {!peer.isUnavailable && (
          <FamilyMarker userId={peer.userId} variant="compact" style={styles.marker} />
        )}
      </View>
    </TouchArea>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.md },
  content: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // Raised, because the badge's touch target extends over the time and the next line.
  titleLine: { zIndex: 1, flexWrap: 'wrap' },
  identity: {
    zIndex: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  preview: { flex: 1 },
  marker: { alignSelf: 'flex-start', minHeight: 26, marginTop: spacing.xs },
  badge: { minWidth: 22, minHeight: 22 },
}));
