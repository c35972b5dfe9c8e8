import { spawn } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../dev/ports.js';
import {
  findExecutable,
  isPortListening,
  waitUntil,
  assertPortsAvailable,
} from '../../dev/stack/processes.js';
import { getStackConfig } from '../../dev/stack/stackConfig.js';

/** Starts coturn on loopback and returns its process. */
export async function startTurnServer({ turnSecret }) {
  const { turn: port } = getStackConfig().ports;
  await assertPortsAvailable({ turn: port });
  const turnProcess = spawn(
    findExecutable(['turnserver'], 'Install coturn.'),
    [
      '-n',
      `--listening-ip=${LOOPBACK_HOST}`,
      `--relay-ip=${LOOPBACK_HOST}`,
      `--listening-port=${port}`,
      '--realm=toran.test',
      '--use-auth-secret',
      `--static-auth-secret=${turnSecret}`,
      '--allow-loopback-peers',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      `--pidfile=${path.join(os.tmpdir(), `toran-turn-${port}.pid`)}`,
    ],
    { stdio: 'ignore' }
  );
  await waitUntil(() => isPortListening(port), { description: `coturn on port=${port}` });
  return turnProcess;
}
