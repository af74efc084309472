import { writeFile } from 'node:fs/promises';

import { addTeamSession, createTeam } from '../../dev/seed/createTeam';
import { test } from '../support/fixtures';
import { answerIncidentForm, recordIncident } from '../support/incidents';
import { openDashboard } from '../support/teams';
import {
  CLIENT,
  getButton,
  getShownText,
  openFinalisedSession,
  startSession,
} from '../support/visits';

const TODAY = { daysAgo: 0, startTime: '00:00', durationMin: 1 };
const LAST_NOTES =
  'Steady with the walking frame. Out of the blue tablets, so I rang her daughter.';

test('recording', async ({ page, device, signInAs, captureScreen }) => {
  const sessions = [
    { daysAgo: 9, invoice: { invoiceNumber: 'INV-1042' } },
    { daysAgo: 4 },
    { daysAgo: 3 },
    { daysAgo: 1, status: 'ended', notes: LAST_NOTES },
  ];
  await signInAs({ clients: [CLIENT], sessions });
  await getButton(page, '2 sessions have no invoice').waitFor();
  await captureScreen('home-attention');

  await startSession(page);
  await getButton(page, 'Your notes from last time').click();
  await captureScreen('live');

  await device.updateSettings({ network: 'offline' });
  await getButton(page, 'Record an incident').click();
  await getButton(page, 'Save incident').click();
  await page.getByText('Not saved yet').waitFor();
  await captureScreen('form-invalid');

  await answerIncidentForm(page, { type: 'Other incident' });
  await page.getByRole('textbox', { name: 'Action taken' }).fill('First aid, then rang her GP.');
  await captureScreen('form');

  await getButton(page, 'Save incident').click();
  await getButton(page, /^Other incident/).click();
  await getButton(page, 'Add an update').click();
  await page.getByRole('textbox', { name: 'What happened' }).fill('Told the manager at 11 am.');
  await getButton(page, 'Save update').click();
  await getShownText(page, 'Update').waitFor();
  await captureScreen('incident-offline');
});

test('provider', async ({ page, device, stack, captureScreen }) => {
  const { admin } = await createTeam(stack, { clients: [CLIENT], workers: [{ name: 'Mei Chen' }] });
  await addTeamSession(admin, admin, TODAY);
  await device.signIn(admin.email);
  await page.getByRole('tab', { name: 'Home' }).click();
  await openFinalisedSession(page);
  await recordIncident(page, { type: 'Other incident' });
  await captureScreen('detail');

  const pdf = await device.captureSharedPdf(async () => {
    await getButton(page, 'Export PDF').click();
    await getButton(page, 'Include incidents').click();
  });
  await writeFile('screenshots/incidents/pack.pdf', pdf.bytes);

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await getButton(page, /^Incidents$/).waitFor();
  await captureScreen('history');

  await openDashboard(page);
  await getButton(page, 'See all incidents').scrollIntoViewIfNeeded();
  await captureScreen('dashboard');

  await getButton(page, 'See all incidents').click();
  await getShownText(page, 'VisitSeal does not report incidents').waitFor();
  await captureScreen('list');
});
