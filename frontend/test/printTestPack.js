import { buildUser } from './factories';
import { createStubPdf } from './pdf';
import { collapseWhitespace } from './text';

import { createPack } from '@/features/pack/createPack';
import { applySectorTerminology } from '@/locales';

function extractText(document) {
  const body = document.slice(document.indexOf('<body>'));
  return collapseWhitespace(body.replace(/<[^>]*>/g, ' '));
}

/**
 * Runs `createPack` with a stub printer. Returns the parts, the HTML of each print job, and the
 * text of the last part's cover and log (`frontText`) and of the jobs before it (`sessionText`).
 */
export async function printTestPack(sessions, overrides = {}) {
  const { sector = 'aged_care', filter = {}, hashStatus = 'verified', ...options } = overrides;
  const { thumbnail = 'data:image/jpeg;base64,', onPrint } = overrides;
  const documents = [];
  const parts = [];
  applySectorTerminology(sector);

  await createPack(
    { sessions, filter, user: buildUser({ sector }) },
    {
      printer: {
        async printToPdf(document, pageSetup) {
          documents.push(document);
          await onPrint?.(pageSetup);
          return createStubPdf();
        },
      },
      evidenceSource: {
        loadThumbnail: async () => thumbnail,
        verifySession: async () => ({ status: hashStatus }),
      },
      onPart: (part) => parts.push(part),
      onProgress() {},
      signal: new AbortController().signal,
      ...options,
    },
  );

  const texts = documents.map(extractText);
  return { parts, documents, frontText: texts.pop(), sessionText: texts.join(' ') };
}
