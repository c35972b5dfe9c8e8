import { once } from 'node:events';
import express from 'express';
import { createUploadSignature, FILE_SERVER_SECRET } from './signatures.js';

const MAX_OBJECT_BYTES = 64 * 1024 * 1024;

function allowCrossOriginUploads(request, response, next) {
  response.set({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': 'PUT',
    'access-control-allow-headers': 'content-type',
  });
  return request.method === 'OPTIONS' ? response.sendStatus(204) : next();
}

// The status codes are those of Cloud Storage's signed URLs.
function verifyUpload(request, response, next) {
  const { path, maxBytes, expiresAt, signature } = request.query;
  const contentType = request.get('content-type');
  if (signature !== createUploadSignature({ path, contentType, maxBytes, expiresAt })) {
    return response.status(403).send('SignatureDoesNotMatch');
  }
  if (Date.now() > Number(expiresAt)) {
    return response.status(400).send('ExpiredToken');
  }
  if (request.body.length > Number(maxBytes)) {
    return response.status(400).send('EntityTooLarge');
  }
  return next();
}

function requireSecret(request, response, next) {
  const isAuthorized = request.get('authorization') === `Bearer ${FILE_SERVER_SECRET}`;
  return isAuthorized ? next() : response.sendStatus(403);
}

function createRouter(objectsByPath) {
  const readBody = express.raw({ type: () => true, limit: MAX_OBJECT_BYTES });

  function storeObject(request, response) {
    const contents = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    objectsByPath.set(request.query.path, { contents, createdAt: Date.now() });
    response.sendStatus(200);
  }

  return express()
    .use('/upload', allowCrossOriginUploads)
    .put('/upload', readBody, verifyUpload, storeObject)
    .use(requireSecret)
    .put('/object', readBody, storeObject)
    .get('/object', (request, response) => {
      const object = objectsByPath.get(request.query.path);
      return object ? response.send(object.contents) : response.sendStatus(404);
    })
    .delete('/object', (request, response) => {
      objectsByPath.delete(request.query.path);
      response.sendStatus(204);
    })
    .get('/objects', (request, response) => {
      const paths = [...objectsByPath.keys()].filter(path => path.startsWith(request.query.prefix));
      response.json(
        paths.sort().map(path => ({ path, createdAt: objectsByPath.get(path).createdAt }))
      );
    });
}

/** Starts an in-memory stand-in for the Cloud Storage bucket. `port` 0 selects a free port. */
export async function startFileServer({ host, port }) {
  const server = createRouter(new Map()).listen(port, host);
  await once(server, 'listening');

  return {
    port: server.address().port,

    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
