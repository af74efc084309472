/**
 * AsyncStorage in memory. After `failWritesAfter(writeCount)`, every later write fails, as on a
 * full disk or after a kill; `multiSet` counts per key, since it is not atomic.
 */
export function createFakeKeyValueStore(initialEntries = []) {
  const values = new Map(initialEntries);
  let remainingWriteCount = Infinity;

  function countWrite() {
    if (remainingWriteCount === 0) throw new Error('database or disk is full');
    remainingWriteCount -= 1;
  }

  function setValue(key, value) {
    countWrite();
    values.set(key, value);
  }

  function removeValue(key) {
    countWrite();
    values.delete(key);
  }

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => setValue(key, value),
    removeItem: async (key) => removeValue(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => setValue(key, value)),
    multiRemove: async (keys) => keys.forEach(removeValue),
    values,
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
  };
}

export function createFakeSecureStore() {
  const { getItem, setItem, removeItem, values } = createFakeKeyValueStore();
  return { getItem, setItem, removeItem, values };
}
