import { openNotificationSocket } from './openNotificationSocket';
import { subscribeToAvailability } from './subscribeToAvailability';

const INVALID_TOKEN_CLOSE_CODE = 4401;
const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter spreads the reconnections after a server restart. */
function getReconnectDelayMs(failureCount) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Listens for the server's change notifications while the app is online, in view and signed in.
 * `onReady` runs on each connection, since changes before it were missed; `onChange` receives a
 * topic. Returns a function that stops.
 */
export function connectLiveUpdates({ services, identity, onReady, onChange }) {
  let isAvailable = false;
  let currentToken = null;
  let failureCount = 0;
  let cancelConnection = () => {};

  function handleMessage({ type, topic }) {
    if (type === 'changed') onChange(topic);
    if (type !== 'ready') return;
    failureCount = 0;
    onReady();
  }

  function handleClose(code) {
    // The sync that `access` starts gets the same refusal, and asks the user to sign in.
    if (code === INVALID_TOKEN_CLOSE_CODE) return onChange('access');
    const timer = setTimeout(openConnection, getReconnectDelayMs(failureCount));
    failureCount += 1;
    cancelConnection = () => clearTimeout(timer);
  }

  function openConnection() {
    const handlers = { onMessage: handleMessage, onClose: handleClose };
    cancelConnection = openNotificationSocket(services, { token: currentToken, ...handlers });
  }

  function updateConnection() {
    const token = isAvailable ? identity.getToken() : null;
    if (token === currentToken) return;
    cancelConnection();
    currentToken = token;
    failureCount = 0;
    if (token) openConnection();
  }

  const unsubscribeFromIdentity = identity.subscribe(updateConnection);
  const unsubscribeFromAvailability = subscribeToAvailability(services, (isNowAvailable) => {
    isAvailable = isNowAvailable;
    updateConnection();
  });

  return function disconnect() {
    unsubscribeFromIdentity();
    unsubscribeFromAvailability();
    cancelConnection();
  };
}
