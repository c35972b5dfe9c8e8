import { useNavigation } from '@react-navigation/native';
import { createMessagePreview } from '@toran/domain/chat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useSession } from '../../contexts/SessionContext';
import { useDraft, useOutboxEntries } from '../../hooks/chat/useChatStore';
import { usePeer } from '../../hooks/chat/usePeer';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';
import { getCallTitle } from '../calls/callTitles';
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

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <PeerAvatar peer={peer} size={56} />
      <View style={styles.content}>
        <View style={[styles.line, styles.wrapping]}>
          <PeerName
            peer={peer}
            variant="subheading"
            badge={peer.isVerified && <VerifiedBadge size={16} />}
          />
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
    </Pressable>
  );
});

const useStyles = createStyles(({ opacities, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.md },
  pressed: { opacity: opacities.pressed },
  content: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  preview: { flex: 1 },
  marker: { alignSelf: 'flex-start', minHeight: 26, marginTop: spacing.xs },
  badge: { minWidth: 22, minHeight: 22 },
}));
