import { splitIntoChunks } from './batches.js';
import { processEach } from './processEach.js';

// Small enough that a transaction on one chunk holds its locks only briefly.
const CHUNK_SIZE = 50;
const CONCURRENT_CHUNK_COUNT = 5;

/** Calls `processChunk` for each bounded part of `items`. A failure does not skip the others. */
export async function processInChunks(items, processChunk) {
  const chunks = splitIntoChunks(items, CHUNK_SIZE);
  await processEach(splitIntoChunks(chunks, CONCURRENT_CHUNK_COUNT), async concurrentChunks => {
    const promises = concurrentChunks.map(chunk => processChunk(chunk));
    // A function loses its CPU when it returns, so a failure waits for the chunks in flight.
    await Promise.allSettled(promises);
    await Promise.all(promises);
  });
}
