import { createMessagePreview } from '@toran/domain/chat';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useQuotedMessage } from '../../hooks/chat/useQuotedMessage';
import { createStyles } from '../../styles/createStyles';

export function QuoteCard({ title, body, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title && (
        <Text variant="captionStrong" numberOfLines={1}>
          {title}
        </Text>
      )}
      <Text variant="caption" color="text" numberOfLines={1}>
        {createMessagePreview(body)}
      </Text>
    </View>
  );
}

/** Shows the stored original, never text from the replying sender, so a quote cannot be forged. */
export function MessageQuote({ conversationId, messageId, loadedMessage, peerName, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  const original = useQuotedMessage({ conversationId, messageId, loadedMessage });
  if (!original) return <QuoteCard body={t('chat.message.earlierMessage')} style={styles.inset} />;

  const name = original.senderId === userId ? t('common.you') : peerName;
  return (
    <Pressable
      role="button"
      aria-label={t('chat.message.quoteLabel', { name, text: createMessagePreview(original.body) })}
      accessibilityHint={t('chat.message.quoteHint')}
      onPress={() => onPress(messageId)}
      style={({ pressed }) => [styles.inset, pressed && styles.pressed]}
    >
      <QuoteCard title={name} body={original.body} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes }) => ({
  card: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  inset: { marginTop: 10, marginHorizontal: 12, marginBottom: -3 },
  pressed: { opacity: opacities.pressed },
}));
