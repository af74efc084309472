import { writeFile } from 'node:fs/promises';

import { addIncident } from '../../dev/seed/addIncident';
import { addTeamSession, createTeam } from '../../dev/seed/createTeam';
import { purgeAccount } from '../support/deletion';
import { test } from '../support/fixtures';
import { answerIncidentForm, recordIncident } from '../support/incidents';
import { captureLoadStates, failRequests } from '../support/interception';
import { getButton, getShownText, openTab } from '../support/locators';
import { openDashboard } from '../support/teams';
import { CLIENT, openFinalisedSession, startSession } from '../support/visits';

const TODAY = { daysAgo: 0, startTime: '00:00', durationMin: 1 };
const LAST_NOTES =
  'Steady with the walking frame. Out of the blue tablets, so I rang her daughter.';

/** A team whose only worker recorded an incident today. */
async function createTeamWithIncident(stack) {
  const team = await createTeam(stack, { clients: [CLIENT], workers: [{ name: 'Mei Chen' }] });
  const [worker] = team.workers;
  await addIncident(worker, await addTeamSession(team.admin, worker, TODAY));
  return { admin: team.admin, worker };
}

function waitForToastToClose(page) {
  return page.getByText('VisitSeal has not reported it').waitFor({ state: 'hidden' });
}

async function openOwnIncidents(page) {
  await openTab(page, 'History');
  await getButton(page, /^Incidents$/).click();
}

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
  await waitForToastToClose(page);
  await captureScreen('update-form');

  await getButton(page, 'Save update').click();
  await getShownText(page, 'Update').waitFor();
  await waitForToastToClose(page);
  await captureScreen('incident-offline');
});

test('provider', async ({ page, device, stack, captureScreen }) => {
  const { admin } = await createTeam(stack, { clients: [CLIENT], workers: [{ name: 'Mei Chen' }] });
  await addTeamSession(admin, admin, TODAY);
  await device.signIn(admin.email);
  await page.getByRole('tab', { name: 'Home' }).click();
  await openFinalisedSession(page);
  await recordIncident(page, { type: 'Other incident' });
  await waitForToastToClose(page);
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

test('a worker’s incident', async ({ page, device, stack, captureScreen }) => {
  const { admin } = await createTeamWithIncident(stack);
  await device.signIn(admin.email);
  await openDashboard(page);
  await getButton(page, /^Other incident/).click();
  await getShownText(page, 'Verified').waitFor();
  await captureScreen('incident-admin');

  await failRequests(page, '**/incidents/search');
  await page.reload();
  await openDashboard(page);
  await getShownText(page, 'Incidents could not be loaded.').scrollIntoViewIfNeeded();
  await captureScreen('dashboard-error');
});

test('loading and errors', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ clients: [CLIENT], sessions: [{ ...TODAY, incident: {} }] });
  await openOwnIncidents(page);
  await captureScreen('list-own');

  await captureLoadStates({ page, captureScreen }, 'incident', {
    keyPart: 'index/incidentIds',
    async open() {
      await openOwnIncidents(page);
      await getButton(page, /^Other incident/).click();
    },
  });
});

test('a worker’s incident that is gone', async ({ page, device, stack, captureScreen }) => {
  const { admin, worker } = await createTeamWithIncident(stack);
  await device.signIn(admin.email);
  await openDashboard(page);
  await getButton(page, /^Other incident/).waitFor();
  await stack.runSql('DELETE FROM incidents WHERE worker_id = $1', [worker.user.id]);
  await getButton(page, /^Other incident/).click();
  await getShownText(page, "This incident can't be found").waitFor();
  await captureScreen('incident-absent');
});

test('an incident that the server lacks', async ({ page, device, stack, captureScreen }) => {
  const { admin, worker } = await createTeamWithIncident(stack);
  await device.signIn(worker.email);
  await openOwnIncidents(page);
  await stack.runSql('DELETE FROM incidents WHERE worker_id = $1', [worker.user.id]);
  await getButton(page, /^Other incident/).click();
  await getButton(page, 'Send it again').waitFor();
  await captureScreen('incident-lost');

  await admin.api.post('/me/deletion');
  await purgeAccount(stack, admin);
  await getShownText(page, 'Your former team may have been deleted').waitFor();
  await captureScreen('incident-team-deleted');
});
