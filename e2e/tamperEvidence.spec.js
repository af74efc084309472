import { expect, test } from './support/fixtures';
import { getShownText } from './support/locators';
import { waitForServerSession } from './support/serverSessions';
import { CLIENT, openFinalisedSession, recordVisit } from './support/visits';

import { serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { computeSha256 } from '@test/factories';

const ALTERED_NOTES = 'Stayed an extra two hours to do the shopping.';
const DEVICE_MISMATCH = 'The copy on this phone has changed since it was finalised.';
const SERVER_MISMATCH = "The server's copy no longer matches what was finalised.";
const BOTH_MISMATCH = "Neither the server's copy nor the one on this phone matches";

function computeAlteredHash(session) {
  return computeSha256(serialiseEvidenceRecord({ ...session, notes: ALTERED_NOTES }));
}

async function updateDeviceRecord(device, sessionId, changes) {
  const { key, record } = await device.readStoredSession(sessionId);
  await device.callStore('setItem', key, JSON.stringify({ ...record, ...changes }));
}

function updateServerRow(stack, sessionId, { notes, contentHash }) {
  return stack.runSql('UPDATE sessions SET notes = $2, content_hash = $3 WHERE id = $1', [
    sessionId,
    notes,
    contentHash,
  ]);
}

async function reopenSession(page) {
  await page.reload();
  await openFinalisedSession(page);
}

async function expectMismatch(page, message) {
  await expect(getShownText(page, 'Mismatch')).toBeVisible();
  await expect(page.getByText(message)).toBeVisible();
}

let account;
let session;

test.beforeEach(async ({ page, signInAs }) => {
  account = await signInAs({ plan: 'free', clients: [CLIENT] });
  await recordVisit(page);
  await getShownText(page, 'Received by VisitSeal').waitFor();
  session = await waitForServerSession(account);
});

test('an unchanged session is still Verified after a restart', async ({ page }) => {
  await reopenSession(page);

  await expect(getShownText(page, 'Verified')).toBeVisible();
});

test("acceptance 6: notes changed in the phone's store show Mismatch", async ({ page, device }) => {
  await updateDeviceRecord(device, session.id, { notes: ALTERED_NOTES });

  await reopenSession(page);

  await expectMismatch(page, DEVICE_MISMATCH);
});

test("acceptance 6: notes and a recomputed hash in the phone's store show Mismatch", async ({
  page,
  device,
}) => {
  await updateDeviceRecord(device, session.id, {
    notes: ALTERED_NOTES,
    contentHash: computeAlteredHash(session),
  });

  await reopenSession(page);

  await expectMismatch(page, DEVICE_MISMATCH);
});

test('acceptance 6: notes changed in PostgreSQL show Mismatch', async ({ page, stack }) => {
  await updateServerRow(stack, session.id, {
    notes: ALTERED_NOTES,
    contentHash: session.contentHash,
  });

  await reopenSession(page);

  await expectMismatch(page, SERVER_MISMATCH);
});

test('acceptance 6: notes and a recomputed content_hash in PostgreSQL show Mismatch', async ({
  page,
  stack,
}) => {
  await updateServerRow(stack, session.id, {
    notes: ALTERED_NOTES,
    contentHash: computeAlteredHash(session),
  });

  await reopenSession(page);

  await expectMismatch(page, SERVER_MISMATCH);
});

test('acceptance 6: a new phone that only has the rewritten row shows Mismatch', async ({
  stack,
  openDevice,
}) => {
  await updateServerRow(stack, session.id, {
    notes: ALTERED_NOTES,
    contentHash: computeAlteredHash(session),
  });
  const newDevice = await openDevice();

  await newDevice.signIn(account.email);
  await openFinalisedSession(newDevice.page);

  await expectMismatch(newDevice.page, BOTH_MISMATCH);
});
