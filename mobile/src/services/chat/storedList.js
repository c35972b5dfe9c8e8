/**
 * Returns the longest prefix of `items` whose JSON has at most `maxLength` UTF-16 code units.
 * A code unit takes at most 3 bytes in UTF-8.
 */
export function takeWithinJsonLength(items, maxLength) {
  let totalLength = 1;
  const overflowIndex = items.findIndex(item => {
    totalLength += JSON.stringify(item).length + 1;
    return totalLength > maxLength;
  });
  return overflowIndex === -1 ? items : items.slice(0, overflowIndex);
}

/** Resolves to null when `key` is missing or its value is corrupt. */
export async function readJson(storage, key) {
  const text = await storage.getItem(key);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns an observable array that is held in memory and saved in `storage` under `key`. */
export async function loadStoredList(storage, key) {
  const listeners = new Set();
  let items = (await readJson(storage, key)) ?? [];
  let lastWrite = Promise.resolve();

  function writeItems() {
    return storage.setItem(key, JSON.stringify(items));
  }

  return {
    getItems: () => items,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Applies `nextItems` at once, and resolves when they are saved. */
    setItems(nextItems) {
      items = nextItems;
      listeners.forEach(listener => listener());
      // Writes are chained so that a slow one cannot overwrite a later one.
      lastWrite = lastWrite.then(writeItems, writeItems);
      return lastWrite;
    },
  };
}
