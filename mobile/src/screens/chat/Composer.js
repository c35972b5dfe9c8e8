import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { useToast, useToastOffset } from '../../components/ToastProvider';
import { useSession } from '../../contexts/SessionContext';
import { useComposer } from '../../hooks/chat/useComposer';
import { createStyles } from '../../styles/createStyles';
import { getFontStyle } from '../../styles/getFontStyle';
import { useTheme } from '../../styles/ThemeProvider';
import { QuoteCard } from './MessageQuote';

const INPUT_HEIGHT = 50;

function ReplyPreview({ message, peerName, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = message.senderId === useSession().userId;

  return (
    <View style={styles.replyRow}>
      <QuoteCard
        title={
          isOwn
            ? t('chat.composer.replyingToSelf')
            : t('chat.composer.replyingTo', { name: peerName })
        }
        body={message.body}
        style={styles.replyCard}
      />
      <IconButton
        icon="close"
        label={t('chat.composer.cancelReply')}
        color="textSecondary"
        size={INPUT_HEIGHT}
        onPress={onCancel}
      />
    </View>
  );
}

/** The draft is state of this component alone, so typing renders no message row. */
export function Composer({
  conversationId,
  chatStore,
  inputRef,
  peerName,
  replyTarget,
  onReplyTargetChange,
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { showErrorToast } = useToast();
  const { text, setText, excessLength, canSend, sendDraft } = useComposer(
    chatStore,
    conversationId
  );
  const placeholder = t('chat.composer.placeholder');
  const [height, setHeight] = useState(0);
  useToastOffset(useSafeAreaInsets().bottom + height);

  function handleSend() {
    onReplyTargetChange(null);
    sendDraft({ replyToId: replyTarget?.id ?? null }).catch(error => {
      onReplyTargetChange(replyTarget);
      showErrorToast(error);
    });
  }

  return (
    <View onLayout={event => setHeight(event.nativeEvent.layout.height)} style={styles.composer}>
      {replyTarget && (
        <ReplyPreview
          message={replyTarget}
          peerName={peerName}
          onCancel={() => onReplyTargetChange(null)}
        />
      )}
      <FieldError
        message={excessLength > 0 && t('chat.composer.tooLong', { count: excessLength })}
      />
      <View style={styles.inputRow}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          style={[
            styles.input,
            getFontStyle('body', text || placeholder),
            excessLength > 0 && styles.invalid,
          ]}
        />
        <IconButton
          icon="send"
          label={t('chat.composer.send')}
          variant="primary"
          size={INPUT_HEIGHT}
          disabled={!canSend}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  composer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
  replyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  replyCard: { flex: 1, backgroundColor: colors.surfaceMuted },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: INPUT_HEIGHT,
    maxHeight: 138,
    paddingVertical: 13,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: INPUT_HEIGHT / 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalid: { borderColor: colors.error },
}));
