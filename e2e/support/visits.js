import { expect } from '@playwright/test';

import { getButton, getNotesField, openTab } from './locators';

export const CLIENT = { name: 'Margaret Wilson' };
export const NOTES = 'Helped with showering and made lunch together.';
/** Fields for `addSession`: a session that has ended and is on Home, at any time of day. */
export const TODAY = { daysAgo: 0, startTime: '00:00', durationMin: 1 };

/** From Home, for an account with one client. */
export async function submitStartForm(page, { visitingWorkerName } = {}) {
  await getButton(page, 'Start Session').click();
  await page.getByRole('heading', { name: 'This visit' }).waitFor();
  if (visitingWorkerName) {
    await page.getByRole('textbox', { name: "Support worker's name" }).fill(visitingWorkerName);
  }
  await page.getByRole('combobox', { name: 'Service type' }).selectOption({ index: 1 });
  await getButton(page, 'Start Session').click();
}

/** From Home to Live Session. */
export async function startSession(page, startOptions) {
  await submitStartForm(page, startOptions);
  await getButton(page, 'End Session').waitFor();
}

/** From Live Session to Review, once the end location has settled. */
export async function endSession(page) {
  await getButton(page, 'End Session').click();
  await page.getByRole('heading', { name: 'Review and Finalise' }).waitFor();
  await expect(page.getByText('Finding the end location')).toBeHidden();
}

/** From Review to Session Detail. */
export async function finaliseSession(page) {
  await getButton(page, /^Finalise$/).click();
  await getButton(page, 'Export PDF').waitFor();
}

/** From Home to the Session Detail of a new finalised session with NOTES. */
export async function recordVisit(page, startOptions) {
  await startSession(page, startOptions);
  await getNotesField(page).fill(NOTES);
  await endSession(page);
  await finaliseSession(page);
}

/** From Home to the detail of today's finalised session with CLIENT. */
export function openFinalisedSession(page) {
  return getButton(page, new RegExp(`${CLIENT.name}.*Finalised`)).click();
}

/** From Home to the detail of the newest session in History. */
export async function openNewestSession(page) {
  await openTab(page, 'History');
  await getButton(page, /Finalised|Void/)
    .first()
    .click();
  await getButton(page, 'Export PDF').waitFor();
}

export function exportPdf(device) {
  return device.captureSharedPdf(() => getButton(device.page, 'Export PDF').click());
}
