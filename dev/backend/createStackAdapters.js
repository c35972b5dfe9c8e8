import { createSmtpMailer } from '@toran/functions/adapters/smtpMailer';
import { createFileServerObjectStore } from '../fileServer/createFileServerObjectStore.js';
import { getStackConfig } from '../stack/stackConfig.js';
import { createDevConfig } from './devConfig.js';

/** Returns the configuration, object store and mailer of the running local stack. */
export function createStackAdapters() {
  const { appUrl, fileServerUrl, functionsUrl, ports, publicHost, smtpUrl } = getStackConfig();
  const config = createDevConfig({
    publicBaseUrl: functionsUrl,
    appLinkBaseUrl: `${appUrl}/`,
    smtpUrl,
    // Only `npm run test:calls` starts this server; the fake call service never connects to it.
    turnUrls: [`turn:${publicHost}:${ports.turn}?transport=tcp`],
    turnSecret: 'local-turn-secret',
  });

  return {
    config,
    objectStore: createFileServerObjectStore({ baseUrl: fileServerUrl }),
    mailer: createSmtpMailer(config),
  };
}
