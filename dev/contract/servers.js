import { startMemoryServer } from '../memory-server/startMemoryServer';
import { grantPlan } from '../seed/createAccount';
import { startTemporaryStack } from '../stack/temporaryStack';

// Each server provides apiUrl, mailSink, storeClient(api, client), grantProPlan(email) and stop().

async function startRealServer() {
  const stack = await startTemporaryStack({ withCelery: false });
  return {
    ...stack,
    /** The real server accepts a session only for a stored client. */
    async storeClient(api, client) {
      await api.put(`/clients/${client.id}`, client, {
        validateStatus: (status) => status === 200,
      });
    },
    grantProPlan: (email) => grantPlan(stack, email, 'pro'),
  };
}

async function startMemoryServerWithSink() {
  const messages = [];
  const server = await startMemoryServer({ onCode: (message) => messages.push(message) });
  return {
    ...server,
    mailSink: { listMessages: (email) => messages.filter((message) => message.email === email) },
    // It has no clients and no plans.
    async storeClient() {},
    async grantProPlan() {},
  };
}

export const SERVER_STARTERS = { real: startRealServer, memory: startMemoryServerWithSink };
