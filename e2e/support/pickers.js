import { getButton } from './locators';

async function submitPicker(page, { fieldLabel, inputLabel, value }) {
  await getButton(page, new RegExp(`^${fieldLabel},`)).click();
  await page.getByLabel(inputLabel, { exact: true }).fill(value);
  await getButton(page, /^OK$/).click();
}

/** `time` is `HH:mm`. */
export function pickTime(page, fieldLabel, time) {
  return submitPicker(page, { fieldLabel, inputLabel: 'Time', value: time });
}

/** `date` is `YYYY-MM-DD`. */
export function pickDate(page, fieldLabel, date) {
  return submitPicker(page, { fieldLabel, inputLabel: 'Date', value: date });
}
