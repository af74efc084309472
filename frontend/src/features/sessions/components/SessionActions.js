import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import { useEvidenceEntryPoints } from '../hooks/useEvidenceEntryPoints';
import { RecordIncidentRow } from '../incidents/RecordIncidentRow';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { LockBadge, usePlanLock } from '@/features/plans';
import { ROUTES } from '@/navigation/routes';

/** The secondary actions of the account's own finalised session. */
export function SessionActions({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openLinkInvoice } = useEvidenceEntryPoints();
  const { isLocked, runIfUnlocked } = usePlanLock('invoice');

  return (
    <RowGroup>
      {!summary.isVoided && (
        <ListRow
          icon={Receipt}
          title={t(summary.hasInvoice ? 'evidence.link.replaceAction' : 'evidence.link.action')}
          subtitle={t('evidence.link.actionHint')}
          trailing={isLocked ? <LockBadge feature="invoice" /> : undefined}
          onPress={() => runIfUnlocked(() => openLinkInvoice([summary]))}
        />
      )}
      <RecordIncidentRow sessionId={summary.id} />
      {!summary.isVoided && (
        <ListRow
          icon={Ban}
          tone="error"
          title={t('amendments.void.action')}
          subtitle={t('amendments.void.actionHint')}
          onPress={() => navigation.navigate(ROUTES.VOID_SESSION, { sessionId: summary.id })}
        />
      )}
    </RowGroup>
  );
}
