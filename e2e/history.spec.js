import { expect, test } from './support/fixtures';
import { openTab } from './support/locators';
import { pickDate } from './support/pickers';

const ACCOUNT = {
  plan: 'free',
  clients: [
    { name: 'Thanh Nguyễn', fundingType: 'ndis' },
    { name: 'Margaret O’Connell', fundingType: 'private' },
  ],
  sessions: [
    { clientIndex: 0, date: '2026-01-31', startTime: '22:00', durationMin: 60 },
    { clientIndex: 1, date: '2026-02-01', notes: 'Walked to the library and borrowed two books.' },
    { clientIndex: 0, date: '2026-07-01', startTime: '08:00', durationMin: 60, status: 'ended' },
  ],
};

// The sessions were recorded in Sydney, and keep Sydney's dates and times.
test.use({ timezoneId: 'Australia/Perth' });

test.beforeEach(async ({ page, signInAs }) => {
  await signInAs(ACCOUNT);
  await openTab(page, 'History');
  await expectDays(page, ['1 Jul', '1 Feb', '31 Jan']);
});

function expectDays(page, expectedDays) {
  const dayHeadings = page.getByRole('heading', { name: /^\w+ \d/ });
  const patterns = expectedDays.map((day) => new RegExp(`\\s${day.replace(' ', '\\s')}`));
  return expect(dayHeadings).toHaveText(patterns);
}

test('search finds notes and names however they are typed', async ({ page }) => {
  const searchField = page.getByRole('searchbox');

  await searchField.fill('nguyen');
  await expectDays(page, ['1 Jul', '31 Jan']);
  await searchField.fill("o'connell");
  await expectDays(page, ['1 Feb']);
  await searchField.fill('swimming');
  await expect(page.getByText('No sessions found')).toBeVisible();
  await searchField.fill('LIBRARY');
  await expectDays(page, ['1 Feb']);
});

test('filters combine, and a chip removes its own', async ({ page }) => {
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'NDIS' }).click();
  await page.getByRole('checkbox', { name: 'Finalised' }).click();
  await page.getByRole('button', { name: 'Show 1 session' }).click();
  await expectDays(page, ['31 Jan']);

  await page.getByRole('button', { name: 'Remove NDIS' }).click();
  await expectDays(page, ['1 Feb', '31 Jan']);
});

test("a date range includes its last day, in the session's own time", async ({ page }) => {
  await expect(page.getByRole('button', { name: /8:00 – 9:00 am/ })).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await pickDate(page, 'From', '2026-01-01');
  await pickDate(page, 'To', '2026-01-31');
  await page.getByRole('button', { name: 'Show 1 session' }).click();

  await expectDays(page, ['31 Jan']);
});
