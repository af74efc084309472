import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { INVOICE_FORMATS } from '@/domain/invoices';
import { QUERY_KEYS } from '@/services/queryKeys';

/** Every screen gets a session's files here. A file that the device lacks is downloaded first. */
function useEvidenceFileSource(sessionId) {
  const account = useAccount();

  async function selectFiles() {
    const isOwnSession = Boolean(await account.sessionStore.getSession(sessionId));
    return isOwnSession ? account.files : account.remoteFiles;
  }

  async function getUri(storageKey) {
    return (await selectFiles()).ensureFile(sessionId, storageKey);
  }

  async function readBytes(storageKey) {
    const files = await selectFiles();
    await files.ensureFile(sessionId, storageKey);
    return files.readBytes(storageKey);
  }

  return { getUri, readBytes };
}

/** A query of a file's local URI. It runs again when the connection returns. */
export function useEvidenceFileUri(sessionId, storageKey) {
  const { getUri } = useEvidenceFileSource(sessionId);
  const { isOnline } = useSyncStatus();

  return useQuery({
    queryKey: [...QUERY_KEYS.evidenceFile, sessionId, storageKey, isOnline],
    queryFn: () => getUri(storageKey),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** A mutation that hands an invoice's file to the device's other apps. */
export function useShareInvoice(sessionId) {
  const { readBytes } = useEvidenceFileSource(sessionId);
  const { sharing } = useServices();

  return useMutation({
    mutationFn: async ({ fileName, mime, storageKey }) => {
      const { extension, mediaType } = INVOICE_FORMATS[mime];
      // The receiving app trusts the extension, and a picked file's can be wrong or absent.
      const stem = fileName.replace(/\.(pdf|jpe?g|png)$/i, '');
      const bytes = await readBytes(storageKey);
      await sharing.shareBytes({ fileName: `${stem}.${extension}`, mimeType: mediaType, bytes });
    },
  });
}
