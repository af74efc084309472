import { createAppError } from '@/services/errors';

const PLANS = [
  { id: 'pro', displayPrice: '$14.99' },
  { id: 'provider', displayPrice: '$59.99' },
];

function getStorageKey(accountId) {
  return `dev/receipt/${accountId}`;
}

/**
 * A `Billing` whose receipts only backend/dev accepts. `chooseOutcome(planId)` resolves with
 * `success`, `cancel`, `failure` or `pending`; `keyValueStore` keeps the purchase to restore.
 */
export function createFakeBilling({ keyValueStore, chooseOutcome, isAvailable = () => true }) {
  function assertAvailable() {
    if (!isAvailable()) throw createAppError('billing_unavailable', 'The fake store is off.');
  }

  async function getPlans() {
    assertAvailable();
    return PLANS;
  }

  async function purchase(planId, accountId) {
    assertAvailable();
    const outcome = await chooseOutcome(planId);
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'pending') return { status: 'pending' };
    if (outcome === 'failure') throw createAppError('purchase_failed', 'The fake store declined.');

    const token = JSON.stringify({ accountId, planId, purchasedAt: new Date().toISOString() });
    await keyValueStore.setItem(getStorageKey(accountId), token);
    return { status: 'purchased', receipt: { store: 'fake', token } };
  }

  async function restore(accountId) {
    assertAvailable();
    const token = await keyValueStore.getItem(getStorageKey(accountId));
    return token ? [{ store: 'fake', token }] : [];
  }

  return { getPlans, purchase, restore };
}
