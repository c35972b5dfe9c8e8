// Usage: node dev/commands/withStack.js <command> [arguments]
// Runs the command against the test stack, which is started first unless it is already running.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { isPortListening, stopProcess } from '../stack/processes.js';
import { getEmulatorEnvironment, getStackConfig } from '../stack/stackConfig.js';
import { startStack } from '../stack/startStack.js';
import { runCommand } from './runCommand.js';

// Differs from the offset of `npm run dev`, so that both can run at once.
const TEST_PORT_OFFSET = '1000';

await runCommand(async ({ stopRequest }) => {
  process.env.TORAN_PORT_OFFSET ??= TEST_PORT_OFFSET;
  const isStackRunning = await isPortListening(getStackConfig().ports.hub);
  const stack = isStackRunning ? null : await startStack();

  try {
    const [commandName, ...commandArguments] = process.argv.slice(2);
    const childProcess = spawn(commandName, commandArguments, {
      stdio: 'inherit',
      env: { ...process.env, ...getEmulatorEnvironment() },
    });
    stopRequest.then(() => stopProcess(childProcess));
    const [exitCode] = await once(childProcess, 'exit');
    return exitCode ?? 1;
  } finally {
    await stack?.stop();
  }
});
