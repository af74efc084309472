import { expect } from '@playwright/test';

import { getButton, getShownText } from './locators';

export const ARCHIVE_TIMEOUT_MS = 60_000;

/** On Export, once the sessions are chosen. */
export async function prepareArchive(page) {
  await page.getByRole('radio', { name: /^Archive/ }).click();
  await getButton(page, 'Prepare archive').click();
  await expect(getShownText(page, 'Your archive is ready')).toBeVisible({
    timeout: ARCHIVE_TIMEOUT_MS,
  });
}

/** As `prepareArchive`, and returns the file that the app then shares. */
export async function exportArchive(device) {
  await prepareArchive(device.page);
  return device.captureSharedFile(() => getButton(device.page, 'Download and share').click());
}

export async function listExportJobs(account) {
  return (await account.api.get('/exports')).data.items;
}
