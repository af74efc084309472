import { runStorageOperation } from '../storage/jsonStorage';

import { detectInvoiceMime, normaliseInvoiceFileName, requireInvoiceSize } from '@/domain/invoices';
import { getDeviceLocalDate } from '@/domain/time';

/** Checks and stores an invoice's file, before its details are typed and it joins any session. */
export function createInvoiceImporter({ services, evidenceFiles }) {
  /** For an imported file that will not be attached or linked after all. */
  function releaseInvoice({ storageKey }) {
    evidenceFiles.releaseFiles([storageKey]);
  }

  /** Resolves with `{fileName, mime, sizeBytes, storageKey}`. */
  async function importInvoice({ uri, fileName }) {
    // Measured first, because importing reads the whole file to hash it.
    requireInvoiceSize(await runStorageOperation(() => services.fileStore.measureFile(uri)));
    const { storageKey, sizeBytes, headerBytes } = await evidenceFiles.importFile(uri);
    try {
      const mime = detectInvoiceMime(headerBytes);
      return { fileName: normaliseInvoiceFileName(fileName, mime), mime, sizeBytes, storageKey };
    } catch (error) {
      releaseInvoice({ storageKey });
      throw error;
    }
  }

  async function importInvoicePhoto(uri) {
    return importInvoice({
      uri: await runStorageOperation(() => services.imageProcessor.scalePhoto(uri)),
      fileName: `invoice-${getDeviceLocalDate(Date.now())}.jpg`,
    });
  }

  return { importInvoice, importInvoicePhoto, releaseInvoice };
}
