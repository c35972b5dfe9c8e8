import { SECOND_MS } from '@toran/domain/time';

import { AppError } from '../errors';
import { loadStoredList } from './storedList';

const STORAGE_KEY = 'chat.outbox';
// At 3 bytes per code unit the stored value stays under 1 MB.
const MAX_JSON_LENGTH = 300_000;
const MAX_SENT_ENTRY_COUNT = 30;
const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const PERMANENT_ERROR_CODES = ['permission-denied', 'invalid-argument'];

/** Resolves to 'sent' or 'failed'. Rejects when the outcome is unknown and a retry is needed. */
async function deliverEntry(transport, entry) {
  try {
    await transport.writeMessage(entry);
    return 'sent';
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(error.code)) throw error;
  }
  // Rules also deny the retry of a write that committed but was never acknowledged.
  try {
    return (await transport.hasMessage(entry)) ? 'sent' : 'failed';
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(error.code)) throw error;
    return 'failed';
  }
}

function dropOldestSentEntries(entries) {
  const sentEntries = entries.filter(entry => entry.status === 'sent');
  const excessEntries = sentEntries.slice(0, -MAX_SENT_ENTRY_COUNT);
  return entries.filter(entry => !excessEntries.includes(entry));
}

/**
 * Returns the persistent queue of outgoing messages, paused until `setOnline(true)`.
 *
 * An entry is `{ id, conversationId, body, replyToId, createdAt, status }`, where `status` is
 * 'sending', 'sent' or 'failed'. Entries are delivered one at a time, which preserves their order.
 * A sent entry stays until the conversation's history contains it, so it never leaves the screen.
 */
export async function loadOutbox({ storage, transport, onStorageError }) {
  const list = await loadStoredList(storage, STORAGE_KEY);
  const unsavedIds = new Set();
  let isOnline = false;
  let isFlushing = false;
  let retryTimer;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  // Losing one of these writes repeats a delivery at worst, and a delivery is idempotent.
  function saveEntries(entries) {
    return list.setItems(entries).catch(onStorageError);
  }

  function removeEntries(shouldRemove) {
    if (!list.getItems().some(shouldRemove)) return Promise.resolve();
    return saveEntries(list.getItems().filter(entry => !shouldRemove(entry)));
  }

  function getDeliverableEntry() {
    const entry = list.getItems().find(({ status }) => status === 'sending');
    return isOnline && entry && !unsavedIds.has(entry.id) ? entry : null;
  }

  async function flushEntries() {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    try {
      for (let entry = getDeliverableEntry(); entry; entry = getDeliverableEntry()) {
        const status = await deliverEntry(transport, entry);
        retryDelayMs = MIN_RETRY_DELAY_MS;
        const entries = list.getItems().map(item => (item === entry ? { ...item, status } : item));
        await saveEntries(dropOldestSentEntries(entries));
      }
    } catch {
      if (isOnline) retryTimer = setTimeout(flushEntries, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } finally {
      isFlushing = false;
    }
  }

  return {
    getEntries: list.getItems,
    subscribe: list.subscribe,
    removeEntries,

    /** Lists the message at once, and resolves when it is saved. Delivery starts after that. */
    async enqueueMessage(message) {
      const entries = [...list.getItems(), { ...message, status: 'sending' }];
      if (JSON.stringify(entries).length > MAX_JSON_LENGTH) {
        throw new AppError('OUTBOX_FULL');
      }
      unsavedIds.add(message.id);
      try {
        await list.setItems(entries);
      } catch (error) {
        onStorageError(error);
        await removeEntries(entry => entry.id === message.id);
        throw new AppError('MESSAGE_NOT_SAVED');
      } finally {
        unsavedIds.delete(message.id);
        flushEntries();
      }
    },

    /** Moves a failed entry to the end of the queue, where it will appear in the history. */
    async retryEntry(id) {
      const entry = list.getItems().find(item => item.id === id && item.status === 'failed');
      if (!entry) return;
      const otherEntries = list.getItems().filter(item => item !== entry);
      await saveEntries([...otherEntries, { ...entry, status: 'sending' }]);
      flushEntries();
    },

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      retryDelayMs = MIN_RETRY_DELAY_MS;
      flushEntries();
    },
  };
}
