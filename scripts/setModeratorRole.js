// Uses Application Default Credentials, or the emulator that FIRESTORE_EMULATOR_HOST names.
import { parseArgs } from 'node:util';

import { grantModeratorRole, revokeModeratorRole } from '@toran/functions/moderation/moderatorRole';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

const USAGE = 'Usage: npm run moderator -- <grant|revoke> <email> --project <projectId>';
const COMMANDS = new Map([
  ['grant', { changeRole: grantModeratorRole, result: 'is a moderator' }],
  ['revoke', { changeRole: revokeModeratorRole, result: 'is not a moderator' }],
]);

async function runCommand() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const [commandName, email] = positionals;
  const command = COMMANDS.get(commandName);
  if (!command || positionals.length !== 2 || !values.project) throw new Error(USAGE);

  const db = getFirestore(initializeApp({ projectId: values.project }));
  await command.changeRole({ db, clock: { getTime: Date.now } }, email);
  console.log(`${email} ${command.result} in ${values.project}`);
}

await runCommand().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
