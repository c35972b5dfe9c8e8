import { MINUTE_MS } from '@toran/domain/time';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

function createPendingMessage({ id, body, replyToId, createdAt, status }, userId) {
  return { id, kind: 'text', senderId: userId, body, replyToId, sentAt: createdAt, status };
}

/**
 * Returns `history` followed by the outbox entries that it does not contain yet. The device clock
 * only labels a pending message; it never decides the order.
 */
export function mergeMessages({ history, outboxEntries, userId }) {
  const historyIds = new Set(history.map(message => message.id));
  const pendingMessages = outboxEntries
    .filter(entry => !historyIds.has(entry.id))
    .map(entry => createPendingMessage(entry, userId));
  return [...history, ...pendingMessages];
}

/**
 * Returns what to show until the live history arrives: the device's `cachedMessages`, continued by
 * the conversation's `recentMessages`. Without an overlap there may be a gap, so the cache is unused.
 */
export function mergeSavedMessages(cachedMessages, recentMessages = []) {
  const lastCachedTime = cachedMessages.at(-1)?.sentAt ?? 0;
  const newerMessages = recentMessages.filter(message => message.sentAt > lastCachedTime);
  if (newerMessages.length === 0) return cachedMessages;
  const hasOverlap = newerMessages.length < recentMessages.length;
  return hasOverlap ? [...cachedMessages, ...newerMessages] : newerMessages;
}

/** Returns 'sending', 'failed', 'sent' or 'read'. */
export function getDeliveryStatus(message) {
  return message.status ?? (message.readAt ? 'read' : 'sent');
}

/** Only a message that the server has can be replied or reacted to. */
export function isDelivered(message) {
  return ['sent', 'read'].includes(getDeliveryStatus(message));
}

function isSameGroup(earlier, later) {
  return (
    earlier?.kind === 'text' &&
    later.kind === 'text' &&
    earlier.senderId === later.senderId &&
    later.sentAt - earlier.sentAt <= MAX_GROUP_GAP_MS &&
    isSameDay(earlier.sentAt, later.sentAt)
  );
}

/**
 * Returns the list rows for `messages`: one per message, and a separator before each day.
 *
 * With `hasOlder` the first day gets no separator. The list keeps its position by the first
 * visible row, and that separator would move when the rest of its day loads.
 */
export function createMessageRows(messages, { hasOlder }) {
  const messagesById = new Map(messages.map(message => [message.id, message]));

  return messages.flatMap((message, index) => {
    const previous = messages[index - 1];
    const messageRow = {
      id: message.id,
      type: message.kind,
      message,
      quotedMessage: messagesById.get(message.replyToId),
      isGroupStart: !isSameGroup(previous, message),
    };
    const isDayStart = previous ? !isSameDay(previous.sentAt, message.sentAt) : !hasOlder;
    const dayRow = { id: `day-${message.id}`, type: 'day', time: message.sentAt };
    return isDayStart ? [dayRow, messageRow] : [messageRow];
  });
}
