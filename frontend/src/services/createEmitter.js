export function createEmitter() {
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function emit(event) {
    [...listeners].forEach((listener) => listener(event));
  }

  return { subscribe, emit };
}
