import { screen } from '@testing-library/react-native';

import { applyAmendments } from '@/domain/amendments';
import { DAY_MS, toInstant } from '@/domain/time';
import { countStoredFiles, pickInvoice, readSession } from '@test/evidence';
import { appendAmendment, buildClient, buildFinalisedSession, buildInvoice } from '@test/factories';
import { pressButton, pressByRole, renderSignedInApp } from '@test/renderApp';
import { renderSession } from '@test/renderSession';

const NOW_MS = Date.parse('2027-01-12T02:00:00.000Z');
const OTHER_CLIENT_ID = '44444444-4444-4444-8444-444444444444';

beforeEach(() => jest.setSystemTime(NOW_MS));

function buildPastSession(daysAgo, overrides) {
  const startAt = toInstant(NOW_MS - daysAgo * DAY_MS);
  return buildFinalisedSession({ startAt, endAt: startAt, ...overrides });
}

async function openForm(sessions) {
  const services = await renderSession(sessions[0], { sessions });
  await pressButton(/^Link (an|a different) invoice/);
  await screen.findAllByRole('checkbox');
  return services;
}

async function pickFile(services) {
  await pickInvoice(services);
  await screen.findByText('INVOICE.PDF');
}

it('links one stored file to the chosen sessions only', async () => {
  const sessions = [1, 2, 3].map((daysAgo) => buildPastSession(daysAgo));
  const services = await openForm(sessions);
  await pickFile(services);

  await pressByRole('checkbox', /9 Jan 2027/);
  await pressButton('Link to 2 sessions');

  await screen.findByText('Invoice linked to 2 sessions');
  const stored = await Promise.all(sessions.map((session) => readSession(services, session)));
  expect(stored.map((session) => 'invoice' in applyAmendments(session))).toEqual([
    true,
    false,
    true,
  ]);
  expect(countStoredFiles(services)).toBe(1);
});

it('shows the linked invoice on the session', async () => {
  const services = await openForm([buildPastSession(1)]);
  await pickFile(services);

  await pressButton('Link to 1 session');

  expect(await screen.findByText('Amended: invoice')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Open invoice INVOICE.PDF/ })).toBeOnTheScreen();
});

it('gives a linked invoice no points', async () => {
  await pickFile(await openForm([buildPastSession(1)]));

  await pressButton('Link to 1 session');

  expect(
    await screen.findByLabelText('Invoice: 0 of 10 points. Linked after finalising'),
  ).toBeOnTheScreen();
});

it.each([
  ['of another client', buildPastSession(2, { clientId: OTHER_CLIENT_ID })],
  ['with an invoice', buildPastSession(2, { invoice: buildInvoice() })],
  ['that is void', appendAmendment(buildPastSession(2), { field: 'void', newValue: 'true' })],
])('does not offer a session %s', async (_, session) => {
  await openForm([buildPastSession(1), session]);

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

it("says that it replaces the opened session's invoice", async () => {
  await openForm([buildPastSession(1, { invoice: buildInvoice() })]);

  expect(screen.getByRole('checkbox', { name: /Replaces its current invoice/ })).toBeChecked();
});

it('offers sessions older than 90 days on request', async () => {
  await openForm([buildPastSession(1), buildPastSession(200)]);

  await pressButton('Show older sessions');

  expect(await screen.findByRole('checkbox', { name: /26 Jun 2026/ })).not.toBeChecked();
});

it('says beside its button that the file above the sessions is missing', async () => {
  await openForm([buildPastSession(1)]);

  await pressButton('Link to 1 session');

  expect(await screen.findByText('Check 1 answer above to continue.')).toBeOnTheScreen();
});

it('cannot be saved with no session chosen', async () => {
  await openForm([buildPastSession(1)]);

  await pressButton('Select none');

  expect(screen.getByRole('button', { name: 'Choose a session' })).toBeDisabled();
});

it('cannot be saved while its sessions cannot be read', async () => {
  const session = buildPastSession(1);
  const { keyValueStore } = await renderSession(session, {
    sessions: [session, buildPastSession(60, { syncState: 'synced' })],
  });
  await screen.findByText('Verified');
  jest.spyOn(keyValueStore, 'multiGet').mockRejectedValue(new Error('Read failed.'));

  await pressButton(/^Link an invoice/);

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('button', { name: 'Link to 1 session' })).toBeNull();
});

it("opens from Home with one client's sessions chosen", async () => {
  const otherSession = buildPastSession(1, { clientId: OTHER_CLIENT_ID });
  const invoicedSession = buildPastSession(9, { invoice: buildInvoice() });
  const sessions = [otherSession, buildPastSession(2), buildPastSession(3), invoicedSession];
  await renderSignedInApp({ clients: [buildClient()], sessions, isOnline: false });

  await pressButton(/^2 sessions have no invoice/);

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
