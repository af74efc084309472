import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '@/navigation/routes';

const ROUTE_BY_KIND = {
  photo: ROUTES.PHOTO_CAMERA,
  signature: ROUTES.SIGNATURE,
  invoice: ROUTES.INVOICE,
};

export const EVIDENCE_KINDS = Object.freeze(Object.keys(ROUTE_BY_KIND));

/** The only ways into the screens that add evidence. */
export function useEvidenceEntryPoints() {
  const navigation = useNavigation();

  /** `kind` is one of EVIDENCE_KINDS, and `sessionId` is an open session's. */
  function openEvidence(kind, sessionId) {
    navigation.navigate(ROUTE_BY_KIND[kind], { sessionId });
  }

  /** `summaries` are the preselected finalised sessions of one client, newest first. */
  function openLinkInvoice(summaries) {
    const { clientId, localDate } = summaries.at(-1);
    const sessionIds = summaries.map(({ id }) => id);
    navigation.navigate(ROUTES.LINK_INVOICE, { clientId, sessionIds, earliestDate: localDate });
  }

  return { openEvidence, openLinkInvoice };
}
