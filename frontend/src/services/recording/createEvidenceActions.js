import { runStorageOperation } from '../storage/jsonStorage';

import { DomainError } from '@/domain/errors';
import { parseInvoice } from '@/domain/invoices';
import { MAX_LENGTH, MAX_PHOTO_COUNT } from '@/domain/limits';
import { listStorageKeys } from '@/domain/sessionFiles';
import { buildSignatureDrawing } from '@/domain/signature';
import { parseRequiredText } from '@/domain/textFields';
import { getDeviceUtcOffsetMin, toInstant } from '@/domain/time';

/** Adds evidence to an open session, and removes it. */
export function createEvidenceActions({ services, editSession, evidenceFiles }) {
  const { crypto } = services;

  async function editSessionFiles(id, getChanges) {
    let previousKeys = [];
    const edited = await editSession(id, (session) => {
      previousKeys = listStorageKeys(session);
      return getChanges(session);
    });
    const currentKeys = listStorageKeys(edited);
    evidenceFiles.releaseFiles(previousKeys.filter((key) => !currentKeys.includes(key)));
    return edited;
  }

  /** `takenAt` is when the shutter fired, for a photo that was previewed before it was kept. */
  async function addPhoto(id, { uri, takenAt = Date.now() }) {
    const scaledUri = await runStorageOperation(() => services.imageProcessor.scalePhoto(uri));
    const { storageKey, sizeBytes } = await evidenceFiles.importFile(scaledUri);
    const photo = {
      id: crypto.createUuid(),
      takenAt: toInstant(takenAt),
      utcOffsetMin: getDeviceUtcOffsetMin(takenAt),
      sizeBytes,
      storageKey,
      sha256: storageKey,
    };
    try {
      return await editSession(id, ({ photos }) => {
        if (photos.length >= MAX_PHOTO_COUNT) throw new DomainError('too_many_photos');
        return { photos: [...photos, photo] };
      });
    } catch (error) {
      evidenceFiles.releaseFiles([storageKey]);
      throw error;
    }
  }

  function removePhoto(id, photoId) {
    return editSessionFiles(id, ({ photos }) => ({
      photos: photos.filter((photo) => photo.id !== photoId),
    }));
  }

  /** Replaces any earlier signature or reason for having none. */
  async function saveSignature(id, { signerName, signerRole, ...pad }) {
    const drawing = buildSignatureDrawing(pad);
    const nowMs = Date.now();
    const signature = {
      id: crypto.createUuid(),
      signerName: parseRequiredText(signerName, MAX_LENGTH.name, 'signer_name_required'),
      signerRole,
      signedAt: toInstant(nowMs),
      utcOffsetMin: getDeviceUtcOffsetMin(nowMs),
      ...drawing,
      sha256: await crypto.hashText(drawing.svgPath),
    };
    return editSession(id, () => ({ signature, unsignedReason: undefined }));
  }

  /** Replaces any earlier signature. */
  async function saveUnsignedReason(id, reason) {
    const unsignedReason = parseRequiredText(reason, MAX_LENGTH.reason, 'reason_required');
    return editSession(id, () => ({ unsignedReason, signature: undefined }));
  }

  /** `fields` is an imported invoice file with an optional `invoiceNumber` and `amountCents`. */
  async function attachInvoice(id, fields) {
    const invoice = { id: crypto.createUuid(), ...parseInvoice(fields) };
    evidenceFiles.retainFile(invoice.storageKey);
    return editSessionFiles(id, () => ({ invoice }));
  }

  function removeInvoice(id) {
    return editSessionFiles(id, () => ({ invoice: undefined }));
  }

  /** An absent `billing` removes the billing details. */
  function saveBilling(id, billing) {
    return editSession(id, () => ({ billing }));
  }

  return {
    addPhoto,
    removePhoto,
    saveSignature,
    saveUnsignedReason,
    attachInvoice,
    removeInvoice,
    saveBilling,
  };
}
