import { fillVisit, openManualEntry, PARTICIPANT } from './support/claims';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { waitForServerSession } from './support/serverSessions';
import { finaliseSession } from './support/visits';

const WORKER = { sector: 'ndis', plan: 'free', clients: [PARTICIPANT] };
const SLEEPOVER = {
  serviceType: 'Sleepover',
  startTime: '22:00',
  endTime: '06:00',
  reason: 'Phone battery was flat',
};

const DAYLIGHT_SAVING_NIGHTS = [
  {
    date: '2026-04-04',
    times: {
      startAt: '2026-04-04T11:00:00.000Z',
      startUtcOffsetMin: 660,
      endAt: '2026-04-04T20:00:00.000Z',
      endUtcOffsetMin: 600,
    },
  },
  {
    date: '2026-10-03',
    times: {
      startAt: '2026-10-03T12:00:00.000Z',
      startUtcOffsetMin: 600,
      endAt: '2026-10-03T19:00:00.000Z',
      endUtcOffsetMin: 660,
    },
  },
];

for (const { date, times } of DAYLIGHT_SAVING_NIGHTS) {
  test(`a past visit on the night of ${date} gets the offset of each end`, async ({
    page,
    signInAs,
  }) => {
    const account = await signInAs(WORKER);
    await openManualEntry(page, 'Add a past visit');
    await fillVisit(page, { ...SLEEPOVER, date });
    await getButton(page, 'Continue to review').click();

    await finaliseSession(page);

    const session = await waitForServerSession(account);
    expect(session).toMatchObject(times);
  });
}

test('a time that daylight saving skipped is refused', async ({ page, signInAs }) => {
  await signInAs(WORKER);
  await openManualEntry(page, 'Add a past visit');

  await fillVisit(page, { ...SLEEPOVER, date: '2026-10-03', endTime: '02:30' });

  await expect(page.getByRole('alert')).toContainText('skipped when daylight saving began');
});

test('the verification page of a late cancellation leads with it', async ({ page, signInAs }) => {
  const account = await signInAs(WORKER);
  await openManualEntry(page, 'No-show or late cancellation');
  await page.getByRole('radio', { name: 'Late cancellation' }).click();
  await fillVisit(page, { ...SLEEPOVER, reason: 'Family' });
  await getButton(page, 'Continue to review').click();
  await finaliseSession(page);
  const { id, contentHash } = await waitForServerSession(account);

  await page.goto(`${account.user.verificationBaseUrl}/verify/${id}/${contentHash}`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Late cancellation');
});
