import axios from 'axios';

import { createEmitter } from '@/services/createEmitter';
import { createAppError } from '@/services/errors';

function failWithoutResponse() {
  throw createAppError('network_unavailable', 'The request got no response.');
}

/** Each takes `send()`, which delivers the request, and returns what the device receives. */
const FAULTS = {
  none: (send) => send(),
  dropRequest: failWithoutResponse,
  dropResponse: (send) => send().then(failWithoutResponse),
  status500: () => ({ status: 500, data: '' }),
  status503: () => ({ status: 503, data: '' }),
  status502AfterDelivery: (send) => send().then(() => ({ status: 502, data: '' })),
  duplicate: async (send) => (await Promise.all([send(), send()]))[1],
  duplicateLater(send, { deferDelivery }) {
    deferDelivery(send);
    return send();
  },
  deliverAfterTimeout(send, { deferDelivery }) {
    deferDelivery(send);
    failWithoutResponse();
  },
  delayRequest: (send, { waitForResume }) => waitForResume().then(send),
  delayResponse: (send, { waitForResume }) => send().finally(waitForResume),
};

export const FAULT_NAMES = Object.keys(FAULTS).filter((name) => name !== 'none');

/**
 * One device's connection. A delay lasts until `resumeRequests` or `deliverDeferredRequests`, not
 * for a duration, so that a sequence runs in the same order every time.
 */
export function createFaultyNetwork() {
  const { subscribe: subscribeToDelay, emit } = createEmitter();
  const deferredSends = [];
  const resumeCallbacks = [];
  let nextFaultNames = [];

  const controls = {
    deferDelivery: (send) => deferredSends.push(send),
    waitForResume() {
      emit();
      return new Promise((resolve) => resumeCallbacks.push(resolve));
    },
  };

  /** Takes axios's request options. */
  async function request(options) {
    const send = () => axios.request({ ...options, validateStatus: null, proxy: false });
    return FAULTS[nextFaultNames.shift() ?? 'none'](send, controls);
  }

  async function uploadFile({ body, timeoutMs, ...options }) {
    const form = new FormData();
    form.append('file', new Blob([body]), 'upload');
    const response = await request({ ...options, data: form, timeout: timeoutMs }).catch(
      failWithoutResponse,
    );
    return { status: response.status, body: response.data };
  }

  /** Newest first, so that stale requests arrive last. */
  async function deliverDeferredRequests() {
    for (const send of deferredSends.splice(0).reverse()) await send();
  }

  return {
    request,
    uploadFile,
    deliverDeferredRequests,
    subscribeToDelay,
    resumeRequests: () => resumeCallbacks.splice(0).forEach((resume) => resume()),
    setNextFaults(faultNames) {
      nextFaultNames = [...faultNames];
    },
  };
}
