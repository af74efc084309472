import { respondWith } from './fakeResponses';

export const PAID_UNTIL = '2099-06-15T12:00:00.000Z';

/** The token is the plan's id. */
export function buildReceipt(planId) {
  return { store: 'fake', token: planId };
}

export function createFakeBilling() {
  return {
    getPlans: jest.fn(async () => [
      { id: 'pro', displayPrice: '$14.99' },
      { id: 'provider', displayPrice: '$59.99' },
    ]),
    purchase: jest.fn(async (planId) => ({ status: 'purchased', receipt: buildReceipt(planId) })),
    restore: jest.fn(async () => []),
  };
}

export function createBillingRoutes(database) {
  function redeemReceipt({ user, body }) {
    const plan = { plan: body.token, planEndsAt: PAID_UNTIL, planWillRenew: true };
    database.users.set(user.id, { ...user, ...plan, planSource: body.store });
    return respondWith(database.users.get(user.id));
  }

  return { 'POST /billing/receipts': redeemReceipt };
}
