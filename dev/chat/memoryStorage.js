/** Returns an AsyncStorage substitute over `values`. It throws on write while `isFull` is true. */
export function createMemoryStorage(values = new Map()) {
  const storage = {
    values,
    isFull: false,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isFull) throw new Error('database or disk is full');
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
  return storage;
}
