import { MINUTE_MS } from '@toran/domain/time';

import { addMessages } from '../../dev/fixtures/chat.js';
import {
  addFestivalHistory,
  addHikingHistory,
  addSevaHistory,
} from '../../dev/fixtures/chatHistories.js';
import { castVotes, createOpenProposal } from '../../dev/fixtures/family.js';
import {
  createChatMembers,
  createPeer,
  openChats,
  openConversation,
} from '../support/chatDriver.js';
import { captureScreen, expect, getTranslator, MAIN_VARIANTS, test } from '../support/index.js';

const WITH_DARK_MODE = { withDarkMode: true };

async function createInbox(backend) {
  const { member, peer } = await createChatMembers(backend);
  await addFestivalHistory(backend, member, await createPeer(backend, 'Mehul', 'man-03'));
  await addSevaHistory(backend, member, await createPeer(backend, 'Harpreet', 'man-02'));
  await backend.matchMembers(member, await createPeer(backend, 'Kasun', 'man-05'));
  const proposal = await createOpenProposal(backend, {
    voterCount: 3,
    seeker: member,
    candidate: peer,
  });
  await castVotes(backend, proposal, ['approve', 'approve', 'decline']);
  await addHikingHistory(backend, member, peer);
  return member;
}

for (const variant of MAIN_VARIANTS) {
  test(`conversation list, conversation and message menu (${variant.name})`, async ({
    backend,
    openApp,
  }) => {
    const t = getTranslator(variant);
    const page = await openApp({ account: await createInbox(backend), variant });
    await openChats(page, t);
    await expect(page.getByRole('button', { name: /Kasun/ })).toBeVisible();
    await captureScreen(page, 'chat-list');

    await page.getByRole('button', { name: /Rohan.*Belgrave/ }).click();
    const message = page.getByRole('button', { name: /Chai first/ });
    await expect(message).toBeVisible();
    await captureScreen(page, 'chat-conversation');

    await message.click({ delay: 500 });
    await captureScreen(page, 'chat-message-menu');
  });
}

test('empty list and first message', async ({ backend, openApp }) => {
  const { member, peer } = await createChatMembers(backend);
  const page = await openApp({ account: member });
  await openChats(page);
  await expect(page.getByText('Your conversations start here')).toBeVisible();
  await captureScreen(page, 'chat-list-empty', WITH_DARK_MODE);

  await backend.matchMembers(member, peer);
  await page.getByRole('button', { name: /Rohan.*New match/ }).click();
  await expect(page.getByText('Start with something you have in common')).toBeVisible();
  await captureScreen(page, 'chat-first-message', WITH_DARK_MODE);
});

test('replying, sending offline and a failed message', async ({ backend, openApp }) => {
  const { member, peer } = await createChatMembers(backend);
  await addHikingHistory(backend, member, peer);
  const page = await openApp({ account: member });
  await openConversation(page);
  const composer = page.getByRole('textbox', { name: 'Message' });

  await page.getByRole('button', { name: /^Rohan, .*Belgrave Road/ }).click();
  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  await composer.fill('Saturday works for me');
  await captureScreen(page, 'chat-replying', WITH_DARK_MODE);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Cancel reply' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Sending', { exact: true })).toBeVisible();
  await captureScreen(page, 'chat-offline-sending', WITH_DARK_MODE);

  await backend.updateMember(peer, { status: 'suspended' });
  await page.context().setOffline(false);
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await captureScreen(page, 'chat-failed', WITH_DARK_MODE);
});

test('long history and long text', async ({ backend, openApp }) => {
  const { member, peer } = await createChatMembers(backend);
  const conversationId = await addHikingHistory(backend, member, peer);
  const sentAt = backend.clock.getTime() - MINUTE_MS;
  await addMessages(backend, conversationId, [
    {
      sender: peer,
      kind: 'call',
      body: '',
      callKind: 'video',
      callState: 'ended',
      durationSeconds: 252,
      sentAt,
    },
    { sender: peer, body: 'வணக்கம்! சனிக்கிழமை காலையில் கோவிலுக்குப் போகலாமா? '.repeat(12) },
    { sender: member, body: `https://example.test/${'directions'.repeat(12)}` },
  ]);
  const page = await openApp({ account: member });
  await openConversation(page);

  await page.getByRole('textbox', { name: 'Message' }).fill('A very long story. '.repeat(107));
  await expect(page.getByText('Your message is 32 characters too long.')).toBeVisible();
  await captureScreen(page, 'chat-too-long');

  await page.getByRole('textbox', { name: 'Message' }).clear();
  await page.getByTestId('message-list').hover();
  await page.mouse.wheel(0, -2000);
  await expect(page.getByRole('button', { name: /Go to the latest message/ })).toBeVisible();
  await captureScreen(page, 'chat-scrolled-back');
});

test('offline, deleted peer and ended conversation', async ({ backend, openApp }) => {
  const { member, peer } = await createChatMembers(backend);
  await addHikingHistory(backend, member, peer);
  const page = await openApp({ account: member });
  await openChats(page);
  const row = page.getByRole('button', { name: /Rohan.*Belgrave/ });
  await expect(row).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'chat-list-offline');
  await row.click();
  await captureScreen(page, 'chat-offline');

  await backend.updateMember(peer, { status: 'deleted' });
  await page.context().setOffline(false);
  await expect(page.getByText(/deleted their account/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Chai first/ })).toBeVisible();
  await captureScreen(page, 'chat-deleted-user');

  await backend.callOperation(member, 'unmatchMember', { userId: peer.userId });
  await expect(page.getByText('This conversation has ended')).toBeVisible();
  await captureScreen(page, 'chat-ended', WITH_DARK_MODE);
});

test('loading', async ({ backend, openApp }) => {
  const { member, peer } = await createChatMembers(backend);
  // A conversation with messages opens with the recent ones instead of a skeleton.
  await backend.matchMembers(member, peer);
  const page = await openApp({ account: member });
  await openChats(page);
  const row = page.getByRole('button', { name: /Rohan.*New match/ });
  await expect(row).toBeVisible();
  await page.route(/Firestore\/Listen/, () => {});
  await row.click();
  await captureScreen(page, 'chat-loading');
});

test('unavailable peer and unverified sender', async ({ backend, openApp }) => {
  const { member, peer } = await createChatMembers(backend);
  await addHikingHistory(backend, member, peer);
  await backend.updateMember(peer, { verification: 'none' });
  const page = await openApp({ account: member });
  await openConversation(page);
  await expect(page.getByText('This member can’t receive messages right now.')).toBeVisible();
  await captureScreen(page, 'chat-peer-unavailable');

  await backend.updateMember(member, { verification: 'none' });
  await expect(page.getByText('You need to be verified to send messages.')).toBeVisible();
  await captureScreen(page, 'chat-unverified');
});
