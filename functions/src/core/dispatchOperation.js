import { authorizeCaller } from './accessLevels.js';
import { OperationError } from './OperationError.js';
import { consumeRateLimits } from './rateLimits.js';

// Firestore fails on a string with an unpaired surrogate, such as half of an emoji.
function replaceUnpairedSurrogates(input) {
  return JSON.parse(JSON.stringify(input), (key, value) =>
    typeof value === 'string' ? value.toWellFormed() : value
  );
}

function parseInput(name, inputSchema, input) {
  const result = inputSchema.safeParse(replaceUnpairedSurrogates(input ?? {}));
  if (result.success) return result.data;

  const issues = result.error.issues.map(({ path, message }) => ({
    field: path.join('.'),
    message,
  }));
  const fields = issues.map(issue => issue.field).join(', ');
  throw new OperationError('INVALID_INPUT', `operation=${name} has invalid fields: ${fields}`, {
    issues,
  });
}

/**
 * Applies access level, input validation and rate limits, then runs the operation.
 * An entry of `operation.rateLimits` is `{ name, limit, windowMs, errorCode? }`, counted per caller.
 */
export async function dispatchOperation(baseContext, operations, { name, input, caller }) {
  if (typeof name !== 'string' || !Object.hasOwn(operations, name)) {
    throw new OperationError('UNKNOWN_OPERATION', 'name is not a key of the operation table');
  }
  const { accessLevel, inputSchema, rateLimits, handleRequest } = operations[name];

  const account = await authorizeCaller(baseContext, accessLevel, caller);
  const context = { ...baseContext, ...account, ipAddress: caller.ipAddress };
  const parsedInput = parseInput(name, inputSchema, input);
  if (rateLimits) await consumeRateLimits(context, rateLimits);
  return (await handleRequest(parsedInput, context)) ?? {};
}
