import { getButton } from './locators';

export const DESCRIPTION = 'Slipped getting out of the shower and hit her left arm on the rail.';

export async function answerIncidentForm(page, { type, harm = 'Harm that needs treatment' }) {
  await page.getByRole('textbox', { name: 'What happened' }).fill(DESCRIPTION);
  await page.getByRole('radio', { name: type }).click();
  await page.getByRole('radio', { name: harm }).click();
}

/** From a session's screen, and back to it. */
export async function recordIncident(page, answers) {
  await getButton(page, 'Record an incident').click();
  await answerIncidentForm(page, answers);
  await getButton(page, 'Save incident').click();
  await getButton(page, answers.type).waitFor();
}

export async function listServerIncidents(account) {
  return (await account.api.get('/incidents')).data.items;
}
