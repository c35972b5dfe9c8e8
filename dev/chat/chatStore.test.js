import { expect, test } from 'vitest';

import { loadChatStore } from '../../mobile/src/services/chat/chatStore.js';
import { createMemoryStorage } from './memoryStorage.js';

function loadStore(storage) {
  return loadChatStore({ storage, transport: {}, onStorageError: () => {} });
}

function createMessages(count, body = 'Hello') {
  return Array.from({ length: count }, (_, index) => ({
    id: `m${index + 1}`,
    body,
    sentAt: index,
  }));
}

async function cacheLongConversations(store, conversationCount) {
  const messages = createMessages(3000, 'த'.repeat(2000));
  for (let index = 0; index < conversationCount; index += 1) {
    await store.messageCache.writeMessages(`conversation${index}`, messages);
    await store.drafts.setDraft(`conversation${index}`, 'த'.repeat(50_000));
  }
}

test('keeps each value under 1 MB and the total under 2.5 MB with 3,000 long messages per conversation', async () => {
  const storage = createMemoryStorage();

  await cacheLongConversations(await loadStore(storage), 50);

  const byteCounts = [...storage.values.values()].map(value => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(byteCounts.reduce((total, count) => total + count)).toBeLessThan(2_500_000);
});

test('keeps the outbox intact while the cache evicts conversations', async () => {
  const storage = createMemoryStorage();
  const store = await loadStore(storage);
  await store.outbox.enqueueMessage({ id: 'queued', conversationId: 'conversation0', body: 'Hi' });

  await cacheLongConversations(store, 25);

  expect((await loadStore(storage)).outbox.getEntries()).toMatchObject([{ id: 'queued' }]);
});

test('caches the newest 30 messages, oldest first', async () => {
  const { messageCache } = await loadStore(createMemoryStorage());

  await messageCache.writeMessages('a_b', createMessages(100));

  const messages = await messageCache.readMessages('a_b');
  expect([messages.length, messages[0].id, messages[29].id]).toEqual([30, 'm71', 'm100']);
});

test('ignores cached messages of another version', async () => {
  const values = new Map([['chat.messages.a_b', '{"version":0,"messages":[{"text":"Hi"}]}']]);
  const { messageCache } = await loadStore(createMemoryStorage(values));

  expect(await messageCache.readMessages('a_b')).toBeNull();
});

test('restores the draft of each conversation after a restart', async () => {
  const storage = createMemoryStorage();
  const store = await loadStore(storage);
  await store.drafts.setDraft('a_b', 'First');
  await store.drafts.setDraft('a_c', 'Second');

  const { drafts } = await loadStore(storage);

  expect([drafts.getDraft('a_b'), drafts.getDraft('a_c')]).toEqual(['First', 'Second']);
});

test('removes the messages, draft and outbox entries of one conversation', async () => {
  const storage = createMemoryStorage();
  const store = await loadStore(storage);
  await store.messageCache.writeMessages('a_b', createMessages(1));
  await store.drafts.setDraft('a_b', 'Draft');
  await store.outbox.enqueueMessage({ id: 'queued', conversationId: 'a_b', body: 'Hi' });
  await store.drafts.setDraft('a_c', 'Kept');

  await store.removeConversation('a_b');

  expect(JSON.stringify([...storage.values])).not.toContain('a_b');
  expect(store.getConversationIds()).toEqual(['a_c']);
});
