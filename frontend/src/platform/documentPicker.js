import { getDocumentAsync } from 'expo-document-picker';

import { removeSiblingFiles } from './temporaryFiles';

const INVOICE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

/**
 * Resolves to a copy that lasts until the next pick, or to null on cancel. The picker's own size
 * and type are unreliable, so callers read both from the copy.
 */
async function pickInvoice() {
  const { canceled, assets } = await getDocumentAsync({
    type: INVOICE_MIME_TYPES,
    copyToCacheDirectory: true,
  });
  if (canceled) {
    return null;
  }
  const [{ uri, name }] = assets;
  removeSiblingFiles(uri);
  return { uri, fileName: name };
}

export const documentPicker = { pickInvoice };
