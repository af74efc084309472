import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIncidentList } from '../hooks/useIncidentList';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { IncidentRow } from '@/features/sessions/incidents/IncidentRow';
import { IncidentsErrorBanner } from '@/features/sessions/incidents/IncidentsErrorBanner';
import { ROUTES } from '@/navigation/routes';

const ROW_COUNT = 2;

/** The provider's latest incidents, whichever week they concern: one may be recorded long after. */
export function RecentIncidents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: records = [], isError, refetch } = useIncidentList('provider');

  if (records.length === 0) return isError && <IncidentsErrorBanner onRetry={refetch} />;
  return (
    <>
      <SectionHeader
        title={t('incidents.list.recent')}
        action={{
          label: t('incidents.list.seeAll'),
          'aria-label': t('incidents.list.seeAllLabel'),
          onPress: () => navigation.navigate(ROUTES.INCIDENTS, { scope: 'provider' }),
        }}
      />
      <RowGroup>
        {records.slice(0, ROW_COUNT).map((record) => (
          <IncidentRow key={record.id} record={record} scope="provider" showsNames />
        ))}
      </RowGroup>
    </>
  );
}
