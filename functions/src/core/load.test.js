import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { listMessages } from '@toran/dev/fixtures/chat';
import { runLoad } from '@toran/dev/load/runLoad';
import { createPairId, getPeerId } from '@toran/domain/pairId';
import { setLogLevel } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { createIndexEntry, SHARD_COLLECTION } from '../discovery/indexRecords.js';
import { loadExclusions } from './exclusions.js';

const SEED = Number(process.env.TORAN_LOAD_SEED ?? 1);
const LOAD_TIMEOUT_MS = 300_000;
const RULES_URL = new URL('../../../firestore.rules', import.meta.url);

const backend = useTestBackend();
let records;

beforeAll(async () => {
  // The SDK logs each message that the rules deny after a block.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: backend.projectId,
    firestore: { rules: readFileSync(RULES_URL, 'utf8') },
  });
  const claims = { auth_time: Math.floor(Date.now() / 1000) + 3600 };
  const clientDbs = {};
  const getClientDb = ({ userId }) =>
    (clientDbs[userId] ??= environment.authenticatedContext(userId, claims).firestore());
  records = await runLoad({ backend, getClientDb, seed: SEED });
  await environment.cleanup();
}, LOAD_TIMEOUT_MS);

function listSuccesses(actionName) {
  return records.filter(({ name, status }) => name === actionName && status === 'succeeded');
}

function countVotes({ votes }, value) {
  return Object.values(votes).filter(vote => vote.value === value).length;
}

function listSortedIds(documents) {
  return documents.map(({ id }) => id).sort();
}

async function listBlockedPairIds() {
  const blocks = await backend.listDocuments('blocks');
  return blocks.map(({ blockerId, blockedId }) => createPairId(blockerId, blockedId));
}

test('all 50 members have an action in flight at the same time', () => {
  const inFlightCounts = records.map(
    ({ startTime: time }) =>
      records.filter(({ startTime, endTime }) => startTime <= time && time < endTime).length
  );

  expect(Math.max(...inFlightCounts)).toBe(50);
});

test('every action succeeds or is refused with a reason', () => {
  expect(records.filter(({ status }) => status === 'failed')).toEqual([]);
});

test.each([
  ['sendInterest', 40],
  ['acceptInterest', 3],
  ['castVote', 30],
  ['sendMessage', 80],
  ['markMessagesRead', 20],
  ['blockMember', 15],
  ['revealCard', 30],
  ['updateProfile', 10],
])('%s succeeds at least %i times', (actionName, minCount) => {
  expect(listSuccesses(actionName).length).toBeGreaterThanOrEqual(minCount);
});

test('each pair has at most one match, with one conversation', async () => {
  const matches = await backend.listDocuments('matches');
  const pairIds = new Set(matches.map(({ userIds }) => createPairId(...userIds)));

  expect(listSortedIds(matches)).toEqual([...pairIds].sort());
  expect(listSortedIds(await backend.listDocuments('conversations'))).toEqual([...pairIds].sort());
});

test('every match id that an operation returned exists', async () => {
  const matchIds = records.map(({ result }) => result?.matchId).filter(Boolean);

  expect(matchIds.length).toBeGreaterThanOrEqual(10);
  expect(listSortedIds(await backend.listDocuments('matches'))).toEqual(
    expect.arrayContaining(matchIds)
  );
});

test('the revealed pairs are the Sacred Connect matches', async () => {
  const revealedPairs = await backend.listDocuments('sacredCandidates', { state: 'revealed' });
  const matches = await backend.listDocuments('matches', { source: 'sacred' });

  expect(matches.length).toBeGreaterThanOrEqual(5);
  expect(listSortedIds(revealedPairs)).toEqual(listSortedIds(matches));
});

test('no interest is pending between a matched or blocked pair, or in both directions', async () => {
  const interests = await backend.listDocuments('interests', { status: 'sent' });
  const pairIds = interests.map(({ fromUserId, toUserId }) => createPairId(fromUserId, toUserId));
  const closedPairIds = [
    ...listSortedIds(await backend.listDocuments('matches')),
    ...(await listBlockedPairIds()),
  ];

  expect(pairIds.filter(pairId => closedPairIds.includes(pairId))).toEqual([]);
  expect(pairIds).toEqual([...new Set(pairIds)]);
});

test('a blocked pair has no active match or conversation', async () => {
  const activePairIds = listSortedIds([
    ...(await backend.listDocuments('matches', { endedAt: null })),
    ...(await backend.listDocuments('conversations', { status: 'active' })),
  ]);

  expect((await listBlockedPairIds()).filter(id => activePairIds.includes(id))).toEqual([]);
});

test('a blocked member has no Sacred Connect card of the blocker', async () => {
  const cardIds = listSortedIds(await backend.listDocuments('sacredCards'));
  const candidates = await backend.listDocuments('sacredCandidates');
  const blockedCardIds = (await backend.listDocuments('blocks')).map(({ blockerId, blockedId }) => {
    const candidate = candidates.find(({ id }) => id === createPairId(blockerId, blockedId));
    return candidate.userAId === blockedId ? candidate.aCardId : candidate.bCardId;
  });

  expect(blockedCardIds.filter(id => cardIds.includes(id))).toEqual([]);
});

test('exclusions equal the blocks and matches', async () => {
  const blocks = await backend.listDocuments('blocks');
  const matches = await backend.listDocuments('matches');

  for (const { userId } of await backend.listDocuments('profiles')) {
    const ownMatches = matches.filter(({ userIds }) => userIds.includes(userId));
    const listPeerIds = subset => subset.map(({ userIds }) => getPeerId(userIds, userId)).sort();
    const exclusions = Object.entries(await loadExclusions(backend.context, userId));
    expect(Object.fromEntries(exclusions.map(([list, ids]) => [list, ids.toSorted()]))).toEqual({
      blockedIds: blocks.filter(block => block.blockerId === userId).map(block => block.blockedId),
      blockedByIds: blocks
        .filter(block => block.blockedId === userId)
        .map(block => block.blockerId),
      matchedIds: listPeerIds(ownMatches.filter(match => !match.endedAt)),
      unmatchedIds: listPeerIds(ownMatches.filter(match => match.endedAt)),
    });
  }
});

test('tallies equal the votes', async () => {
  for (const proposal of await backend.listDocuments('proposals')) {
    expect(proposal).toMatchObject({
      approveCount: countVotes(proposal, 'approve'),
      declineCount: countVotes(proposal, 'decline'),
    });
  }
});

test('a proposal holds the last acknowledged vote of each of its voters, and no other', async () => {
  for (const { id, voterIds, votes } of await backend.listDocuments('proposals')) {
    const acknowledgedVotes = listSuccesses('castVote')
      .filter(({ userId, result }) => result.proposalId === id && voterIds.includes(userId))
      .map(({ userId, result }) => [userId, expect.objectContaining({ value: result.value })]);
    expect(votes).toEqual(Object.fromEntries(acknowledgedVotes));
  }
});

test('a proposal is closed exactly when all of its voters have voted', async () => {
  for (const { status, voterIds, votes } of await backend.listDocuments('proposals')) {
    expect(status !== 'open').toBe(voterIds.every(voterId => votes[voterId]));
  }
});

test('the stored messages are the acknowledged ones', async () => {
  const { docs } = await backend.db.collectionGroup('messages').get();
  const acknowledgedIds = listSuccesses('sendMessage').map(({ result }) => result.messageId);

  expect(listSortedIds(docs)).toEqual(acknowledgedIds.sort());
});

test('unread counts equal the messages without a read receipt', async () => {
  for (const conversation of await backend.listDocuments('conversations', { status: 'active' })) {
    const messages = await listMessages(backend, conversation.id);
    for (const userId of conversation.participantIds) {
      const unreadMessages = messages.filter(
        ({ senderId, readAt }) => senderId !== userId && !readAt
      );
      expect(conversation.unreadCounts[userId] ?? 0).toBe(unreadMessages.length);
    }
  }
});

test('the Discover index equals the listed profiles', async () => {
  const expectedRows = (await backend.listDocuments('profiles'))
    .map(profile => createIndexEntry(profile, backend.config.discoverBucketCount))
    .filter(Boolean)
    .map(({ shardId, userId, record }) => [shardId, userId, record]);
  const storedRows = (await backend.listDocuments(SHARD_COLLECTION)).flatMap(shard =>
    Object.entries(shard.records).map(([userId, record]) => [shard.id, userId, record])
  );

  expect(storedRows.sort()).toEqual(expectedRows.sort());
});
