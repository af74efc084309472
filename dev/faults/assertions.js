import { expect } from '@playwright/test';

import { listSessions } from './actions';

import { serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { listStorageKeys } from '@/domain/sessionFiles';
import { summariseSession } from '@/domain/sessionSummary';
import { isFinalised } from '@/services/sessions/sessionStatus';

function sortById(records) {
  return records.toSorted((left, right) => left.id.localeCompare(right.id));
}

function describeSessions(sessions) {
  return sortById(sessions).map(({ id, status, contentHash, amendments, attestation }) => ({
    id,
    status,
    contentHash,
    attestation,
    amendmentHashes: amendments.map(({ hash }) => hash),
  }));
}

function expectSessionKept(stored, saved) {
  expect(stored, `session ${saved.id} on the server`).toMatchObject({
    status: 'finalised',
    notes: expect.stringContaining(saved.notes),
    photos: expect.arrayContaining(saved.photos),
  });
  if (saved.status === 'finalised') {
    expect(serialiseEvidenceRecord(stored)).toBe(serialiseEvidenceRecord(saved));
  }
}

function expectLedgerKept(serverSessions, ledger) {
  for (const saved of ledger.listSessions()) {
    const stored = serverSessions.find(({ id }) => id === saved.id);
    expectSessionKept(stored, saved);
  }
  const serverAmendments = serverSessions.flatMap(({ amendments }) => amendments);
  for (const saved of ledger.listAmendments()) {
    expect(serverAmendments.filter(({ id }) => id === saved.id)).toEqual([saved]);
  }
}

/** The `amend` action always changes these two fields together. */
function expectAmendmentsComplete({ amendments }) {
  const countAmendments = (name) => amendments.filter(({ field }) => field === name).length;
  expect(countAmendments('notes')).toBe(countAmendments('serviceType'));
}

async function expectIndexesCurrent(app) {
  const sessions = (await listSessions(app)).filter(({ status }) => status !== 'discarded');
  const summaries = await app.sessionStore.listSummaries();
  expect(sortById(summaries)).toEqual(sortById(sessions.map(summariseSession)));
  expect(await app.sessionStore.getSessionCount()).toBe(sessions.length);
  const storageKeys = sessions.flatMap(listStorageKeys);
  expect(await app.sessionStore.listUnreferencedKeys(storageKeys)).toEqual([]);
}

/** For a session, the server's part includes hashing every file that it references. */
async function expectVerified(verifier, record) {
  expect(await verifier.verifyLocalCopy(record)).toMatchObject({ status: 'verified' });
  expect(await verifier.verifyServerCopy(record)).toMatchObject({ status: 'verified' });
}

async function expectIncidentsKept({ account, devices, ledger }) {
  const { items: serverIncidents } = (await account.api.get('/incidents')).data;
  const serverHashes = serverIncidents.map(({ contentHash }) => contentHash).sort();
  for (const { contentHash } of ledger.listIncidents()) expect(serverHashes).toContain(contentHash);
  for (const { app } of devices) {
    const incidents = await app.incidentStore.listIncidents();
    expect(incidents.map(({ contentHash }) => contentHash).sort()).toEqual(serverHashes);
    for (const incident of incidents) await expectVerified(app.incidentVerifier, incident);
  }
}

/** A deleted client remains only if it is archived, as it is when another device has used it. */
async function expectClientsDeleted({ account, devices, ledger }) {
  const { items: serverClients } = (await account.api.get('/clients')).data;
  const activeClients = serverClients.filter(({ archived }) => !archived);
  expect(activeClients.filter(({ id }) => ledger.isClientDeleted(id))).toEqual([]);
  for (const { app } of devices) {
    expect(sortById(await app.clientStore.listClients())).toMatchObject(sortById(serverClients));
  }
}

/** For when every session has been finalised or discarded, and the devices have synced. */
export async function expectNothingLost({ account, devices, ledger }) {
  const { items: serverSessions } = (await account.api.get('/sessions')).data;
  for (const { app } of devices) {
    const { errorCode, items } = await app.syncEngine.refreshStatus();
    expect({ errorCode, items }).toEqual({ errorCode: undefined, items: [] });
    const sessions = await listSessions(app);
    expect(describeSessions(sessions)).toEqual(describeSessions(serverSessions));
    await expectIndexesCurrent(app);
    for (const session of sessions.filter(isFinalised)) await expectVerified(app.verifier, session);
  }
  serverSessions.forEach(expectAmendmentsComplete);
  expectLedgerKept(serverSessions, ledger);
  await expectIncidentsKept({ account, devices, ledger });
  await expectClientsDeleted({ account, devices, ledger });
}
