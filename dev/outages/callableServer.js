// A child process that serves the production callables and sends its port to the parent.
// Usage: callableServer.js <smtpUrl> <fileServerUrl>
import { createSmtpMailer } from '@toran/functions/adapters/smtpMailer';
import { createFunctions } from '@toran/functions/core/createFunctions';
import express from 'express';

import { createStackAdapters } from '../backend/createStackAdapters.js';
import { createFileServerObjectStore } from '../fileServer/createFileServerObjectStore.js';
import { LOOPBACK_HOST } from '../ports.js';

const [smtpUrl, fileServerUrl] = process.argv.slice(2);
const { config } = createStackAdapters();
const callables = createFunctions({
  createAdapters: () => ({
    config,
    mailer: createSmtpMailer({ ...config, smtpUrl }),
    objectStore: createFileServerObjectStore({ baseUrl: fileServerUrl }),
  }),
});

const server = express()
  .post('/:projectId/:region/:name', express.json(), (request, response) =>
    callables[request.params.name](request, response)
  )
  .listen(0, LOOPBACK_HOST, () => process.send(server.address().port));

process.on('disconnect', () => process.exit());
