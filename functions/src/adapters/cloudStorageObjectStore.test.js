import { createHash, createVerify, generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { createCloudStorageObjectStore } from './cloudStorageObjectStore.js';

describe('createUploadUrl', () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const objectStore = createCloudStorageObjectStore({
    bucketName: 'toran-test',
    storageOptions: {
      projectId: 'demo-toran',
      credentials: { client_email: 'signer@toran.test', private_key: privateKey },
    },
  });

  afterEach(() => vi.useRealTimers());

  function createUploadUrl() {
    vi.setSystemTime('2027-01-01T10:00:00Z');
    return objectStore.createUploadUrl({
      path: 'uploads/abc',
      contentType: 'image/jpeg',
      maxBytes: 1000,
      expiresAt: Date.parse('2027-01-01T10:10:00Z'),
    });
  }

  test('expires at expiresAt', async () => {
    const { url } = await createUploadUrl();

    expect(new URL(url).searchParams.get('X-Goog-Expires')).toBe('600');
  });

  test('returns the headers that the request must carry', async () => {
    const { headers } = await createUploadUrl();

    expect(headers).toEqual({
      'Content-Type': 'image/jpeg',
      'x-goog-content-length-range': '0,1000',
    });
  });

  test('signs the method, path, content type and size limit with V4', async () => {
    const { url } = await createUploadUrl();

    const [query, signature] = new URL(url).search.slice(1).split('&X-Goog-Signature=');
    const canonicalRequest = [
      'PUT',
      '/toran-test/uploads/abc',
      query,
      'content-type:image/jpeg\nhost:storage.googleapis.com\nx-goog-content-length-range:0,1000\n',
      'content-type;host;x-goog-content-length-range',
      'UNSIGNED-PAYLOAD',
    ].join('\n');
    const stringToSign = [
      'GOOG4-RSA-SHA256',
      '20270101T100000Z',
      '20270101/auto/storage/goog4_request',
      createHash('sha256').update(canonicalRequest).digest('hex'),
    ].join('\n');
    expect(createVerify('sha256').update(stringToSign).verify(publicKey, signature, 'hex')).toBe(
      true
    );
  });
});

describe('against a loopback stand-in for the JSON API', () => {
  const server = createServer((request, response) => {
    const isListRequest = request.url.includes('/o?');
    const items = [{ name: 'uploads/a', timeCreated: '2027-01-01T10:00:00.000Z' }];
    response.writeHead(isListRequest ? 200 : 404, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(isListRequest ? { items } : { error: { code: 404 } }));
  });
  let objectStore;

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    objectStore = createCloudStorageObjectStore({
      bucketName: 'toran-test',
      storageOptions: {
        projectId: 'demo-toran',
        apiEndpoint: `http://127.0.0.1:${server.address().port}`,
      },
    });
  });
  afterAll(() => server.close());

  test('readObject returns null for a missing object', async () => {
    expect(await objectStore.readObject('uploads/missing')).toBeNull();
  });

  test('deleteObject accepts a missing object', async () => {
    await expect(objectStore.deleteObject('uploads/missing')).resolves.toBeUndefined();
  });

  test('listObjects returns paths with creation times', async () => {
    expect(await objectStore.listObjects('uploads/', { limit: 5 })).toEqual([
      { path: 'uploads/a', createdAt: 1798797600000 },
    ]);
  });
});
