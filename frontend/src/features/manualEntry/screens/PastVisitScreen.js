import { endOfDay, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { TypedTimeFields } from '../components/TypedTimeFields';
import { useManualEntryForm } from '../hooks/useManualEntryForm';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { parsePastVisitTimes } from '@/domain/manualEntry';
import { ClientsLoader } from '@/features/sessions/components/ClientsLoader';
import { ReasonField, reasonSchema } from '@/features/sessions/components/ReasonField';
import { VisitFields } from '@/features/sessions/components/VisitFields';
import { useToday } from '@/features/sessions/hooks/useToday';

function PastVisitForm({ clients, initialClient }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const today = useToday();
  const form = useManualEntryForm({
    initialClient,
    parseTimes: parsePastVisitTimes,
    fieldSchemas: { reason: reasonSchema },
    fieldValues: { reason: '' },
    createSession: recorder.addPastVisit,
  });

  return (
    <Screen
      title={t('claims.pastVisit.title')}
      footer={<SaveFooter form={form} isLongForm label={t('claims.entry.continue')} />}
    >
      <Banner message={t('claims.pastVisit.notice')} />
      <VisitFields form={form} clients={clients}>
        <Card title={t('claims.pastVisit.timesTitle')}>
          <TypedTimeFields form={form} maximumDate={endOfDay(parseISO(today))} />
        </Card>
        <Card title={t('claims.pastVisit.reasonTitle')}>
          <FormField
            control={form.control}
            name="reason"
            component={ReasonField}
            suggestionsKey="claims.pastVisit.reasons"
          />
        </Card>
      </VisitFields>
    </Screen>
  );
}

export function PastVisitScreen({ route }) {
  const { t } = useTranslation();

  return (
    <ClientsLoader title={t('claims.pastVisit.title')} clientId={route.params.clientId}>
      {(formProps) => <PastVisitForm {...formProps} />}
    </ClientsLoader>
  );
}
