import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  addMessages,
  createConversation,
  createNumberedMessages,
  listMessages,
} from '@toran/dev/fixtures/chat';
import { describe, expect, test } from 'vitest';

const backend = useTestBackend();

async function createThreeMessages() {
  const conversation = await createConversation(backend);
  const messages = createNumberedMessages(conversation.peer, 3);
  const messageIds = await addMessages(backend, conversation.conversationId, messages);
  return { ...conversation, messageIds };
}

describe('markMessagesRead', () => {
  function markRead(account, conversationId, messageIds) {
    return backend.callOperation(account, 'markMessagesRead', { conversationId, messageIds });
  }

  async function getReadFlags(conversationId) {
    return (await listMessages(backend, conversationId)).map(message => message.readAt !== null);
  }

  async function getUnreadCount(conversationId, { userId }) {
    return (await backend.getDocument(`conversations/${conversationId}`)).unreadCounts[userId];
  }

  test('sets readAt on the given messages only', async () => {
    const { member, conversationId, messageIds } = await createThreeMessages();

    await markRead(member, conversationId, [messageIds[1]]);

    expect(await getReadFlags(conversationId)).toEqual([false, true, false]);
  });

  test('leaves unread only the messages after the newest one read', async () => {
    const { member, conversationId, messageIds } = await createThreeMessages();

    await markRead(member, conversationId, [messageIds[1]]);

    expect(await getUnreadCount(conversationId, member)).toBe(1);
  });

  test('does not raise the unread count when an older message is read later', async () => {
    const { member, conversationId, messageIds } = await createThreeMessages();
    await markRead(member, conversationId, [messageIds[2]]);

    await markRead(member, conversationId, [messageIds[0]]);

    expect(await getUnreadCount(conversationId, member)).toBe(0);
  });

  test('keeps the first readAt on a retry', async () => {
    const { member, conversationId, messageIds } = await createThreeMessages();
    await markRead(member, conversationId, messageIds);
    const messages = await listMessages(backend, conversationId);
    backend.clock.advanceTime(60_000);

    await markRead(member, conversationId, messageIds);

    expect(await listMessages(backend, conversationId)).toEqual(messages);
  });

  test("ignores the caller's own messages and unknown ids", async () => {
    const { peer, conversationId, messageIds } = await createThreeMessages();

    await markRead(peer, conversationId, [...messageIds, 'unknown']);

    expect(await getReadFlags(conversationId)).toEqual([false, false, false]);
  });

  test('refuses a non-participant', async () => {
    const { conversationId, messageIds } = await createThreeMessages();

    await expect(
      markRead(await backend.createMember(), conversationId, messageIds)
    ).rejects.toMatchObject({ code: 'CONVERSATION_UNAVAILABLE' });
  });
});

describe('setMessageReaction', () => {
  function setReaction(account, { conversationId, messageIds: [messageId] }, emoji) {
    return backend.callOperation(account, 'setMessageReaction', {
      conversationId,
      messageId,
      emoji,
    });
  }

  async function getReactions({ conversationId }) {
    return (await listMessages(backend, conversationId))[0].reactions;
  }

  test('keeps the latest reaction of each participant', async () => {
    const fixture = await createThreeMessages();

    await setReaction(fixture.member, fixture, '😂');
    await setReaction(fixture.peer, fixture, '🙏');
    await setReaction(fixture.member, fixture, '❤️');

    expect(await getReactions(fixture)).toEqual({
      [fixture.member.userId]: '❤️',
      [fixture.peer.userId]: '🙏',
    });
  });

  test('removes the reaction when emoji is null', async () => {
    const fixture = await createThreeMessages();
    await setReaction(fixture.member, fixture, '😂');

    await setReaction(fixture.member, fixture, null);

    expect(await getReactions(fixture)).toEqual({});
  });

  test('refuses an emoji outside the six', async () => {
    const fixture = await createThreeMessages();

    await expect(setReaction(fixture.member, fixture, '💩')).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  test('refuses an unknown message', async () => {
    const { member, conversationId } = await createConversation(backend);

    await expect(
      setReaction(member, { conversationId, messageIds: ['unknown'] }, '😂')
    ).rejects.toMatchObject({ code: 'MESSAGE_NOT_FOUND' });
  });

  test.each(['blockMember', 'unmatchMember'])('refuses alike after %s', async operationName => {
    const fixture = await createThreeMessages();
    await backend.callOperation(fixture.peer, operationName, { userId: fixture.member.userId });

    await expect(setReaction(fixture.member, fixture, '😂')).rejects.toMatchObject({
      code: 'CONVERSATION_UNAVAILABLE',
    });
  });
});
