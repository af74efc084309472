import { getDateDaysAgo, getInstant } from '../../dev/seed/localTime';
import {
  addBilling,
  fillVisit,
  getRateField,
  openManualEntry,
  PARTICIPANT,
} from '../support/claims';
import { test } from '../support/fixtures';
import { captureLoadStates } from '../support/interception';
import { getButton, getNotesField, openTab } from '../support/locators';
import { listServerSessions } from '../support/serverSessions';
import { finaliseSession, NOTES, openNewestSession, startSession } from '../support/visits';

const WORKER = { sector: 'ndis', clients: [PARTICIPANT] };
const VISIT = { serviceType: 'Self-care', startTime: '09:00', endTime: '11:00' };

test('start before the clients are read', async ({ page, signInAs, captureScreen }) => {
  await signInAs(WORKER);
  await getButton(page, 'Start Session').waitFor();

  await captureLoadStates({ page, captureScreen }, 'start', {
    keyPart: 'index/latestByClient',
    open: async () => {
      await openTab(page, 'Participants');
      await getButton(page, PARTICIPANT.name).click();
      await getButton(page, 'Start Session').click();
    },
  });
});

test('start without clients', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ sector: 'ndis' });
  await openTab(page, 'History');
  await getButton(page, 'Start Session').click();
  await page.getByText('No participants yet').waitFor();
  await captureScreen('start-empty');
});

test('refused times', async ({ page, signInAs, captureScreen }) => {
  await signInAs(WORKER);
  await getButton(page, 'Start Session').waitFor();
  await page.clock.setSystemTime(getInstant(getDateDaysAgo(1), '08:00'));
  await openManualEntry(page, 'No-show or late cancellation');
  await fillVisit(page, { ...VISIT, reason: 'Other' });
  await getButton(page, 'Continue to review').click();
  await captureScreen('no-show-refused');

  await getButton(page, 'Back').click();
  await getButton(page, /^Leave$/).waitFor();
  await captureScreen('no-show-leave');
});

test('past visit with billing', async ({ page, signInAs, captureScreen }) => {
  await signInAs(WORKER);
  await getButton(page, 'Start Session').click();
  await getButton(page, 'Add a past visit').waitFor();
  await captureScreen('start');

  await getButton(page, 'Add a past visit').click();
  await fillVisit(page, { ...VISIT, date: getDateDaysAgo(3), reason: 'Phone battery was flat' });
  await captureScreen('past-visit');

  await getButton(page, 'Continue to review').click();
  await getNotesField(page).fill(NOTES);
  await getButton(page, 'Add billing details').click();
  await page.getByRole('radio', { name: 'Weekday evening' }).click();
  await getRateField(page).fill('70.23');
  await page.getByRole('textbox', { name: 'Kilometres' }).fill('12,5');
  await getButton(page, 'Save billing details').click();
  await captureScreen('billing-refused');

  await page.getByRole('radio', { name: 'Public holiday' }).click();
  await page.getByRole('textbox', { name: 'Kilometres' }).fill('12.5');
  await getButton(page, 'Save billing details').click();
  await getButton(page, 'Change billing details').waitFor();
  await captureScreen('review-past-visit');

  await finaliseSession(page);
  await getButton(page, /^Amend$/).click();
  await captureScreen('amend');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await startSession(page);
  await getButton(page, 'Your notes from last time').click();
  await captureScreen('live-previous-notes');
});

test('no-show', async ({ page, device, signInAs, captureScreen }) => {
  const account = await signInAs({ ...WORKER, sessions: [{ daysAgo: 2 }] });
  await getButton(page, 'Start Session').waitFor();
  await device.updateSettings({ network: 'offline' });
  await page.clock.setSystemTime(getInstant(getDateDaysAgo(1), '09:15'));
  await openManualEntry(page, 'No-show or late cancellation');
  await fillVisit(page, { ...VISIT, reason: 'Health' });
  await captureScreen('no-show');

  await getButton(page, 'Continue to review').click();
  await getButton(page, 'Add a cancellation claim').waitFor();
  await captureScreen('review-no-show');

  await addBilling(page, { rate: '70.23' });
  await finaliseSession(page);
  await page.clock.setSystemTime(Date.now());
  await device.updateSettings({ network: 'online' });
  await page.getByText('Received by VisitSeal').waitFor();
  await captureScreen('detail-no-show');

  await getButton(page, 'Back').click();
  await openTab(page, 'History');
  await getButton(page, /No-show.*Finalised/).waitFor();
  await captureScreen('history');

  const { id, contentHash } = (await listServerSessions(account)).find(({ noShow }) => noShow);
  await page.goto(`${account.user.verificationBaseUrl}/verify/${id}/${contentHash}`);
  await captureScreen('verification-no-show');
});

test('aged care billing, added later', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: [{ name: 'Margaret O’Connell' }], sessions: [{}] });
  await openNewestSession(page);
  await getButton(page, 'Add billing details').click();
  await getRateField(page).fill('62.50');
  await page.getByRole('radio', { name: 'Added after finalising' }).click();
  await captureScreen('billing-aged-care');

  await getButton(page, 'Save amendment').click();
  await page.getByText('Amendment saved').waitFor();
  await page.getByText('Amendment saved').waitFor({ state: 'hidden' });
  await captureScreen('detail-billing-amended');

  await captureLoadStates({ page, captureScreen }, 'billing', {
    keyPart: 'finishCorrection',
    open: async () => {
      await openNewestSession(page);
      await getButton(page, 'Change billing details').click();
    },
  });
});
