import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  castVotes,
  createFamily,
  createOpenProposal,
  getProposalCard,
  joinFamily,
  proposeCandidate,
} from '@toran/dev/fixtures/family';
import { DAY_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

const backend = useTestBackend();
const { callOperation, getDocument, listDocuments } = backend;

describe('groups', () => {
  test('an unverified member creates a group with a trimmed name', async () => {
    const seeker = await backend.createMember({ verification: 'none' });
    const { groupId } = await createFamily(backend, { seeker, name: '  શાહ પરિવાર ' });

    expect(await getDocument(`familyGroups/${groupId}`)).toMatchObject({ name: 'શાહ પરિવાર' });
  });

  test('a retry of createFamilyGroup creates no second group or code', async () => {
    const { seeker, groupId } = await createFamily(backend);

    await callOperation(seeker, 'createFamilyGroup', { groupId, name: 'Shah family' });

    expect(await listDocuments('familyInvites', { groupId })).toHaveLength(1);
  });

  test('refuses a fourth owned group', async () => {
    const { seeker } = await createFamily(backend);
    await createFamily(backend, { seeker });
    await createFamily(backend, { seeker });

    await expect(createFamily(backend, { seeker })).rejects.toMatchObject({ code: 'GROUP_LIMIT' });
  });

  test('refuses a name of 41 characters', async () => {
    await expect(createFamily(backend, { name: 'a'.repeat(41) })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  test('refuses a name that would add a line to the outcome mail', async () => {
    await expect(createFamily(backend, { name: 'Shah.\nOpen example.test' })).rejects.toMatchObject(
      {
        code: 'INVALID_INPUT',
      }
    );
  });

  test('renaming updates the group and its open proposals', async () => {
    const { seeker, groupId, proposalId } = await createOpenProposal(backend, { voterCount: 0 });

    await callOperation(seeker, 'renameFamilyGroup', { groupId, name: 'Mehtas' });

    expect((await getDocument(`familyGroups/${groupId}`)).name).toBe('Mehtas');
    expect((await getDocument(`proposals/${proposalId}`)).groupName).toBe('Mehtas');
  });

  test.each([
    ['createFamilyGroup', { name: 'Taken' }],
    ['renameFamilyGroup', { name: 'Taken' }],
    ['removeFamilyMember', { userId: 'anyone' }],
    ['getFamilyInvite', {}],
    ['createFamilyInvite', {}],
    ['revokeFamilyInvite', {}],
  ])('%s refuses a member who is not the owner', async (name, input) => {
    const family = await createFamily(backend);
    const sibling = await backend.createMember();
    await joinFamily(backend, sibling, family);

    await expect(
      callOperation(sibling, name, { groupId: family.groupId, ...input })
    ).rejects.toMatchObject({ code: 'GROUP_NOT_FOUND' });
  });

  test('deleteFamilyGroup by another member deletes nothing', async () => {
    const { groupId } = await createFamily(backend);

    await callOperation(await backend.createMember(), 'deleteFamilyGroup', { groupId });

    expect((await getDocument(`familyGroups/${groupId}`)).isDeleted).toBe(false);
  });

  test('deleting a group deletes its proposals, links, codes and markers', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    const { seeker, groupId } = scenario;
    await castVotes(backend, scenario, ['approve']);
    await proposeCandidate(backend, scenario);

    await callOperation(seeker, 'deleteFamilyGroup', { groupId });

    expect(await getDocument(`familyGroups/${groupId}`)).toBeNull();
    expect(await listDocuments('proposals', { groupId })).toEqual([]);
    expect(await listDocuments('familyInvites', { groupId })).toEqual([]);
    expect(await listDocuments('proposalCandidates', { ownerUserId: seeker.userId })).toEqual([]);
    expect(await getDocument(`familyMarkers/${seeker.userId}`)).toEqual({ markers: {} });
  });

  test('the job finishes an interrupted group deletion', async () => {
    const { groupId } = await createOpenProposal(backend, { voterCount: 0 });
    await backend.db.doc(`familyGroups/${groupId}`).update({ isDeleted: true, viewerIds: [] });

    await backend.runJob('finalizeFamilyRecords');

    expect(await getDocument(`familyGroups/${groupId}`)).toBeNull();
    expect(await listDocuments('proposals', { groupId })).toEqual([]);
  });

  test('getFamilyPeople returns only id, first name and photo', async () => {
    const { seeker, voters, groupId } = await createFamily(backend, { voterCount: 1 });

    expect((await callOperation(voters[0], 'getFamilyPeople', { groupId })).people).toEqual([
      { userId: seeker.userId, firstName: 'Anjali', photo: expect.any(Object) },
      { userId: voters[0].userId, firstName: 'Hansa', photo: null },
    ]);
  });
});

describe('membership changes', () => {
  test('a new member sees open proposals and not earlier closed ones', async () => {
    const closed = await createOpenProposal(backend, { voterCount: 1 });
    await castVotes(backend, closed, ['approve']);
    const open = await proposeCandidate(backend, closed);
    const newcomer = await backend.createRelative();

    await joinFamily(backend, newcomer, closed);

    expect(await getProposalCard(backend, newcomer, open.proposalId)).toMatchObject({
      firstName: 'Rohan',
    });
    expect(await getProposalCard(backend, newcomer, closed.proposalId)).toBeNull();
    expect(
      (await callOperation(newcomer, 'listClosedProposals', { groupId: closed.groupId })).items
    ).toEqual([]);
  });

  test('a member who leaves and rejoins no longer sees the earlier history', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    const { voters, groupId, proposalId } = scenario;
    await castVotes(backend, scenario, ['approve']);
    await callOperation(voters[0], 'leaveFamilyGroup', { groupId });

    await joinFamily(backend, voters[0], scenario);

    expect(await getProposalCard(backend, voters[0], proposalId)).toBeNull();
  });

  test('leaving removes the vote from an open proposal', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });
    await castVotes(backend, scenario, ['approve']);

    await callOperation(scenario.voters[0], 'leaveFamilyGroup', { groupId: scenario.groupId });

    expect(await getDocument(`proposals/${scenario.proposalId}`)).toMatchObject({
      status: 'open',
      approveCount: 0,
      voterIds: [scenario.voters[1].userId],
    });
  });

  test('the proposal closes when the last pending voter leaves', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });
    await castVotes(backend, scenario, ['approve']);

    await callOperation(scenario.voters[1], 'leaveFamilyGroup', { groupId: scenario.groupId });

    expect((await getDocument(`proposals/${scenario.proposalId}`)).status).toBe('approved');
  });

  test('the proposal stays open when its only voter leaves', async () => {
    const { voters, groupId, proposalId } = await createOpenProposal(backend, { voterCount: 1 });

    await callOperation(voters[0], 'leaveFamilyGroup', { groupId });

    expect(await getDocument(`proposals/${proposalId}`)).toMatchObject({
      status: 'open',
      voterIds: [],
    });
  });

  test('leaving after the deadline does not change the outcome', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });
    await castVotes(backend, scenario, ['approve']);
    backend.clock.advanceTime(7 * DAY_MS);

    await callOperation(scenario.voters[0], 'leaveFamilyGroup', { groupId: scenario.groupId });

    expect(await getDocument(`proposals/${scenario.proposalId}`)).toMatchObject({
      status: 'approved',
      approveCount: 1,
    });
  });

  test('a removed member loses access to open and closed proposals at once', async () => {
    const closed = await createOpenProposal(backend, { voterCount: 1 });
    const {
      seeker,
      voters: [voter],
      groupId,
    } = closed;
    await castVotes(backend, closed, ['approve']);
    const open = await proposeCandidate(backend, closed);

    await callOperation(seeker, 'removeFamilyMember', { groupId, userId: voter.userId });

    expect(await getProposalCard(backend, voter, closed.proposalId)).toBeNull();
    expect(await getProposalCard(backend, voter, open.proposalId)).toBeNull();
    await expect(castVotes(backend, open, ['approve'])).rejects.toMatchObject({
      code: 'PROPOSAL_NOT_FOUND',
    });
    await expect(callOperation(voter, 'listClosedProposals', { groupId })).rejects.toMatchObject({
      code: 'GROUP_NOT_FOUND',
    });
  });

  test('a removed member cannot rejoin with the same code', async () => {
    const family = await createFamily(backend, { voterCount: 1 });
    const {
      seeker,
      voters: [voter],
      groupId,
    } = family;

    await callOperation(seeker, 'removeFamilyMember', { groupId, userId: voter.userId });

    await expect(joinFamily(backend, voter, family)).rejects.toMatchObject({
      code: 'INVITE_REVOKED',
    });
  });

  test('the owner cannot leave their own group', async () => {
    const { seeker, groupId } = await createFamily(backend);

    await callOperation(seeker, 'leaveFamilyGroup', { groupId });

    expect((await getDocument(`familyGroups/${groupId}`)).viewerIds).toEqual([seeker.userId]);
  });
});
