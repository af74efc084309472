/** Calls `listener` at once, then on each change, with whether the app is online and in view. */
export function subscribeToAvailability({ network, appState }, listener) {
  const state = { isOnline: false, isForeground: true };
  let wasAvailable;

  function updateState(changes) {
    const { isOnline, isForeground } = Object.assign(state, changes);
    const isAvailable = isOnline && isForeground;
    if (isAvailable === wasAvailable) return;
    wasAvailable = isAvailable;
    listener(isAvailable);
  }

  const unsubscribers = [
    network.subscribe((isOnline) => updateState({ isOnline })),
    appState.subscribe((isForeground) => updateState({ isForeground })),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
