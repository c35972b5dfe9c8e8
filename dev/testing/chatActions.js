import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, loadFixtures, renderApp } from './renderApp.js';
import { pressButton } from './userActions.js';

const LIST_SIZE = { width: 390, height: 844 };

export async function openChats() {
  fireEvent.press(await screen.findByRole('tab', { name: /Chats/ }));
}

/** Opens the conversation whose list row starts with `peerName`, and waits for its composer. */
export async function openConversation(peerName = 'Rohan') {
  await openChats();
  await pressButton(peerName);
  await screen.findByLabelText('Message');
}

/** Emits the scroll event of the native list, from which FlashList derives the visible rows. */
export function scrollMessagesTo(y, { contentHeight = LIST_SIZE.height } = {}) {
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { ...LIST_SIZE, height: contentHeight },
      layoutMeasurement: LIST_SIZE,
    },
  });
}

export function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function sendMessage(text) {
  typeMessage(text);
  await pressButton('Send');
}

/** Finds the user's own message by its text and its status: Sending, Sent, Read or Not sent. */
export function findOwnMessage(body, status) {
  return screen.findByLabelText(new RegExp(`^You, .*, ${status}: ${body}$`));
}

/**
 * Matches Anjali with Rohan, adds the messages that `createMessages(scenario)` returns and renders
 * Anjali's app. The scenario has the chat fixtures, bound to the conversation.
 */
export async function renderChatScenario(createMessages = () => []) {
  const fixtures = await loadFixtures('chat');
  const { member, peer, conversationId } = await fixtures.createConversation(backend);
  const listMessages = () => fixtures.listMessages(backend, conversationId);
  const scenario = {
    member,
    peer,
    conversationId,
    listMessages,
    createNumberedMessages: fixtures.createNumberedMessages,
    writeMessages: messages => fixtures.writeMessages(backend, conversationId, messages),
    waitForStoredMessages: expectedMessages =>
      waitFor(async () => expect(await listMessages()).toMatchObject(expectedMessages)),
  };
  await scenario.writeMessages(createMessages(scenario));
  return { ...scenario, app: await renderApp({ account: member }) };
}
