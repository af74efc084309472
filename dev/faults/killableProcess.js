const WRITE_METHODS = ['setItem', 'removeItem', 'importFile', 'removeFile'];

/** One run of the app. Once it is killed, its calls to storage and the network never return. */
export function createKillableProcess() {
  let remainingWriteCount = Infinity;
  let isKilled = false;
  let reportKill;
  const killed = new Promise((resolve) => (reportKill = resolve));

  function kill() {
    isKilled = true;
    reportKill();
  }

  function guardMethod(name, method) {
    return async (...parameters) => {
      if (WRITE_METHODS.includes(name) && remainingWriteCount-- === 0) kill();
      return isKilled ? new Promise(() => {}) : method(...parameters);
    };
  }

  function guardService(service) {
    return Object.fromEntries(
      Object.entries(service).map(([name, method]) => [name, guardMethod(name, method)]),
    );
  }

  /** `multiSet` is not atomic on iOS, so a kill can fall between two of its keys. */
  function guardKeyValueStore(keyValueStore) {
    const guarded = guardService(keyValueStore);
    async function multiSet(entries) {
      for (const [key, value] of entries) await guarded.setItem(key, value);
    }
    return { ...guarded, multiSet };
  }

  return {
    killed,
    kill,
    isKilled: () => isKilled,
    guardService,
    guardKeyValueStore,
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
