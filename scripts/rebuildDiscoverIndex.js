// Uses Application Default Credentials, or the emulator that FIRESTORE_EMULATOR_HOST names.
import { parseArgs } from 'node:util';

import { rebuildIndex } from '@toran/functions/discovery/rebuildIndex';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

const USAGE =
  'Usage: npm run discover:rebuild -- --project <projectId> --buckets <positive integer>';

async function runCommand() {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, buckets: { type: 'string' } },
  });
  if (!values.project || !/^[1-9]\d*$/.test(values.buckets)) throw new Error(USAGE);

  const db = getFirestore(initializeApp({ projectId: values.project }));
  const { recordCount, removedCount } = await rebuildIndex(db, Number(values.buckets));
  console.log(`Wrote ${recordCount} records and removed ${removedCount} in ${values.project}`);
}

await runCommand().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
