import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  castVotes,
  createFamily,
  createOpenProposal,
  getProposalCard,
  joinFamily,
  proposeCandidate,
} from '@toran/dev/fixtures/family';
import { describe, expect, test } from 'vitest';

const backend = useTestBackend();
const { callOperation, getDocument, listDocuments } = backend;

function blockMember(blocker, { userId }) {
  return callOperation(blocker, 'blockMember', { userId });
}

async function listCollectionsThatMention(text) {
  const collectionIds = [];
  for (const collection of await backend.db.listCollections()) {
    if (JSON.stringify(await listDocuments(collection.id)).includes(text)) {
      collectionIds.push(collection.id);
    }
  }
  return collectionIds;
}

describe('a voter', () => {
  test('receives exactly the reduced profile', async () => {
    const { voters, proposalId } = await createOpenProposal(backend, { voterCount: 1 });

    expect(await getProposalCard(backend, voters[0], proposalId)).toEqual({
      firstName: 'Rohan',
      age: expect.any(Number),
      city: 'Leicester',
      tradition: 'jain',
      compatibility: 70,
      photo: {
        id: expect.any(String),
        smallUrl: expect.any(String),
        mediumUrl: expect.any(String),
        largeUrl: expect.any(String),
      },
    });
  });

  test('receives neither the candidate’s user id nor their photo id', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    const {
      voters: [voter],
      groupId,
      proposalId,
      candidate,
    } = scenario;
    await castVotes(backend, scenario, ['approve']);

    const receivedText = JSON.stringify([
      await getProposalCard(backend, voter, proposalId),
      await callOperation(voter, 'listClosedProposals', { groupId }),
      await getDocument(`proposals/${proposalId}`),
      await getDocument(`familyGroups/${groupId}`),
      await listDocuments('inboxItems', { recipientId: voter.userId }),
    ]);

    expect(receivedText).not.toContain(candidate.userId);
    expect(receivedText).not.toContain(candidate.profile.photos[0].id);
  });

  test('receives the card that the seeker previewed', async () => {
    const { seeker, voters, proposalId, candidate } = await createOpenProposal(backend, {
      voterCount: 1,
    });

    const { card } = await callOperation(seeker, 'previewProposal', {
      candidateUserId: candidate.userId,
    });

    expect(await getProposalCard(backend, voters[0], proposalId)).toEqual({
      ...card,
      photo: expect.any(Object),
    });
  });

  test('loses the card when the seeker withdraws', async () => {
    const { seeker, voters, proposalId } = await createOpenProposal(backend, { voterCount: 1 });

    await callOperation(seeker, 'withdrawProposal', { proposalId });

    expect(await getProposalCard(backend, voters[0], proposalId)).toBeNull();
  });
});

describe('the candidate', () => {
  test('is named only by the two server-only collections', async () => {
    const candidate = await backend.createMember();
    const initialCollectionIds = await listCollectionsThatMention(candidate.userId);
    const scenario = await createOpenProposal(backend, { voterCount: 1, candidate });
    await callOperation(scenario.seeker, 'remindVoters', { proposalId: scenario.proposalId });
    await castVotes(backend, scenario, ['approve']);

    const collectionIds = await listCollectionsThatMention(candidate.userId);

    expect(collectionIds.filter(id => !initialCollectionIds.includes(id))).toEqual([
      'familyMarkers',
      'proposalCandidates',
    ]);
  });

  test('gets no card, marker or exported proposal', async () => {
    const { candidate, proposalId } = await createOpenProposal(backend, { voterCount: 0 });

    expect(await getProposalCard(backend, candidate, proposalId)).toBeNull();
    expect(await callOperation(candidate, 'getFamilyMarkers')).toEqual({ markers: {} });
    expect(
      JSON.stringify(await backend.lifecycle.exportAccountData(backend.context, candidate))
    ).not.toContain('Shah family');
  });

  test('withdraws their proposal by joining the group, and cannot read it', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 0 });
    const { seeker, candidate, groupId, proposalId } = scenario;

    const result = await joinFamily(backend, candidate, scenario);

    expect(result).toEqual({ groupId, proposalId: null });
    expect(await getDocument(`proposals/${proposalId}`)).toMatchObject({
      status: 'withdrawn',
      viewerIds: [seeker.userId],
    });
    expect((await callOperation(candidate, 'listClosedProposals', { groupId })).items).toEqual([]);
  });
});

describe('blocks', () => {
  async function createFamilyWithSibling() {
    const family = await createFamily(backend, { voterCount: 1 });
    const [sibling, candidate] = await Promise.all([
      backend.createMember(),
      backend.createMember(),
    ]);
    return { family, sibling, candidate };
  }

  test.each([
    ['to', (sibling, candidate) => blockMember(sibling, candidate)],
    ['from', (sibling, candidate) => blockMember(candidate, sibling)],
  ])(
    'a member with a block %s the candidate is left out of a new proposal',
    async (_direction, createBlock) => {
      const { family, sibling, candidate } = await createFamilyWithSibling();
      await joinFamily(backend, sibling, family);
      await createBlock(sibling, candidate);

      const { proposalId } = await proposeCandidate(backend, family, { candidate });

      expect((await getDocument(`proposals/${proposalId}`)).viewerIds).toEqual([
        family.seeker.userId,
        family.voters[0].userId,
      ]);
    }
  );

  test('a new member with a block is left out of the open proposal', async () => {
    const { family, sibling, candidate } = await createFamilyWithSibling();
    await blockMember(candidate, sibling);
    const { proposalId } = await proposeCandidate(backend, family, { candidate });

    await joinFamily(backend, sibling, family);

    expect((await getDocument(`proposals/${proposalId}`)).voterIds).toEqual([
      family.voters[0].userId,
    ]);
  });

  test('a later block removes the voter and re-evaluates closing', async () => {
    const { family, sibling, candidate } = await createFamilyWithSibling();
    await joinFamily(backend, sibling, family);
    const scenario = await proposeCandidate(backend, family, { candidate });
    await castVotes(backend, scenario, ['approve']);

    await blockMember(candidate, sibling);

    expect(await getDocument(`proposals/${scenario.proposalId}`)).toMatchObject({
      status: 'approved',
      voterIds: [family.voters[0].userId],
    });
  });

  test('a block between the seeker and a member ends the membership and prevents rejoining', async () => {
    const { family, sibling } = await createFamilyWithSibling();
    await joinFamily(backend, sibling, family);

    await blockMember(family.seeker, sibling);

    await expect(joinFamily(backend, sibling, family)).rejects.toMatchObject({
      code: 'INVITE_REVOKED',
    });
  });

  test('unblocking does not restore the card', async () => {
    const { seeker, candidate, proposalId } = await createOpenProposal(backend, { voterCount: 0 });
    await blockMember(candidate, seeker);

    await callOperation(candidate, 'unblockMember', { userId: seeker.userId });

    expect(await getProposalCard(backend, seeker, proposalId)).toBeNull();
  });
});

test('a relative gets the name but not the photo of a relative who blocked them', async () => {
  const family = await createFamily(backend);
  const blocker = await backend.createMember({ firstName: 'Nirav' });
  const blocked = await backend.createMember();
  await joinFamily(backend, blocker, family);
  await joinFamily(backend, blocked, family);

  await blockMember(blocker, blocked);

  const { people } = await callOperation(blocked, 'getFamilyPeople', { groupId: family.groupId });
  expect(people).toContainEqual({ userId: blocker.userId, firstName: 'Nirav', photo: null });
});
