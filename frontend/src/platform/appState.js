import { AppState } from 'react-native';

function subscribe(listener) {
  // `inactive` counts as background: iOS can kill the app from the switcher with no further event.
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export const appState = { subscribe };
