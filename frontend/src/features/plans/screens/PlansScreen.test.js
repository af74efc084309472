import { act, screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { createAppError } from '@/services/errors';
import { buildUser, USER_ID } from '@test/factories';
import { buildReceipt, PAID_UNTIL } from '@test/fakes/fakeBilling';
import { respondWithError } from '@test/fakes/fakeResponses';
import { pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';

function renderPlans({ user = { plan: 'free' }, reason, ...options } = {}) {
  const route = { name: ROUTES.PLANS, params: { reason } };
  return renderSignedInApp({ route, user: buildUser(user), ...options });
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

it.each([
  [{ plan: 'free', sessionCount: 7 }, '7 of 10 sessions used'],
  [{ planEndsAt: PAID_UNTIL, planWillRenew: true }, /^Renews on 1[56] Jun/],
  [{ planEndsAt: PAID_UNTIL }, /^Ends on 1[56] Jun/],
  [{ planEndsAt: PAID_UNTIL, isPlanFromProvider: true }, 'Paid for by your provider'],
  [{ planEndsAt: '2020-06-15T12:00:00.000Z' }, /^Your paid plan ended on 1[56] Jun/],
])('describes the plan of %j', async (user, expectedText) => {
  await renderPlans({ user });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names the plans that include a feature', async () => {
  await renderPlans();

  expect(await screen.findByLabelText('Signatures: Pro and Provider')).toBeOnTheScreen();
});

it('buys the selected plan for this account', async () => {
  const { billing } = await renderPlans();

  await pressByRole('radio', /Provider, \$59\.99\sa\smonth/);
  await pressButton('Upgrade to Provider');

  await expectText('Provider is active');
  expect(billing.purchase).toHaveBeenCalledWith('provider', USER_ID);
});

it('preselects the plan that the locked feature needs', async () => {
  await renderPlans({ reason: 'team' });

  expect(await screen.findByRole('button', { name: 'Upgrade to Provider' })).toBeOnTheScreen();
});

it.each([
  ['Purchase cancelled', async () => ({ status: 'cancelled' })],
  ['Waiting for payment', async () => ({ status: 'pending' })],
  [/could not complete the purchase/, () => Promise.reject(createAppError('purchase_failed', ''))],
])('stays on Free and shows %s', async (expectedText, purchase) => {
  const { billing, server } = await renderPlans();
  billing.purchase.mockImplementation(purchase);

  await pressButton('Upgrade to Pro');

  await expectText(expectedText);
  expect(server.database.users.get(USER_ID).plan).toBe('free');
});

it('says that a subscription belongs to another account', async () => {
  const { server } = await renderPlans();
  server.stubRoute('POST /billing/receipts', respondWithError(409, 'receipt_other_account'));

  await pressButton('Upgrade to Pro');

  expect(await screen.findByText(/belongs to another VisitSeal account/)).toBeOnTheScreen();
});

it('does not offer a second purchase while the server is unreachable', async () => {
  await renderPlans({ isOnline: false });

  await pressButton('Upgrade to Pro');

  await expectText('Your purchase is saved');
  expect(screen.queryByRole('button', { name: /^Upgrade/ })).not.toBeOnTheScreen();
});

it('activates a saved purchase on reconnect', async () => {
  const { network } = await renderPlans({ isOnline: false });
  await pressButton('Upgrade to Pro');
  await expectText('Your purchase is saved');

  await act(async () => network.setOnline(true));

  expect(await screen.findByText('Pro is active')).toBeOnTheScreen();
});

it.each([
  ['Pro is active', [buildReceipt('pro')]],
  ['No purchase to restore', []],
])('shows "%s" after restoring %j', async (expectedText, receipts) => {
  const { billing } = await renderPlans();
  billing.restore.mockResolvedValue(receipts);

  await pressButton('Restore purchases');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('gives the support address when the build has no store billing', async () => {
  const getPlans = () => Promise.reject(createAppError('billing_unavailable', ''));
  await renderPlans({ billing: { getPlans } });

  await expectText(/Email support@example\.com/);
  expect(screen.queryByRole('button', { name: /Upgrade|Restore/ })).not.toBeOnTheScreen();
});
