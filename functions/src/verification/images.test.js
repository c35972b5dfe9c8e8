import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  approveRequest,
  createApplicant,
  prepareSubmission,
  rejectRequest,
} from '@toran/dev/fixtures/verification';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@toran/domain/time';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { revokeModeratorRole } from '../moderation/moderatorRole.js';

const backend = useTestBackend();
let moderator;
let applicant;
let requestId;

const listPaths = async () =>
  (await backend.objectStore.listObjects('')).map(object => object.path);
const fetchImages = account =>
  backend.callOperation(account, 'getVerificationImages', { requestId });
const claimRequest = account => backend.callOperation(account, 'claimVerification', { requestId });

beforeEach(async () => {
  moderator = await backend.createModerator();
  applicant = await createApplicant(backend);
  requestId = applicant.requestId;
});

afterEach(async () => {
  vi.restoreAllMocks();
  await Promise.all((await listPaths()).map(path => backend.objectStore.deleteObject(path)));
});

describe('access', () => {
  beforeEach(() => claimRequest(moderator));

  test('returns both images to the lease holder', async () => {
    const images = await fetchImages(moderator);

    for (const image of [images.idImage, images.selfie]) {
      expect(await sharp(Buffer.from(image, 'base64')).metadata()).toMatchObject({
        format: 'jpeg',
        width: 40,
      });
    }
  });

  test('audits each view', async () => {
    await fetchImages(moderator);
    await fetchImages(moderator);

    const filters = { action: 'imagesViewed', actorId: moderator.userId, targetId: requestId };
    expect(await backend.listDocuments('auditLog', filters)).toHaveLength(2);
  });

  test.each([
    ['the owner', () => applicant, 'FORBIDDEN'],
    ['another member', () => backend.createMember(), 'FORBIDDEN'],
    ['a signed-out client', () => null, 'SIGN_IN_REQUIRED'],
    ['a moderator without the lease', () => backend.createModerator(), 'LEASE_NOT_HELD'],
  ])('refuses %s', async (description, getAccount, code) => {
    await expect(fetchImages(await getAccount())).rejects.toMatchObject({ code });
  });

  test('refuses a demoted moderator who holds the lease', async () => {
    await revokeModeratorRole(backend.context, moderator.email);

    await expect(fetchImages(moderator)).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test('refuses the holder of an expired lease', async () => {
    backend.clock.advanceTime(10 * MINUTE_MS);

    await expect(fetchImages(moderator)).rejects.toMatchObject({ code: 'LEASE_NOT_HELD' });
  });

  test('refuses the reviewer after the decision', async () => {
    await approveRequest(backend, moderator, requestId);

    await expect(fetchImages(moderator)).rejects.toMatchObject({ code: 'REVIEW_CLOSED' });
  });
});

describe('storage', () => {
  test('stores no URL', async () => {
    const request = await backend.getDocument(`verificationRequests/${requestId}`);

    expect(JSON.stringify(request)).not.toMatch(/url|:\/\//i);
  });

  test('holds only two objects, under random paths', async () => {
    expect((await listPaths()).sort()).toEqual([
      expect.stringMatching(/^verification\/[0-9a-f]{32}\/idImage$/),
      expect.stringMatching(/^verification\/[0-9a-f]{32}\/selfie$/),
    ]);
  });

  test('stores objects that are not images without the key', async () => {
    const [path] = await listPaths();

    await expect(sharp(await backend.objectStore.readObject(path)).metadata()).rejects.toThrow();
  });
});

describe('deletion', () => {
  test.each([
    ['an approval', approveRequest],
    ['a rejection', rejectRequest],
  ])('leaves no object after %s', async (description, decideRequest) => {
    await decideRequest(backend, moderator, requestId);

    expect(await listPaths()).toEqual([]);
  });

  test('destroys the key with the decision, even if the object store is down', async () => {
    vi.spyOn(backend.objectStore, 'deleteObject').mockRejectedValue(new Error('ECONNREFUSED'));

    await approveRequest(backend, moderator, requestId);

    expect(await backend.getDocument(`verificationRequests/${requestId}`)).not.toHaveProperty(
      'imageKey'
    );
  });

  test('deletes the objects later if the object store was down at the decision', async () => {
    vi.spyOn(backend.objectStore, 'deleteObject').mockRejectedValue(new Error('ECONNREFUSED'));
    await approveRequest(backend, moderator, requestId);
    vi.restoreAllMocks();

    await backend.runJob('deleteVerificationImages');

    expect(await listPaths()).toEqual([]);
  });

  test('keeps the images of a pending request', async () => {
    backend.clock.advanceTime(DAY_MS);

    await backend.runJob('deleteVerificationImages');

    expect(await listPaths()).toHaveLength(2);
  });

  test('leaves no object 24 hours after an abandoned upload', async () => {
    await approveRequest(backend, moderator, requestId);
    await prepareSubmission(backend, await backend.createMember({ verification: 'none' }));
    backend.clock.advanceTime(DAY_MS);

    await backend.runJob('sweepUploads');

    expect(await listPaths()).toEqual([]);
  });

  test('deletes the images of a submission that failed midway', async () => {
    await approveRequest(backend, moderator, requestId);
    const member = await backend.createMember({ verification: 'none' });
    const input = await prepareSubmission(backend, member);
    vi.spyOn(backend.objectStore, 'writeObject').mockRejectedValueOnce(new Error('ECONNRESET'));
    await expect(backend.callOperation(member, 'submitVerification', input)).rejects.toThrow(
      'ECONNRESET'
    );
    backend.clock.advanceTime(HOUR_MS);

    await backend.runJob('deleteVerificationImages');

    expect(await backend.objectStore.listObjects('verification/')).toEqual([]);
  });

  test('leaves no object after the applicant is suspended', async () => {
    await backend.callOperation(moderator, 'suspendAccount', {
      userId: applicant.userId,
      reason: 'other',
      note: '',
    });

    expect(await listPaths()).toEqual([]);
  });

  test('leaves no object after the account is deleted', async () => {
    await backend.lifecycle.deleteAccountData(backend.context, { userId: applicant.userId });

    expect(await listPaths()).toEqual([]);
  });
});
