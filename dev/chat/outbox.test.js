import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { loadOutbox } from '../../mobile/src/services/chat/outbox.js';
import { createMemoryStorage } from './memoryStorage.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createError(code) {
  return Object.assign(new Error(code), { code });
}

async function startOutbox({ storage = createMemoryStorage(), isOnline = true } = {}) {
  const transport = { writeMessage: vi.fn(async () => {}), hasMessage: vi.fn(async () => false) };
  const outbox = await loadOutbox({ storage, transport, onStorageError: () => {} });
  outbox.setOnline(isOnline);
  return {
    outbox,
    storage,
    transport,
    async enqueue(id, body = 'Hello') {
      await outbox.enqueueMessage({ id, conversationId: 'a_b', body, replyToId: null });
      await vi.advanceTimersByTimeAsync(0);
    },
    getStatuses: () => outbox.getEntries().map(({ id, status }) => `${id}:${status}`),
    getWrittenIds: () => transport.writeMessage.mock.calls.map(([entry]) => entry.id),
  };
}

test('lists a message before storage or the network responds', async () => {
  const { outbox, getStatuses } = await startOutbox();

  outbox.enqueueMessage({ id: 'm1', body: 'Hello' });

  expect(getStatuses()).toEqual(['m1:sending']);
});

test('saves a message before it sends it', async () => {
  const { storage, transport, enqueue } = await startOutbox();
  let savedJson;
  transport.writeMessage.mockImplementation(async () => {
    savedJson = storage.values.get('chat.outbox');
  });

  await enqueue('m1');

  expect(JSON.parse(savedJson)).toMatchObject([{ id: 'm1', status: 'sending' }]);
});

test('sends nothing while offline', async () => {
  const { enqueue, getWrittenIds } = await startOutbox({ isOnline: false });

  await enqueue('m1');

  expect(getWrittenIds()).toEqual([]);
});

test('sends the saved messages in order after a restart', async () => {
  const { storage, enqueue } = await startOutbox({ isOnline: false });
  await enqueue('m1');
  await enqueue('m2');

  const { getWrittenIds } = await startOutbox({ storage });
  await vi.advanceTimersByTimeAsync(0);

  expect(getWrittenIds()).toEqual(['m1', 'm2']);
});

test('doubles the retry delay after each network error', async () => {
  const { transport, enqueue, getWrittenIds } = await startOutbox();
  transport.writeMessage.mockRejectedValue(createError('unavailable'));
  await enqueue('m1');

  await vi.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(getWrittenIds()).toHaveLength(4);
});

test('marks a denied message as sent when it already exists', async () => {
  const { transport, enqueue, getStatuses } = await startOutbox();
  transport.writeMessage.mockRejectedValue(createError('permission-denied'));
  transport.hasMessage.mockResolvedValue(true);

  await enqueue('m1');

  expect(getStatuses()).toEqual(['m1:sent']);
});

test('keeps a denied message queued when the existence check has a network error', async () => {
  const { transport, enqueue, getStatuses } = await startOutbox();
  transport.writeMessage.mockRejectedValue(createError('permission-denied'));
  transport.hasMessage.mockRejectedValue(createError('unavailable'));

  await enqueue('m1');

  expect(getStatuses()).toEqual(['m1:sending']);
});

test('fails a denied message and stops retrying', async () => {
  const { transport, enqueue, getStatuses, getWrittenIds } = await startOutbox();
  transport.writeMessage.mockRejectedValue(createError('permission-denied'));
  transport.hasMessage.mockRejectedValue(createError('permission-denied'));
  await enqueue('m1');

  await vi.advanceTimersByTimeAsync(600_000);

  expect([getStatuses(), getWrittenIds()]).toEqual([['m1:failed'], ['m1']]);
});

test('sends a retried message after the ones that overtook it', async () => {
  const { outbox, transport, enqueue, getStatuses } = await startOutbox();
  transport.writeMessage.mockRejectedValueOnce(createError('permission-denied'));
  await enqueue('m1');
  await enqueue('m2');

  await outbox.retryEntry('m1');
  await vi.advanceTimersByTimeAsync(0);

  expect(getStatuses()).toEqual(['m2:sent', 'm1:sent']);
});

test('refuses a message that cannot be saved, and does not send it', async () => {
  const { storage, enqueue, getStatuses, getWrittenIds } = await startOutbox();
  storage.isFull = true;

  await expect(enqueue('m1')).rejects.toMatchObject({ code: 'MESSAGE_NOT_SAVED' });

  expect([getStatuses(), getWrittenIds()]).toEqual([[], []]);
});

test('refuses a message before the saved outbox reaches 1 MB', async () => {
  const { storage, enqueue } = await startOutbox({ isOnline: false });
  async function enqueueLongMessages() {
    for (let index = 0; index < 200; index += 1) await enqueue(`m${index}`, 'த'.repeat(2000));
  }

  await expect(enqueueLongMessages()).rejects.toMatchObject({ code: 'OUTBOX_FULL' });

  expect(Buffer.byteLength(storage.values.get('chat.outbox'))).toBeLessThan(1_000_000);
});

test('starts empty when the saved outbox is corrupt', async () => {
  const storage = createMemoryStorage(new Map([['chat.outbox', '[{"id":']]));

  expect((await startOutbox({ storage })).getStatuses()).toEqual([]);
});
