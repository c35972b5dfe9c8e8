import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports.js';

export const REPOSITORY_ROOT = path.resolve(path.dirname(fileURLToPath(import.meta.url)), '../..');

const FUNCTIONS_REGION = 'us-central1';

/** Returns the addresses of the stack selected by TORAN_PORT_OFFSET and TORAN_LAN_HOST. */
export function getStackConfig() {
  const portOffset = Number(process.env.TORAN_PORT_OFFSET ?? 0);
  const lanHost = process.env.TORAN_LAN_HOST;
  const publicHost = lanHost ?? LOOPBACK_HOST;
  const ports = getPorts(portOffset);

  return {
    portOffset,
    ports,
    publicHost,
    // Emptied at each start.
    stateDirectory: path.join(os.tmpdir(), `toran-stack-${portOffset}`),
    listenHost: lanHost ? '0.0.0.0' : LOOPBACK_HOST,
    appUrl: process.env.TORAN_APP_URL ?? `http://localhost:${ports.app}`,
    functionsUrl: `http://${publicHost}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    fileServerUrl: `http://${publicHost}:${ports.fileServer}`,
    mailInboxUrl: `http://${LOOPBACK_HOST}:${ports.mailInbox}`,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
  };
}

/** Returns the environment variables that direct Google's SDKs to the emulators. */
export function getEmulatorEnvironment() {
  const { ports } = getStackConfig();

  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    // Without these, Google's clients query the cloud metadata address for credentials.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.fileServer}`,
  };
}
