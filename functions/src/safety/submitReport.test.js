import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { addMessages, createConversation, createNumberedMessages } from '@toran/dev/fixtures/chat';
import { DAY_MS } from '@toran/domain/time';
import { expect, test } from 'vitest';

import { createRandomId } from '../core/randomId.js';

const backend = useTestBackend();

function submitReport(reporter, target, overrides) {
  return backend.callOperation(reporter, 'submitReport', {
    requestId: createRandomId(),
    userId: target.userId,
    source: 'chat',
    reason: 'asking_for_money',
    note: '',
    shouldBlock: false,
    ...overrides,
  });
}

function listReports({ userId }) {
  return backend.listDocuments('reports', { reporterId: userId });
}

test('a chat report attaches the 20 newest messages, oldest first', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, createNumberedMessages(peer, 25));

  await submitReport(member, peer);

  const [{ messages }] = await listReports(member);
  expect([messages.length, messages[0].body, messages[19].body]).toEqual([
    20,
    'Message 6',
    'Message 25',
  ]);
});

test('a profile report has the reason and the trimmed note, and no messages', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, createNumberedMessages(peer, 1));

  await submitReport(member, peer, { source: 'profile', note: '  Asked for £500 ' });

  expect(await listReports(member)).toMatchObject([
    { targetUserId: peer.userId, reason: 'asking_for_money', note: 'Asked for £500', messages: [] },
  ]);
});

test('attaches the messages although the reported member has blocked the reporter', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await addMessages(backend, conversationId, [{ sender: peer, body: 'Send money' }]);
  await backend.callOperation(peer, 'blockMember', { userId: member.userId });

  await submitReport(member, peer);

  expect(await listReports(member)).toMatchObject([{ messages: [{ body: 'Send money' }] }]);
});

test.each([
  [true, 'ended'],
  [false, 'active'],
])('with shouldBlock=%s the conversation is %s', async (shouldBlock, expectedStatus) => {
  const { member, peer, conversationId } = await createConversation(backend);

  await submitReport(member, peer, { shouldBlock });

  expect((await backend.getDocument(`conversations/${conversationId}`)).status).toBe(
    expectedStatus
  );
});

test('a retry creates no second report', async () => {
  const { member, peer } = await createConversation(backend);

  await submitReport(member, peer, { requestId: 'same' });
  await submitReport(member, peer, { requestId: 'same' });

  expect(await listReports(member)).toHaveLength(1);
});

test('allows 20 reports in a rolling 24 hours', async () => {
  const { member, peer } = await createConversation(backend);
  for (let count = 0; count < 20; count += 1) await submitReport(member, peer);

  await expect(submitReport(member, peer)).rejects.toMatchObject({ code: 'REPORT_LIMIT_REACHED' });
  backend.clock.advanceTime(DAY_MS);
  await expect(submitReport(member, peer)).resolves.toEqual({});
});

test('refuses a note of 1,001 characters', async () => {
  const { member, peer } = await createConversation(backend);

  await expect(submitReport(member, peer, { note: 'a'.repeat(1001) })).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });
});

test('refuses an unknown member', async () => {
  await expect(
    submitReport(await backend.createMember(), { userId: 'unknown' })
  ).rejects.toMatchObject({ code: 'REPORT_TARGET_NOT_FOUND' });
});

test("the reported member's export does not mention the report", async () => {
  const [member, other] = await Promise.all([backend.createMember(), backend.createMember()]);
  await submitReport(member, other, { source: 'profile', shouldBlock: true });

  const exportedData = await backend.lifecycle.exportAccountData(backend.context, other);

  expect(JSON.stringify(exportedData)).not.toContain(member.userId);
});
