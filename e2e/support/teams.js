import { getButton, openTab } from './locators';

/** From any tab of an admin. */
export async function openDashboard(page) {
  await openTab(page, 'Team');
  await getButton(page, /^Manage team, /).waitFor();
}

/** From any tab of an admin to the Team screen. */
export async function openTeam(page) {
  await openDashboard(page);
  await getButton(page, /^Manage team, /).click();
  await page.getByRole('progressbar', { name: /of 5 workers/ }).waitFor();
}

/** From the Team screen. */
export async function submitInvitation(page, email) {
  await getButton(page, 'Invite a worker').click();
  await page.getByRole('textbox', { name: "Worker's email" }).fill(email);
  await getButton(page, 'Send invitation').click();
}
