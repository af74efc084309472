import { screen, waitFor } from '@testing-library/react-native';

import { attestSession, buildFinalisedSession } from '@test/factories';
import { attestIncident, buildIncident, INCIDENT_DESCRIPTION } from '@test/incidents';
import { pressButton, pressByRole } from '@test/renderApp';
import { buildVisit, MARGARET, renderExport } from '@test/renderExport';
import { renderSession } from '@test/renderSession';

async function readPrintedHtml({ printer, sharing }) {
  await waitFor(() => expect(sharing.shareBytes).toHaveBeenCalled());
  return printer.printToPdf.mock.calls.map(([documentHtml]) => documentHtml).join('');
}

function renderWithIncident(overrides) {
  const session = buildVisit(MARGARET, '02-05');
  const incidents = [attestIncident(buildIncident(session, overrides))];
  return renderExport({ sessions: [session], incidents, isOnline: true });
}

it('leaves incidents out of a pack by default', async () => {
  const services = await renderWithIncident();
  await screen.findByRole('checkbox', { name: /^Include incidents/, checked: false });

  await pressButton('Export PDF');

  expect(await readPrintedHtml(services)).not.toContain(INCIDENT_DESCRIPTION);
});

it('prints a chosen incident as text, never as markup', async () => {
  const services = await renderWithIncident({ description: 'Fell <b>hard</b>' });
  await pressByRole('checkbox', /^Include incidents/);

  await pressButton('Export PDF');

  expect(await readPrintedHtml(services)).toContain('Fell &lt;b&gt;hard');
});

it('tells the server to leave incidents out of an archive by default', async () => {
  const { server } = await renderWithIncident();
  await pressByRole('radio', /^Archive/);

  await pressButton('Prepare archive');

  await waitFor(() =>
    expect(server.listRequests('PUT /exports/:id')).toMatchObject([
      { body: { includesIncidents: false } },
    ]),
  );
});

it.each([
  ['Include incidents', true],
  ['Leave them out', false],
])('follows the answer "%s" in the PDF of one session', async (answer, expected) => {
  const session = attestSession(buildFinalisedSession());
  const incidents = [attestIncident(buildIncident(session))];
  const services = await renderSession(session, { incidents });
  await pressButton('Export PDF');

  await pressButton(answer);

  expect((await readPrintedHtml(services)).includes(INCIDENT_DESCRIPTION)).toBe(expected);
});
