import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useSessionSummaries } from '@/context/useSessions';
import { addDays } from '@/domain/dateRanges';
import { findLargestUninvoicedGroup } from '@/domain/invoices';
import { usePlanLock } from '@/features/plans';
import { useEvidenceEntryPoints } from '@/features/sessions/hooks/useEvidenceEntryPoints';

const RECENT_DAY_COUNT = 31;
const MIN_SESSION_COUNT = 2;

/** Offers to link one invoice when a client has several recent sessions without one. */
export function InvoiceReminder({ today }) {
  const { t } = useTranslation();
  const { openLinkInvoice } = useEvidenceEntryPoints();
  const { isLocked } = usePlanLock('invoice');
  const { data = [] } = useSessionSummaries({
    fromDate: addDays(today, -RECENT_DAY_COUNT),
    toDate: today,
  });
  const summaries = findLargestUninvoicedGroup(data);

  return (
    !isLocked &&
    summaries.length >= MIN_SESSION_COUNT && (
      <RowGroup>
        <ListRow
          icon={Receipt}
          tone="warning"
          title={t('evidence.link.reminder', { sessionCount: summaries.length })}
          subtitle={t('evidence.link.reminderHint', { clientName: summaries[0].clientName })}
          onPress={() => openLinkInvoice(summaries)}
        />
      </RowGroup>
    )
  );
}
