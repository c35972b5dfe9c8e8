import { expect, test } from 'vitest';

import { calculateProposalOutcome, getProposalResult } from './proposalOutcome.js';

test.each([
  [2, 1, 'approved'],
  [1, 0, 'approved'],
  [1, 2, 'declined'],
  [4, 4, 'declined'],
  [0, 0, 'declined'],
])('%i approvals and %i declines give %s', (approveCount, declineCount, expectedOutcome) => {
  expect(calculateProposalOutcome({ approveCount, declineCount })).toBe(expectedOutcome);
});

test.each([
  ['declined', 1, 1, 'split'],
  ['declined', 0, 0, 'noVotes'],
  ['declined', 1, 2, 'declined'],
  ['approved', 2, 1, 'approved'],
  ['open', 1, 1, 'open'],
  ['withdrawn', 0, 0, 'withdrawn'],
])('status %s at %i–%i has result %s', (status, approveCount, declineCount, expectedResult) => {
  expect(getProposalResult({ status, approveCount, declineCount })).toBe(expectedResult);
});
