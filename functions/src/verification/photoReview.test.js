import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { addTestPhoto } from '@toran/dev/fixtures/media';
import { beforeAll, expect, test } from 'vitest';

const APPROVED_PHOTO = { id: 'first', path: 'photos/first', status: 'approved' };
const PENDING_PHOTO = { id: 'second', path: 'photos/second', status: 'pending' };

const backend = useTestBackend();
let moderator;

beforeAll(async () => {
  moderator = await backend.createModerator();
});

async function createMemberWithPendingPhoto() {
  const member = await backend.createMember();
  await backend.updateMember(member, { photos: [APPROVED_PHOTO, PENDING_PHOTO] });
  return member;
}

async function findQueueItem({ userId }) {
  const { items } = await backend.callOperation(moderator, 'listPhotoQueue');
  return items.find(item => item.id === userId);
}

const getProfile = ({ userId }) => backend.getDocument(`profiles/${userId}`);
const approvePhoto = ({ userId }, photoId) =>
  backend.callOperation(moderator, 'approvePhoto', { userId, photoId });
const removePhoto = ({ userId }, photoId) =>
  backend.callOperation(moderator, 'removeMemberPhoto', {
    userId,
    photoId,
    reason: 'different_person',
  });

test('queues a photo added after verification, beside the approved ones', async () => {
  const member = await backend.createMember();

  await addTestPhoto(backend, member);

  expect((await findQueueItem(member)).photos).toMatchObject([
    { status: 'approved' },
    { status: 'pending' },
  ]);
});

test('approval makes the photo public', async () => {
  const member = await createMemberWithPendingPhoto();

  await approvePhoto(member, 'second');

  expect((await getProfile(member)).photos[1].status).toBe('approved');
});

test.each([
  ['the photo is approved', member => approvePhoto(member, 'second')],
  ['the photo is removed', member => removePhoto(member, 'second')],
  ['verification is reset', member => backend.updateMember(member, { verification: 'none' })],
  ['the account is suspended', member => backend.updateMember(member, { status: 'suspended' })],
  [
    'the account is deleted',
    member => backend.lifecycle.deleteAccountData(backend.context, member),
  ],
])('deletes the queue entry when %s', async (description, changeMember) => {
  const member = await createMemberWithPendingPhoto();

  await changeMember(member);

  expect(await backend.getDocument(`photoReviews/${member.userId}`)).toBeNull();
});

test('removal deletes the objects of the photo', async () => {
  const member = await createMemberWithPendingPhoto();
  await backend.objectStore.writeObject('photos/second/720.jpg', Buffer.from('photo'));

  await removePhoto(member, 'second');

  expect(await backend.objectStore.listObjects('photos/second')).toEqual([]);
});

test('removing a pending photo keeps the badge', async () => {
  const member = await createMemberWithPendingPhoto();

  await removePhoto(member, 'second');

  expect(await getProfile(member)).toMatchObject({
    verification: 'verified',
    photos: [{ id: 'first' }],
  });
});

test('removing the last approved photo revokes the badge', async () => {
  const member = await createMemberWithPendingPhoto();

  await removePhoto(member, 'first');

  expect(await backend.callOperation(member, 'getVerificationStatus')).toMatchObject({
    status: 'rejected',
    rejection: { reason: 'last_photo_removed' },
  });
});

test('refuses to approve a photo that a colleague removed', async () => {
  const member = await createMemberWithPendingPhoto();
  await removePhoto(member, 'second');

  await expect(approvePhoto(member, 'second')).rejects.toMatchObject({
    code: 'PHOTO_ALREADY_REMOVED',
  });
});
