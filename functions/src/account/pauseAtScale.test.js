import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { copyProposal, createOpenProposal } from '@toran/dev/fixtures/family';
import { writeSacredPairs } from '@toran/dev/fixtures/sacredConnect';
import { beforeAll, expect, test, vi } from 'vitest';

const backend = useTestBackend();
let cardCountBeforePause;
let transactionCount;

beforeAll(async () => {
  const scenario = await createOpenProposal(backend, { voterCount: 0 });
  await copyProposal(backend, scenario, 499);
  await writeSacredPairs(backend, scenario.candidate, 500);
  cardCountBeforePause = (await backend.listDocuments('sacredCards')).length;
  const runTransaction = vi.spyOn(backend.db, 'runTransaction');

  await backend.callOperation(scenario.candidate, 'updateVisibility', { isPaused: true });

  transactionCount = runTransaction.mock.calls.length;
});

test('a pause removes both cards of 500 pairs before it returns', async () => {
  expect([cardCountBeforePause, await backend.listDocuments('sacredCards')]).toEqual([1000, []]);
});

test('a pause makes 500 proposals unavailable before it returns', async () => {
  expect(await backend.listDocuments('proposals', { isAvailable: false })).toHaveLength(500);
});

test('a pause uses one transaction per 50 pairs or proposals, and 3 for the profile', () => {
  expect(transactionCount).toBe(23);
});
