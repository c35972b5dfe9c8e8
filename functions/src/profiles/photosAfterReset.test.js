import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createConversation } from '@toran/dev/fixtures/chat';
import { addTestPhoto } from '@toran/dev/fixtures/media';
import { expect, test } from 'vitest';

const backend = useTestBackend();

/** Returns a match whose `member` lost the badge and then added a second photo. */
async function createMatchWithLatePhoto() {
  const { member, peer } = await createConversation(backend);
  await backend.updateMember(member, { verification: 'rejected' });
  await addTestPhoto(backend, member);
  return { member, peer, approvedPhotoId: member.profile.photos[0].id };
}

test('a match does not see a photo that was added after the badge was lost', async () => {
  const { member, peer, approvedPhotoId } = await createMatchWithLatePhoto();

  const { photos } = await backend.callOperation(peer, 'getProfile', { userId: member.userId });

  expect(photos.map(photo => photo.id)).toEqual([approvedPhotoId]);
});

test('an unverified member can replace the only approved photo with a pending one', async () => {
  const { member, approvedPhotoId: photoId } = await createMatchWithLatePhoto();

  const { photos } = await backend.callOperation(member, 'deleteOwnPhoto', { photoId });

  expect(photos.map(photo => photo.status)).toEqual(['pending']);
});

test('an unverified member cannot delete the last photo while it is pending', async () => {
  const { member, approvedPhotoId: photoId } = await createMatchWithLatePhoto();
  const { photos } = await backend.callOperation(member, 'deleteOwnPhoto', { photoId });

  await expect(
    backend.callOperation(member, 'deleteOwnPhoto', { photoId: photos[0].id })
  ).rejects.toMatchObject({ code: 'LAST_PHOTO' });
});
