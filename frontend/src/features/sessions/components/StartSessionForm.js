import { yupResolver } from '@hookform/resolvers/yup';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStartSession } from '../hooks/useStartSession';
import { createStartSessionSchema, getInitialValues, toSessionDetails } from '../startSessionForm';

import { ManualEntryRows } from './ManualEntryRows';
import { VisitFields } from './VisitFields';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { useAuth } from '@/context/AuthContext';

/** `clients` come from `useClientsByRecency`. A recipient's `initialClient` is their own profile. */
export function StartSessionForm({ clients, initialClient }) {
  const { t } = useTranslation();
  const { role, sector } = useAuth().user;
  const start = useStartSession();

  const form = useForm({
    resolver: yupResolver(createStartSessionSchema(role === 'recipient')),
    defaultValues: getInitialValues(initialClient, sector),
  });
  const clientId = useWatch({ control: form.control, name: 'clientId' });

  const footer = (
    <>
      {start.error && <ErrorBanner error={start.error} />}
      <Button
        label={t('sessions.start.title')}
        icon={Play}
        isLoading={start.isPending}
        onPress={form.handleSubmit((values) => start.mutate(toSessionDetails(values)))}
      />
    </>
  );

  return (
    <Screen title={t('sessions.start.title')} footer={footer}>
      <VisitFields form={form} clients={clients}>
        <Banner icon={MapPin} message={t('sessions.start.locationNotice')} />
      </VisitFields>
      <ManualEntryRows clientId={clientId} />
    </Screen>
  );
}
