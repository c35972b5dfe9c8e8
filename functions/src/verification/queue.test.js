import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  approveRequest,
  createApplicant,
  fileReport,
  rejectRequest,
  submitRequest,
} from '@toran/dev/fixtures/verification';
import { MINUTE_MS } from '@toran/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

const backend = useTestBackend();
let moderator;
let colleague;

const listQueue = (account, cursor) =>
  backend.callOperation(account, 'listVerificationQueue', { cursor });
const claimReview = async (account, requestId) =>
  (await backend.callOperation(account, 'claimVerification', { requestId })).review;
const releaseReview = (account, requestId, isRecusal) =>
  backend.callOperation(account, 'releaseVerification', { requestId, isRecusal });

beforeEach(async () => {
  await Promise.all(
    ['verificationRequests', 'reviewCounters'].map(name =>
      backend.db.recursiveDelete(backend.db.collection(name))
    )
  );
  [moderator, colleague] = await Promise.all([
    backend.createModerator(),
    backend.createModerator(),
  ]);
});

describe('listVerificationQueue', () => {
  test('lists the oldest request first', async () => {
    await createApplicant(backend, { firstName: 'Meera' });
    await createApplicant(backend, { firstName: 'Dilini' });

    const { items } = await listQueue(moderator);

    expect(items.map(item => item.member.firstName)).toEqual(['Meera', 'Dilini']);
  });

  test('pages through requests of the same millisecond without a gap or a repeat', async () => {
    const { requestId } = await createApplicant(backend);
    const request = await backend.getDocument(`verificationRequests/${requestId}`);
    await Promise.all(
      Array.from({ length: 22 }, () => backend.db.collection('verificationRequests').add(request))
    );

    const firstPage = await listQueue(moderator);
    const secondPage = await listQueue(moderator, firstPage.nextCursor);

    const ids = [...firstPage.items, ...secondPage.items].map(item => item.id);
    expect([firstPage.items.length, new Set(ids).size, secondPage.nextCursor]).toEqual([
      20,
      23,
      null,
    ]);
  });

  test('counts waiting and decided requests', async () => {
    const { requestId } = await createApplicant(backend);
    await createApplicant(backend);
    await createApplicant(backend);

    await approveRequest(backend, moderator, requestId);

    expect(await listQueue(moderator)).toMatchObject({ pendingCount: 2, decidedTodayCount: 1 });
  });

  test('marks a request that a colleague is reviewing', async () => {
    const { requestId } = await createApplicant(backend);

    await claimReview(colleague, requestId);

    expect((await listQueue(moderator)).items[0].availability).toBe('leased');
  });

  test('counts the open reports about an applicant', async () => {
    const applicant = await createApplicant(backend);

    await fileReport(backend, { reporter: await backend.createMember(), target: applicant });

    expect((await listQueue(moderator)).items[0].openReportCount).toBe(1);
  });
});

describe('claimVerification', () => {
  test('returns the declared identity, earlier attempts and reports', async () => {
    const applicant = await createApplicant(backend, {
      firstName: 'Meera',
      birthDate: '1998-03-14',
    });
    await rejectRequest(backend, colleague, applicant.requestId, { reason: 'selfie_unclear' });
    await fileReport(backend, {
      reporter: await backend.createMember(),
      target: applicant,
      reason: 'fake_profile',
    });
    await submitRequest(backend, applicant);

    expect(await claimReview(moderator)).toMatchObject({
      attemptNumber: 2,
      member: { firstName: 'Meera', birthDate: '1998-03-14' },
      earlierAttempts: [{ status: 'rejected', reason: 'selfie_unclear' }],
      reports: [{ reason: 'fake_profile', status: 'open' }],
    });
  });

  test('returns null when the queue is empty', async () => {
    expect(await claimReview(moderator)).toBeNull();
  });

  test('gives two moderators who advance at once different requests', async () => {
    await createApplicant(backend, { firstName: 'Meera' });
    await createApplicant(backend, { firstName: 'Dilini' });

    const reviews = await Promise.all([claimReview(moderator), claimReview(colleague)]);

    expect(reviews.map(review => review.member.firstName).sort()).toEqual(['Dilini', 'Meera']);
  });

  test('refuses a request for the 10 minutes that a colleague holds it', async () => {
    const { requestId } = await createApplicant(backend);
    await claimReview(colleague, requestId);

    backend.clock.advanceTime(9 * MINUTE_MS);

    await expect(claimReview(moderator, requestId)).rejects.toMatchObject({
      code: 'REVIEW_IN_PROGRESS',
    });
  });

  test('takes over an expired lease', async () => {
    const { requestId } = await createApplicant(backend);
    await claimReview(colleague, requestId);

    backend.clock.advanceTime(10 * MINUTE_MS);

    expect((await claimReview(moderator)).requestId).toBe(requestId);
  });
});

describe('releaseVerification', () => {
  test('frees the request for a colleague', async () => {
    const { requestId } = await createApplicant(backend);
    await claimReview(moderator, requestId);

    await releaseReview(moderator, requestId, true);

    expect((await claimReview(colleague)).requestId).toBe(requestId);
  });

  test('skips the request for the moderator who knows the person', async () => {
    const { requestId } = await createApplicant(backend);
    await claimReview(moderator, requestId);

    await releaseReview(moderator, requestId, true);

    expect(await claimReview(moderator)).toBeNull();
  });

  test('refuses the request by id to the moderator who knows the person', async () => {
    const { requestId } = await createApplicant(backend);

    await releaseReview(moderator, requestId, true);

    await expect(claimReview(moderator, requestId)).rejects.toMatchObject({
      code: 'REVIEW_RECUSED',
    });
  });

  test('leaves the lease of a colleague in place', async () => {
    const { requestId } = await createApplicant(backend);
    await claimReview(colleague, requestId);

    await releaseReview(moderator, requestId, false);

    expect(await claimReview(moderator)).toBeNull();
  });
});
