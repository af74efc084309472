/** Calls `load` on first use and shares its result. After a failure or `reset`, it loads again. */
export function createLazyValue(load) {
  let pendingValue = null;

  function reset() {
    pendingValue = null;
  }

  function get() {
    pendingValue ??= load().catch((error) => {
      reset();
      throw error;
    });
    return pendingValue;
  }

  return { get, reset };
}
