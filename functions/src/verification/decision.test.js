import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { approveRequest, createApplicant, rejectRequest } from '@toran/dev/fixtures/verification';
import { MINUTE_MS } from '@toran/domain/time';
import { beforeAll, describe, expect, test } from 'vitest';

const FULL_CHECKLIST = ['firstName', 'birthDate', 'face', 'pose'];

const backend = useTestBackend();
let moderator;
let colleague;

beforeAll(async () => {
  [moderator, colleague] = await Promise.all([
    backend.createModerator(),
    backend.createModerator(),
  ]);
});

const getProfile = ({ userId }) => backend.getDocument(`profiles/${userId}`);
const listAuditActions = async ({ userId }) =>
  (await backend.listDocuments('auditLog', { targetUserId: userId }))
    .map(entry => entry.action)
    .sort();
const sendApproval = (account, { requestId }, checkedItems = FULL_CHECKLIST) =>
  backend.callOperation(account, 'approveVerification', { requestId, checkedItems });
const sendRejection = (account, { requestId }) =>
  backend.callOperation(account, 'rejectVerification', {
    requestId,
    reason: 'face_mismatch',
    note: '',
  });

async function createClaimedApplicant(overrides) {
  const applicant = await createApplicant(backend, overrides);
  await backend.callOperation(moderator, 'claimVerification', { requestId: applicant.requestId });
  return applicant;
}

describe('approveVerification', () => {
  test('verifies the profile', async () => {
    const applicant = await createClaimedApplicant();

    await sendApproval(moderator, applicant);

    expect((await getProfile(applicant)).verification).toBe('verified');
  });

  test('notifies the member', async () => {
    const applicant = await createClaimedApplicant();

    await sendApproval(moderator, applicant);

    expect(
      await backend.listDocuments('inboxItems', { recipientId: applicant.userId })
    ).toMatchObject([{ type: 'verificationApproved' }]);
  });

  test('approves the photos that were awaiting review', async () => {
    const applicant = await createClaimedApplicant({
      photos: [{ id: 'a', path: 'photos/a', status: 'pending' }],
    });

    await sendApproval(moderator, applicant);

    expect((await getProfile(applicant)).photos[0].status).toBe('approved');
  });

  test.each([[['firstName', 'birthDate', 'face']], [['face', 'face', 'face', 'face']]])(
    'refuses the checklist %j',
    async checkedItems => {
      const applicant = await createClaimedApplicant();

      await expect(sendApproval(moderator, applicant, checkedItems)).rejects.toMatchObject({
        code: 'CHECKLIST_INCOMPLETE',
      });
    }
  );

  test('refuses a moderator whose lease has expired', async () => {
    const applicant = await createClaimedApplicant();

    backend.clock.advanceTime(10 * MINUTE_MS);

    await expect(sendApproval(moderator, applicant)).rejects.toMatchObject({
      code: 'LEASE_NOT_HELD',
    });
  });

  test('writes one audit entry when the call is retried', async () => {
    const applicant = await createClaimedApplicant();

    await sendApproval(moderator, applicant);
    await sendApproval(moderator, applicant);

    expect(await listAuditActions(applicant)).toEqual(['verificationApproved']);
  });
});

describe('rejectVerification', () => {
  test('suspends the account for under_18', async () => {
    const applicant = await createApplicant(backend);

    await rejectRequest(backend, moderator, applicant.requestId, { reason: 'under_18' });

    expect(await backend.getDocument(`users/${applicant.userId}`)).toMatchObject({
      status: 'suspended',
      suspensionReason: 'under_18',
    });
    expect(await getProfile(applicant)).toMatchObject({
      status: 'suspended',
      verification: 'rejected',
    });
  });

  test('leaves the account active for any other reason', async () => {
    const applicant = await createClaimedApplicant();

    await sendRejection(moderator, applicant);

    expect(await getProfile(applicant)).toMatchObject({
      status: 'active',
      verification: 'rejected',
    });
  });

  test('cannot reverse an approval', async () => {
    const applicant = await createClaimedApplicant();
    await sendApproval(moderator, applicant);

    await expect(sendRejection(moderator, applicant)).rejects.toMatchObject({
      code: 'REVIEW_CLOSED',
    });
  });
});

test('two moderators deciding at once produce one decision', async () => {
  const applicant = await createApplicant(backend);

  const results = await Promise.allSettled([
    approveRequest(backend, moderator, applicant.requestId),
    rejectRequest(backend, colleague, applicant.requestId),
  ]);

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await listAuditActions(applicant)).toHaveLength(1);
});

describe('revokeVerification', () => {
  const revokeBadge = ({ userId }) =>
    backend.callOperation(moderator, 'revokeVerification', {
      userId,
      reason: 'identity_in_doubt',
      note: '',
    });

  test('shows the member the reason and a full set of attempts', async () => {
    const member = await backend.createMember();

    await revokeBadge(member);

    expect(await backend.callOperation(member, 'getVerificationStatus')).toMatchObject({
      status: 'rejected',
      rejection: { reason: 'identity_in_doubt' },
      remainingAttemptCount: 4,
    });
  });

  test('writes one audit entry when the call is retried', async () => {
    const member = await backend.createMember();

    await revokeBadge(member);
    await revokeBadge(member);

    expect(await listAuditActions(member)).toEqual(['verificationRevoked']);
  });

  test('refuses a member who is not verified', async () => {
    await expect(revokeBadge(await createApplicant(backend))).rejects.toMatchObject({
      code: 'MEMBER_NOT_VERIFIED',
    });
  });
});

describe('lifecycle', () => {
  test('suspension cancels a pending request and refunds its attempt', async () => {
    const applicant = await createApplicant(backend);

    await backend.updateMember(applicant, { status: 'suspended' });
    await backend.updateMember(applicant, { status: 'active' });

    expect(await backend.callOperation(applicant, 'getVerificationStatus')).toMatchObject({
      status: 'none',
      remainingAttemptCount: 4,
    });
  });

  test('the export lists requests without reviewer, key or object path', async () => {
    const applicant = await createClaimedApplicant();
    await sendRejection(moderator, applicant);

    const { verification } = await backend.lifecycle.exportAccountData(backend.context, applicant);

    expect(verification.requests).toEqual([
      {
        documentType: 'passport',
        status: 'rejected',
        reason: 'face_mismatch',
        note: '',
        submittedAt: expect.any(Number),
        reviewedAt: expect.any(Number),
      },
    ]);
  });

  test('deletion removes the requests and the state', async () => {
    const { userId } = await createApplicant(backend);

    await backend.lifecycle.deleteAccountData(backend.context, { userId });

    expect(await backend.listDocuments('verificationRequests', { userId })).toEqual([]);
    expect(await backend.getDocument(`verificationStates/${userId}`)).toBeNull();
  });

  test('repeated deletion takes a pending request off the count once', async () => {
    const { userId } = await createApplicant(backend);
    const getPendingCount = async () =>
      (await backend.callOperation(moderator, 'listVerificationQueue')).pendingCount;
    const previousCount = await getPendingCount();

    await backend.lifecycle.deleteAccountData(backend.context, { userId });
    await backend.lifecycle.deleteAccountData(backend.context, { userId });

    expect(previousCount - (await getPendingCount())).toBe(1);
  });
});
