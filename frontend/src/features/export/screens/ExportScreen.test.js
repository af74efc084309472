import { act, screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { attestSession, buildEndedSession, buildPhoto, buildUser } from '@test/factories';
import { pressButton, pressByRole } from '@test/renderApp';
import { buildVisit, MARGARET, renderExport, THANH } from '@test/renderExport';

async function applyFilter(role, name) {
  await pressButton(/^Date range/);
  await pressByRole(role, name);
  await pressButton(/^Use \d|No sessions match/);
}

async function exportPdf() {
  await pressButton('Export PDF');
  await screen.findByText(/^Pack of .* created/);
}

function getPrintedHtml({ printer }) {
  return printer.printToPdf.mock.calls.map(([html]) => html).join();
}

it('offers to start a session when there are none', async () => {
  await renderExport({ sessions: [] });

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

it('counts this month and sums its time before rounding', async () => {
  const sessions = ['01-31', '02-01', '02-02', '02-03'].map((day) => buildVisit(MARGARET, day));

  await renderExport({ sessions });

  await screen.findByText('3 sessions included');
  expect(screen.getByText(/^2 h 30 min/)).toBeOnTheScreen();
});

it.each([
  ['radio', 'Last month', '1 session included'],
  ['radio', 'This quarter', '3 sessions included'],
  ['checkbox', THANH.name, '1 session included'],
  ['radio', 'Private', 'No sessions to export'],
])('counts again after the %s "%s"', async (role, name, expectedText) => {
  await renderExport();

  await applyFilter(role, name);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('starts from the filter in its route params', async () => {
  const params = { clientIds: [MARGARET.id], fromDate: '2027-01-01', toDate: '2027-01-31' };

  await renderExport({ route: { name: ROUTES.EXPORT_SESSIONS, params } });

  await screen.findByText('1 session included');
  expect(screen.getByText('Last month')).toBeOnTheScreen();
});

it("takes History's filters", async () => {
  await renderExport({ tab: ROUTES.HISTORY });
  await pressButton('Filters');
  await pressByRole('checkbox', 'NDIS');
  await pressButton('Close');

  await pressButton('Export sessions');

  expect(await screen.findByText('1 session included')).toBeOnTheScreen();
});

it("selects all of a client's sessions from their page", async () => {
  await renderExport({ route: { name: ROUTES.CLIENT_DETAIL, params: { clientId: MARGARET.id } } });

  await pressButton('Export sessions');

  expect(await screen.findByText('2 sessions included')).toBeOnTheScreen();
});

it('leaves out a session that is not finalised', async () => {
  const { startAt, endAt } = buildVisit(MARGARET, '02-02');

  await renderExport({ sessions: [buildEndedSession({ startAt, endAt })] });

  await screen.findByText('1 session is left out because it is not finalised.');
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

it('counts the sessions that are not synced', async () => {
  const sessions = [buildVisit(MARGARET, '02-01'), attestSession(buildVisit(MARGARET, '02-02'))];

  await renderExport({ sessions, isOnline: false });

  expect(await screen.findByText(/^1 session is not synced/)).toBeOnTheScreen();
});

it('counts the photos that it cannot download until it is online', async () => {
  const sessions = [attestSession(buildVisit(MARGARET, '02-01', { photos: [buildPhoto()] }))];
  const { network } = await renderExport({ sessions, isOnline: false });
  await screen.findByText(/^1 photo can't be downloaded/);

  await act(async () => network.setOnline(true));

  expect(screen.queryByText(/can't be downloaded/)).toBeNull();
});

it.each([
  ['aged_care', '1 session is NDIS funded'],
  ['ndis', '1 session is funded by Support at Home'],
])('warns when funding disagrees with the %s footer', async (sector, expectedText) => {
  await renderExport({ user: buildUser({ sector }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shares only the selected sessions while offline', async () => {
  const services = await renderExport({ isOnline: false });
  await applyFilter('checkbox', THANH.name);

  await exportPdf();

  expect(services.sharing.shareBytes.mock.lastCall[0].fileName).toContain(THANH.name);
  expect(getPrintedHtml(services)).not.toContain(MARGARET.name);
});

it('shares and records nothing after Cancel', async () => {
  const { printer, sharing } = await renderExport();
  let finishPrintJob;
  printer.printToPdf.mockReturnValueOnce(new Promise((resolve) => (finishPrintJob = resolve)));
  await pressButton('Export PDF');
  await screen.findByText('2 of 2 sessions');

  await pressButton('Cancel');
  await act(async () => finishPrintJob(new Uint8Array()));

  expect(sharing.shareBytes).not.toHaveBeenCalled();
  expect(screen.queryByText('Recent exports')).toBeNull();
});

it('shows a failed print', async () => {
  const { printer } = await renderExport();
  printer.printToPdf.mockRejectedValue(new Error('The print failed.'));

  await pressButton('Export PDF');

  expect(await screen.findByText(/^The PDF could not be created/)).toBeOnTheScreen();
});

it('reports an offline export once it reconnects', async () => {
  const { network, server } = await renderExport({ isOnline: false });
  await exportPdf();

  await act(async () => network.setOnline(true));

  await waitFor(() =>
    expect([...server.database.exportJobs.values()]).toMatchObject([
      { kind: 'pdf', fromDate: '2027-02-01', toDate: '2027-02-28', sessionCount: 2 },
    ]),
  );
});

it('runs a recent export again with its own filter', async () => {
  const { sharing } = await renderExport({ isOnline: false });
  await exportPdf();
  await applyFilter('radio', 'Last month');

  await pressButton(/^Export again: All clients, This month/);

  await screen.findByText('Pack of 2 sessions created.');
  expect(sharing.shareBytes).toHaveBeenCalledTimes(2);
});

it('runs an export from Session Detail again with only that session', async () => {
  const sessions = [buildVisit(MARGARET, '02-01'), buildVisit(MARGARET, '02-01')];
  const route = { name: ROUTES.SESSION_DETAIL, params: { sessionId: sessions[0].id } };
  const { sharing } = await renderExport({ sessions, route, isOnline: false });
  await pressButton('Export PDF');
  await waitFor(() => expect(sharing.shareBytes).toHaveBeenCalled());
  await pressButton('Back');

  await pressButton(/^Export again: Margaret/);

  expect(await screen.findByText('Pack of 1 session created.')).toBeOnTheScreen();
});
