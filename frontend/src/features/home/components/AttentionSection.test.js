import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { DAY_MS, toInstant } from '@/domain/time';
import { buildClient, buildFinalisedSession, buildInvoice } from '@test/factories';
import { pressButton, renderSignedInApp } from '@test/renderApp';

const NOW_MS = Date.parse('2027-01-12T02:00:00.000Z');

function buildPastSession(daysAgo, overrides) {
  const startAt = toInstant(NOW_MS - daysAgo * DAY_MS);
  return buildFinalisedSession({ startAt, endAt: startAt, ...overrides });
}

function renderHome(sessions) {
  jest.setSystemTime(NOW_MS);
  return renderSignedInApp({ clients: [buildClient()], sessions, isOnline: false });
}

it('asks for an invoice only for a client who has had one, however long ago', async () => {
  await renderHome([
    buildPastSession(400, { invoice: buildInvoice() }),
    buildPastSession(2),
    ...[3, 4].map((daysAgo) => buildPastSession(daysAgo, { clientId: randomUUID() })),
  ]);

  expect(await screen.findAllByText(/no invoice$/)).toHaveLength(1);
});

it('leads from a refused session to Sync status', async () => {
  await renderHome([buildPastSession(2, { syncState: 'failed', syncErrorCode: 'forbidden' })]);

  await pressButton(/^1 record could not sync/);

  expect(await screen.findByRole('heading', { name: 'Sync status' })).toBeOnTheScreen();
});

it('opens History with the older sessions that need attention too', async () => {
  await renderHome([
    buildPastSession(400, { serviceType: 'Nursing', invoice: buildInvoice() }),
    buildPastSession(200, { serviceType: 'Respite' }),
    buildPastSession(2),
  ]);

  await pressButton('See all that needs attention');

  expect(await screen.findByText(/^Respite/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Nursing/)).toBeNull();
});
