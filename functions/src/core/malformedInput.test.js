import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { OPERATIONS } from './features.js';
import { OperationError } from './OperationError.js';

const backend = useTestBackend();
const SEED = 20270111;
const SAMPLE_COUNT = 8;

const AWKWARD_STRINGS = [
  '',
  ' ',
  '..',
  'a/b',
  '__name__',
  'constructor',
  '\u0000',
  '\ud800',
  '1995-02-30',
  'x'.repeat(5000),
];
const AWKWARD_NUMBERS = [-1, 0, 0.5, 1e21];
const malformedValue = fc.oneof(
  fc.constantFrom(null, ...AWKWARD_STRINGS, ...AWKWARD_NUMBERS),
  fc.jsonValue({ maxDepth: 2 })
);

/** Returns values of the shape of `schema` (JSON Schema), so that some get past validation. */
function createShapedArbitrary(schema) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createShapedArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'string')
    return fc.constantFrom('unknown-id', 'toString', ...AWKWARD_STRINGS);
  if (schema.type === 'array')
    return fc.array(createShapedArbitrary(schema.items ?? {}), { maxLength: 2 });
  if (!schema.properties) return malformedValue;

  const fields = Object.entries(schema.properties).map(([name, field]) => [
    name,
    createShapedArbitrary(field),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

/** Returns `[malformed, wellFormed]` inputs for `inputSchema`. */
function createInputs(inputSchema) {
  const jsonSchema = z.toJSONSchema(inputSchema, { io: 'input', unrepresentable: 'any' });
  const shaped = createShapedArbitrary(jsonSchema);
  const fieldName = fc.constantFrom('unknownField', ...Object.keys(jsonSchema.properties ?? {}));
  const corrupted = fc
    .tuple(shaped, fieldName, malformedValue)
    .map(([input, name, value]) => ({ ...input, [name]: value }));
  const inputs = fc.sample(fc.oneof(shaped, corrupted, malformedValue), {
    seed: SEED,
    numRuns: 400,
  });
  const isWellFormed = input => inputSchema.safeParse(input ?? {}).success;
  const distinctInputs = [...new Map(inputs.map(input => [JSON.stringify(input), input])).values()];
  return [
    distinctInputs.filter(input => !isWellFormed(input)),
    distinctInputs.filter(isWellFormed),
  ].map(list => list.slice(0, SAMPLE_COUNT));
}

function createCaller(accessLevel) {
  return accessLevel === 'moderator' ? backend.createModerator() : backend.createMember();
}

async function listDocumentVersions() {
  const snapshots = await Promise.all(
    (await backend.db.listCollections()).map(collection => collection.get())
  );
  return snapshots.flatMap(({ docs }) =>
    docs.map(doc => `${doc.ref.path} ${doc.updateTime.valueOf()}`)
  );
}

const inputsByOperation = Object.entries(OPERATIONS).map(([name, { accessLevel, inputSchema }]) => {
  const [malformed, wellFormed] = createInputs(inputSchema);
  return { name, accessLevel, malformed, wellFormed };
});

const callers = {};

beforeAll(async () => {
  callers.member = await backend.createMember();
  callers.moderator = await backend.createModerator();
});

test.each(inputsByOperation)(
  '$name refuses malformed input and writes nothing',
  async ({ name, accessLevel, malformed }) => {
    const caller = callers[accessLevel] ?? callers.member;
    const versionsBefore = await listDocumentVersions();

    const errorCodes = await Promise.all(
      malformed.map(input => backend.callOperation(caller, name, input).catch(error => error.code))
    );

    expect([...new Set(errorCodes)]).toEqual(['INVALID_INPUT']);
    expect(await listDocumentVersions()).toEqual(versionsBefore);
  }
);

test.each(inputsByOperation.filter(({ wellFormed }) => wellFormed.length > 0))(
  '$name has no internal error for well-formed input with awkward values',
  async ({ name, accessLevel, wellFormed }) => {
    const caller = await createCaller(accessLevel);
    const internalErrors = [];

    for (const input of wellFormed) {
      await backend.callOperation(caller, name, input).catch(error => {
        if (!(error instanceof OperationError))
          internalErrors.push({ input, message: error.message });
      });
    }

    expect(internalErrors).toEqual([]);
  }
);
