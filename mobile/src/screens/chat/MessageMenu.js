import { REACTION_EMOJIS } from '@toran/domain/chat';
import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useBackButton } from '../../hooks/useBackButton';
import { isDelivered } from '../../services/chat/messageRows';
import { createStyles } from '../../styles/createStyles';
import { BubbleFrame, BubbleText } from './MessageBubble';

const FADE_IN = FadeIn.duration(150);

function ReactionBar({ selectedEmoji, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.reactionBar}>
      {REACTION_EMOJIS.map(emoji => (
        <PressableScale
          key={emoji}
          role="checkbox"
          aria-label={t('chat.message.react', { emoji })}
          aria-checked={emoji === selectedEmoji}
          onPress={() => onSelect(emoji)}
          style={[styles.reaction, emoji === selectedEmoji && styles.selectedReaction]}
        >
          <Text variant="emoji">{emoji}</Text>
        </PressableScale>
      ))}
    </View>
  );
}

/** Shows reactions, the message and its actions near `pageY`, where the message was pressed. */
export function MessageMenu({ message, pageY, canSend, onReact, onReply, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { showToast } = useToast();
  const { userId } = useSession();
  const isOwn = message.senderId === userId;
  const canRespond = canSend && isDelivered(message);
  // The two spacers share the free height in this ratio, which keeps the menu on screen.
  const topFraction = pageY ? Math.min(pageY / windowHeight, 1) : 0.5;

  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function handleReact(emoji) {
    selectionAsync();
    onClose();
    onReact(message, emoji);
  }

  function handleReply() {
    onClose();
    onReply(message);
  }

  async function handleCopy() {
    onClose();
    await setStringAsync(message.body);
    showToast(t('common.copied'));
  }

  return (
    <Animated.View
      entering={FADE_IN}
      role="dialog"
      aria-modal
      aria-label={t('chat.message.menu')}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View style={[styles.spacer, { flexGrow: topFraction, minHeight: insets.top }]} />
      <View style={[styles.menu, isOwn && styles.ownMenu]}>
        {canRespond && (
          <ReactionBar selectedEmoji={message.reactions?.[userId]} onSelect={handleReact} />
        )}
        <View style={styles.preview}>
          <BubbleFrame message={message} isOwn={isOwn}>
            <BubbleText message={message} isOwn={isOwn} numberOfLines={4} />
          </BubbleFrame>
        </View>
        <ListGroup style={styles.actions}>
          {canRespond && (
            <ListRow
              title={t('chat.message.reply')}
              icon="arrow-undo-outline"
              hasChevron={false}
              onPress={handleReply}
            />
          )}
          <ListRow
            title={t('common.copy')}
            icon="copy-outline"
            hasChevron={false}
            onPress={handleCopy}
          />
        </ListGroup>
      </View>
      <View style={[styles.spacer, { flexGrow: 1 - topFraction, minHeight: insets.bottom }]} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  overlay: { padding: spacing.screen },
  backdrop: { backgroundColor: colors.background, opacity: 0.92 },
  spacer: { pointerEvents: 'none' },
  menu: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  ownMenu: { alignItems: 'flex-end' },
  reactionBar: {
    flexDirection: 'row',
    padding: 6,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  reaction: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedReaction: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  preview: { maxWidth: '82%' },
  actions: { width: 240 },
}));
