// The emulator runs any query without an index, but it records the composite index that each needs.
// A record does not tell an equality filter from an ascending order, so an index must be declared
// exactly as recorded.
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

const INDEX_FILE_URL = new URL('../../firestore.indexes.json', import.meta.url);

function parseReport({ index: { name, queryScope, fields } }) {
  const [lastField, nameField] = fields.slice(-2);
  // Firestore appends __name__ in the direction of the last field.
  const isNameImplicit = nameField?.order === (lastField.order ?? 'ASCENDING');
  return {
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: isNameImplicit ? fields.slice(0, -1) : fields,
  };
}

/** Returns the composite index of every query that the emulator has run in `projectId`. */
export async function listUsedIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`
  );
  if (!response.ok) throw new Error(`indexUsage returned status=${response.status}`);
  const { reports = [] } = await response.json();
  return reports.map(parseReport);
}

/** Throws with the entries that firestore.indexes.json lacks for the queries run in `projectId`. */
export async function assertIndexesDeclared(projectId) {
  const definitions = JSON.parse(readFileSync(INDEX_FILE_URL, 'utf8'));
  const missingIndexes = (await listUsedIndexes(projectId)).filter(
    index => !definitions.indexes.some(declared => isDeepStrictEqual(declared, index))
  );
  if (missingIndexes.length > 0) {
    const entries = missingIndexes.map(index => JSON.stringify(index)).join('\n');
    throw new Error(`firestore.indexes.json lacks these indexes:\n${entries}`);
  }
}
