import { useQueryClient } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { DeadlineBanner } from '../components/DeadlineBanner';
import { IncidentCard } from '../components/IncidentCard';
import { IncidentSkeleton } from '../components/IncidentSkeleton';
import { NoReportBanner } from '../components/NoReportBanner';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getLatestRecord } from '@/domain/incidents';
import { useSessionIncidents } from '@/features/sessions/incidents/useSessionIncidents';
import { StaleDataBanner } from '@/features/sessions/remote/StaleDataBanner';
import { formatDateTime } from '@/locales/format';
import { ROUTES } from '@/navigation/routes';

function listRecords({ incident, updates }) {
  return [incident, ...updates];
}

function IncidentGroup({ group }) {
  const { t } = useTranslation();
  const latest = getLatestRecord(group);

  return (
    <>
      <Column>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
          {t(`incidents.types.${latest.type}`)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {latest.clientName}, {formatDateTime(latest.occurredAt, latest.occurredUtcOffsetMin)}
        </Text>
      </Column>
      <DeadlineBanner record={latest} />
      {listRecords(group).map((record) => (
        <IncidentCard key={record.id} record={record} />
      ))}
      <NoReportBanner />
    </>
  );
}

/** Its params come from `getIncidentRoute`. */
export function IncidentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { recordId, session, scope } = route.params;
  const query = useSessionIncidents(session, scope);
  const group = query.data?.find((item) => listRecords(item).some(({ id }) => id === recordId));

  const footer = group && scope === 'own' && (
    <Button
      label={t('incidents.update.action')}
      icon={Plus}
      onPress={() => navigation.navigate(ROUTES.UPDATE_INCIDENT, { group })}
    />
  );

  function renderContent() {
    if (group) return <IncidentGroup group={group} />;
    // The cached incidents can predate `recordId`.
    if (query.isFetching) return <IncidentSkeleton />;
    return (
      <EmptyState
        icon={FileX}
        title={t('incidents.absent.title')}
        message={t('incidents.absent.message')}
      />
    );
  }

  function refreshScreen() {
    return Promise.all([
      query.refetch(),
      queryClient.refetchQueries({ queryKey: ['verification'] }),
    ]);
  }

  return (
    <Screen title={t('incidents.title')} footer={footer} onRefresh={refreshScreen}>
      {scope === 'provider' && <StaleDataBanner query={query} />}
      <QueryContent query={query} skeleton={<IncidentSkeleton />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
