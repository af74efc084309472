import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassificationFields } from '../components/ClassificationFields';
import { IncidentFooter } from '../components/IncidentFooter';
import { NoReportBanner } from '../components/NoReportBanner';
import { useIncidentForm } from '../hooks/useIncidentForm';
import { useIncidentSession } from '../hooks/useIncidentSession';
import { buildIncidentSchema, buildIncidentValues, getOccurredTime } from '../incidentForm';

import { Card } from '@/components/Card';
import { DateTimeRow } from '@/components/DateTimeRow';
import { FormField } from '@/components/FormField';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { FormSkeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { getIncidentScheme, INCIDENT_DETAIL_FIELDS } from '@/domain/incidents';

function IncidentForm({ session, openedAtMs }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { incidentRecorder } = useAccount();
  const form = useIncidentForm({
    draftId: session.id,
    schema: buildIncidentSchema(session),
    defaultValues: buildIncidentValues(session, openedAtMs),
    saveValues: (values) =>
      incidentRecorder.recordIncident(session, {
        ...values,
        occurredTime: getOccurredTime(values, session),
      }),
  });
  const bindField = (name) => ({
    name,
    control: form.control,
    label: t(`incidents.fields.${name}`),
  });

  return (
    <Screen
      title={t('incidents.record.title')}
      footer={<IncidentFooter form={form} label={t('incidents.record.save')} />}
    >
      <NoReportBanner />
      <Card title={session.client.name}>
        <Column gap="lg">
          <FormField {...bindField('description')} multiline hint={t('incidents.form.factsHint')} />
          <DateTimeRow
            control={form.control}
            fields={[
              { name: 'occurredDate', mode: 'date', label: t('incidents.fields.occurredDate') },
              { name: 'occurredClock', mode: 'time', label: t('incidents.fields.occurredClock') },
            ]}
          />
        </Column>
      </Card>
      <ClassificationFields
        control={form.control}
        scheme={getIncidentScheme(session.client.fundingType, user.sector)}
      />
      <Card title={t('incidents.form.details')}>
        {INCIDENT_DETAIL_FIELDS.map((name) => (
          <FormField key={name} {...bindField(name)} multiline contentStyle={styles.detail} />
        ))}
      </Card>
      <Text variant="caption" color="secondaryText" isCentred>
        {t('incidents.audience', { context: user.provider && !user.provider.isAdmin && 'member' })}
      </Text>
    </Screen>
  );
}

/** Params: `sessionId`. The session is read once, so a discard on another phone loses no answer. */
export function RecordIncidentScreen({ route }) {
  const { t } = useTranslation();
  const query = useIncidentSession(route.params.sessionId);

  if (query.data) return <IncidentForm session={query.data} openedAtMs={query.dataUpdatedAt} />;
  return (
    <Screen title={t('incidents.record.title')}>
      <QueryContent query={query} skeleton={<FormSkeleton fieldCount={3} />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ detail: { minHeight: 56 } });
