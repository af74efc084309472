import { addTeamSession, createTeam } from '../dev/seed/createTeam';

import { expect, test } from './support/fixtures';
import {
  answerIncidentForm,
  DESCRIPTION,
  listServerIncidents,
  recordIncident,
} from './support/incidents';
import { getButton, getShownText, openTab } from './support/locators';
import { openDashboard } from './support/teams';
import { CLIENT, openFinalisedSession, startSession, TODAY } from './support/visits';

const NEGLECT = { type: 'Neglect' };
const VERIFIED = 'Unchanged since it was saved';

function waitForServerIncident(account) {
  return expect.poll(() => listServerIncidents(account)).toHaveLength(1);
}

test('an incident recorded offline survives a restart, syncs and is restored on a new phone', async ({
  page,
  device,
  signInAs,
  openDevice,
}) => {
  const account = await signInAs({ clients: [CLIENT] });
  await startSession(page);
  await device.updateSettings({ network: 'offline' });
  await recordIncident(page, NEGLECT);
  await page.reload();

  await device.updateSettings({ network: 'online' });
  await waitForServerIncident(account);
  const newDevice = await openDevice();
  await newDevice.signIn(account.email);
  await openTab(newDevice.page, 'History');
  await getButton(newDevice.page, /^Incidents$/).click();
  await getButton(newDevice.page, 'Neglect').click();

  await expect(getShownText(newDevice.page, DESCRIPTION)).toBeVisible();
  await expect(getShownText(newDevice.page, VERIFIED)).toBeVisible();
});

test('the answers of an unsaved incident survive a restart', async ({ page, device, signInAs }) => {
  await signInAs({ clients: [CLIENT], sessions: [TODAY] });
  await openFinalisedSession(page);
  await getButton(page, 'Record an incident').click();
  await answerIncidentForm(page, NEGLECT);
  await expect
    .poll(() => device.callStore('getAllKeys'))
    .toContainEqual(expect.stringContaining('incidentDraft'));

  await page.reload();
  await openFinalisedSession(page);
  await getButton(page, 'Record an incident').click();

  await expect(page.getByRole('textbox', { name: 'What happened' })).toHaveValue(DESCRIPTION);
  await expect(page.getByRole('radio', { name: 'Neglect' })).toBeChecked();
});

test('an incident altered in the database shows a mismatch', async ({ page, stack, signInAs }) => {
  const account = await signInAs({ clients: [CLIENT], sessions: [TODAY] });
  await openFinalisedSession(page);
  await recordIncident(page, NEGLECT);
  await waitForServerIncident(account);

  await stack.runSql(
    `UPDATE incidents SET record = record || '{"harmLevel": "none"}' WHERE worker_id = $1`,
    [account.user.id],
  );
  await getButton(page, 'Neglect').click();

  await expect(page.getByText("The server's copy no longer matches what was saved")).toBeVisible();
});

test('a PDF has the incident only when the worker chooses', async ({ page, device, signInAs }) => {
  await signInAs({ clients: [CLIENT], sessions: [TODAY] });
  await openFinalisedSession(page);
  await recordIncident(page, NEGLECT);
  const exportPdf = (answer) =>
    device.captureSharedPdf(async () => {
      await getButton(page, 'Export PDF').click();
      await getButton(page, answer).click();
    });

  const withoutIncident = await exportPdf('Leave them out');
  const withIncident = await exportPdf('Include incidents');

  expect(withoutIncident.text).not.toMatch(/Slipped|Neglect/);
  expect(withIncident.text).toContain(DESCRIPTION);
});

test("an incident reaches the admin's open dashboard", async ({
  page,
  device,
  stack,
  openDevice,
}) => {
  const { admin, workers } = await createTeam(stack, {
    clients: [CLIENT],
    workers: [{ name: 'Mei Chen' }],
  });
  await addTeamSession(admin, workers[0], TODAY);
  const adminDevice = await openDevice();
  await adminDevice.signIn(admin.email);
  await openDashboard(adminDevice.page);
  await device.signIn(workers[0].email);
  await openFinalisedSession(page);

  await recordIncident(page, { type: 'Other incident' });

  await getButton(adminDevice.page, /^Other incident.*Recorded by Mei Chen/s).click();
  await expect(getShownText(adminDevice.page, DESCRIPTION)).toBeVisible();
  await expect(getShownText(adminDevice.page, VERIFIED)).toBeVisible();
});
