/**
 * Values stored under `prefix`, one key each. `getValue` and `setValue` work in memory, on keys
 * that `loadKeys` has loaded, and `flush` stores the changes.
 */
export function createKeyedIndex(storage, prefix, emptyValue) {
  const valueByKey = new Map();
  const unsavedKeys = new Set();

  async function loadKeys(keys) {
    const missingKeys = [...new Set(keys)].filter((key) => !valueByKey.has(key));
    const storedValues = await storage.readMany(missingKeys.map((key) => prefix + key));
    missingKeys.forEach((key, index) => {
      // A write may have loaded and changed this key during the read.
      if (!valueByKey.has(key)) valueByKey.set(key, storedValues[index] ?? emptyValue);
    });
  }

  function setValue(key, value) {
    valueByKey.set(key, value);
    unsavedKeys.add(key);
  }

  async function clear() {
    (await storage.listKeySuffixes(prefix)).forEach((key) => setValue(key, emptyValue));
  }

  async function flush() {
    await storage.writeMany([...unsavedKeys].map((key) => [prefix + key, valueByKey.get(key)]));
    unsavedKeys.clear();
  }

  return { loadKeys, getValue: (key) => valueByKey.get(key), setValue, clear, flush };
}
