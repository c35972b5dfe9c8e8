import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { MailDev } from 'maildev';
import { startFileServer } from '../fileServer/startFileServer.js';
import { LOOPBACK_HOST } from '../ports.js';
import { assertPortsAvailable, findExecutable } from './processes.js';
import { getStackConfig } from './stackConfig.js';
import { startEmulators } from './startEmulators.js';

const PORT_NAMES_OUTSIDE_STACK = ['app', 'turn'];

async function checkPrerequisites(ports) {
  findExecutable(['java'], 'Install Java 17 or later.');
  findExecutable(['firebase'], 'Install it with: npm install --global firebase-tools@14');
  await assertPortsAvailable(
    Object.fromEntries(
      Object.entries(ports).filter(([name]) => !PORT_NAMES_OUTSIDE_STACK.includes(name))
    )
  );
}

/** Starts the Firebase emulators, MailDev and the file server, with no data. */
export async function startStack({
  emulatorNames = ['auth', 'firestore', 'functions'],
  isSingleProcess = true,
} = {}) {
  const { ports, stateDirectory, listenHost } = getStackConfig();
  await checkPrerequisites(ports);

  await rm(stateDirectory, { recursive: true, force: true });
  await mkdir(stateDirectory, { recursive: true });

  const mailServer = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: ports.smtp,
    webIp: LOOPBACK_HOST,
    web: ports.mailInbox,
    mailDirectory: path.join(stateDirectory, 'mail'),
    silent: true,
  });
  await mailServer.start();
  const fileServer = await startFileServer({ host: listenHost, port: ports.fileServer });
  const emulators = await startEmulators({ stateDirectory, emulatorNames, isSingleProcess });

  return {
    logPath: emulators.logPath,

    async stop() {
      await emulators.stop();
      await Promise.all([fileServer.stop(), mailServer.stop()]);
    },
  };
}
