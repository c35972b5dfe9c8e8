import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  addMessages,
  createConversation,
  createNumberedMessages,
  runMessageTrigger,
  writeMessages,
} from '@toran/dev/fixtures/chat';
import { expect, test } from 'vitest';

const backend = useTestBackend();

function getConversation(conversationId) {
  return backend.getDocument(`conversations/${conversationId}`);
}

function listMessageNotifications({ userId }) {
  return backend.listDocuments('inboxItems', { recipientId: userId, type: 'messageReceived' });
}

test('copies the newest message to the conversation', async () => {
  const { member, peer, conversationId } = await createConversation(backend);

  await addMessages(backend, conversationId, [
    { sender: peer, body: 'Chai first?', sentAt: 2000 },
    { sender: member, body: 'Earlier', sentAt: 1000 },
  ]);

  expect(await getConversation(conversationId)).toMatchObject({
    lastMessageAt: 2000,
    lastMessage: { kind: 'text', senderId: peer.userId, preview: 'Chai first?' },
  });
});

test('copies the 10 newest messages to the conversation, oldest first', async () => {
  const { peer, conversationId } = await createConversation(backend);

  await addMessages(backend, conversationId, createNumberedMessages(peer, 12));

  const { recentMessages } = await getConversation(conversationId);
  expect([recentMessages.length, recentMessages[0].body]).toEqual([10, 'Message 3']);
});

test('copies no more than 2,000 characters of recent messages', async () => {
  const { peer, conversationId } = await createConversation(backend);

  await addMessages(
    backend,
    conversationId,
    createNumberedMessages(peer, 3, { body: 'a'.repeat(900) })
  );

  expect((await getConversation(conversationId)).recentMessages).toHaveLength(2);
});

test('shortens the preview without splitting an emoji', async () => {
  const { peer, conversationId } = await createConversation(backend);

  await addMessages(backend, conversationId, [{ sender: peer, body: `a\n${'🙏'.repeat(500)}` }]);

  expect((await getConversation(conversationId)).lastMessage.preview).toBe(`a ${'🙏'.repeat(118)}`);
});

test('counts unread messages for the recipient only', async () => {
  const { member, peer, conversationId } = await createConversation(backend);

  await addMessages(backend, conversationId, createNumberedMessages(peer, 3));

  expect(await getConversation(conversationId)).toMatchObject({
    unreadCounts: { [member.userId]: 3, [peer.userId]: 0 },
    unreadByIds: [member.userId],
  });
});

test('keeps the unread count when an event is delivered twice', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, createNumberedMessages(peer, 2));

  await runMessageTrigger(backend, conversationId);

  expect((await getConversation(conversationId)).unreadCounts[member.userId]).toBe(2);
});

test('keeps the unread count when two events run concurrently', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await writeMessages(backend, conversationId, createNumberedMessages(peer, 2));

  await Promise.all([
    runMessageTrigger(backend, conversationId),
    runMessageTrigger(backend, conversationId),
  ]);

  expect((await getConversation(conversationId)).unreadCounts[member.userId]).toBe(2);
});

test('counts nothing when the event arrives after the message was read', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  const messageIds = await writeMessages(backend, conversationId, createNumberedMessages(peer, 1));
  await backend.callOperation(member, 'markMessagesRead', { conversationId, messageIds });

  await runMessageTrigger(backend, conversationId);

  expect((await getConversation(conversationId)).unreadCounts[member.userId]).toBe(0);
});

test('stops counting at 100', async () => {
  const { member, peer, conversationId } = await createConversation(backend);

  await addMessages(backend, conversationId, createNumberedMessages(peer, 130));

  expect((await getConversation(conversationId)).unreadCounts[member.userId]).toBe(100);
});

test('lists a call as the last message without counting it as unread', async () => {
  const { member, peer, conversationId } = await createConversation(backend);

  await addMessages(backend, conversationId, [
    { sender: peer, kind: 'call', body: '', callKind: 'video', callState: 'missed' },
  ]);

  expect(await getConversation(conversationId)).toMatchObject({
    lastMessage: { kind: 'call', callKind: 'video', callState: 'missed' },
    unreadCounts: { [member.userId]: 0 },
  });
});

test('notifies the recipient with the conversation id and no message text', async () => {
  const { member, peer, conversationId } = await createConversation(backend);

  await addMessages(backend, conversationId, createNumberedMessages(peer, 2));

  const notifications = await listMessageNotifications(member);
  expect(notifications.map(item => item.params)).toEqual([{ conversationId }]);
});

test('does not notify again when an event is delivered twice', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, createNumberedMessages(peer, 1));
  const firstNotifications = await listMessageNotifications(member);
  backend.clock.advanceTime(1000);

  await runMessageTrigger(backend, conversationId);

  expect(await listMessageNotifications(member)).toEqual(firstNotifications);
});

test('restores no unread badge when the event arrives after a block', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await writeMessages(backend, conversationId, createNumberedMessages(peer, 1));
  await backend.callOperation(member, 'blockMember', { userId: peer.userId });

  await runMessageTrigger(backend, conversationId);

  expect((await getConversation(conversationId)).unreadByIds).toEqual([]);
});

test("notifies the recipient when the sender's read receipt commits before the event", async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, [{ id: 'question', sender: peer, body: 'Chai?' }]);
  await writeMessages(backend, conversationId, [{ sender: member, body: 'Yes please' }]);
  await backend.callOperation(member, 'markMessagesRead', {
    conversationId,
    messageIds: ['question'],
  });

  await runMessageTrigger(backend, conversationId);

  expect(await listMessageNotifications(peer)).toHaveLength(1);
});
