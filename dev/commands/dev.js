// Usage: node dev/commands/dev.js [--lan]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { JOBS } from '@toran/functions/core/features';
import { answerRingingCalls } from '../backend/answerRingingCalls.js';
import { createStackBackend } from '../backend/createStackBackend.js';
import { seedAll } from '../seed/seedAll.js';
import { getExpoEnvironment } from '../stack/expoEnvironment.js';
import {
  assertPortsAvailable,
  isPortListening,
  SetupError,
  stopProcess,
  waitUntil,
} from '../stack/processes.js';
import { getStackConfig, REPOSITORY_ROOT } from '../stack/stackConfig.js';
import { startStack } from '../stack/startStack.js';
import { runCommand } from './runCommand.js';

const JOB_INTERVAL_MS = 60_000;
const EXPO_STARTUP_TIMEOUT_MS = 120_000;

function findLanAddress() {
  const networkInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!networkInterface) {
    throw new SetupError('No LAN address was found. Set TORAN_LAN_HOST to this machine’s address.');
  }
  return networkInterface.address;
}

function startExpo({ isLan }) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const port = String(getStackConfig().ports.app);
  return spawn(
    process.execPath,
    [cliPath, 'start', isLan ? '--lan' : '--localhost', '--port', port],
    {
      cwd: path.join(REPOSITORY_ROOT, 'dev'),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, ...getExpoEnvironment() },
    }
  );
}

async function runJobs(backend) {
  for (const name of Object.keys(JOBS)) {
    await backend.runJob(name).catch(error => console.error(`Job name=${name} failed`, error));
  }
}

function printSummary({ logins, logPath }) {
  const { appUrl, mailInboxUrl, ports, publicHost } = getStackConfig();
  console.table(logins);
  console.log(`App preview        ${appUrl}`);
  console.log(`Development build  http://${publicHost}:${ports.app}`);
  console.log(`Mail and SMS       ${mailInboxUrl}`);
  console.log(`Server log         ${logPath}`);
  console.log('A call that nobody answers within 10 seconds is answered by a simulated peer.');
  console.log('Toran is ready. Press Ctrl-C to stop.');
}

await runCommand(async ({ stopRequest }) => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  if (isLan) {
    process.env.TORAN_LAN_HOST ??= findLanAddress();
  }
  const { ports } = getStackConfig();
  await assertPortsAvailable({ app: ports.app });

  console.log('Starting the emulators…');
  const stack = await startStack();
  const expoProcess = startExpo({ isLan });
  const expoExit = once(expoProcess, 'exit');

  async function serveApp() {
    console.log('Writing the sample data…');
    const backend = createStackBackend();
    const logins = await seedAll(backend);
    answerRingingCalls(backend);
    setInterval(() => runJobs(backend), JOB_INTERVAL_MS);
    await waitUntil(() => isPortListening(ports.app, 'localhost'), {
      description: 'Expo',
      timeoutMs: EXPO_STARTUP_TIMEOUT_MS,
    });
    printSummary({ logins, logPath: stack.logPath });
    await expoExit;
  }

  try {
    await Promise.race([serveApp(), expoExit, stopRequest]);
    return expoProcess.exitCode;
  } finally {
    await Promise.all([stopProcess(expoProcess), stack.stop()]);
  }
});
