import { createUniqueEmail } from '../../dev/seed/createAccount';
import { expect, test } from '../support/fixtures';
import { failRequests } from '../support/interception';

const CODE_URL = '**/auth/request-code';

test('sign-in and onboarding', async ({ page, device, captureScreen }) => {
  const sendButton = page.getByRole('button', { name: 'Send code' });
  await expect(sendButton).toBeVisible();
  await captureScreen('sign-in');

  await sendButton.click();
  await captureScreen('sign-in-invalid');

  await device.updateSettings({ network: 'offline' });
  await device.submitEmail('priya.raman@example.com');
  await expect(page.getByText("Can't reach VisitSeal")).toBeVisible();
  await captureScreen('sign-in-offline');

  await device.updateSettings({ network: 'online' });
  await failRequests(page, CODE_URL, { status: 429, code: 'rate_limited' });
  await sendButton.click();
  await expect(page.getByText('Too many tries')).toBeVisible();
  await captureScreen('sign-in-rate-limited');

  await page.unroute(CODE_URL);
  const code = await device.requestCode('priya.raman@example.com');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen('code');

  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await captureScreen('code-invalid');

  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('radio', { name: /I receive support/ }).click();
  await captureScreen('onboarding');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen('onboarding-invalid');
});

test('resent code', async ({ page, device, captureScreen }) => {
  await device.requestCode(createUniqueEmail());
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await captureScreen('code-resent');
});
