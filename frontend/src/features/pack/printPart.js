import { renderCover } from './document/cover';
import { renderDocument } from './document/elements';
import { html } from './document/html';
import { renderIncidentPage } from './document/incidentPage';
import { renderSessionPage } from './document/sessionPage';
import { renderSupportLog } from './document/supportLog';
import { translate } from './document/wording';
import { joinPdf } from './pdf/joinPdf';
import { buildPackFileName } from './pdf/packFileName';
import { PAGE_SETUP } from './pdf/pageSetup';

import { i18n } from '@/locales';
import { createAppError } from '@/services/errors';

// A batch closes at either limit, which keeps the print web view's decoded images near 60 MB.
const BATCH_LIMITS = { sessionCount: 50, photoCount: 100 };

// Photos are sharper when there are few; either way a typical pack fits in an email.
const MAX_LARGE_THUMBNAIL_COUNT = 20;
const THUMBNAIL_SIDE_PX = { large: 1024, small: 440 };

function throwIfCancelled(signal) {
  if (signal.aborted) throw createAppError('pack_cancelled', 'The export was cancelled.');
}

function countPhotos(entries) {
  return entries.reduce((total, { session }) => total + session.photos.length, 0);
}

function splitIntoPrintBatches(entries) {
  const batches = [[]];
  for (const entry of entries) {
    const batch = batches[batches.length - 1];
    const isFull =
      batch.length === BATCH_LIMITS.sessionCount || countPhotos(batch) >= BATCH_LIMITS.photoCount;
    if (isFull) batches.push([entry]);
    else batch.push(entry);
  }
  return batches;
}

async function loadEvidence(entry, maxSidePx, { evidenceSource, signal }) {
  const thumbnails = [];
  for (const photo of entry.session.photos) {
    throwIfCancelled(signal);
    thumbnails.push(await evidenceSource.loadThumbnail(entry.session, photo, maxSidePx));
  }
  throwIfCancelled(signal);
  // After the thumbnails, so that the files they downloaded are hashed too.
  const { status } = await evidenceSource.verifySession(entry.storedSession);
  const checkedEntry = { ...entry, hashStatus: status, hasMissingPhoto: thumbnails.includes(null) };
  return { checkedEntry, thumbnails };
}

function renderFrontSheets(entries, pack) {
  const cover = renderCover(entries, pack);
  const supportLog = renderSupportLog(entries);
  if (entries.length > 1) return [cover, supportLog];
  return [
    html`${cover}
      <div class="single-log">${supportLog}</div>`,
  ];
}

function buildFooter({ user, partLabel }, pageNumber, pageCount) {
  return {
    heading: [translate('footer.heading'), partLabel].filter(Boolean).join(' · '),
    pageLabel: translate('footer.page', { number: pageNumber, total: pageCount }),
    lines: [translate(`footer.references.${user.sector}`), translate('footer.disclaimer')],
  };
}

/** Prints `entries` in batches, one after another, and joins them into one PDF. */
export async function printPart(entries, pack, options) {
  const { printer, loadIncidents = async () => [], onProgress, signal } = options;
  const hasFewPhotos = countPhotos(entries) <= MAX_LARGE_THUMBNAIL_COUNT;
  const maxSidePx = hasFewPhotos ? THUMBNAIL_SIDE_PX.large : THUMBNAIL_SIDE_PX.small;

  function printSheets(sheets) {
    throwIfCancelled(signal);
    return printer.printToPdf(renderDocument(sheets), PAGE_SETUP).catch((cause) => {
      throw createAppError('print_failed', `Printing ${sheets.length} sheets failed.`, { cause });
    });
  }

  const checkedEntries = [];
  const sessionPdfs = [];
  for (const batch of splitIntoPrintBatches(entries)) {
    const sheets = [];
    for (const entry of batch) {
      const { checkedEntry, thumbnails } = await loadEvidence(entry, maxSidePx, options);
      checkedEntries.push(checkedEntry);
      sheets.push(renderSessionPage(checkedEntry, thumbnails, pack));
      const incidents = await loadIncidents(entry.session);
      if (incidents.length > 0) sheets.push(renderIncidentPage(entry, incidents, pack));
      onProgress({ completedCount: entry.number, sessionCount: pack.sessionCount });
    }
    sessionPdfs.push(await printSheets(sheets));
  }

  // The cover and the log report every session's hash status, so they are printed last.
  const frontPdf = await printSheets(renderFrontSheets(checkedEntries, pack));
  const bytes = await joinPdf([frontPdf, ...sessionPdfs], {
    title: translate('footer.heading'),
    creator: i18n.t('common.appName'),
    language: i18n.language,
    getFooter: (pageNumber, pageCount) => buildFooter(pack, pageNumber, pageCount),
  });
  throwIfCancelled(signal);

  const summaries = entries.map(({ summary }) => summary);
  return {
    fileName: buildPackFileName(summaries, pack.partLabel),
    mimeType: 'application/pdf',
    bytes,
  };
}
