import { createUniqueEmail, grantPlan } from '../dev/seed/createAccount';

import { addClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import { submitOnboarding } from './support/onboarding';
import { CLIENT, exportPdf, NOTES, recordVisit } from './support/visits';

/** Signs up, and has an operator grant Pro, which exporting a PDF needs. */
async function signUpOnProPlan(device, stack) {
  const email = createUniqueEmail();
  await device.signIn(email);
  await grantPlan(stack, email, 'pro');
  await device.page.reload();
}

test('acceptance 1: a new account without clients sees the empty state and Add Client', async ({
  page,
  device,
}) => {
  await device.signIn(createUniqueEmail());

  await submitOnboarding(page, { name: 'Priya Sharma', role: 'I give support' });

  await expect(page.getByText('No sessions yet — add a client to begin.')).toBeVisible();
  await expect(getButton(page, 'Add Client')).toBeVisible();
});

test('a new worker adds a client, records a visit and shares its PDF', async ({
  page,
  device,
  stack,
}) => {
  await signUpOnProPlan(device, stack);
  await submitOnboarding(page, { name: 'Priya Sharma', role: 'I give support' });
  await addClient(page, CLIENT);

  await recordVisit(page);
  await getShownText(page, 'Received by VisitSeal').waitFor();
  const pdf = await exportPdf(device);

  await expect(getShownText(page, 'Verified')).toBeVisible();
  for (const expectedText of [CLIENT.name, 'Priya Sharma', NOTES, '-33.883012', 'Verified']) {
    expect(pdf.text).toContain(expectedText);
  }
});

test("a recipient's PDF names them and the worker who came", async ({ page, device, stack }) => {
  await signUpOnProPlan(device, stack);
  await submitOnboarding(page, { name: 'Helen Tran', role: 'I receive support' });

  await recordVisit(page, { visitingWorkerName: 'Mei Chen' });
  const pdf = await exportPdf(device);

  expect(pdf.text).toContain('CLIENT Name Helen Tran');
  expect(pdf.text).toContain('SUPPORT WORKER Name Mei Chen Recorded by Helen Tran');
});
