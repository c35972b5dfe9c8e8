const BATCH_SIZE = 400;

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_VALUE_COUNT = 30;

/**
 * Calls `applyChange(batch, snapshot)` for each document of `query`, in bounded batches, until the
 * query is empty. The change must take the document out of the query.
 */
export async function drainQuery(query, applyChange) {
  for (;;) {
    const { docs } = await query.limit(BATCH_SIZE).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    docs.forEach(snapshot => applyChange(batch, snapshot));
    await batch.commit();
    if (docs.length < BATCH_SIZE) return;
  }
}

export function deleteQueryResults(query) {
  return drainQuery(query, (batch, snapshot) => batch.delete(snapshot.ref));
}

/** Returns `items` in consecutive arrays of at most `chunkSize`. */
export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}
