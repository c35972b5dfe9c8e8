import { OperationError } from './OperationError.js';
import { createSignature } from './signing.js';

function getCounterRef(context, { name, key = context.userId }) {
  return context.db.doc(`rateLimits/${createSignature(context, name, key)}`);
}

/**
 * Reads a rolling-window counter in `transaction` and throws if it is full. Returns `recordUse`,
 * which the caller invokes after its own reads. `key` defaults to the caller's user id.
 */
export async function checkRateLimit(
  transaction,
  context,
  { name, limit, windowMs, key, errorCode = 'RATE_LIMITED' }
) {
  const currentTime = context.clock.getTime();
  const ref = getCounterRef(context, { name, key });
  const snapshot = await transaction.get(ref);
  const useTimes = (snapshot.get('useTimes') ?? []).filter(time => time > currentTime - windowMs);
  if (useTimes.length >= limit) {
    throw new OperationError(errorCode, `rate limit name=${name} reached limit=${limit}`, {
      retryAt: useTimes[0] + windowMs,
    });
  }
  return function recordUse() {
    transaction.set(ref, {
      // A counter with its own key is shared, so it names no account and is not deleted with one.
      userId: key === undefined ? context.userId : null,
      useTimes: [...useTimes, currentTime],
      deleteAt: new Date(currentTime + windowMs),
    });
  };
}

/** Like `checkRateLimit`, for every entry of `rateLimits`. */
export async function checkRateLimits(transaction, context, rateLimits) {
  const recorders = [];
  for (const rateLimit of rateLimits) {
    recorders.push(await checkRateLimit(transaction, context, rateLimit));
  }
  return () => recorders.forEach(recordUse => recordUse());
}

/** Counts one use against every entry of `rateLimits`, or against none if one is full. */
export async function consumeRateLimits(context, rateLimits) {
  await context.db.runTransaction(async transaction => {
    const recordUse = await checkRateLimits(transaction, context, rateLimits);
    recordUse();
  });
}

/** Removes the latest use from every entry of `rateLimits`, after an action that had no effect. */
export async function refundRateLimits(context, rateLimits) {
  await context.db.runTransaction(async transaction => {
    const refs = rateLimits.map(rateLimit => getCounterRef(context, rateLimit));
    for (const snapshot of await transaction.getAll(...refs)) {
      transaction.update(snapshot.ref, { useTimes: snapshot.get('useTimes').slice(0, -1) });
    }
  });
}
