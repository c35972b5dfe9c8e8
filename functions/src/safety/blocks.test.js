import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { addMessages, createConversation } from '@toran/dev/fixtures/chat';
import { afterEach, expect, test, vi } from 'vitest';

import { loadExclusions } from '../core/exclusions.js';
import { deleteBlocksAndExclusions, exportBlocks } from './accountData.js';

const backend = useTestBackend();

afterEach(() => vi.restoreAllMocks());

function callOnMember(account, operationName, { userId }) {
  return backend.callOperation(account, operationName, { userId });
}

async function listBlockedNames(account, input) {
  const { items } = await backend.callOperation(account, 'listBlockedMembers', input);
  return items.map(item => item.firstName);
}

test.each(['blockMember', 'unmatchMember'])(
  '%s ends the match and hides the conversation from both',
  async operationName => {
    const { member, peer, conversationId } = await createConversation(backend);
    await addMessages(backend, conversationId, [{ sender: peer, body: 'Hello' }]);

    await callOnMember(member, operationName, peer);

    expect(await backend.getDocument(`conversations/${conversationId}`)).toMatchObject({
      status: 'ended',
      visibleToIds: [],
      unreadByIds: [],
    });
    expect((await backend.getDocument(`matches/${conversationId}`)).endedAt).toBeGreaterThan(0);
  }
);

test('a block runs the block handlers and the match end handlers', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  const handleBlockChange = vi.spyOn(backend.lifecycle, 'handleBlockChange');
  const handleMatchEnd = vi.spyOn(backend.lifecycle, 'handleMatchEnd');

  await callOnMember(member, 'blockMember', peer);

  expect(handleBlockChange.mock.calls.map(call => call[1])).toEqual([
    { blockerId: member.userId, blockedId: peer.userId, isBlocked: true },
  ]);
  expect(handleMatchEnd.mock.calls.map(call => call[1])).toEqual([
    { matchId: conversationId, userIds: [member.userId, peer.userId] },
  ]);
});

test('a block without a match excludes both members from each other', async () => {
  const [member, other] = await Promise.all([backend.createMember(), backend.createMember()]);

  await callOnMember(member, 'blockMember', other);

  expect((await loadExclusions(backend, member.userId)).blockedIds).toEqual([other.userId]);
  expect((await loadExclusions(backend, other.userId)).blockedByIds).toEqual([member.userId]);
});

test('a repeated block changes neither the block nor the match', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  const paths = [`blocks/${member.userId}_${peer.userId}`, `matches/${conversationId}`];
  await callOnMember(member, 'blockMember', peer);
  const documents = await Promise.all(paths.map(backend.getDocument));
  backend.clock.advanceTime(60_000);

  await callOnMember(member, 'blockMember', peer);

  expect(await Promise.all(paths.map(backend.getDocument))).toEqual(documents);
});

test.each(['blockMember', 'unblockMember', 'unmatchMember'])(
  "%s refuses the caller's own id",
  async operationName => {
    const member = await backend.createMember();

    await expect(callOnMember(member, operationName, member)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  }
);

test('unblocking removes the block and leaves the match ended', async () => {
  const { member, peer } = await createConversation(backend);
  await callOnMember(member, 'blockMember', peer);

  await callOnMember(member, 'unblockMember', peer);

  expect(await listBlockedNames(member)).toEqual([]);
  expect(await loadExclusions(backend, peer.userId)).toEqual({
    blockedIds: [],
    blockedByIds: [],
    matchedIds: [],
    unmatchedIds: [member.userId],
  });
});

test('the blocked member cannot lift the block', async () => {
  const { member, peer } = await createConversation(backend);
  await callOnMember(member, 'blockMember', peer);

  await callOnMember(peer, 'unblockMember', member);

  expect(await listBlockedNames(member)).toEqual(['Rohan']);
});

test('blocking a deleted account hides the conversation and stores nothing about it', async () => {
  const { member, peer, conversationId } = await createConversation(backend);
  await backend.updateMember(peer, { status: 'deleted' });
  await deleteBlocksAndExclusions(backend.context, peer);

  await callOnMember(member, 'blockMember', peer);

  expect((await backend.getDocument(`conversations/${conversationId}`)).visibleToIds).toEqual([]);
  expect(await backend.getDocument(`exclusions/${peer.userId}`)).toBeNull();
});

test('pages through blocks of the same millisecond exactly once', async () => {
  const member = await backend.createMember();
  const blockedIds = Array.from({ length: 25 }, (_, index) => `blocked${34 - index}`);
  await Promise.all(
    blockedIds.map(blockedId =>
      backend.db.doc(`blocks/${member.userId}_${blockedId}`).set({
        blockerId: member.userId,
        blockedId,
        blockedFirstName: blockedId,
        createdAt: 1000,
      })
    )
  );

  const firstPage = await backend.callOperation(member, 'listBlockedMembers');
  const secondNames = await listBlockedNames(member, { cursor: firstPage.nextCursor });

  expect([...firstPage.items.map(item => item.firstName), ...secondNames]).toEqual(blockedIds);
});

test("exports the user's own blocks", async () => {
  const { member, peer } = await createConversation(backend);
  await callOnMember(member, 'blockMember', peer);

  expect(await exportBlocks(backend.context, member)).toEqual({
    blockedMembers: [{ userId: peer.userId, firstName: 'Rohan', createdAt: expect.any(Number) }],
  });
});

test('deletion removes the blocks and exclusions in both directions', async () => {
  const { member, peer } = await createConversation(backend);
  await callOnMember(member, 'blockMember', peer);
  await callOnMember(peer, 'blockMember', member);

  await deleteBlocksAndExclusions(backend.context, member);

  expect(await listBlockedNames(peer)).toEqual([]);
  expect(await backend.listDocuments('blocks', { blockerId: member.userId })).toEqual([]);
  expect(await backend.getDocument(`exclusions/${member.userId}`)).toBeNull();
  expect(Object.values(await loadExclusions(backend, peer.userId)).flat()).toEqual([]);
});

/** Returns what the peer can observe after `operationName`, with ids and times masked. */
async function observeSeparation(operationName, idPrefix) {
  const { member, peer, conversationId } = await createConversation(backend, {
    member: { user: { userId: `${idPrefix}Member` } },
    peer: { user: { userId: `${idPrefix}Peer`, email: `${idPrefix}@toran.test` }, photos: [] },
  });
  const messageIds = await addMessages(backend, conversationId, [
    { id: 'received', sender: member, body: 'Hello' },
  ]);
  await callOnMember(member, operationName, peer);

  const getResponse = (name, input) =>
    backend.callOperation(peer, name, input).catch(({ code, details }) => ({ code, details }));
  const observations = {
    exportedData: await backend.lifecycle.exportAccountData(backend.context, peer),
    match: await backend.getDocument(`matches/${conversationId}`),
    inboxTypes: (await backend.listDocuments('inboxItems', { recipientId: peer.userId }))
      .map(item => item.type)
      .sort(),
    summaries: await getResponse('getMemberSummaries', { userIds: [member.userId] }),
    profile: await getResponse('getProfile', { userId: member.userId }),
    interest: await getResponse('sendInterest', { userId: member.userId }),
    readReceipt: await getResponse('markMessagesRead', { conversationId, messageIds }),
    unmatch: await getResponse('unmatchMember', { userId: member.userId }),
    block: await getResponse('blockMember', { userId: member.userId }),
    blockedList: await getResponse('listBlockedMembers'),
  };
  return JSON.stringify(observations, null, 2)
    .replaceAll(idPrefix, '')
    .replace(/\d{13}/g, 'TIME');
}

test('the peer cannot tell a block from an unmatch by any read, error or export', async () => {
  const afterBlock = await observeSeparation('blockMember', 'first-case');

  expect(afterBlock).toBe(await observeSeparation('unmatchMember', 'second-case'));
  expect(afterBlock).not.toMatch(/UNKNOWN_OPERATION|INVALID_INPUT/);
});
