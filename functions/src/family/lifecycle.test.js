import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  castVotes,
  createOpenProposal,
  getProposalCard,
  proposeCandidate,
} from '@toran/dev/fixtures/family';
import { DAY_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

import { deleteAccountData, exportAccountData } from './accountData.js';

const backend = useTestBackend();
const { callOperation, context, getDocument, listDocuments, updateMember } = backend;

function getProposal({ proposalId }) {
  return getDocument(`proposals/${proposalId}`);
}

async function unmatchSeeker({ candidate, seeker }) {
  await backend.matchMembers(candidate, seeker);
  await callOperation(candidate, 'unmatchMember', { userId: seeker.userId });
}

describe('availability', () => {
  test.each([
    ['the candidate pauses', ({ candidate }) => updateMember(candidate, { isPaused: true })],
    [
      'the candidate is suspended',
      ({ candidate }) => updateMember(candidate, { status: 'suspended' }),
    ],
    [
      'the candidate starts deletion',
      ({ candidate }) => updateMember(candidate, { status: 'deleted' }),
    ],
    [
      'the candidate loses verification',
      ({ candidate }) => updateMember(candidate, { verification: 'none' }),
    ],
    [
      'the candidate blocks the seeker',
      ({ candidate, seeker }) => callOperation(candidate, 'blockMember', { userId: seeker.userId }),
    ],
    ['the candidate unmatches the seeker', unmatchSeeker],
    ['the seeker is suspended', ({ seeker }) => updateMember(seeker, { status: 'suspended' })],
  ])('the proposal is unavailable after %s', async (_description, applyChange) => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });

    await applyChange(scenario);

    expect(await getProposal(scenario)).toMatchObject({
      status: 'open',
      isAvailable: false,
      cardVersion: 0,
    });
    expect(await getProposalCard(backend, scenario.voters[0], scenario.proposalId)).toBeNull();
    await expect(castVotes(backend, scenario, ['approve'])).rejects.toMatchObject({
      code: 'CANDIDATE_UNAVAILABLE',
    });
  });

  test('a closed proposal loses its card when the candidate pauses', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    await castVotes(backend, scenario, ['approve']);

    await updateMember(scenario.candidate, { isPaused: true });

    const { items } = await callOperation(scenario.seeker, 'listClosedProposals', {
      groupId: scenario.groupId,
    });
    expect(items).toMatchObject([{ status: 'approved', card: null }]);
  });

  test('voting resumes when the candidate ends the pause', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    await updateMember(scenario.candidate, { isPaused: true });
    await updateMember(scenario.candidate, { isPaused: false });

    await castVotes(backend, scenario, ['approve']);

    expect((await getProposal(scenario)).status).toBe('approved');
  });

  test('a pause by the seeker leaves the proposal available', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 0 });

    await updateMember(scenario.seeker, { isPaused: true });

    expect((await getProposal(scenario)).isAvailable).toBe(true);
  });

  test('an unavailable proposal closes without an outcome notification', async () => {
    const { seeker, candidate } = await createOpenProposal(backend, { voterCount: 0 });
    await updateMember(candidate, { isPaused: true });
    backend.clock.advanceTime(7 * DAY_MS);

    await backend.runJob('finalizeFamilyRecords');

    expect(await listDocuments('inboxItems', { recipientId: seeker.userId })).toEqual([]);
  });

  test('hiding the city removes it from the card and signals open screens', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });

    await updateMember(scenario.candidate, { showCity: false });

    expect(
      (await getProposalCard(backend, scenario.voters[0], scenario.proposalId)).city
    ).toBeNull();
    expect((await getProposal(scenario)).cardVersion).toBe(1);
  });

  test('a suspended relative cannot vote', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    await backend.db.doc(`users/${scenario.voters[0].userId}`).update({ status: 'suspended' });

    await expect(castVotes(backend, scenario, ['approve'])).rejects.toMatchObject({
      code: 'ACCOUNT_SUSPENDED',
    });
  });
});

describe('export', () => {
  test('holds the seeker’s proposal with totals and without the relatives’ comments', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1, note: 'We met at work' });
    await castVotes(backend, scenario, [{ value: 'approve', comment: 'A kind face' }]);

    expect(await exportAccountData(context, scenario.seeker)).toEqual({
      familyGroups: [
        { name: 'Shah family', isOwner: true, memberCount: 1, createdAt: expect.any(Number) },
      ],
      familyProposals: [
        {
          candidateUserId: scenario.candidate.userId,
          groupName: 'Shah family',
          note: 'We met at work',
          status: 'approved',
          approveCount: 1,
          declineCount: 0,
          createdAt: expect.any(Number),
          closedAt: expect.any(Number),
        },
      ],
      familyVotes: [],
    });
  });

  test('holds a relative’s membership and only their own vote', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });
    await castVotes(backend, scenario, [{ value: 'approve', comment: 'A kind face' }, 'decline']);

    expect(await exportAccountData(context, scenario.voters[0])).toEqual({
      familyGroups: [
        { name: 'Shah family', isOwner: false, relation: 'parent', joinedAt: expect.any(Number) },
      ],
      familyProposals: [],
      familyVotes: [
        {
          groupName: 'Shah family',
          value: 'approve',
          comment: 'A kind face',
          presetKey: null,
          createdAt: expect.any(Number),
        },
      ],
    });
  });
});

describe('deletion', () => {
  async function getStoredText() {
    const collectionIds = [
      'familyGroups',
      'familyInvites',
      'familyMarkers',
      'proposals',
      'proposalCandidates',
    ];
    return JSON.stringify(await Promise.all(collectionIds.map(id => listDocuments(id))));
  }

  test.each([
    ['the seeker', ({ seeker }) => seeker],
    ['a voter', ({ voters }) => voters[0]],
    ['a removed voter', ({ voters }) => voters[1]],
    ['the candidate', ({ candidate }) => candidate],
  ])('leaves no family document that names %s', async (_description, selectAccount) => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });
    const { seeker, voters, groupId, candidate } = scenario;
    await castVotes(backend, scenario, ['approve', 'approve']);
    await proposeCandidate(backend, scenario, { candidate });
    await callOperation(seeker, 'removeFamilyMember', { groupId, userId: voters[1].userId });
    const { userId } = selectAccount(scenario);

    await deleteAccountData(context, { userId });

    expect(await getStoredText()).not.toContain(userId);
  });

  test('a closed proposal keeps its totals without the deleted voter’s comment', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    await castVotes(backend, scenario, [{ value: 'approve', comment: 'A kind face' }]);

    await deleteAccountData(context, scenario.voters[0]);

    const { status, approveCount, votes } = await getProposal(scenario);
    expect({ status, approveCount, votes }).toEqual({
      status: 'approved',
      approveCount: 1,
      votes: {},
    });
  });

  test('an open proposal loses the deleted voter’s vote', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });
    await castVotes(backend, scenario, ['approve']);

    await deleteAccountData(context, scenario.voters[0]);

    expect(await getProposal(scenario)).toMatchObject({ status: 'open', approveCount: 0 });
  });

  test('clears the note and comments about a deleted candidate', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1, note: 'Meet Rohan' });
    await castVotes(backend, scenario, [{ value: 'approve', comment: 'Rohan seems kind' }]);

    await deleteAccountData(context, scenario.candidate);

    expect(JSON.stringify(await getProposal(scenario))).not.toContain('Rohan');
  });
});
