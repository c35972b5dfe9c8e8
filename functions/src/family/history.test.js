import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  castVotes,
  createFamily,
  createOpenProposal,
  proposeCandidate,
} from '@toran/dev/fixtures/family';
import { DAY_MS } from '@toran/domain/time';
import { expect, test } from 'vitest';

const backend = useTestBackend();
const { callOperation } = backend;

test('the history pages through 21 proposals once each, newest first', async () => {
  const family = await createFamily(backend, { voterCount: 1 });
  const { seeker, groupId } = family;
  const candidate = await backend.createMember();
  const expectedIds = [];
  while (expectedIds.length < 21) {
    const scenario = await proposeCandidate(backend, family, { candidate });
    await castVotes(backend, scenario, ['approve']);
    expectedIds.unshift(scenario.proposalId);
  }

  const firstPage = await callOperation(seeker, 'listClosedProposals', { groupId });
  const lastPage = await callOperation(seeker, 'listClosedProposals', {
    groupId,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(lastPage.nextCursor).toBeNull();
});

test('the marker holds the outcome of the newest proposal about a candidate', async () => {
  const first = await createOpenProposal(backend, { voterCount: 1 });
  await castVotes(backend, first, ['decline']);
  backend.clock.advanceTime(DAY_MS);
  const second = await proposeCandidate(backend, first, { candidate: first.candidate });
  await castVotes(backend, second, ['approve']);

  expect((await callOperation(first.seeker, 'getFamilyMarkers')).markers).toEqual({
    [first.candidate.userId]: {
      proposalId: second.proposalId,
      status: 'approved',
      approveCount: 1,
      declineCount: 0,
    },
  });
});

test('a withdrawn proposal leaves no marker', async () => {
  const { seeker, proposalId } = await createOpenProposal(backend, { voterCount: 0 });

  await callOperation(seeker, 'withdrawProposal', { proposalId });

  expect(await callOperation(seeker, 'getFamilyMarkers')).toEqual({ markers: {} });
});
