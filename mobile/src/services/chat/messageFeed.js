import { replaceEqualDeep } from '@tanstack/react-query';
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  startAt,
} from 'firebase/firestore';

const FIRST_PAGE_SIZE = 30;
// Each page is one listener, and Firestore advises at most 100 listeners per client.
const OLDER_PAGE_SIZE = 100;

/** Returns the message as JSON-safe data, with `sentAt` in epoch milliseconds. */
function parseMessage(snapshot) {
  const data = snapshot.data();
  return { ...data, id: snapshot.id, sentAt: data.sentAt.toMillis() };
}

export async function getMessage(db, { conversationId, messageId }) {
  const snapshot = await getDocFromServer(
    doc(db, 'conversations', conversationId, 'messages', messageId)
  );
  return snapshot.exists() ? parseMessage(snapshot) : null;
}

/**
 * Returns a live view of a conversation's history that grows backwards one page at a time.
 *
 * The newest message at opening is the anchor. One listener covers everything after the anchor and
 * one covers each page before it. No range slides when a message arrives, so each message is read
 * once and still receives its reactions and `readAt`.
 *
 * `onChange` receives `{ messages, hasOlder, isLoadingOlder }`, oldest message first, and only
 * data that the server has confirmed.
 */
export function createMessageFeed({ db, conversationId, onChange, onError }) {
  const messagesRef = collection(db, 'conversations', conversationId, 'messages');
  const oldestFirstQuery = query(messagesRef, orderBy('sentAt'));
  const newestFirstQuery = query(messagesRef, orderBy('sentAt', 'desc'));
  const messagesById = new Map();
  // Newest range first. `messages` is null until the range has loaded.
  const ranges = [];
  let unsubscribers = [];

  function startListener(messageQuery, handleSnapshot) {
    const unsubscribe = onSnapshot(
      messageQuery,
      { includeMetadataChanges: true },
      snapshot => {
        // An offline start reports an empty snapshot from the cache, which is not the history.
        if (!snapshot.metadata.fromCache) handleSnapshot(snapshot);
      },
      onError
    );
    unsubscribers.push(unsubscribe);
    return unsubscribe;
  }

  // An unchanged message keeps its identity, so its row does not render again.
  function parseMemoizedMessage(snapshot) {
    const message = replaceEqualDeep(messagesById.get(snapshot.id), parseMessage(snapshot));
    messagesById.set(snapshot.id, message);
    return message;
  }

  function emitChange() {
    if (ranges.slice(0, 2).some(range => !range.messages)) return;
    const loadedRanges = ranges.filter(range => range.messages);
    onChange({
      messages: [...loadedRanges].reverse().flatMap(range => range.messages),
      hasOlder: Boolean(loadedRanges.at(-1).nextCursor),
      isLoadingOlder: loadedRanges.length < ranges.length,
    });
  }

  function listenToRange(range) {
    startListener(range.query, ({ docs }) => {
      const messages = docs.map(parseMemoizedMessage);
      range.messages = range.pageSize ? messages.reverse() : messages;
      range.nextCursor = docs.length === range.pageSize ? docs.at(-1) : null;
      emitChange();
    });
  }

  function addRange(rangeQuery, pageSize) {
    const range = {
      query: pageSize ? query(rangeQuery, limit(pageSize)) : rangeQuery,
      pageSize,
      messages: null,
    };
    ranges.push(range);
    listenToRange(range);
  }

  function findAnchor() {
    const unsubscribe = startListener(query(newestFirstQuery, limit(1)), ({ docs: [anchor] }) => {
      unsubscribe();
      if (!anchor) {
        addRange(oldestFirstQuery);
        return;
      }
      addRange(query(oldestFirstQuery, startAfter(anchor)));
      addRange(query(newestFirstQuery, startAt(anchor)), FIRST_PAGE_SIZE);
    });
  }

  return {
    /** Starts the listeners, or resumes them with the pages that were loaded before `stop`. */
    start() {
      if (ranges.length === 0) findAnchor();
      else ranges.forEach(listenToRange);
    },

    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      unsubscribers = [];
    },

    /** Does nothing while stopped, while a page is loading, or at the start of the history. */
    loadOlder() {
      const cursor = ranges.at(-1)?.nextCursor;
      if (!cursor || unsubscribers.length === 0) return;
      addRange(query(newestFirstQuery, startAfter(cursor)), OLDER_PAGE_SIZE);
      emitChange();
    },
  };
}
