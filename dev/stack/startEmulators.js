import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST, PROJECT_ID } from '../ports.js';
import { isProcessRunning, SetupError, stopProcess, waitUntil } from './processes.js';
import { getEmulatorEnvironment, getStackConfig, REPOSITORY_ROOT } from './stackConfig.js';

const STARTUP_TIMEOUT_MS = 240_000;
const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

function createFirebaseConfig(stateDirectory) {
  const { ports, listenHost } = getStackConfig();

  return {
    firestore: { rules: path.join(REPOSITORY_ROOT, 'firestore.rules') },
    functions: {
      source: path.relative(stateDirectory, path.join(REPOSITORY_ROOT, 'dev/functions')),
      runtime: 'nodejs24',
    },
    emulators: {
      auth: { host: listenHost, port: ports.auth },
      firestore: {
        host: listenHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host: listenHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Each server test file uses its own project id.
      singleProjectMode: false,
    },
  };
}

// New production projects have this protection on; the emulator's default is off.
async function enableEmailEnumerationProtection() {
  const { ports } = getStackConfig();
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/config`,
    {
      method: 'PATCH',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
    }
  );
  if (!response.ok) {
    throw new Error(`Auth emulator configuration failed with status=${response.status}`);
  }
}

async function waitUntilReady(cliProcess, logPath) {
  async function isReady() {
    const log = await readFile(logPath, 'utf8');
    if (!isProcessRunning(cliProcess) || log.includes(LOAD_FAILURE_MESSAGE)) {
      throw new SetupError(`The Firebase emulators failed to start. See ${logPath}`);
    }
    return log.includes(READY_MESSAGE);
  }
  await waitUntil(isReady, { description: 'the emulators', timeoutMs: STARTUP_TIMEOUT_MS });
}

/**
 * Starts the emulators in `emulatorNames`. With `isSingleProcess`, all functions share one worker,
 * which starts faster and uses less memory, but handles one request at a time.
 */
export async function startEmulators({ stateDirectory, emulatorNames, isSingleProcess }) {
  const logPath = path.join(stateDirectory, 'emulators.log');
  const configPath = path.join(stateDirectory, 'firebase.json');
  await writeFile(configPath, JSON.stringify(createFirebaseConfig(stateDirectory), null, 2));
  await writeFile(logPath, '');

  const cliArguments = ['emulators:start', '--project', PROJECT_ID, '--config', configPath];
  cliArguments.push('--only', emulatorNames.join(','));
  if (isSingleProcess) {
    cliArguments.push('--inspect-functions', String(getStackConfig().ports.inspector));
  }
  const cliProcess = spawn('firebase', cliArguments, {
    cwd: stateDirectory,
    // A second signal makes the CLI exit without stopping Java, so Ctrl-C must not reach it.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...getEmulatorEnvironment(),
      // The hub's locator file is named after the project, so concurrent stacks need separate directories.
      TMPDIR: stateDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Disables the CLI's prompts and update check.
      CI: 'true',
    },
  });
  const logStream = createWriteStream(logPath, { flags: 'a' });
  cliProcess.stdout.pipe(logStream, { end: false });
  cliProcess.stderr.pipe(logStream, { end: false });

  try {
    await waitUntilReady(cliProcess, logPath);
    await enableEmailEnumerationProtection();
  } catch (error) {
    await stopProcess(cliProcess);
    throw error;
  }
  return { logPath, stop: () => stopProcess(cliProcess) };
}
