import { grantPlan } from '../../dev/seed/createAccount';
import { test } from '../support/fixtures';
import { getSkeleton } from '../support/interception';
import { getButton, getShownText } from '../support/locators';
import { CLIENT, endSession, finaliseSession, startSession } from '../support/visits';

const OUTCOME_TEXTS = {
  cancel: 'Purchase cancelled',
  failure: 'could not complete the purchase',
};

async function openPlans(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^(Free|Pro) plan/).click();
}

test('purchase', async ({ page, device, signInAs, captureScreen }) => {
  const sessions = Array.from({ length: 10 }, (_, index) => ({ daysAgo: index + 1 }));
  await signInAs({ plan: 'free', clients: [CLIENT], sessions });
  await getShownText(page, '10 of 10').waitFor();
  await getButton(page, 'Start Session').click();
  await getButton(page, 'Upgrade to Pro').waitFor();
  await captureScreen('session-limit');

  for (const [purchase, text] of Object.entries(OUTCOME_TEXTS)) {
    await device.updateSettings({ purchase });
    await getButton(page, 'Upgrade to Pro').click();
    await page.getByText(text).waitFor();
    await captureScreen(`purchase-${purchase}`);
  }

  await device.updateSettings({ purchase: 'pending' });
  await getButton(page, 'Upgrade to Pro').click();
  await getButton(page, 'Continue').waitFor();
  await captureScreen('purchase-pending');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start Session').click();

  await device.updateSettings({ purchase: 'success', network: 'offline' });
  await getButton(page, 'Upgrade to Pro').click();
  await getButton(page, 'Check again').waitFor();
  await captureScreen('purchase-saved');

  await device.updateSettings({ network: 'online' });
  await getButton(page, 'Continue').waitFor();
  await captureScreen('purchase-success');
});

test('unavailable', async ({ page, device, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: [CLIENT], sessions: [{ daysAgo: 1 }, { daysAgo: 2 }] });
  await device.updateSettings({ purchase: 'unavailable' });
  await openPlans(page);
  await getButton(page, 'Email support').waitFor();
  await captureScreen('unavailable');
});

test('locks', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients: [CLIENT] });
  await startSession(page);
  await captureScreen('locked-live');
  await endSession(page);
  await captureScreen('locked-review');
  await finaliseSession(page);
  await captureScreen('locked-detail');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Export' }).click();
  await page.getByText('PDF packs need Pro').waitFor();
  await captureScreen('locked-export');
});

test('store prices', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free' });
  await page.evaluate(() => {
    window.visitsealDev.services.billing.getPlans = () =>
      new Promise((resolve, reject) => {
        window.rejectPlans = () => reject(new Error('The store did not answer.'));
      });
  });
  await openPlans(page);
  await getSkeleton(page).waitFor();
  await captureScreen('prices-loading');

  await page.evaluate(() => window.rejectPlans());
  await getButton(page, 'Retry').waitFor();
  await captureScreen('prices-error');
});

test('a paid plan that lapses', async ({ page, stack, signInAs, captureScreen }) => {
  const { email } = await signInAs({ clients: [CLIENT], sessions: [{ daysAgo: 1 }] });
  await openPlans(page);
  await getButton(page, 'Upgrade to Provider').waitFor();
  await captureScreen('pro');

  await grantPlan(stack, email, 'free');
  await page.reload();
  await openPlans(page);
  await page.getByText('Your paid plan ended').waitFor();
  await captureScreen('lapsed');

  await getButton(page, 'Restore purchases').click();
  await page.getByText('No purchase to restore').waitFor();
  await captureScreen('nothing-to-restore');
});
