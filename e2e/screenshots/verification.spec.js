import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { getDateDaysAgo, getInstant, getUtcOffsetMin } from '../../dev/seed/localTime';
import { REPOSITORY_DIRECTORY } from '../../dev/stack/paths';
import { expect, test } from '../support/fixtures';

import { formatOffsetTime } from '@/domain/time';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots/verification');
const AMENDED_END = getInstant(getDateDaysAgo(2), '11:35');
const SESSIONS = {
  verified: { isSigned: true, photos: ['meal'] },
  amended: {
    daysAgo: 2,
    clockMovedBack: true,
    worker: { name: 'Alexandria Wilhelmina Featherstonehaugh-Papadopoulos <b>Jr</b>' },
    amendments: [
      { field: 'endAt', newValue: formatOffsetTime(AMENDED_END, getUtcOffsetMin(AMENDED_END)) },
      { field: 'serviceType', newValue: 'Domestic assistance' },
      { field: 'notes', newValue: 'Vacuumed and changed the linen.' },
    ],
  },
  void: {
    daysAgo: 3,
    isSigned: true,
    visitingWorkerName: 'Tom Baker',
    amendments: [{ field: 'void', newValue: 'true' }],
  },
};
// Every check first counts against its rate limit, which now fails as during a database restart.
const SIMULATE_DATABASE_OUTAGE = `
  CREATE FUNCTION refuse_query() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN RAISE cannot_connect_now; END';
  CREATE TRIGGER outage BEFORE INSERT ON rate_limits EXECUTE FUNCTION refuse_query()`;

test('verification page', async ({ page, stack, createAccount, captureScreen }) => {
  const { sessions } = await createAccount({
    businessName: 'Sharma Home Care',
    clients: [{ name: 'Margaret O’Connell' }],
    sessions: Object.values(SESSIONS),
  });

  async function capturePage(name, heading, { id, contentHash }) {
    await page.goto(`${stack.apiUrl}/verify/${id}/${contentHash}`);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
    await captureScreen(name);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-full.png`),
      fullPage: true,
    });
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.pdf({ path: path.join(OUTPUT_DIRECTORY, `${name}-print.pdf`), format: 'A4' });
  }

  await capturePage('verified', 'Verified', sessions[0]);
  await capturePage('amended', 'Verified', sessions[1]);
  await capturePage('void', 'Void', sessions[2]);
  await capturePage('mismatch', 'Mismatch', { ...sessions[0], id: sessions[1].id });
  await capturePage('not-found', 'No record found', { ...sessions[0], id: randomUUID() });
  await capturePage('invalid-link', 'No record found', { ...sessions[0], contentHash: '9f86' });

  await stack.runSql('UPDATE rate_limits SET request_count = 1000000');
  await capturePage('rate-limited', 'Too many checks', sessions[0]);
  await stack.runSql('DELETE FROM rate_limits');

  await stack.runSql(SIMULATE_DATABASE_OUTAGE);
  await capturePage('unavailable', 'Try again shortly', sessions[0]);
  await stack.runSql('DROP FUNCTION refuse_query CASCADE');
});
