import { createDevConfig } from '@toran/dev/backend/devConfig';
import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createMemberWithHistory, HISTORY_TEXTS } from '@toran/dev/fixtures/account';
import { TURN_CONFIG } from '@toran/dev/fixtures/calls';
import { beforeAll, describe, expect, test } from 'vitest';

const backend = useTestBackend({ config: createDevConfig(TURN_CONFIG) });

describe('the export of a member who used every feature', () => {
  let history;
  let accountData;

  beforeAll(async () => {
    history = await createMemberWithHistory(backend);
    accountData = await backend.callOperation(history.member, 'exportAccount');
  });

  test('holds the account, the profile and the settings', () => {
    expect(accountData).toMatchObject({
      account: { email: history.member.email, role: 'member' },
      profile: { firstName: 'Padmavati', birthDate: '1991-11-23' },
      notificationSettings: { family: { push: false } },
      verification: { requests: [{ status: 'verified' }] },
    });
  });

  test.each([
    ['photos', 2],
    ['interests', 2],
    ['matches', 1],
    ['conversations', 1],
    ['calls', 1],
    ['familyGroups', 2],
    ['familyProposals', 1],
    ['familyVotes', 1],
    ['checkIns', 2],
    ['placeSuggestions', 1],
    ['sacredConnectCards', 1],
    ['blockedMembers', 1],
    ['reportsFiled', 1],
  ])('holds %s', (key, expectedCount) => {
    expect(accountData[key]).toHaveLength(expectedCount);
  });

  test.each([
    ["the peer's message", () => HISTORY_TEXTS.peerMessage],
    ["the peer's address", () => history.peer.email],
    ['a proposal about the member', () => HISTORY_TEXTS.proposalNoteAboutMember],
    ['who proposed the member', () => history.proposalAboutMember.seeker.userId],
    ['a report about the member', () => HISTORY_TEXTS.reportNoteAboutMember],
    ['who reported and blocked the member', () => history.reporter.userId],
    ['who is behind a Sacred Connect card', () => history.sacredPeer.userId],
  ])('omits %s', (_, getPrivateText) => {
    expect(JSON.stringify(accountData)).not.toContain(getPrivateText());
  });
});

test('holds a suspension without its moderator, and no view of a report', async () => {
  const [member, reporter] = await Promise.all([backend.createMember(), backend.createMember()]);
  const moderator = await backend.createModerator();
  const report = { requestId: 'first', source: 'profile', reason: 'harassment', note: '' };
  await backend.callOperation(reporter, 'submitReport', {
    ...report,
    userId: member.userId,
    shouldBlock: false,
  });
  const [{ id: reportId }] = await backend.listDocuments('reports', {
    reporterId: reporter.userId,
  });
  await backend.callOperation(moderator, 'getReport', { reportId });
  await backend.callOperation(moderator, 'resolveReport', {
    reportId,
    resolution: 'suspend',
    reason: 'harassment',
    note: '',
  });

  const { moderationDecisions } = await backend.callOperation(member, 'exportAccount');

  expect(moderationDecisions).toEqual([
    { action: 'accountSuspended', createdAt: expect.any(Number) },
  ]);
});

test.each([
  ['family', () => backend.createRelative()],
  ['moderator', () => backend.createModerator()],
  ['member', () => backend.createMember({ status: 'suspended' })],
])('exports an account with role=%s in any status', async (role, createAccount) => {
  const { account } = await backend.callOperation(await createAccount(), 'exportAccount');

  expect(account.role).toBe(role);
});
