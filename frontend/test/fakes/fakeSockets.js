/** `openSocket` for the fake services. A test plays the server on the entries of `sockets`. */
export function createFakeSockets() {
  const sockets = [];

  function openSocket(url) {
    const socket = {
      url,
      send: jest.fn(),
      close: jest.fn(),
      emitOpen: () => socket.onopen?.(),
      emitMessage: (message) => socket.onmessage?.({ data: JSON.stringify(message) }),
      emitClose: (code) => socket.onclose?.({ code }),
    };
    sockets.push(socket);
    return socket;
  }

  return { sockets, openSocket };
}
