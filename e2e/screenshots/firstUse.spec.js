import { addShare } from '../../dev/seed/addShare';
import { createUniqueEmail } from '../../dev/seed/createAccount';
import { createTeam, inviteWorker } from '../../dev/seed/createTeam';
import { expect, test } from '../support/fixtures';
import { getButton, getShownText, openTab } from '../support/locators';
import { submitOnboarding } from '../support/onboarding';
import { submitInvitation } from '../support/teams';
import { CLIENT } from '../support/visits';

test('invited viewer', async ({ page, device, createAccount, captureScreen }) => {
  const owner = await createAccount({ clients: [CLIENT] });
  const viewerEmail = createUniqueEmail();
  await addShare(owner, { viewerEmail });
  await device.signIn(viewerEmail);
  await submitOnboarding(page, { name: 'Amira Haddad', role: 'I only view' });
  await getButton(page, CLIENT.name).waitFor();
  await captureScreen('viewer-clients');

  await getButton(page, CLIENT.name).click();
  await expect(getShownText(page, 'No sessions here yet')).toBeVisible();
  await captureScreen('viewer-sessions');

  await getButton(page, 'Back').click();
  await openTab(page, 'Export');
  await expect(getShownText(page, 'No sessions to export')).toBeVisible();
  await captureScreen('viewer-export');

  await openTab(page, 'Settings');
  await captureScreen('viewer-settings');
});

test('provider admin', async ({ page, device, captureScreen }) => {
  await device.signIn(createUniqueEmail());
  await submitOnboarding(page, { name: 'Ruth Okafor', role: 'I give support' });
  await openTab(page, 'Settings');
  await getButton(page, /^Set up a team/).click();
  await getButton(page, 'See plans').click();
  await getButton(page, 'Upgrade to Provider').click();
  await getButton(page, 'Continue').waitFor();
  await captureScreen('admin-plan');

  await getButton(page, 'Continue').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await captureScreen('admin-home');

  await getButton(page, 'Set up your team').click();
  await page.getByRole('textbox', { name: 'Provider name' }).fill('Banksia Supports');
  await getButton(page, 'Create team').click();
  await openTab(page, 'Team');
  await submitInvitation(page, createUniqueEmail());
  await expect(page.getByText('1 invitation is waiting')).toBeVisible();
  await page.getByText('Invitation sent').waitFor({ state: 'hidden' });
  await captureScreen('admin-dashboard');

  await getButton(page, 'Export all workers').click();
  await expect(getShownText(page, 'No sessions to export')).toBeVisible();
  await captureScreen('admin-export');
});

test('invited worker who chose to only view', async ({ page, device, stack, captureScreen }) => {
  const { admin } = await createTeam(stack);
  const email = createUniqueEmail();
  await inviteWorker(admin, email);
  await device.signIn(email);
  await expect(page.getByText('Banksia Supports')).toBeVisible();
  await captureScreen('worker-onboarding');

  await submitOnboarding(page, { name: 'Liam Carter', role: 'I only view' });
  await getButton(page, 'Review invitation').waitFor();
  await captureScreen('worker-invitation');

  await getButton(page, 'Review invitation').click();
  await getButton(page, 'Join team').click();
  await openTab(page, 'Home');
  await page.getByText('You joined').waitFor({ state: 'hidden' });
  await captureScreen('worker-home');
});
