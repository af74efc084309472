/** @import { components } from '../api/schema' */
/** @typedef {components['schemas']} Schemas */

// The server makes up to three requests to the store.
const TIMEOUT_MS = 45_000;

/**
 * @param {Schemas['Receipt']} receipt
 * @returns {Promise<Schemas['User']>}
 */
export function postReceipt(api, receipt) {
  const url = '/billing/receipts';
  return api.request({ method: 'post', url, data: receipt, timeout: TIMEOUT_MS });
}
