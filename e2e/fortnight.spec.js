import { writeFile } from 'node:fs/promises';

import { getDateDaysAgo, getInstant } from '../dev/seed/localTime';

import { exportArchive } from './support/archives';
import { addBilling, fillVisit, openManualEntry, PARTICIPANT } from './support/claims';
import { captureSignature, createInvoiceFile, pickInvoice } from './support/evidence';
import { expect, test } from './support/fixtures';
import { listServerIncidents, recordIncident } from './support/incidents';
import { getButton, getNotesField, getShownText, openTab } from './support/locators';
import { pickTime } from './support/pickers';
import { readSessionsCsv, sumColumn } from './support/sessionsCsv';
import { endSession, exportPdf, finaliseSession, NOTES, openNewestSession } from './support/visits';

import { addDays, getWeekRange } from '@/domain/dateRanges';

const FIRST_MONDAY = getWeekRange(getDateDaysAgo(0), -2).fromDate;

// Calculated without the app's code: rate x minutes / 60, rounded half up to a cent.
const EXPECTED_LINES = [
  ['Delivered', '01_011_0107_1_1', 'Direct service', '2', '70.23', '140.46'],
  ['Delivered', '01_011_0107_1_1', 'Direct service', '1.5', '70.23', '105.35'],
  ['Delivered', '01_010_0107_1_1', 'Direct service', '1', '297.60', '297.60'],
  ['Delivered', '04_105_0125_6_1', 'Direct service', '3.3333', '98.83', '329.43'],
  ['No-show', '01_011_0107_1_1', 'Cancellation', '2', '70.23', '140.46'],
  ['Delivered', '01_011_0107_1_1', 'Direct service', '1.8333', '70.23', '128.76'],
  ['Delivered', '01_011_0107_1_1', 'Direct service', '0.8333', '70.23', '58.53'],
  ['Delivered', '01_013_0107_1_1', 'Direct service', '1', '98.83', '98.83'],
];
const LINE_HEADINGS = [
  'Outcome',
  'Support item',
  'Claim type',
  'Quantity',
  'Rate ($)',
  'Amount ($)',
];

function getTime(dayIndex, clockTime) {
  return getInstant(addDays(FIRST_MONDAY, dayIndex), clockTime);
}

/** The clock is fixed during `action`, so that a slow run records the same instant. */
async function runAt(page, instant, action) {
  await page.clock.setFixedTime(instant);
  await action();
  await page.clock.setSystemTime(instant);
}

async function startVisit(page, serviceType, startAt) {
  await page.clock.setSystemTime(startAt);
  await getButton(page, 'Start Session').click();
  await page.getByRole('combobox', { name: 'Service type' }).selectOption(serviceType);
  await runAt(page, startAt, async () => {
    await getButton(page, 'Start Session').click();
    await page.getByText('Location recorded').waitFor();
  });
  await getNotesField(page).fill(NOTES);
}

function endVisit(page, endAt) {
  return runAt(page, endAt, () => endSession(page));
}

async function billAndFinalise(page, billing) {
  await addBilling(page, billing);
  await finaliseSession(page);
  await getButton(page, 'Back').click();
}

async function recordSignedVisit(device, { serviceType, startAt, endAt, duringVisit, ...billing }) {
  const { page } = device;
  await startVisit(page, serviceType, startAt);
  await duringVisit?.();
  await page.clock.setSystemTime(endAt);
  await captureSignature(device);
  await endVisit(page, endAt);
  await billAndFinalise(page, billing);
}

async function recordFirstWeek(device) {
  const { page } = device;
  await test.step('Monday: self-care, with a typed rate', () =>
    recordSignedVisit(device, {
      serviceType: 'Self-care',
      startAt: getTime(0, '09:00'),
      endAt: getTime(0, '11:00'),
      rate: '70.23',
      kilometres: '12.5',
    }));

  await test.step('Wednesday: the participant cannot sign', async () => {
    await startVisit(page, 'Self-care', getTime(2, '09:00'));
    await getButton(page, 'Capture Signature').click();
    await getButton(page, "Can't sign").click();
    await page.getByRole('radio', { name: 'Unable to sign' }).click();
    await getButton(page, 'Save reason').click();
    await endVisit(page, getTime(2, '10:30'));
    await billAndFinalise(page);
  });

  await test.step('Thursday: a sleepover', () =>
    recordSignedVisit(device, {
      serviceType: 'Sleepover',
      startAt: getTime(3, '22:00'),
      endAt: getTime(4, '06:00'),
      rate: '$297.60',
    }));

  await test.step('Saturday: an outing, with an incident', () =>
    recordSignedVisit(device, {
      serviceType: 'Community access',
      startAt: getTime(5, '10:00'),
      endAt: getTime(5, '13:20'),
      rate: '98.83',
      kilometres: '24',
      duringVisit: () => recordIncident(page, { type: 'Serious injury' }),
    }));
}

async function recordTypedVisit(page, action, visit) {
  await openManualEntry(page, action);
  await fillVisit(page, { serviceType: 'Self-care', ...visit });
  await getButton(page, 'Continue to review').click();
  await billAndFinalise(page);
}

async function recordSecondWeek(device) {
  const { page } = device;
  await test.step('Monday: a no-show', async () => {
    await page.clock.setSystemTime(getTime(7, '09:15'));
    await recordTypedVisit(page, 'No-show', {
      startTime: '09:00',
      endTime: '11:00',
      reason: 'Health',
    });
  });

  await test.step('Wednesday: a forgotten clock-out', async () => {
    await startVisit(page, 'Self-care', getTime(9, '09:00'));
    await endVisit(page, getTime(9, '18:40'));
    await getButton(page, 'I finished earlier').click();
    await pickTime(page, 'End time', '10:50');
    await page.getByRole('radio', { name: 'Forgot to end the session' }).click();
    await getButton(page, 'Save finish time').click();
    await billAndFinalise(page);
  });

  await test.step('Friday: a flat battery', async () => {
    await page.clock.setSystemTime(getTime(11, '19:00'));
    await recordTypedVisit(page, 'Add a past visit', {
      startTime: '14:00',
      endTime: '14:50',
      reason: 'Phone battery was flat',
    });
  });

  await test.step('Saturday: self-care at the Saturday rate', () =>
    recordSignedVisit(device, {
      serviceType: 'Self-care',
      startAt: getTime(12, '09:00'),
      endAt: getTime(12, '10:00'),
      rate: '98.83',
    }));
}

async function linkInvoiceToAll(device) {
  const { page } = device;
  await openNewestSession(page);
  await getButton(page, 'Link an invoice').click();
  await pickInvoice(device, await createInvoiceFile());
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('INV-1042');
  await getButton(page, 'Select all').click();
  await getButton(page, 'Link to 8 sessions').click();
  await page.getByText('Invoice linked to 8 sessions').waitFor();
  await getButton(page, 'Back').click();
}

async function exportPackAndArchive(device) {
  const { page } = device;
  await openTab(page, 'Home');
  await getShownText(page, 'All synced').waitFor({ timeout: 60_000 });
  await openTab(page, 'History');
  await getButton(page, 'Export sessions').click();
  const pdf = await exportPdf(device);
  const archive = await exportArchive(device);
  return { pdf, rows: readSessionsCsv(archive.bytes) };
}

test('fortnight: two weeks of visits give a pack and a CSV with the totals of the claim', async ({
  page,
  device,
  signInAs,
}, testInfo) => {
  test.setTimeout(480_000);
  const provider = { businessName: 'Sharma Supports', abn: '51824753556' };
  const account = await signInAs({ sector: 'ndis', ...provider, clients: [PARTICIPANT] });
  await getButton(page, `Start a visit with ${PARTICIPANT.name}`).waitFor();

  // Offline, because the server would flag uploads from a clock that is set to the past.
  await device.updateSettings({ network: 'offline' });
  await recordFirstWeek(device);
  await recordSecondWeek(device);
  await page.clock.setSystemTime(Date.now());
  await device.updateSettings({ network: 'online' });
  await linkInvoiceToAll(device);
  const { pdf, rows } = await exportPackAndArchive(device);
  await writeFile(testInfo.outputPath('pack.pdf'), pdf.bytes);

  expect(pdf.text).toContain('SESSIONS 7 HOURS 18 h 30 min AMOUNT CLAIMED $1,299.42');
  expect(pdf.text).toContain('Total for 7 sessions and 1 not delivered 18 h 30 min $1,299.42 36.5');
  expect(pdf.text).toContain('VERIFIED 8 of 8');
  expect(pdf.text).toMatch(/NDIS number: 430123456 PROVIDER Sharma Supports ABN 51 824 753 556/);

  expect(rows.map((row) => LINE_HEADINGS.map((heading) => row[heading]))).toEqual(EXPECTED_LINES);
  expect(sumColumn(rows, 'Amount ($)').toFixed(2)).toBe('1299.42');
  expect(sumColumn(rows, 'Minutes')).toBe(1110);
  expect(sumColumn(rows, 'Kilometres')).toBe(36.5);
  expect(rows.map((row) => row['Invoice number'])).toEqual(Array(8).fill('INV-1042'));
  expect(rows[0]).toMatchObject({
    'NDIS number': '430123456',
    ABN: '51 824 753 556',
    'Signed by': 'Kirra Walker',
  });
  expect(rows[1]).toMatchObject({ 'Signed by': '', 'Reason not signed': 'Unable to sign' });
  expect(rows[6]).toMatchObject({ 'Entered later': 'Yes', 'Start latitude': '' });
  expect(await listServerIncidents(account)).toHaveLength(1);
});
