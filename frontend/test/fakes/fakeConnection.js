import axios from 'axios';

import { createEmitter } from '@/services/createEmitter';
import { createAppError } from '@/services/errors';

function createNetworkError(message) {
  return createAppError('network_unavailable', message);
}

/** One device's connection to the fake `server`: its `network`, `httpClient` and file transfers. */
export function createFakeConnection({ server, isOnline: isInitiallyOnline }) {
  const networkEvents = createEmitter();
  let isOnline = isInitiallyOnline;

  const network = {
    subscribe(listener) {
      listener(isOnline);
      return networkEvents.subscribe(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      networkEvents.emit(isOnline);
    },
  };

  async function sendRequest({ url, timeoutMs, ...request }) {
    if (!isOnline) throw createNetworkError('The device is offline.');
    let timer;
    const timeout = new Promise((resolve, reject) => {
      if (timeoutMs) timer = setTimeout(() => reject(createNetworkError('Timeout.')), timeoutMs);
    });
    const path = url.replace(/^https?:\/\/[^/]+/, '');
    try {
      return await Promise.race([server.handleRequest({ ...request, path }), timeout]);
    } finally {
      clearTimeout(timer);
    }
  }

  async function adapter(config) {
    const { status, body, headers } = await sendRequest({
      method: config.method.toUpperCase(),
      url: config.url,
      query: config.params ?? {},
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
      timeoutMs: config.timeout,
    });
    const isJson = typeof body === 'object' && !ArrayBuffer.isView(body);
    return { status, data: isJson ? JSON.stringify(body) : body, headers, config };
  }

  return { network, sendRequest, httpClient: axios.create({ adapter }) };
}
