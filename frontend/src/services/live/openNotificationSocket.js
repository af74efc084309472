// The server pings every 25 s. A socket whose route was lost reports no close by itself.
export const IDLE_TIMEOUT_MS = 60_000;

/**
 * Opens one connection to `/notifications`. `onClose(code)` runs once when it ends, without a code
 * after the idle timeout. Returns a function that closes it without calling `onClose`.
 */
export function openNotificationSocket({ openSocket, config }, { token, onMessage, onClose }) {
  const socket = openSocket(`${config.apiUrl.replace(/^http/, 'ws')}/notifications`);
  let idleTimer;

  function closeSocket() {
    clearTimeout(idleTimer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function handleClose({ code } = {}) {
    closeSocket();
    onClose(code);
  }

  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => handleClose(), IDLE_TIMEOUT_MS);
  }

  // The token goes in a message, because proxies log URLs.
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = ({ data }) => {
    restartIdleTimer();
    onMessage(JSON.parse(data));
  };
  socket.onclose = handleClose;
  restartIdleTimer();
  return closeSocket;
}
