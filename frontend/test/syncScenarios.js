import { randomUUID } from 'node:crypto';

import { buildClient } from './factories';
import { createSignedInAccount } from './fakes/createSignedInServices';

export const PUT_SESSION = 'PUT /sessions/:id';

/** A signed-in account that holds one synced client, with its fake `server` at hand. */
export async function createDevice(options) {
  const account = await createSignedInAccount({ clients: [buildClient()], ...options });
  return { ...account, server: account.services.server };
}

/** Another installation of the same account, holding nothing until it syncs. */
export function createSecondDevice({ server }) {
  return createDevice({ server, clients: [], deviceId: randomUUID() });
}

export async function getSyncState({ sessionStore }, { id }) {
  return (await sessionStore.getSession(id)).syncState;
}

export function listWriteRequests(server) {
  return server.requests
    .filter(({ method }) => method !== 'GET')
    .map(({ method, path }) => `${method} ${path}`);
}

/** Runs `action` once, after the server has handled a request to `route` but before it answers. */
export function runDuringRequest(server, route, action) {
  const removeStub = server.stubRoute(route, async (request, runRoute) => {
    removeStub();
    const response = runRoute();
    await action();
    return response;
  });
}
