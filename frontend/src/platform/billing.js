import { createPlatformError } from './platformError';

/**
 * @typedef {{store: 'apple' | 'google', token: string}} Receipt
 *
 * @typedef {object} Billing The app store's billing. docs/billing.md describes the contract.
 * @property {() => Promise<{id: string, displayPrice: string}[]>} getPlans
 * @property {(planId: string, accountId: string) =>
 *   Promise<{status: 'purchased' | 'pending' | 'cancelled', receipt?: Receipt}>} purchase
 * @property {(accountId: string) => Promise<Receipt[]>} restore
 */

async function rejectAsUnavailable() {
  throw createPlatformError('billing_unavailable', 'This build has no store billing.');
}

/** @type {Billing} */
export const billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
