import { renderTag } from './elements';
import { translate } from './wording';

import { listAmendments } from '@/domain/amendments';

/**
 * What a reader must not miss about a session, most serious first. The cover, the support log and
 * the session's own page all read this list.
 */
const MARKS = [
  { key: 'mismatch', tone: 'error', appliesTo: ({ hashStatus }) => hashStatus === 'mismatch' },
  { key: 'voided', tone: 'error', appliesTo: ({ summary }) => summary.isVoided },
  { key: 'noShow', tone: 'warning', appliesTo: ({ summary }) => summary.noShowKind === 'no_show' },
  {
    key: 'lateCancellation',
    tone: 'warning',
    appliesTo: ({ summary }) => summary.noShowKind === 'late_cancellation',
  },
  { key: 'enteredLater', tone: 'warning', appliesTo: ({ summary }) => summary.isEnteredLater },
  {
    key: 'unverified',
    tone: 'warning',
    appliesTo: ({ hashStatus }) => !['verified', 'mismatch'].includes(hashStatus),
  },
  { key: 'flagged', tone: 'warning', appliesTo: ({ summary }) => summary.isFlagged },
  {
    key: 'amended',
    tone: 'info',
    appliesTo: ({ session }) => listAmendments(session).some(({ field }) => field !== 'void'),
  },
  { key: 'unreceived', tone: 'neutral', appliesTo: ({ session }) => !session.attestation },
  { key: 'photoMissing', tone: 'neutral', appliesTo: ({ hasMissingPhoto }) => hasMissingPhoto },
];

export function listMarks(entry) {
  return MARKS.filter((mark) => mark.appliesTo(entry));
}

/** Returns each mark that applies to any of `entries`, with the numbers of those entries. */
export function listMarkedEntries(entries) {
  return MARKS.map((mark) => ({
    mark,
    numbers: entries.filter(mark.appliesTo).map(({ number }) => number),
  })).filter(({ numbers }) => numbers.length > 0);
}

export function renderMarkTag({ key, tone }) {
  return renderTag(tone, translate(`marks.${key}.label`));
}
