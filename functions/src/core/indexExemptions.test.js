// The emulator ignores exemptions, but Cloud Firestore refuses a query on an exempted field.
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../../', import.meta.url));
const QUERIED_FIELD_PATTERN = /\b(?:where|orderBy)\(\s*['`](\w+)/g;

function listExemptedFields() {
  const { fieldOverrides } = JSON.parse(readFileSync(`${ROOT_DIRECTORY}firestore.indexes.json`));
  return fieldOverrides
    .filter(({ indexes }) => indexes.length === 0)
    .map(({ fieldPath }) => fieldPath);
}

function listQueriedFields(directory) {
  return readdirSync(ROOT_DIRECTORY + directory, { recursive: true })
    .filter(path => path.endsWith('.js') && !path.endsWith('.test.js'))
    .map(path => readFileSync(`${ROOT_DIRECTORY}${directory}/${path}`, 'utf8'))
    .flatMap(source => [...source.matchAll(QUERIED_FIELD_PATTERN)].map(([, field]) => field));
}

test('no exemption covers a whole collection', () => {
  expect(listExemptedFields()).not.toContain('*');
});

test.each(['functions/src', 'mobile/src'])('no query in %s names an exempted field', directory => {
  const queriedFields = listQueriedFields(directory);

  expect(queriedFields).toContain('createdAt');
  expect(listExemptedFields().filter(field => queriedFields.includes(field))).toEqual([]);
});
