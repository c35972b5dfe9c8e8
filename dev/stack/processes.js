import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { LOOPBACK_HOST } from '../ports.js';

const POLL_INTERVAL_MS = 100;

/** A start-up failure that the developer can fix; commands print it without a stack trace. */
export class SetupError extends Error {}

function isExecutable(filePath) {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the path of the first of `commandNames` on PATH, or throws with `installHint`. */
export function findExecutable(commandNames, installHint) {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = commandNames
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(isExecutable);
  if (!executablePath) {
    throw new SetupError(`${commandNames[0]} is not on PATH. ${installHint}`);
  }
  return executablePath;
}

export async function isPortListening(port, host = LOOPBACK_HOST) {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Throws if any port in `portsByName` is in use. */
export async function assertPortsAvailable(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortListening(port)) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop its process, or set TORAN_PORT_OFFSET=100.`
      );
    }
  }
}

export function isProcessRunning(childProcess) {
  return childProcess.exitCode === null && childProcess.signalCode === null;
}

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, { description, timeoutMs = 30_000 }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after timeoutMs=${timeoutMs} waiting for ${description}`);
}

export async function stopProcess(childProcess) {
  if (isProcessRunning(childProcess)) {
    childProcess.kill('SIGTERM');
    await once(childProcess, 'exit');
  }
}
