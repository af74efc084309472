import { getDateDaysAgo, getInstant } from '../../dev/seed/localTime';
import { test } from '../support/fixtures';
import { captureLoadStates } from '../support/interception';
import { getButton, getNotesField } from '../support/locators';
import { pickTime } from '../support/pickers';
import { endSession, NOTES, openNewestSession, startSession } from '../support/visits';

const clients = [{ name: 'Margaret O’Connell' }];

test('amend and void', async ({ page, signInAs, captureScreen }) => {
  await signInAs({ plan: 'free', clients, sessions: [{ daysAgo: 1 }] });
  await openNewestSession(page);
  await getButton(page, /^Amend$/).click();
  await pickTime(page, 'End time', '08:30');
  await getNotesField(page).fill(NOTES);
  await page.getByRole('radio', { name: 'The time was wrong' }).click();
  await getButton(page, 'Save amendment').click();
  await page.getByText(/can't be before the start/).scrollIntoViewIfNeeded();
  await captureScreen('form-refused');

  await pickTime(page, 'End time', '10:30');
  await getButton(page, 'Save amendment').click();
  await page.getByText('Amendment saved').waitFor();
  await page.getByText('Amendment saved').waitFor({ state: 'hidden' });
  await captureScreen('detail-amended');

  await getButton(page, 'Void this session').click();
  await page.getByRole('radio', { name: 'Recorded twice' }).click();
  await captureScreen('void');

  await getButton(page, 'Void Session').click();
  await getButton(page, 'Yes, void it').waitFor();
  await captureScreen('void-confirm');

  await getButton(page, 'Yes, void it').click();
  await page.getByText('This session is left out of totals').waitFor();
  await page.getByText('This session is now void').waitFor({ state: 'hidden' });
  await page.getByText('This session is left out of totals').scrollIntoViewIfNeeded();
  await captureScreen('detail-void');
});

test('finished earlier', async ({ page, signInAs, captureScreen }) => {
  const date = getDateDaysAgo(1);
  await signInAs({ plan: 'free', clients });
  await page.clock.setSystemTime(getInstant(date, '09:02'));
  await startSession(page);
  await page.clock.setSystemTime(getInstant(date, '18:40'));
  await endSession(page);
  await getButton(page, 'I finished earlier').click();
  await pickTime(page, 'End time', '11:05');
  await page.getByRole('radio', { name: 'Forgot to end the session' }).click();
  await captureScreen('finish-time');

  await getButton(page, 'Save finish time').click();
  await getButton(page, /^Finished /).waitFor();
  await captureScreen('review-corrected');

  await captureLoadStates({ page, captureScreen }, 'finish-time', {
    keyPart: 'finishCorrection/',
    async open() {
      await getButton(page, /Ready to finalise/).click();
      await getButton(page, 'I finished earlier').click();
    },
  });
});
