import { getButton } from './locators';
import { pickDate, pickTime } from './pickers';

export const PARTICIPANT = { name: 'Kirra Walker', fundingType: 'ndis', fundingRef: '430123456' };

export function getRateField(page) {
  return page.getByRole('textbox', { name: 'Your rate in dollars' });
}

/** From Home, for an account with one client. `action` is the name of a row of Start Session. */
export async function openManualEntry(page, action) {
  await getButton(page, 'Start Session').click();
  await getButton(page, action).click();
  await getButton(page, 'Continue to review').waitFor();
}

/** On the form of a past visit or a no-show. Without `date`, it stays today. */
export async function fillVisit(page, { serviceType, date, startTime, endTime, reason }) {
  await page.getByRole('combobox', { name: 'Service type' }).selectOption(serviceType);
  if (date) await pickDate(page, 'Date', date);
  await pickTime(page, 'Start time', startTime);
  await pickTime(page, 'End time', endTime);
  await page.getByRole('radio', { name: reason }).click();
}

/** From Review and back. Whatever is not given stays as suggested. */
export async function addBilling(page, { rate, kilometres } = {}) {
  await getButton(page, /^Add (billing details|a cancellation claim)/).click();
  if (rate) await getRateField(page).fill(rate);
  if (kilometres) await page.getByRole('textbox', { name: 'Kilometres' }).fill(kilometres);
  await getButton(page, 'Save billing details').click();
  await getButton(page, 'Change billing details').waitFor();
}
