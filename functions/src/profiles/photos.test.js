import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import {
  addTestPhoto,
  createPortraitMember,
  createTestImage,
  renderPortrait,
  uploadTestImage,
} from '@toran/dev/fixtures/media';
import { DAY_MS, HOUR_MS } from '@toran/domain/time';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { removeProfilePhoto } from './photoList.js';

const backend = useTestBackend();

afterEach(() => vi.restoreAllMocks());

function getObjectPath(ownPhoto) {
  return new URL(ownPhoto.smallUrl).searchParams.get('path');
}

async function readVariantMetadata(ownPhoto, size) {
  const buffer = await backend.objectStore.readObject(`${getObjectPath(ownPhoto)}/${size}.jpg`);
  return sharp(buffer).metadata();
}

async function getPhotoIds(account) {
  return (await backend.callOperation(account, 'getOwnPhotos')).photos.map(photo => photo.id);
}

function addUpload(account, uploadId) {
  return backend.callOperation(account, 'addProfilePhoto', { uploadId });
}

function deletePhoto(account, photo) {
  return backend.callOperation(account, 'deleteOwnPhoto', { photoId: photo.id });
}

async function countPhotoObjects() {
  return (await backend.objectStore.listObjects('photos/')).length;
}

describe('addProfilePhoto', () => {
  test('stores 1440, 720, 160 and 16 px variants', async () => {
    const buffer = await createTestImage({ width: 2000, height: 1000 }).jpeg().toBuffer();

    const [photo] = await addTestPhoto(backend, await backend.createAccount(), buffer);

    const variants = await Promise.all(
      [1440, 720, 160, 16].map(size => readVariantMetadata(photo, size))
    );
    expect(variants.map(variant => variant.width)).toEqual([1440, 720, 160, 16]);
  });

  test('stores a JPEG with orientation 6 and GPS tags upright and without metadata', async () => {
    const buffer = await createTestImage({ width: 200, height: 100 })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 38/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const [photo] = await addTestPhoto(backend, await backend.createAccount(), buffer);

    const { width, height, exif, orientation } = await readVariantMetadata(photo, 1440);
    expect([width, height, exif, orientation]).toEqual([100, 200, undefined, undefined]);
  });

  test('deletes the upload', async () => {
    const account = await backend.createAccount();
    const uploadId = await uploadTestImage(backend, account);

    await addUpload(account, uploadId);

    expect(await backend.objectStore.readObject(`uploads/${uploadId}`)).toBeNull();
  });

  test('makes six distinct photos of six uploads in the same millisecond', async () => {
    const account = await backend.createAccount();
    vi.spyOn(backend.clock, 'getTime').mockReturnValue(Date.now());

    for (let count = 0; count < 6; count += 1) {
      await addTestPhoto(backend, account);
    }

    const { photos } = await backend.callOperation(account, 'getOwnPhotos');
    expect(new Set(photos.map(getObjectPath)).size).toBe(6);
  });

  test('accepts only one of two concurrent additions to a list of five', async () => {
    const member = await createPortraitMember(backend, 'man-01', { photoCount: 5 });
    const uploadIds = [
      await uploadTestImage(backend, member),
      await uploadTestImage(backend, member),
    ];

    const results = await Promise.allSettled(
      uploadIds.map(uploadId => addUpload(member, uploadId))
    );

    expect(results.map(result => result.reason?.code ?? 'added').sort()).toEqual([
      'PHOTO_LIMIT',
      'added',
    ]);
  });

  test('adds one photo when it is retried', async () => {
    const account = await backend.createAccount();
    const uploadId = await uploadTestImage(backend, account);
    await addUpload(account, uploadId);

    const { photos } = await addUpload(account, uploadId);

    expect(photos).toHaveLength(1);
  });

  test('refuses a truncated JPEG', async () => {
    const buffer = (await renderPortrait('woman-01')).subarray(0, 5000);

    await expect(
      addTestPhoto(backend, await backend.createAccount(), buffer)
    ).rejects.toMatchObject({
      code: 'IMAGE_INVALID',
    });
  });

  test('succeeds on retry after the object store failed, and leaves no extra object', async () => {
    const account = await backend.createAccount();
    const uploadId = await uploadTestImage(backend, account);
    backend.clock.advanceTime(HOUR_MS);
    await backend.runJob('sweepPhotoObjects');
    const initialObjectCount = await countPhotoObjects();
    vi.spyOn(backend.objectStore, 'writeObject').mockRejectedValueOnce(new Error('ECONNRESET'));
    await expect(addUpload(account, uploadId)).rejects.toThrow('ECONNRESET');

    await addUpload(account, uploadId);
    backend.clock.advanceTime(HOUR_MS);
    await backend.runJob('sweepPhotoObjects');

    expect((await countPhotoObjects()) - initialObjectCount).toBe(4);
  });

  test.each([
    ['verified', 'pending'],
    ['none', 'approved'],
  ])('with verification=%s gives the photo status=%s', async (verification, expectedStatus) => {
    const photos = await addTestPhoto(backend, await backend.createMember({ verification }));

    expect(photos[1].status).toBe(expectedStatus);
  });
});

describe('deleteOwnPhoto', () => {
  test('removes the photo and its objects', async () => {
    const member = await createPortraitMember(backend, 'man-01', { photoCount: 2 });
    const [firstPhoto, secondPhoto] = member.profile.photos;

    await deletePhoto(member, firstPhoto);

    expect(await getPhotoIds(member)).toEqual([secondPhoto.id]);
    expect(await backend.objectStore.listObjects(firstPhoto.path)).toEqual([]);
  });

  test('keeps the only approved photo while another is in review', async () => {
    const member = await backend.createMember();
    const [approvedPhoto] = await addTestPhoto(backend, member);

    await expect(deletePhoto(member, approvedPhoto)).rejects.toMatchObject({ code: 'LAST_PHOTO' });
  });

  test('removes the only staged photo', async () => {
    const account = await backend.createAccount();
    const [photo] = await addTestPhoto(backend, account);

    expect(await deletePhoto(account, photo)).toEqual({ photos: [] });
  });

  test("leaves another member's photo alone", async () => {
    const owner = await createPortraitMember(backend, 'man-01', { photoCount: 2 });
    const [photo] = owner.profile.photos;

    await deletePhoto(await backend.createMember(), photo);

    expect(await backend.objectStore.listObjects(photo.path)).toHaveLength(4);
  });
});

test('reorderOwnPhotos ignores unknown ids and puts unlisted photos last', async () => {
  const member = await createPortraitMember(backend, 'man-01', { photoCount: 3 });
  const [firstId, secondId, thirdId] = await getPhotoIds(member);

  await backend.callOperation(member, 'reorderOwnPhotos', { photoIds: [thirdId, 'gone', firstId] });

  expect(await getPhotoIds(member)).toEqual([thirdId, firstId, secondId]);
});

test.each([
  ['adding', member => addTestPhoto(backend, member)],
  ['deleting', member => deletePhoto(member, member.profile.photos[0])],
  ['reordering', member => backend.callOperation(member, 'reorderOwnPhotos', { photoIds: [] })],
])('%s is refused while verification is pending', async (_description, changePhotos) => {
  const member = await backend.createMember({ verification: 'pending' });

  await expect(changePhotos(member)).rejects.toMatchObject({ code: 'PROFILE_LOCKED' });
});

test('the sweep deletes the objects of a photo that a moderator removed', async () => {
  const { profile } = await createPortraitMember(backend, 'man-01', { photoCount: 2 });
  const [photo] = profile.photos;
  await backend.db.runTransaction(async transaction =>
    removeProfilePhoto(transaction, backend.context, { profile, photoId: photo.id })
  );

  await backend.runJob('sweepPhotoObjects');

  expect(await backend.objectStore.listObjects(photo.path)).toEqual([]);
});

test.each([
  [29, 4],
  [30, 0],
])('after %i days a staged photo has %i objects', async (dayCount, expectedObjectCount) => {
  const [photo] = await addTestPhoto(backend, await backend.createAccount());
  backend.clock.advanceTime(dayCount * DAY_MS);

  await backend.runJob('sweepStagedPhotos');
  await backend.runJob('sweepPhotoObjects');

  expect(await backend.objectStore.listObjects(getObjectPath(photo))).toHaveLength(
    expectedObjectCount
  );
});
