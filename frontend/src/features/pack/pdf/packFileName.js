import { translate } from '../document/wording';

/**
 * Returns a name such as "Evidence pack - 2027-01-04 to 2027-01-29 - Thanh Nguyen.pdf". The
 * client comes last because the sharing adapter shortens a long name from the end.
 */
export function buildPackFileName(summaries, partLabel) {
  const dates = summaries.map(({ localDate }) => localDate).sort();
  const [from, to] = [dates[0], dates[dates.length - 1]];
  const hasOneClient = summaries.every(({ clientId }) => clientId === summaries[0].clientId);
  const segments = [
    translate('title'),
    from === to ? from : translate('range', { from, to }),
    partLabel,
    hasOneClient && summaries[0].clientName,
  ];
  return `${segments.filter(Boolean).join(' - ')}.pdf`;
}
