import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  castVotes,
  createFamily,
  createOpenProposal,
  joinFamily,
  proposeCandidate,
} from '@toran/dev/fixtures/family';
import { DAY_MS, HOUR_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

const backend = useTestBackend();
const { callOperation, listDocuments } = backend;

function getProposal({ proposalId }) {
  return backend.getDocument(`proposals/${proposalId}`);
}

function listNotifications({ userId }, type) {
  return listDocuments('inboxItems', { recipientId: userId, type });
}

describe('proposing', () => {
  test('notifies each voter without naming the candidate', async () => {
    const { voters, groupId, proposalId } = await createOpenProposal(backend, { voterCount: 1 });

    const notifications = await listNotifications(voters[0], 'proposalCreated');

    expect(notifications.map(({ params }) => params)).toEqual([
      { proposalId, groupId, firstName: 'Anjali' },
    ]);
  });

  test('a retry succeeds and creates nothing', async () => {
    const { seeker, groupId, proposalId, candidate } = await createOpenProposal(backend, {
      voterCount: 0,
    });

    await callOperation(seeker, 'createProposal', {
      proposalId,
      groupId,
      candidateUserId: candidate.userId,
    });

    expect(await listDocuments('proposals', { groupId })).toHaveLength(1);
  });

  test('two concurrent proposals of one candidate give one open proposal', async () => {
    const family = await createFamily(backend);
    const candidate = await backend.createMember();

    const results = await Promise.allSettled([
      proposeCandidate(backend, family, { candidate }),
      proposeCandidate(backend, family, { candidate }),
    ]);

    expect(results.map(({ reason }) => reason?.code).filter(Boolean)).toEqual(['PROPOSAL_EXISTS']);
  });

  test('a candidate can be proposed again once the deadline has passed', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 0 });
    backend.clock.advanceTime(7 * DAY_MS);

    const repeated = await proposeCandidate(backend, scenario, { candidate: scenario.candidate });

    expect((await getProposal(repeated)).status).toBe('open');
  });

  test('refuses an eleventh open proposal', async () => {
    const family = await createFamily(backend);
    for (let proposalCount = 0; proposalCount < 10; proposalCount += 1) {
      await proposeCandidate(backend, family);
    }

    await expect(proposeCandidate(backend, family)).rejects.toMatchObject({
      code: 'PROPOSAL_LIMIT',
    });
  });

  test('refuses a candidate who is a member of the group', async () => {
    const family = await createFamily(backend);
    const candidate = await backend.createMember();
    await joinFamily(backend, candidate, family);

    await expect(proposeCandidate(backend, family, { candidate })).rejects.toMatchObject({
      code: 'CANDIDATE_IN_GROUP',
    });
  });

  test.each([
    { isPaused: true },
    { verification: 'none' },
    { status: 'suspended' },
    { intent: 'community' },
  ])('refuses a candidate with %o', async overrides => {
    const candidate = await backend.createMember(overrides);

    await expect(createOpenProposal(backend, { voterCount: 0, candidate })).rejects.toMatchObject({
      code: 'CANDIDATE_UNAVAILABLE',
    });
  });

  test.each([
    [{ verification: 'pending' }, 'VERIFICATION_REQUIRED'],
    [{ intent: 'community' }, 'PROPOSAL_COMMUNITY_ONLY'],
  ])('refuses a seeker with %o', async (overrides, code) => {
    const seeker = await backend.createMember(overrides);

    await expect(createOpenProposal(backend, { voterCount: 0, seeker })).rejects.toMatchObject({
      code,
    });
  });
});

describe('voting', () => {
  test('closes as approved at 2–1 when all three have voted', async () => {
    const scenario = await createOpenProposal(backend);

    await castVotes(backend, scenario, ['approve', 'approve', 'decline']);

    expect(await getProposal(scenario)).toMatchObject({
      status: 'approved',
      approveCount: 2,
      declineCount: 1,
    });
  });

  test('closes as declined when the votes tie', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });

    await castVotes(backend, scenario, ['approve', 'decline']);

    expect((await getProposal(scenario)).status).toBe('declined');
  });

  test('a changed vote replaces the earlier one', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });
    await castVotes(backend, scenario, ['approve']);

    await castVotes(backend, scenario, [{ value: 'decline', presetKey: 'knowMore' }]);

    expect(await getProposal(scenario)).toMatchObject({
      approveCount: 0,
      declineCount: 1,
      votes: {
        [scenario.voters[0].userId]: { value: 'decline', presetKey: 'knowMore', comment: '' },
      },
    });
  });

  test('refuses a changed vote after closing', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    await castVotes(backend, scenario, ['approve']);

    await expect(castVotes(backend, scenario, ['decline'])).rejects.toMatchObject({
      code: 'PROPOSAL_CLOSED',
    });
  });

  test('a retry of the closing vote succeeds', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    await castVotes(backend, scenario, ['approve']);

    await expect(castVotes(backend, scenario, ['approve'])).resolves.toBeUndefined();
  });

  test('the owner cannot vote', async () => {
    const { seeker, proposalId } = await createOpenProposal(backend, { voterCount: 0 });

    await expect(
      callOperation(seeker, 'castVote', { proposalId, value: 'approve' })
    ).rejects.toMatchObject({ code: 'PROPOSAL_NOT_FOUND' });
  });

  test('refuses a comment of 301 characters', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });

    await expect(
      castVotes(backend, scenario, [{ value: 'approve', comment: 'a'.repeat(301) }])
    ).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('refuses a vote after the deadline although the job has not run', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    backend.clock.advanceTime(7 * DAY_MS);

    await expect(castVotes(backend, scenario, ['approve'])).rejects.toMatchObject({
      code: 'PROPOSAL_CLOSED',
    });
  });

  test('8 concurrent votes give one closing and one outcome notification', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 8 });
    const { seeker, voters, proposalId } = scenario;

    await Promise.all(
      voters.map((voter, index) =>
        callOperation(voter, 'castVote', { proposalId, value: index < 5 ? 'approve' : 'decline' })
      )
    );

    expect(await getProposal(scenario)).toMatchObject({
      status: 'approved',
      approveCount: 5,
      declineCount: 3,
    });
    expect(await listNotifications(seeker, 'proposalClosed')).toHaveLength(1);
  });
});

describe('deadline job', () => {
  test('leaves a proposal without voters open before the deadline', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 0 });
    backend.clock.advanceTime(7 * DAY_MS - HOUR_MS);

    await backend.runJob('finalizeFamilyRecords');

    expect((await getProposal(scenario)).status).toBe('open');
  });

  test.each([
    [[], 'declined'],
    [['approve'], 'approved'],
  ])('closes a proposal with votes %j as %s', async (votes, expectedStatus) => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });
    await castVotes(backend, scenario, votes);
    backend.clock.advanceTime(7 * DAY_MS);

    await backend.runJob('finalizeFamilyRecords');

    expect((await getProposal(scenario)).status).toBe(expectedStatus);
  });
});

describe('reminders and withdrawal', () => {
  test('reminds only the voters who have not voted', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 2 });
    await castVotes(backend, scenario, ['approve']);

    await callOperation(scenario.seeker, 'remindVoters', { proposalId: scenario.proposalId });

    expect(await listNotifications(scenario.voters[0], 'voteReminder')).toHaveLength(0);
    expect(await listNotifications(scenario.voters[1], 'voteReminder')).toHaveLength(1);
  });

  test.each([
    [23, 1],
    [24, 2],
  ])('two requests %i hours apart send %i reminders', async (hourCount, expectedCount) => {
    const { seeker, voters, proposalId } = await createOpenProposal(backend, { voterCount: 1 });
    await callOperation(seeker, 'remindVoters', { proposalId });
    backend.clock.advanceTime(hourCount * HOUR_MS);

    await callOperation(seeker, 'remindVoters', { proposalId });

    expect(await listNotifications(voters[0], 'voteReminder')).toHaveLength(expectedCount);
  });

  test('a withdrawn proposal refuses votes', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });

    await callOperation(scenario.seeker, 'withdrawProposal', { proposalId: scenario.proposalId });

    await expect(castVotes(backend, scenario, ['approve'])).rejects.toMatchObject({
      code: 'PROPOSAL_CLOSED',
    });
  });

  test('a decided proposal cannot be withdrawn', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 1 });
    await castVotes(backend, scenario, ['decline']);

    await expect(
      callOperation(scenario.seeker, 'withdrawProposal', { proposalId: scenario.proposalId })
    ).rejects.toMatchObject({ code: 'PROPOSAL_CLOSED' });
  });
});
