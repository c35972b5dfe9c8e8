import { SetupError } from '../stack/processes.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs `command` and exits with the code that it returns. The command receives `stopRequest`, a
 * promise that resolves on Ctrl-C, and is responsible for stopping the processes that it started.
 */
export async function runCommand(command) {
  const stopRequest = new Promise(resolve => {
    STOP_SIGNALS.forEach(signal => process.on(signal, resolve));
  });
  try {
    process.exit((await command({ stopRequest })) ?? 0);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
