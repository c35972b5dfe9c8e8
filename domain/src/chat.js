export const REACTION_EMOJIS = ['❤️', '😂', '🙏', '👍', '😮', '😢'];

/** Maximum number of message ids in one `markMessagesRead` request. */
export const MAX_READ_BATCH_SIZE = 50;

/** Badges show "99+" above 99, so unread messages are counted no further than this. */
export const MAX_UNREAD_COUNT = 100;

/** The number of messages, about one screen, that a conversation document holds a copy of. */
export const RECENT_MESSAGE_COUNT = 10;

const MESSAGE_PREVIEW_LENGTH = 120;

/** Returns the first `MESSAGE_PREVIEW_LENGTH` code points of `body` on one line. */
export function createMessagePreview(body) {
  return [...body.replace(/\s+/g, ' ')].slice(0, MESSAGE_PREVIEW_LENGTH).join('');
}
