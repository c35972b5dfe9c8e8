import { FlashList } from '@shopify/flash-list';
import { RECENT_MESSAGE_COUNT } from '@toran/domain/chat';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { ListCell } from '../../components/ListCell';
import { Spinner } from '../../components/Spinner';
import { Tag } from '../../components/Tag';
import { useIncomingAnnouncement } from '../../hooks/chat/useIncomingAnnouncement';
import { useQuoteJump } from '../../hooks/chat/useQuoteJump';
import { useReadReceipts } from '../../hooks/chat/useReadReceipts';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createMessageRows } from '../../services/chat/messageRows';
import { createStyles } from '../../styles/createStyles';
import { CallRow } from '../calls/CallRow';
import { MessageRow } from './MessageRow';

// Fraction of the list's height within which the list follows new messages.
const FOLLOW_THRESHOLD = 0.2;
const FOLLOWING_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};
// Coverage of the viewport, not of the row, because a long message is taller than the screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 200 };

const getRowId = row => row.id;
const getRowType = row => row.type;

function DaySeparator({ time }) {
  const styles = useStyles();
  return <Tag label={useDateFormat().formatDay(time)} style={styles.day} />;
}

// The keyboard shrinks the list faster than FlashList's animated scroll follows the last row.
function useScrollOnKeyboardShow(listRef, isAwayFromLatest) {
  const wasAtLatestRef = useRef(false);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', () => {
        wasAtLatestRef.current = !isAwayFromLatest;
      }),
      KeyboardEvents.addListener('keyboardDidShow', () => {
        if (wasAtLatestRef.current) listRef.current.scrollToEnd({ animated: true });
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [listRef, isAwayFromLatest]);
}

function useScrollPosition(listRef, lastMessage) {
  const [isAwayFromLatest, setIsAwayFromLatest] = useState(false);
  const sendingId = lastMessage.status === 'sending' ? lastMessage.id : null;

  useEffect(() => {
    if (sendingId) listRef.current.scrollToEnd({ animated: true });
  }, [listRef, sendingId]);

  const handleScroll = useCallback(({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAwayFromLatest(distance > layoutMeasurement.height * FOLLOW_THRESHOLD);
  }, []);

  return { isAwayFromLatest, handleScroll };
}

// FlashList loses its position when a list of about one screen grows backwards, as when the history
// replaces the conversation's recent messages. Such a list has no position to keep, so it remounts.
function useListKey({ data: messages, isLive }) {
  const [initialMessages] = useState(messages);
  const isPreview = initialMessages.length <= RECENT_MESSAGE_COUNT;
  return isPreview && isLive && messages[0].id !== initialMessages[0].id ? 'history' : 'initial';
}

// FlashList's first layout holds only the last row, and the others follow a frame later, which
// blinks. A second render from its layout effect adds them before the frame is drawn.
function useRenderAfterFirstLayout(listKey) {
  const [laidOutKey, setLaidOutKey] = useState(null);
  return { extraData: laidOutKey, onCommitLayoutEffect: () => setLaidOutKey(listKey) };
}

export function MessageList({
  conversationId,
  messagesQuery,
  outbox,
  peerName,
  unreadCount,
  onOpenMenu,
  onReply,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useDateFormat();
  const listRef = useRef(null);
  const { data: messages, hasOlder, isLoadingOlder, loadOlder } = messagesQuery;
  const listKey = useListKey(messagesQuery);
  const firstLayoutProps = useRenderAfterFirstLayout(listKey);
  const rows = useMemo(() => createMessageRows(messages, { hasOlder }), [messages, hasOlder]);
  const { targetId, jumpToMessage, cancelJump } = useQuoteJump({ listRef, rows, loadOlder });
  const { isAwayFromLatest, handleScroll } = useScrollPosition(listRef, messages.at(-1));
  useScrollOnKeyboardShow(listRef, isAwayFromLatest);
  const setVisibleIds = useReadReceipts(conversationId, messages);
  useIncomingAnnouncement(messages.at(-1), peerName);

  // FlashList tracks visibility by index, so it misses a row that replaces another.
  useEffect(() => listRef.current.recomputeViewableItems(), [rows]);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) => setVisibleIds(viewableItems.map(({ item }) => item?.id)),
    [setVisibleIds]
  );

  function scrollToLatest() {
    cancelJump();
    listRef.current.scrollToEnd({ animated: false });
  }

  function renderRow({ item: { type, time, message, quotedMessage, isGroupStart } }) {
    if (type === 'day') return <DaySeparator time={time} />;
    if (type === 'call') {
      return (
        <View style={styles.call}>
          <CallRow message={message} timeLabel={formatTime(message.sentAt)} />
        </View>
      );
    }
    return (
      <MessageRow
        conversationId={conversationId}
        message={message}
        quotedMessage={quotedMessage}
        peerName={peerName}
        outbox={outbox}
        isGroupStart={isGroupStart}
        isHighlighted={message.id === targetId}
        onOpenMenu={onOpenMenu}
        onReply={onReply}
        onQuotePress={jumpToMessage}
      />
    );
  }

  return (
    <>
      <FlashList
        key={listKey}
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowId}
        getItemType={getRowType}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={FOLLOWING_POSITION}
        onStartReached={loadOlder}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        onScrollBeginDrag={cancelJump}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        {...firstLayoutProps}
      />
      <ErrorNotice
        error={messagesQuery.error}
        onRetry={messagesQuery.refetch}
        style={styles.error}
      />
      {/* Floats, because a list header that appears would shift the rows. */}
      {isLoadingOlder && (
        <View style={[styles.floating, styles.spinner]}>
          <Spinner />
        </View>
      )}
      {isAwayFromLatest && (
        <IconButton
          icon="chevron-down"
          label={t('chat.scrollToLatest')}
          variant="surface"
          badgeCount={unreadCount}
          onPress={scrollToLatest}
          style={[styles.floating, styles.scrollToLatest]}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  // The padding also makes a short list scroll once, which FlashList needs to find visible rows.
  content: { paddingBottom: spacing.sm },
  day: { alignSelf: 'center', marginTop: spacing.lg, marginBottom: spacing.xs },
  call: { paddingHorizontal: spacing.screen },
  error: { marginHorizontal: spacing.screen },
  floating: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  spinner: { top: spacing.md, alignSelf: 'center', padding: spacing.sm },
  scrollToLatest: { right: spacing.screen + 3, bottom: spacing.screen },
}));
