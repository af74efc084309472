import { randomUUID } from 'node:crypto';

import { applyAmendments } from '@/domain/amendments';
import { isFinalised, isOpen } from '@/services/sessions/sessionStatus';
import { buildIncidentAnswers } from '@test/incidents';

// Equal bytes share one stored file, so a small set exercises the removal of shared files.
const PHOTO_VARIANT_COUNT = 4;

export async function listSessions({ sessionStore }) {
  return Promise.all((await sessionStore.listSessionIds()).map(sessionStore.getSession));
}

export function isOwnOpenSession(session, { deviceId }) {
  return isOpen(session) && session.deviceId === deviceId;
}

function isOtherOpenSession(session, { deviceId }) {
  return isOpen(session) && session.deviceId !== deviceId;
}

function isAmendable(session) {
  return isFinalised(session) && !applyAmendments(session).isVoided;
}

function forSession(isApplicable, act) {
  return async (context) => {
    const { app } = context.device;
    const sessions = (await listSessions(app)).filter((session) => isApplicable(session, app));
    const session = sessions[context.choice % sessions.length];
    if (session) await act(session, { ...context, ...app });
  };
}

function forClient(act) {
  return async (context) => {
    const clients = await context.device.app.clientStore.listClients();
    const client = clients[context.choice % clients.length];
    if (client) await act(client, { ...context, ...context.device.app });
  };
}

function createPhotoFile(device, choice) {
  return device.createTemporaryFile([0xff, 0xd8, 0xff, choice % PHOTO_VARIANT_COUNT]);
}

export async function finaliseSession({ id }, { recorder, ledger }) {
  await recorder.endSession(id);
  ledger.addSession(await recorder.finaliseSession(id));
}

async function discardSession(session, { recorder, incidentStore, ledger }) {
  if ((await incidentStore.listSessionIncidents(session)).length > 0) return;
  ledger.addDiscard(session);
  await recorder.discardSession(session.id);
}

/**
 * Each takes `{device, ledger, choice, faults}`. `choice` selects among the records that the action
 * applies to; with none, the action does nothing.
 */
export const ACTIONS = {
  addClient: ({ device, choice }) =>
    device.app.clientStore.saveClient({ name: `Client ${choice}`, fundingType: 'ndis' }),

  deleteClient: forClient(async ({ id }, { clientStore, ledger }) => {
    await clientStore.deleteClient(id);
    ledger.addClientDeletion(id);
  }),

  start: forClient(async ({ id }, { sessionStore, recorder, ledger }) => {
    const openSessions = await sessionStore.listOpenSessions();
    if (openSessions.some(({ status }) => status === 'active')) return;
    ledger.addSession(await recorder.startSession({ clientId: id, serviceType: 'Personal care' }));
  }),

  appendNotes: forSession(isOwnOpenSession, async ({ id, notes }, { recorder, ledger, choice }) => {
    ledger.addSession(await recorder.saveNotes(id, `${notes} Note ${choice}.`));
  }),

  addPhoto: forSession(isOwnOpenSession, async ({ id }, { recorder, ledger, device, choice }) => {
    ledger.addSession(await recorder.addPhoto(id, { uri: createPhotoFile(device, choice) }));
  }),

  removePhoto: forSession(
    (session, app) => isOwnOpenSession(session, app) && session.photos.length > 0,
    async ({ id, photos: [photo] }, { recorder, ledger }) => {
      ledger.addPhotoRemoval(photo.id);
      ledger.addSession(await recorder.removePhoto(id, photo.id));
    },
  ),

  end: forSession(isOwnOpenSession, ({ id }, { recorder }) => recorder.endSession(id)),
  finalise: forSession(isOwnOpenSession, finaliseSession),
  discard: forSession(isOwnOpenSession, discardSession),
  discardFromOtherDevice: forSession(isOtherOpenSession, discardSession),

  continueFromOtherDevice: forSession(isOtherOpenSession, async (session, { recorder, ledger }) => {
    ledger.addDiscard(session);
    ledger.addSession(await recorder.continueOnThisDevice(session.id));
  }),

  amend: forSession(isAmendable, async ({ id }, { recorder, ledger }) => {
    const changes = { notes: randomUUID(), serviceType: randomUUID() };
    ledger.addSession(await recorder.amendSession(id, { changes, reason: 'Typing error' }));
  }),

  void: forSession(isAmendable, async ({ id }, { recorder, ledger }) => {
    ledger.addSession(await recorder.voidSession(id, 'Recorded in error'));
  }),

  linkInvoice: forSession(isAmendable, async ({ id }, context) => {
    const { recorder, sessionStore, ledger, device, choice } = context;
    const invoice = await recorder.importInvoicePhoto(createPhotoFile(device, choice));
    await recorder.linkInvoice([id], { invoice, reason: 'Invoiced later' });
    ledger.addSession(await sessionStore.getSession(id));
  }),

  recordIncident: forSession(
    ({ status }) => status !== 'discarded',
    async (session, { incidentRecorder, ledger }) => {
      const answers = buildIncidentAnswers(session);
      ledger.addIncident(await incidentRecorder.recordIncident(session, answers));
    },
  ),

  async updateIncident({ device: { app }, ledger, choice }) {
    const parents = (await app.incidentStore.listIncidents()).filter(({ parentId }) => !parentId);
    const parent = parents[choice % parents.length];
    if (parent) ledger.addIncident(await app.incidentRecorder.recordUpdate(parent, parent));
  },

  /** It first resumes an earlier pass that waits on a delayed request. */
  sync({ device: { network, app }, faults }) {
    network.setNextFaults(faults);
    network.resumeRequests();
    return app.syncEngine.syncNow();
  },

  deliverDeferredRequests: ({ device }) => device.network.deliverDeferredRequests(),
  kill: ({ device }) => device.process.kill(),
};
