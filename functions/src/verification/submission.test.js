import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { uploadTestImage } from '@toran/dev/fixtures/media';
import {
  approveRequest,
  createApplicant,
  failAttempts,
  prepareSubmission,
  rejectRequest,
  submitRequest,
} from '@toran/dev/fixtures/verification';
import { MINUTE_MS } from '@toran/domain/time';
import { beforeAll, describe, expect, test } from 'vitest';

const backend = useTestBackend();
let moderator;

beforeAll(async () => {
  moderator = await backend.createModerator();
});

const createUnverifiedMember = overrides =>
  backend.createMember({ verification: 'none', ...overrides });
const getStatus = member => backend.callOperation(member, 'getVerificationStatus');
const issuePose = member => backend.callOperation(member, 'issueSelfiePose');
const submitInput = (member, input) => backend.callOperation(member, 'submitVerification', input);

describe('issueSelfiePose', () => {
  test('repeats the pose while it has time left', async () => {
    const member = await createUnverifiedMember();
    const firstPose = await issuePose(member);

    backend.clock.advanceTime(9 * MINUTE_MS);

    expect(await issuePose(member)).toEqual(firstPose);
  });

  test('replaces a pose that is about to expire', async () => {
    const member = await createUnverifiedMember();
    const firstPose = await issuePose(member);

    backend.clock.advanceTime(11 * MINUTE_MS);

    expect((await issuePose(member)).requestId).not.toBe(firstPose.requestId);
  });

  test.each(['pending', 'verified'])('refuses a member who is %s', async verification => {
    const member = await backend.createMember({ verification });

    await expect(issuePose(member)).rejects.toMatchObject({
      code: 'VERIFICATION_ALREADY_SUBMITTED',
    });
  });

  test('refuses a profile without a photo', async () => {
    const member = await createUnverifiedMember({ photos: [] });

    await expect(issuePose(member)).rejects.toMatchObject({ code: 'PROFILE_PHOTO_MISSING' });
  });
});

describe('submitVerification', () => {
  test('makes the profile pending and uses one attempt', async () => {
    const applicant = await createApplicant(backend);

    expect(await getStatus(applicant)).toMatchObject({
      status: 'pending',
      remainingAttemptCount: 3,
    });
  });

  test('refuses a selfie whose pose has expired', async () => {
    const member = await createUnverifiedMember();
    const input = await prepareSubmission(backend, member);

    backend.clock.advanceTime(15 * MINUTE_MS);

    await expect(submitInput(member, input)).rejects.toMatchObject({ code: 'POSE_EXPIRED' });
  });

  test('refuses a pose that was issued to another member', async () => {
    const member = await createUnverifiedMember();
    const input = await prepareSubmission(backend, member);
    const { requestId } = await issuePose(await createUnverifiedMember());

    await expect(submitInput(member, { ...input, requestId })).rejects.toMatchObject({
      code: 'POSE_EXPIRED',
    });
  });

  test('refuses an upload of another member', async () => {
    const member = await createUnverifiedMember();
    const input = await prepareSubmission(backend, member);
    const { idUploadId } = await prepareSubmission(backend, await createUnverifiedMember());

    await expect(submitInput(member, { ...input, idUploadId })).rejects.toMatchObject({
      code: 'UPLOAD_NOT_FOUND',
    });
  });

  test('refuses one upload as both images', async () => {
    const member = await createUnverifiedMember();
    const input = await prepareSubmission(backend, member);

    await expect(
      submitInput(member, { ...input, selfieUploadId: input.idUploadId })
    ).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('uses no attempt when an upload is not an image', async () => {
    const member = await createUnverifiedMember();
    const input = await prepareSubmission(backend, member, { selfie: Buffer.from('not an image') });

    await expect(submitInput(member, input)).rejects.toMatchObject({ code: 'IMAGE_INVALID' });
    expect(await getStatus(member)).toMatchObject({ status: 'none', remainingAttemptCount: 4 });
  });

  test('uses one attempt when the call is retried', async () => {
    const member = await createUnverifiedMember();
    const input = await prepareSubmission(backend, member);

    await submitInput(member, input);
    await submitInput(member, input);

    expect((await getStatus(member)).remainingAttemptCount).toBe(3);
  });

  test('leaves the upload of another member that a retry names', async () => {
    const member = await createUnverifiedMember();
    const input = await prepareSubmission(backend, member);
    const otherInput = await prepareSubmission(backend, await createUnverifiedMember());
    await submitInput(member, input);

    await submitInput(member, { ...input, idUploadId: otherInput.idUploadId });

    expect(await backend.objectStore.listObjects(`uploads/${otherInput.idUploadId}`)).toHaveLength(
      1
    );
  });

  test('deletes the uploads of earlier tries', async () => {
    const member = await createUnverifiedMember();
    const uploadId = await uploadTestImage(backend, member, {
      purpose: 'verification',
      buffer: Buffer.from('first try'),
    });

    await submitRequest(backend, member);

    expect(await backend.objectStore.listObjects(`uploads/${uploadId}`)).toEqual([]);
  });

  test('creates one request from two concurrent calls', async () => {
    const member = await createUnverifiedMember();
    const input = await prepareSubmission(backend, member);

    await Promise.allSettled([submitInput(member, input), submitInput(member, input)]);

    expect(
      await backend.listDocuments('verificationRequests', { userId: member.userId })
    ).toHaveLength(1);
  });
});

describe('attempts', () => {
  async function createExhaustedMember() {
    const member = await createUnverifiedMember();
    await failAttempts(backend, { member, moderator, attemptCount: 4 });
    return member;
  }

  test('refuses a fifth request', async () => {
    const member = await createExhaustedMember();
    const input = {
      requestId: 'fifth',
      documentType: 'passport',
      idUploadId: 'a',
      selfieUploadId: 'b',
    };

    await expect(submitInput(member, input)).rejects.toMatchObject({ code: 'NO_ATTEMPTS_LEFT' });
  });

  test('grants exactly one more attempt, also when the grant is repeated', async () => {
    const member = await createExhaustedMember();

    await backend.callOperation(moderator, 'grantVerificationAttempt', { userId: member.userId });
    await backend.callOperation(moderator, 'grantVerificationAttempt', { userId: member.userId });
    await submitRequest(backend, member);

    expect(await getStatus(member)).toMatchObject({ status: 'pending', remainingAttemptCount: 0 });
  });

  test('restarts the count after an approval', async () => {
    const member = await createUnverifiedMember();
    await failAttempts(backend, { member, moderator, attemptCount: 1 });

    await approveRequest(backend, moderator, await submitRequest(backend, member));

    expect((await getStatus(member)).remainingAttemptCount).toBe(4);
  });
});

describe('getVerificationStatus', () => {
  test('moves the position up when an earlier request is decided', async () => {
    const earlierApplicant = await createApplicant(backend);
    const applicant = await createApplicant(backend);
    const { aheadCount } = (await getStatus(applicant)).queuePosition;

    await approveRequest(backend, moderator, earlierApplicant.requestId);

    expect(aheadCount - (await getStatus(applicant)).queuePosition.aheadCount).toBe(1);
  });

  test('gives the reason and note of a rejection, without the reviewer', async () => {
    const applicant = await createApplicant(backend);

    await rejectRequest(backend, moderator, applicant.requestId, {
      reason: 'name_mismatch',
      note: ' The ID says Anju. ',
    });

    expect(await getStatus(applicant)).toEqual({
      status: 'rejected',
      remainingAttemptCount: 3,
      rejection: { reason: 'name_mismatch', note: 'The ID says Anju.' },
      queuePosition: null,
    });
  });
});
