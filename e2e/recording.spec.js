import { expect, test } from './support/fixtures';
import { getButton, getNotesField, getShownText } from './support/locators';
import { listServerSessions, waitForServerSession } from './support/serverSessions';
import {
  CLIENT,
  endSession,
  finaliseSession,
  NOTES,
  recordVisit,
  startSession,
  submitStartForm,
} from './support/visits';

import { MINUTE_MS } from '@/domain/time';

const WORKER = { plan: 'free', clients: [CLIENT] };
const CLOCK_FLAG = "The phone's clock was more than 5 minutes out.";

test('acceptance 3: both coordinates are stored, and Detail shows both pins', async ({
  page,
  signInAs,
}) => {
  const account = await signInAs(WORKER);

  await recordVisit(page);

  await waitForServerSession(account, {
    status: 'finalised',
    startLat: -33.883012,
    startLng: 151.157043,
    endLat: -33.882921,
    endLng: 151.157338,
  });
  await expect(page.getByTestId('map-pin-start')).toBeVisible();
  await expect(page.getByTestId('map-pin-end')).toBeVisible();
});

test('acceptance 4: with location denied the session runs, with a banner and no GPS points', async ({
  page,
  device,
  signInAs,
}) => {
  const account = await signInAs(WORKER);
  await device.updateSettings({ location: 'denied' });

  await startSession(page);

  await expect(getShownText(page, 'Location is not allowed')).toBeVisible();
  await expect(page.getByText('its Proof Score is lower without a location')).toBeVisible();

  await getNotesField(page).fill(NOTES);
  await endSession(page);
  await finaliseSession(page);

  await expect(page.getByRole('img', { name: 'Proof Score 20, Weak' })).toBeVisible();
  await waitForServerSession(account, {
    status: 'finalised',
    proofScore: 20,
    startLocationError: 'denied',
  });
});

test('starting a second session asks to end the current one', async ({ page, signInAs }) => {
  await signInAs(WORKER);
  await startSession(page);
  await getButton(page, 'Back').click();

  await submitStartForm(page);

  await expect(page.getByRole('dialog', { name: 'End your current session?' })).toBeVisible();
});

test('agreeing to end the current session leaves one active session', async ({
  page,
  signInAs,
}) => {
  const account = await signInAs(WORKER);
  await startSession(page);
  await getButton(page, 'Back').click();
  await submitStartForm(page);

  await getButton(page, 'End it and start').click();

  await expect
    .poll(async () => (await listServerSessions(account)).map(({ status }) => status).sort())
    .toEqual(['active', 'ended']);
});

test('notes of 10,000 characters are saved and synced', async ({ page, signInAs }) => {
  const account = await signInAs(WORKER);
  const notes = `${'a'.repeat(9_999)}🙂`;
  await startSession(page);

  await getNotesField(page).fill(notes);

  await waitForServerSession(account, { notes });
});

test('notes of 10,001 characters are refused and stay on screen', async ({ page, signInAs }) => {
  const notes = 'a'.repeat(10_001);
  await signInAs(WORKER);
  await startSession(page);

  await getNotesField(page).fill(notes);
  await getButton(page, 'End Session').click();

  await expect(
    page.getByText('Notes can hold 10,000 characters. Remove 1 character'),
  ).toBeVisible();
  await expect(getNotesField(page)).toHaveValue(notes);
});

test('a running session reopens with its autosaved notes after a restart', async ({
  page,
  signInAs,
}) => {
  await signInAs(WORKER);
  await startSession(page);
  await getNotesField(page).fill(NOTES);
  await page.getByText(/^Saved \d/).waitFor();

  await page.reload();
  await getButton(page, 'Open session').click();

  await expect(getNotesField(page)).toHaveValue(NOTES);
});

test('a clock 6 minutes fast flags the session', async ({ page, signInAs }) => {
  await page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await signInAs(WORKER);

  await recordVisit(page);

  await expect(page.getByText(CLOCK_FLAG)).toBeVisible();
});

test('a clock 4 minutes fast does not flag the session', async ({ page, signInAs }) => {
  await page.clock.setSystemTime(Date.now() + 4 * MINUTE_MS);
  const account = await signInAs(WORKER);

  await recordVisit(page);

  const { attestation } = await waitForServerSession(account);
  expect(attestation.flags).toEqual([]);
});
