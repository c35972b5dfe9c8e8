import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import {
  findOwnMessage,
  openChats,
  openConversation,
  renderChatScenario,
  sendMessage,
  typeMessage,
} from '@toran/dev/testing/chatActions';
import { setOnline } from '@toran/dev/testing/deviceState';
import { backend } from '@toran/dev/testing/renderApp';
import { pressButton } from '@toran/dev/testing/userActions';

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

// The query cache is written at most once a second.
function waitUntilSaved(text) {
  return waitFor(async () => expect(await readDeviceStorage()).toContain(text));
}

test('acceptance check 12: a message sent offline shows "Sending", then is delivered', async () => {
  const { listMessages } = await renderChatScenario();
  await openConversation();
  await setOnline(false);

  await sendMessage('On the plane');
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(await listMessages()).toEqual([]);

  await setOnline(true);
  await findOwnMessage('On the plane', 'Sent');
  expect(await listMessages()).toMatchObject([{ body: 'On the plane' }]);
});

test('a cold start offline shows the list, the messages at their time, the draft and a viewed profile', async () => {
  const sentAt = new Date('2026-03-21T14:35').getTime();
  const { app } = await renderChatScenario(({ peer }) => [
    { sender: peer, body: 'Namaste', sentAt },
  ]);
  await openConversation();
  await screen.findByLabelText('Rohan, 14:35: Namaste');
  typeMessage('Half a thought');
  await pressButton('Rohan');
  await waitUntilSaved('compatibilityReasons');
  await setOnline(false);

  await app.restart();

  expect(await screen.findByText('You’re offline. Showing what’s saved.')).toBeOnTheScreen();
  await openConversation();
  expect(await screen.findByLabelText('Rohan, 14:35: Namaste')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  await pressButton('Rohan');
  expect(await screen.findByText(/^Rohan, \d+$/)).toBeOnTheScreen();
});

test('queued messages survive a restart and are delivered in order from any screen', async () => {
  const { app, waitForStoredMessages } = await renderChatScenario();
  await openConversation();
  await setOnline(false);
  await sendMessage('First');
  await sendMessage('Second');
  await waitUntilSaved('Second');

  await app.restart();
  await setOnline(true);

  await waitForStoredMessages([{ body: 'First' }, { body: 'Second' }]);
});

test('a queued message is marked failed when the peer blocked the sender meanwhile', async () => {
  const { member, peer, listMessages } = await renderChatScenario();
  await openConversation();
  await setOnline(false);
  await sendMessage('Still there?');
  await backend.callOperation(peer, 'blockMember', { userId: member.userId });

  await setOnline(true);

  expect(await screen.findByText('This conversation has ended')).toBeOnTheScreen();
  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(await listMessages()).toEqual([]);
});

test('a message refused because the peer was suspended shows the reason', async () => {
  const { peer } = await renderChatScenario();
  await openConversation();
  await backend.updateMember(peer, { status: 'suspended' });

  await sendMessage('Hello');

  expect(
    await screen.findByText('This member can’t receive messages right now.')
  ).toBeOnTheScreen();
});

test('a failed message is delivered by "Try again" once the rules allow it', async () => {
  const { peer } = await renderChatScenario();
  await openConversation();
  await backend.updateMember(peer, { verification: 'none' });
  await sendMessage('Hello');
  await findOwnMessage('Hello', 'Not sent');
  await backend.updateMember(peer, { verification: 'verified' });

  await pressButton('Try again');

  expect(await findOwnMessage('Hello', 'Sent')).toBeOnTheScreen();
});

test("a block by the peer removes the device's copy of the conversation and the profile", async () => {
  const { member, peer } = await renderChatScenario(scenario => [
    { sender: scenario.peer, body: 'A private word' },
  ]);
  await openConversation();
  await screen.findByLabelText(/A private word$/);
  typeMessage('A private draft');
  await pressButton('Back');
  await openChats();
  await waitUntilSaved('memberSummary');

  await backend.callOperation(peer, 'blockMember', { userId: member.userId });

  await waitFor(async () =>
    expect(await readDeviceStorage()).not.toMatch(new RegExp(`A private|${peer.userId}`))
  );
});
