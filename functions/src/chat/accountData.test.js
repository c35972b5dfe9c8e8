import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  addMessages,
  createConversation,
  createNumberedMessages,
  listMessages,
} from '@toran/dev/fixtures/chat';
import { afterEach, expect, test, vi } from 'vitest';

import { deleteConversations } from './deleteConversations.js';
import { exportMessages } from './exportMessages.js';

const backend = useTestBackend();

afterEach(() => vi.restoreAllMocks());

function deleteChatData({ userId }) {
  return deleteConversations(backend.context, { userId });
}

async function getRemainingData(conversationId) {
  const messagesRef = backend.db.collection(`conversations/${conversationId}/messages`);
  return {
    conversation: await backend.getDocument(`conversations/${conversationId}`),
    match: await backend.getDocument(`matches/${conversationId}`),
    messageCount: (await messagesRef.count().get()).data().count,
  };
}

test("exports the user's messages and reactions, and none of the peer's text", async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, [
    { id: 'own', sender: member, body: 'Namaste', sentAt: 1000 },
    { id: 'received', sender: peer, body: 'Private', reactions: { [member.userId]: '🙏' } },
  ]);

  expect(await exportMessages(backend.context, member)).toEqual({
    conversations: [
      {
        conversationId,
        sentMessages: [{ id: 'own', body: 'Namaste', replyToId: null, sentAt: 1000, readAt: null }],
        reactions: [{ messageId: 'received', emoji: '🙏' }],
      },
    ],
  });
});

test('makes the conversation read-only for the peer as soon as deletion starts', async () => {
  const { member, peer, conversationId } = await createConversation(backend);

  await backend.updateMember(member, { status: 'deleted' });

  expect(await getRemainingData(conversationId)).toMatchObject({
    conversation: { status: 'readOnly', visibleToIds: [peer.userId] },
    match: { endedAt: expect.any(Number) },
  });
});

test('keeps the conversation active when a member pauses', async () => {
  const { member, conversationId } = await createConversation(backend);

  await backend.updateMember(member, { isPaused: true });

  expect((await getRemainingData(conversationId)).conversation.status).toBe('active');
});

test('keeps the messages for the peer after deletion', async () => {
  const { member, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, [{ sender: member, body: 'Goodbye' }]);

  await deleteChatData(member);

  expect(await listMessages(backend, conversationId)).toMatchObject([{ body: 'Goodbye' }]);
});

test('deletes an ended conversation with the first account, since nobody can read it', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, createNumberedMessages(member, 2));
  await backend.callOperation(peer, 'unmatchMember', { userId: member.userId });

  await deleteChatData(member);

  expect(await getRemainingData(conversationId)).toEqual({
    conversation: null,
    match: null,
    messageCount: 0,
  });
});

test('finishes deleting 5,000 messages after an interruption, once both accounts are deleted', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, createNumberedMessages(member, 5000));
  await deleteChatData(member);
  const createBatch = backend.db.batch.bind(backend.db);
  let batchCount = 0;
  vi.spyOn(backend.db, 'batch').mockImplementation(() => {
    batchCount += 1;
    if (batchCount === 8) throw new Error('instance terminated');
    return createBatch();
  });
  await expect(deleteChatData(peer)).rejects.toThrow('instance terminated');

  await deleteChatData(peer);

  expect(await getRemainingData(conversationId)).toEqual({
    conversation: null,
    match: null,
    messageCount: 0,
  });
});
