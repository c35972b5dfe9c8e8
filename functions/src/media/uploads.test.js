import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createTestImage, uploadTestImage } from '@toran/dev/fixtures/media';
import { HOUR_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

import { readUploadedImage } from './uploads.js';

const backend = useTestBackend();

async function uploadAndRead(buffer) {
  const account = await backend.createAccount();
  const uploadId = await uploadTestImage(backend, account, { buffer });
  return readUploadedImage(backend.context, { uploadId, userId: account.userId, purpose: 'photo' });
}

describe('readUploadedImage', () => {
  test.each(['jpeg', 'png', 'webp'])('accepts %s', async format => {
    const image = await uploadAndRead(await createTestImage().toFormat(format).toBuffer());

    expect((await image.metadata()).format).toBe(format);
  });

  test.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a JPEG signature without an image', Buffer.from('ffd8ff00000000', 'hex')],
  ])('refuses %s', async (_description, buffer) => {
    await expect(uploadAndRead(buffer)).rejects.toMatchObject({ code: 'IMAGE_INVALID' });
  });

  test('refuses a file over 15 MB', async () => {
    await expect(uploadAndRead(Buffer.alloc(15 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: 'IMAGE_TOO_LARGE',
    });
  });

  test('refuses an image over 50 megapixels', async () => {
    const buffer = await createTestImage({ width: 7100, height: 7100 }).jpeg().toBuffer();

    await expect(uploadAndRead(buffer)).rejects.toMatchObject({ code: 'IMAGE_TOO_LARGE' });
  });

  test.each([
    ['another user', { userId: 'someone-else' }],
    ['another purpose', { purpose: 'verification' }],
  ])('refuses an upload of %s', async (_description, overrides) => {
    const account = await backend.createAccount();
    const uploadId = await uploadTestImage(backend, account);
    const request = { uploadId, userId: account.userId, purpose: 'photo', ...overrides };

    await expect(readUploadedImage(backend.context, request)).rejects.toMatchObject({
      code: 'UPLOAD_NOT_FOUND',
    });
  });
});

describe('sweepUploads', () => {
  test('keeps an upload that is 5 hours old', async () => {
    const uploadId = await uploadTestImage(backend, await backend.createAccount());
    backend.clock.advanceTime(5 * HOUR_MS);

    await backend.runJob('sweepUploads');

    expect(await backend.objectStore.readObject(`uploads/${uploadId}`)).not.toBeNull();
  });

  test('deletes the object and document of an upload that is 6 hours old', async () => {
    const uploadId = await uploadTestImage(backend, await backend.createAccount());
    backend.clock.advanceTime(6 * HOUR_MS);

    await backend.runJob('sweepUploads');

    expect(await backend.objectStore.readObject(`uploads/${uploadId}`)).toBeNull();
    expect(await backend.getDocument(`uploads/${uploadId}`)).toBeNull();
  });

  test('deletes an object whose document is gone', async () => {
    const uploadId = await uploadTestImage(backend, await backend.createAccount());
    await backend.db.doc(`uploads/${uploadId}`).delete();
    backend.clock.advanceTime(6 * HOUR_MS);

    await backend.runJob('sweepUploads');

    expect(await backend.objectStore.readObject(`uploads/${uploadId}`)).toBeNull();
  });
});
