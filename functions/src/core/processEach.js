import { logger } from './logger.js';

/**
 * Calls `processItem` for each of `items` in turn and returns the results. A failure does not skip
 * the later items: the first error is thrown at the end, and the others are logged.
 */
export async function processEach(items, processItem) {
  const results = [];
  const errors = [];
  for (const item of items) {
    try {
      results.push(await processItem(item));
    } catch (error) {
      errors.push(error);
    }
  }
  errors.slice(1).forEach(error => logger.error(error));
  if (errors.length > 0) throw errors[0];
  return results;
}
