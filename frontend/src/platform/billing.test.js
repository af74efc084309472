import { billing } from './billing';

it.each(['getPlans', 'purchase', 'restore'])('rejects %s as unavailable', async (methodName) => {
  await expect(billing[methodName]()).rejects.toMatchObject({ code: 'billing_unavailable' });
});
