import { getButton, openTab } from './locators';

export const VIEWER = { name: 'Amira Haddad', role: 'viewer', plan: 'free' };

/** From any tab of an account that records. */
export async function openSharing(page, clientName) {
  await openTab(page, /Clients|Participants/);
  await getButton(page, clientName).click();
  await getButton(page, /^Sharing/).click();
}

/** From Sharing to the confirmation. */
export async function submitInvitation(page, email, role) {
  await getButton(page, 'Invite someone').click();
  await page.getByRole('textbox', { name: 'Their email' }).fill(email);
  await page.getByRole('radio', { name: role }).click();
  await getButton(page, 'Send invitation').click();
}

export function getSessionCards(page) {
  return getButton(page, /Finalised|In progress/);
}
