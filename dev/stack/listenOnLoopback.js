import { once } from 'node:events';

/** Starts the Express `app`. A `port` of 0 selects a free one. */
export async function listenOnLoopback(app, port) {
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
