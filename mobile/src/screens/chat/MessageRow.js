import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAccount } from '../../contexts/AccountContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getDeliveryStatus, isDelivered } from '../../services/chat/messageRows';
import { createStyles } from '../../styles/createStyles';
import { BubbleFrame, BubbleText } from './MessageBubble';
import { MessageQuote } from './MessageQuote';
import { SwipeToReply } from './SwipeToReply';

const LONG_PRESS_DELAY_MS = 300;

function ReactionPill({ reactions = {} }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const emojis = Object.values(reactions).filter(Boolean).sort().join(' ');
  if (!emojis) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('chat.message.reactions', { emojis })}
      style={styles.pill}
    >
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.4}>
        {emojis}
      </Text>
    </View>
  );
}

function FailureActions({ messageId, outbox }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.failureActions}>
      <Button
        label={t('chat.message.discard')}
        variant="neutral"
        size="small"
        onPress={() => outbox.removeEntries(entry => entry.id === messageId)}
      />
      <Button
        label={t('common.retry')}
        variant="tonal"
        size="small"
        onPress={() => outbox.retryEntry(messageId)}
      />
    </View>
  );
}

/** A tap opens the same menu as a long press, as the accessible alternative to both gestures. */
export const MessageRow = memo(function MessageRow({
  conversationId,
  message,
  quotedMessage,
  peerName,
  outbox,
  isGroupStart,
  isHighlighted,
  onOpenMenu,
  onReply,
  onQuotePress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useDateFormat();
  const isOwn = message.senderId === useAccount().userId;
  const status = getDeliveryStatus(message);
  const labelValues = { time: formatTime(message.sentAt), text: message.body };
  const label = isOwn
    ? t('chat.message.ownLabel', { ...labelValues, status: t(`chat.status.${status}`) })
    : t('chat.message.label', { ...labelValues, name: peerName ?? t('chat.unknownMember') });

  function openMenu(event) {
    impactAsync(ImpactFeedbackStyle.Medium);
    onOpenMenu({ message, pageY: event?.nativeEvent?.pageY });
  }

  return (
    <SwipeToReply
      isEnabled={Boolean(onReply) && isDelivered(message)}
      onReply={() => onReply(message)}
      style={[styles.row, isGroupStart && styles.groupStart, isHighlighted && styles.highlighted]}
    >
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        <BubbleFrame message={message} isOwn={isOwn} isGroupStart={isGroupStart}>
          {message.replyToId && (
            <MessageQuote
              conversationId={conversationId}
              messageId={message.replyToId}
              loadedMessage={quotedMessage}
              peerName={peerName}
              onPress={onQuotePress}
            />
          )}
          <Pressable
            role="button"
            aria-label={label}
            accessibilityHint={t('chat.message.hint')}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onPress={openMenu}
            onLongPress={openMenu}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <BubbleText message={message} isOwn={isOwn} />
          </Pressable>
        </BubbleFrame>
        <ReactionPill reactions={message.reactions} />
      </View>
      {status === 'failed' && <FailureActions messageId={message.id} outbox={outbox} />}
    </SwipeToReply>
  );
});

const useStyles = createStyles(({ colors, opacities, radii, spacing }) => ({
  row: { paddingVertical: 1, paddingHorizontal: spacing.screen },
  groupStart: { paddingTop: 7 },
  highlighted: { backgroundColor: colors.accentTint },
  column: { alignSelf: 'flex-start', maxWidth: '82%' },
  ownColumn: { alignSelf: 'flex-end' },
  pressed: { opacity: opacities.pressed },
  pill: {
    alignSelf: 'flex-start',
    marginTop: -9,
    marginBottom: 3,
    marginLeft: spacing.md,
    paddingVertical: 2,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  failureActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginVertical: 6,
  },
}));
