import { createDevConfig } from '@toran/dev/backend/devConfig';
import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  createMemberWithHistory,
  findCollectionsContaining,
  HISTORY_TEXTS,
  runDeletionTrigger,
} from '@toran/dev/fixtures/account';
import { TURN_CONFIG } from '@toran/dev/fixtures/calls';
import { getProposalCard } from '@toran/dev/fixtures/family';
import { listCards } from '@toran/dev/fixtures/sacredConnect';
import { MINUTE_MS } from '@toran/domain/time';
import { beforeAll, describe, expect, test, vi } from 'vitest';

async function runFailingDeletionTrigger(backend, member) {
  vi.spyOn(backend.objectStore, 'deleteObject').mockRejectedValueOnce(new Error('store is down'));
  await expect(runDeletionTrigger(backend, member)).rejects.toThrow('store is down');
}

describe.each([
  ['an uninterrupted deletion', runDeletionTrigger],
  ['a deletion that was interrupted midway', runFailingDeletionTrigger],
])('after %s of a member who used every feature', (_, runFirstPass) => {
  const backend = useTestBackend({ config: createDevConfig(TURN_CONFIG) });
  let history;

  beforeAll(async () => {
    history = await createMemberWithHistory(backend);
    await backend.callOperation(history.member, 'deleteAccount');
    await runFirstPass(backend, history.member);
    backend.clock.advanceTime(15 * MINUTE_MS);
    await backend.runJob('finishAccountDeletions');
    await backend.runJob('sweepPhotoObjects');
  });

  test('only the retained collections hold the user id', async () => {
    expect(await findCollectionsContaining(backend, [history.member.userId])).toEqual([
      'auditLog',
      'conversations',
      'matches',
      'messages',
      'reports',
      'users',
    ]);
  });

  test('only report evidence holds the name or the bio', async () => {
    const texts = [HISTORY_TEXTS.firstName, HISTORY_TEXTS.bio];

    expect(await findCollectionsContaining(backend, texts)).toEqual(['reports']);
  });

  test('nothing holds an address, the birth date or a vote comment', async () => {
    const { email, phoneNumber } = history.member;
    const texts = [email, phoneNumber, HISTORY_TEXTS.birthDate, HISTORY_TEXTS.voteComment];

    expect(await findCollectionsContaining(backend, texts)).toEqual([]);
  });

  test('the account record holds only its id, role, status and times', async () => {
    expect(await backend.getDocument(`users/${history.member.userId}`)).toEqual({
      authId: history.member.userId,
      role: 'member',
      status: 'deleted',
      createdAt: expect.any(Number),
      deletedAt: expect.any(Number),
      tokensValidAfter: 0,
    });
  });

  test('no sign-in code remains', async () => {
    expect(await backend.listDocuments('signInCodes')).toEqual([]);
  });

  test('the object store is empty', async () => {
    expect(await backend.objectStore.listObjects('')).toEqual([]);
  });

  test('the Auth user is gone', async () => {
    await expect(backend.auth.getUser(history.member.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('the peer keeps a read-only conversation', async () => {
    expect(await backend.getDocument(`conversations/${history.conversationId}`)).toMatchObject({
      status: 'readOnly',
      visibleToIds: [history.peer.userId],
    });
  });

  test("the member's own family group is gone", async () => {
    expect(await backend.getDocument(`familyGroups/${history.ownFamily.groupId}`)).toBeNull();
  });

  test('a closed proposal keeps its totals without the vote', async () => {
    const { approveCount, votes } = await backend.getDocument(
      `proposals/${history.votedProposalId}`
    );

    expect({ approveCount, votes }).toEqual({ approveCount: 1, votes: {} });
  });

  test('a proposal about the member shows no card', async () => {
    const { voters, proposalId } = history.proposalAboutMember;

    expect(await getProposalCard(backend, voters[0], proposalId)).toBeNull();
  });

  test('the Sacred Connect card of the member is gone', async () => {
    expect(await listCards(backend, history.sacredPeer)).toEqual([]);
  });
});
