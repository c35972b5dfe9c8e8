// These behaviours depend on real layout and scrolling, which the app-layer tests do not have.
import { addMessages, createNumberedMessages, listMessages } from '../../dev/fixtures/chat.js';
import { createChatMembers, openConversation } from '../support/chatDriver.js';
import { expect, test } from '../support/index.js';

async function openHistory({ backend, openApp }, createMessages) {
  const { member, peer } = await createChatMembers(backend);
  const conversationId = await backend.matchMembers(member, peer);
  await addMessages(backend, conversationId, createMessages({ member, peer }));
  const page = await openApp({ account: member });
  await openConversation(page);
  return {
    page,
    peer,
    conversationId,
    getBubble: body => page.getByTestId('message-list').getByText(body, { exact: true }).last(),
    async listReadBodies() {
      const messages = await listMessages(backend, conversationId);
      return messages.filter(message => message.readAt).map(message => message.body);
    },
  };
}

async function scrollList(page, deltaY) {
  await page.getByTestId('message-list').hover();
  await page.mouse.wheel(0, deltaY);
}

test('marks every message of a short conversation as read', async ({ backend, openApp }) => {
  const { listReadBodies } = await openHistory({ backend, openApp }, ({ peer }) =>
    createNumberedMessages(peer, 10)
  );

  await expect.poll(listReadBodies).toHaveLength(10);
});

test('marks only the messages on screen as read', async ({ backend, openApp }) => {
  const { listReadBodies } = await openHistory({ backend, openApp }, ({ peer }) =>
    createNumberedMessages(peer, 30)
  );

  await expect.poll(listReadBodies).toContain('Message 30');
  expect(await listReadBodies()).not.toContain('Message 10');
});

test('loads an earlier page without moving the visible messages', async ({ backend, openApp }) => {
  const { page, getBubble } = await openHistory({ backend, openApp }, ({ peer }) =>
    createNumberedMessages(peer, 200)
  );
  // The newest 10 messages are shown before the history has loaded.
  await expect(getBubble('Message 190')).toBeInViewport();
  await page.context().setOffline(true);
  await scrollList(page, -5000);
  await expect(getBubble('Message 171')).toBeInViewport({ ratio: 1 });
  const getOffset = async () =>
    (await getBubble('Message 172').boundingBox()).y -
    (await page.getByTestId('message-list').boundingBox()).y;
  const offsetBeforeLoad = await getOffset();

  await page.context().setOffline(false);

  await expect(getBubble('Message 170')).toBeAttached();
  await expect.poll(getOffset).toBeCloseTo(offsetBeforeLoad, -1.2);
});

const QUOTE_CASES = [
  { description: 'at the top of the loaded page', laterMessageCount: 29 },
  { description: 'one page back', laterMessageCount: 60 },
  { description: 'two pages back', laterMessageCount: 160 },
];

for (const { description, laterMessageCount } of QUOTE_CASES) {
  test(`a quote scrolls to its original ${description}`, async ({ backend, openApp }) => {
    const { page, getBubble } = await openHistory({ backend, openApp }, ({ member, peer }) => [
      ...createNumberedMessages(peer, 20, { body: 'Filler' }),
      { id: 'original', sender: member, body: 'The original' },
      ...createNumberedMessages(peer, laterMessageCount - 1),
      { sender: peer, body: 'The reply', replyToId: 'original' },
    ]);
    // The newest 10 messages are shown before the history has loaded.
    await expect(getBubble(`Message ${laterMessageCount - 10}`)).toBeInViewport();

    await page.getByRole('button', { name: 'Quoted message. You: The original' }).click();

    await expect(getBubble('Filler')).toBeAttached();
    await expect(page.getByRole('button', { name: /^You, .*: The original$/ })).toBeInViewport();
    await page.getByRole('button', { name: /Go to the latest message/ }).click();
    await expect(getBubble('The reply')).toBeInViewport();
  });
}

test('follows a new message at the bottom of the list', async ({ backend, openApp }) => {
  const { peer, conversationId, getBubble } = await openHistory({ backend, openApp }, scenario =>
    createNumberedMessages(scenario.peer, 30)
  );
  await expect(getBubble('Message 20')).toBeInViewport();

  await addMessages(backend, conversationId, [{ sender: peer, body: 'Just in' }]);

  await expect(getBubble('Just in')).toBeInViewport({ ratio: 1 });
});

test('a swipe starts a reply', async ({ backend, openApp }) => {
  const { page, getBubble } = await openHistory({ backend, openApp }, ({ peer }) => [
    { sender: peer, body: 'Swipe this message to reply' },
  ]);
  await getBubble('Swipe this message to reply').hover();
  const { x, y, width } = await getBubble('Swipe this message to reply').boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 120, y + 10, { steps: 4 });
  await page.mouse.up();

  await expect(page.getByText('Replying to Rohan')).toBeVisible();
});
