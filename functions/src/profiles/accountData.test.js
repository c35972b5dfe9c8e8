import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { addTestPhoto, uploadTestImage } from '@toran/dev/fixtures/media';
import { CREATE_PROFILE_INPUT } from '@toran/dev/fixtures/profiles';
import { afterEach, expect, test, vi } from 'vitest';

const backend = useTestBackend();

async function createOnboardedAccount() {
  const account = await backend.createAccount();
  const [photo] = await addTestPhoto(backend, account);
  await backend.callOperation(account, 'createProfile', CREATE_PROFILE_INPUT);
  return { ...account, photoPath: new URL(photo.smallUrl).searchParams.get('path') };
}

function deleteAccountData({ userId }) {
  return backend.lifecycle.deleteAccountData(backend.context, { userId });
}

afterEach(() => vi.restoreAllMocks());

test('the export holds the profile, photo links and consent', async () => {
  const { userId } = await createOnboardedAccount();

  expect(await backend.lifecycle.exportAccountData(backend.context, { userId })).toMatchObject({
    profile: { firstName: 'Anjali', birthDate: '1997-06-15', geoHash: 'gcr5q' },
    photos: [{ status: 'approved', largeUrl: expect.stringContaining('size=1440') }],
    consent: { version: 1 },
  });
});

test('deletion removes the profile, consent and photo objects', async () => {
  const account = await createOnboardedAccount();

  await deleteAccountData(account);

  expect(await backend.getDocument(`profiles/${account.userId}`)).toBeNull();
  expect(await backend.getDocument(`consents/${account.userId}`)).toBeNull();
  expect(await backend.objectStore.listObjects(account.photoPath)).toEqual([]);
});

test('deletion during onboarding removes staged photos and unfinished uploads', async () => {
  const initialObjects = await backend.objectStore.listObjects('');
  const account = await backend.createAccount();
  await addTestPhoto(backend, account);
  await uploadTestImage(backend, account);

  await deleteAccountData(account);

  expect(await backend.objectStore.listObjects('')).toEqual(initialObjects);
  expect(await backend.getDocument(`stagedPhotos/${account.userId}`)).toBeNull();
  expect(await backend.listDocuments('uploads', { userId: account.userId })).toEqual([]);
});

test('the sweep finishes a deletion that the object store interrupted', async () => {
  const account = await createOnboardedAccount();
  vi.spyOn(backend.objectStore, 'deleteObject').mockRejectedValueOnce(new Error('ECONNRESET'));
  await expect(deleteAccountData(account)).rejects.toThrow('ECONNRESET');

  await backend.runJob('sweepPhotoObjects');

  expect(await backend.objectStore.listObjects(account.photoPath)).toEqual([]);
});
