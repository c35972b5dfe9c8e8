import { afterAll, beforeAll, expect, test } from 'vitest';
import { LOOPBACK_HOST } from '../ports.js';
import { createFileServerObjectStore } from './createFileServerObjectStore.js';
import { startFileServer } from './startFileServer.js';

let fileServer;
let baseUrl;
let objectStore;

beforeAll(async () => {
  fileServer = await startFileServer({ host: LOOPBACK_HOST, port: 0 });
  baseUrl = `http://${LOOPBACK_HOST}:${fileServer.port}`;
  objectStore = createFileServerObjectStore({ baseUrl });
});

afterAll(() => fileServer.stop());

function createUploadUrl(path, overrides) {
  const expiresAt = Date.now() + 60_000;
  return objectStore.createUploadUrl({
    path,
    contentType: 'image/jpeg',
    maxBytes: 5,
    expiresAt,
    ...overrides,
  });
}

async function uploadText({ url, headers }, body) {
  return (await fetch(url, { method: 'PUT', headers, body })).status;
}

test('stores an upload sent to a signed URL', async () => {
  await uploadText(await createUploadUrl('uploads/accepted'), '12345');

  expect(String(await objectStore.readObject('uploads/accepted'))).toBe('12345');
});

test('refuses an upload over maxBytes', async () => {
  expect(await uploadText(await createUploadUrl('uploads/large'), '123456')).toBe(400);
});

test('refuses an upload after expiresAt', async () => {
  expect(await uploadText(await createUploadUrl('uploads/late', { expiresAt: 1 }), '1')).toBe(400);
});

test('refuses an upload to a path that was not signed', async () => {
  const { url, headers } = await createUploadUrl('first');

  expect(await uploadText({ url: url.replace('first', 'second'), headers }, '1')).toBe(403);
});

test('serves no object to an unauthenticated client', async () => {
  await objectStore.writeObject('private', Buffer.from('1'));

  expect((await fetch(`${baseUrl}/object?path=private`)).status).toBe(403);
});

test('reads a deleted object as null', async () => {
  await objectStore.writeObject('deleted', Buffer.from('1'));
  await objectStore.deleteObject('deleted');

  expect(await objectStore.readObject('deleted')).toBeNull();
});

test('lists the objects under a prefix, up to the limit', async () => {
  for (const path of ['list/b', 'list/a', 'list/c', 'lisp']) {
    await objectStore.writeObject(path, Buffer.from('1'));
  }

  const objects = await objectStore.listObjects('list/', { limit: 2 });

  expect(objects.map(object => object.path)).toEqual(['list/a', 'list/b']);
});
