import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  findOwnMessage,
  openChats,
  openConversation,
  renderChatScenario,
  scrollMessagesTo,
  sendMessage,
  typeMessage,
} from '@toran/dev/testing/chatActions';
import { setAppState } from '@toran/dev/testing/deviceState';
import { backend, renderApp } from '@toran/dev/testing/renderApp';
import { pressButton } from '@toran/dev/testing/userActions';

import * as messageBubble from './MessageBubble';

afterEach(() => jest.restoreAllMocks());

test('acceptance check 5: A sees the read tick, the quoted reply and the reaction from B', async () => {
  const { member, peer, waitForStoredMessages } = await renderChatScenario();
  await openConversation();
  await sendMessage('Chai on Saturday?');
  await findOwnMessage('Chai on Saturday\\?', 'Sent');

  await renderApp({ account: peer });
  await openConversation('Anjali');
  const receivedLabel = /^Anjali, .*: Chai on Saturday\?$/;
  await screen.findByLabelText(receivedLabel);
  scrollMessagesTo(0);
  fireEvent(screen.getByLabelText(receivedLabel), 'longPress');
  fireEvent.press(screen.getByLabelText('React with ❤️'));
  fireEvent(screen.getByLabelText(receivedLabel), 'longPress');
  await pressButton('Reply');
  await sendMessage('Yes please');
  await waitForStoredMessages([
    { readAt: expect.any(Number), reactions: { [peer.userId]: '❤️' } },
    { body: 'Yes please' },
  ]);

  await renderApp({ account: member });
  await openConversation();
  expect(await findOwnMessage('Chai on Saturday\\?', 'Read')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quoted message. You: Chai on Saturday?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reactions: ❤️')).toBeOnTheScreen();
});

test("acceptance check 10: a block removes B from A's chats and Discover, and B cannot call A", async () => {
  const { member, peer, conversationId } = await renderChatScenario();
  await openConversation();

  await pressButton('More options');
  await pressButton('Block');
  await screen.findByText('Block Rohan?');
  await pressButton('Block');

  expect(await screen.findByText('Your conversations start here')).toBeOnTheScreen();
  await expect(
    backend.callOperation(peer, 'startCall', { callId: peer.userId, conversationId, kind: 'voice' })
  ).rejects.toMatchObject({ code: 'CALL_NOT_ALLOWED' });
  await expect(
    backend.callOperation(member, 'getProfile', { userId: peer.userId })
  ).rejects.toMatchObject({ code: 'MEMBER_UNAVAILABLE' });
});

test('acceptance check 10: a member blocked from their profile leaves Discover', async () => {
  // A cell in Tasmania, where no other test has members.
  const location = { city: 'Hobart', cityId: '2163355', geoHash: 'r22u0' };
  const account = await backend.createMember(location);
  const firstName = `Rohan${account.userId.slice(0, 6)}`;
  await backend.createMember({ ...location, firstName });
  await renderApp({ account });
  await pressButton(new RegExp(firstName));
  await screen.findByRole('button', { name: 'Send interest' });

  await pressButton('More options');
  await pressButton('Block');
  await screen.findByText(`Block ${firstName}?`);
  await pressButton('Block');

  await screen.findByText(`You blocked ${firstName}`);
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: new RegExp(`${firstName},`) })).toBeNull()
  );
});

test('a message that arrives in the background is read only on return to the foreground', async () => {
  const { app, peer, writeMessages, listMessages, waitForStoredMessages } =
    await renderChatScenario();
  await openConversation();
  await setAppState('background');

  await writeMessages([{ sender: peer, body: 'Are you there?' }]);
  await screen.findByLabelText(/^Rohan, .*: Are you there\?$/);
  scrollMessagesTo(0);
  await waitFor(() => expect(app.services.pushService.presentedNotifications).toHaveLength(1));
  expect(await listMessages()).toMatchObject([{ readAt: null }]);

  await setAppState('active');
  await waitForStoredMessages([{ readAt: expect.any(Number) }]);
});

test('a message outside the open conversation raises a notification and the unread counts', async () => {
  const { app, peer, conversationId, writeMessages } = await renderChatScenario();
  await openChats();
  await screen.findByText('New match. Say hello!');

  await writeMessages([{ sender: peer, body: 'Namaste' }]);

  expect(await screen.findByLabelText('1 unread message')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: /Chats.*1/ })).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.services.pushService.presentedNotifications).toMatchObject([
      { item: { type: 'messageReceived', params: { conversationId } } },
    ])
  );
});

test('an over-long message is refused with its excess and stays in the composer', async () => {
  await renderChatScenario();
  await openConversation();

  typeMessage('a'.repeat(2005));

  expect(screen.getByText('Your message is 5 characters too long.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2005));
});

test('the conversation with a deleted account is read-only and from "Deleted user"', async () => {
  const { peer } = await renderChatScenario(scenario => [{ sender: scenario.peer, body: 'Bye' }]);
  await openConversation();

  await backend.updateMember(peer, { status: 'deleted' });

  expect(await screen.findByLabelText(/^Deleted user, .*: Bye$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a report from a chat reaches the moderators with the messages, and blocks on request', async () => {
  const { member } = await renderChatScenario(({ peer }) => [{ sender: peer, body: 'Send money' }]);
  await openConversation();
  await pressButton('More options');
  await pressButton('Report');

  fireEvent.press(await screen.findByRole('radio', { name: 'Asking for money' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Block them too' }));
  await pressButton('Send report');
  await pressButton('Done');

  expect(await screen.findByText('Your conversations start here')).toBeOnTheScreen();
  expect(await backend.listDocuments('reports', { reporterId: member.userId })).toMatchObject([
    { reason: 'asking_for_money', messages: [{ body: 'Send money' }] },
  ]);
});

test('the history fills the screen in the frame in which it replaces the recent messages', async () => {
  await renderChatScenario(({ member, createNumberedMessages }) =>
    createNumberedMessages(member, 25, { readAt: 1 })
  );
  await openChats();
  await screen.findByText(/Message 25/);
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation(() => 0);

  await pressButton('Rohan');

  await findOwnMessage('Message 25', 'Read');
  expect(screen.getByLabelText(/Read: Message 16$/)).toBeOnTheScreen();
});

describe('render counts', () => {
  /** Opens 25 messages, and returns a function that lists the bodies rendered since. */
  async function openHistory() {
    const renderSpy = jest.spyOn(messageBubble, 'BubbleText');
    const scenario = await renderChatScenario(({ member, createNumberedMessages }) =>
      createNumberedMessages(member, 25, { readAt: 1 })
    );
    await openConversation();
    // Only the live history has read ticks; the copy shown before it has none.
    await findOwnMessage('Message 25', 'Read');
    const mountedBodies = renderSpy.mock.calls.map(([{ message }]) => message.body);
    renderSpy.mockClear();
    const listRerenderedBodies = () =>
      renderSpy.mock.calls
        .map(([{ message }]) => message.body)
        .filter(body => mountedBodies.includes(body));
    return { ...scenario, listRerenderedBodies };
  }

  test('typing renders no message row again', async () => {
    const { listRerenderedBodies } = await openHistory();

    ['H', 'He', 'Hel', 'Hell', 'Hello'].forEach(typeMessage);

    expect(listRerenderedBodies()).toEqual([]);
  });

  test('scrolling renders no mounted message row again', async () => {
    const { listRerenderedBodies } = await openHistory();

    [700, 600, 500, 400].forEach(y => scrollMessagesTo(y, { contentHeight: 1560 }));

    expect(await screen.findByLabelText('Go to the latest message')).toBeOnTheScreen();
    expect(listRerenderedBodies()).toEqual([]);
  });

  test('a reaction renders only its own row again', async () => {
    const { peer, conversationId, listMessages, listRerenderedBodies } = await openHistory();
    const messageId = (await listMessages()).at(-1).id;

    await backend.callOperation(peer, 'setMessageReaction', {
      conversationId,
      messageId,
      emoji: '🙏',
    });

    await screen.findByLabelText('Reactions: 🙏');
    expect(listRerenderedBodies()).toEqual(['Message 25']);
  });
});
