import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import { useUninvoicedGroups } from '../hooks/useUninvoicedGroups';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useSyncStatus } from '@/context/useSyncStatus';
import { SessionCard } from '@/features/sessions/components/SessionCard';
import { useEvidenceEntryPoints } from '@/features/sessions/hooks/useEvidenceEntryPoints';
import { ROUTES } from '@/navigation/routes';

const MAX_INVOICE_ROW_COUNT = 2;

/** What is not finalised, has failed to sync or lacks an invoice. Nothing when all is done. */
export function AttentionSection({ endedSummaries, today, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { failedCount } = useSyncStatus();
  const { openLinkInvoice } = useEvidenceEntryPoints();
  const groups = useUninvoicedGroups(today).slice(0, MAX_INVOICE_ROW_COUNT);
  const hasRows = failedCount > 0 || groups.length > 0;

  return (
    <>
      {(hasRows || endedSummaries.length > 0) && (
        <SectionHeader
          title={t('history.needsAttention.label')}
          action={{
            label: t('home.seeAll'),
            'aria-label': t('home.attention.seeAll'),
            onPress: () =>
              navigation.navigate(ROUTES.HISTORY, { filters: { needsAttention: true } }),
          }}
        />
      )}
      {endedSummaries.map((summary) => (
        <SessionCard
          key={summary.id}
          summary={summary}
          showsDate={summary.localDate !== today}
          onPress={onOpen}
        />
      ))}
      {hasRows && (
        <RowGroup>
          {failedCount > 0 && (
            <ListRow
              icon={CircleAlert}
              tone="error"
              title={t('sync.conditions.failed.title', { count: failedCount })}
              subtitle={t('home.attention.failedHint')}
              onPress={() => navigation.navigate(ROUTES.SYNC_STATUS)}
            />
          )}
          {groups.map((summaries) => {
            const values = { count: summaries.length, clientName: summaries[0].clientName };
            return (
              <ListRow
                key={summaries[0].clientId}
                icon={Receipt}
                tone="warning"
                title={t('home.attention.noInvoice', values)}
                subtitle={t('home.attention.noInvoiceHint', values)}
                onPress={() => openLinkInvoice(summaries)}
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
