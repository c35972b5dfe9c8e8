import { once } from 'node:events';

import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createPortraitPhoto } from '@toran/dev/fixtures/media';
import { HOUR_MS } from '@toran/domain/time';
import express from 'express';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { projectPhoto } from '../core/photoUrls.js';
import { deletePhotoObjects } from './photoObjects.js';
import { photoPage } from './photoPage.js';

const backend = useTestBackend();
let server;

beforeAll(async () => {
  server = express()
    .use((request, response) => photoPage.handleRequest(request, response, backend.context))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterAll(() => server.close());

function fetchSmallPhoto(photo, queryOverrides = {}) {
  const { searchParams } = new URL(projectPhoto(backend.context, photo).smallUrl);
  Object.entries(queryOverrides).forEach(([name, value]) => searchParams.set(name, value));
  return fetch(`http://127.0.0.1:${server.address().port}/?${searchParams}`);
}

test('serves the requested size of a signed URL', async () => {
  const response = await fetchSmallPhoto(await createPortraitPhoto(backend, 'woman-01'));

  const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 128, height: 160 });
});

test('allows only private caches to keep a photo', async () => {
  const response = await fetchSmallPhoto(await createPortraitPhoto(backend, 'woman-01'));

  expect(response.headers.get('cache-control')).toMatch(/^private, max-age=\d+, immutable$/);
});

test.each([
  ['a wrong signature', { signature: 'abc' }],
  ['another path', { path: 'uploads/abc' }],
  ['a later expiry', { expires: '99999999999999' }],
  ['an unknown size', { size: '9000' }],
])('refuses a URL with %s', async (_description, queryOverrides) => {
  const photo = await createPortraitPhoto(backend, 'woman-01');

  expect((await fetchSmallPhoto(photo, queryOverrides)).status).toBe(403);
});

test('refuses an expired URL', async () => {
  const responsePromise = fetchSmallPhoto(await createPortraitPhoto(backend, 'woman-01'));
  // The URL is signed by now, and the server has not yet received the request.
  backend.clock.advanceTime(3 * HOUR_MS);

  expect((await responsePromise).status).toBe(403);
});

test('answers 404 for a deleted photo', async () => {
  const photo = await createPortraitPhoto(backend, 'woman-01');
  await deletePhotoObjects(backend.context, photo);

  expect((await fetchSmallPhoto(photo)).status).toBe(404);
});
