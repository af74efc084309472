import { createApiClient } from '../dev/seed/apiClient';
import { createUniqueEmail } from '../dev/seed/createAccount';

import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/locators';

const CODES_PER_EMAIL_PER_HOUR = 6;

function backdateSignInCode(stack, email, interval) {
  return stack.runSql(
    'UPDATE sign_in_codes SET expires_at = expires_at - $2::interval WHERE email = $1',
    [email, interval],
  );
}

test('a wrong code shows "Code not valid"', async ({ page, device }) => {
  const code = await device.requestCode(createUniqueEmail());

  await device.enterCode(code === '000000' ? '111111' : '000000');

  await expect(page.getByText('Code not valid')).toBeVisible();
});

test('a code works after 9 minutes', async ({ page, device, stack }) => {
  const email = createUniqueEmail();
  const code = await device.requestCode(email);
  await backdateSignInCode(stack, email, '9 minutes');

  await device.enterCode(code);

  await expect(page.getByRole('heading', { name: 'Welcome to VisitSeal' })).toBeVisible();
});

test('a code is not valid after 10 minutes', async ({ page, device, stack }) => {
  const email = createUniqueEmail();
  const code = await device.requestCode(email);
  await backdateSignInCode(stack, email, '10 minutes');

  await device.enterCode(code);

  await expect(page.getByText('Code not valid')).toBeVisible();
});

test('too many code requests show how long to wait', async ({ page, device, stack }) => {
  const email = createUniqueEmail();
  for (let count = 0; count < CODES_PER_EMAIL_PER_HOUR; count++) {
    await createApiClient(stack.apiUrl).post('/auth/request-code', { email });
  }

  await device.submitEmail(email);

  await expect(page.getByText(/Too many tries\. Please wait \d+ minutes/)).toBeVisible();
});

test('an email with capitals and spaces and a pasted code reach the same account', async ({
  page,
  device,
  createAccount,
}) => {
  const { email } = await createAccount({ plan: 'free' });
  const code = await device.requestCode(` ${email.toUpperCase()} `);

  await device.enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  await openTab(page, 'Settings');
  await expect(page.getByText(email)).toBeVisible();
});

test('signing out other phones leaves this one signed in', async ({ page, signInAs }) => {
  const account = await signInAs({ plan: 'free' });
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: /^Sign out other phones/ }).click();
  await getButton(page, 'Yes, sign them out').click();

  await expect(page.getByText('Your other phones are signed out.')).toBeVisible();
  await expect(account.api.get('/me')).rejects.toThrow('401');
  await expect(page.getByText('Nothing waiting to sync')).toBeVisible();
});
