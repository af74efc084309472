import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** AsyncStorage's interface on IndexedDB; localStorage would fill up at 5 MB. */
export function createKeyValueStore(databaseName) {
  const database = createStore(databaseName, 'items');
  return {
    getItem: async (key) => (await get(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database),
    removeItem: (key) => del(key, database),
    getAllKeys: () => keys(database),
    async multiGet(itemKeys) {
      const values = await getMany(itemKeys, database);
      return itemKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, database),
    multiRemove: (itemKeys) => delMany(itemKeys, database),
  };
}
