import { yupResolver } from '@hookform/resolvers/yup';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStartSession } from '../hooks/useStartSession';
import { createStartSessionSchema, getInitialValues, toSessionDetails } from '../startSessionForm';

import { ClientPicker } from './ClientPicker';
import { ServiceTypeFields } from './ServiceTypeFields';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { useAuth } from '@/context/AuthContext';

/** `clients` come from `useClientsByRecency`. A recipient's `initialClient` is their own profile. */
export function StartSessionForm({ clients, initialClient }) {
  const { t } = useTranslation();
  const { role, sector } = useAuth().user;
  const isRecipient = role === 'recipient';
  const start = useStartSession();

  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(createStartSessionSchema(isRecipient)),
    defaultValues: getInitialValues(initialClient, sector),
  });
  const clientId = useWatch({ control, name: 'clientId' });
  const clientError = useFormState({ control }).errors.clientId;

  function selectClient(id) {
    reset(
      getInitialValues(
        clients.find((client) => client.id === id),
        sector,
      ),
    );
  }

  const footer = (
    <>
      {start.error && <ErrorBanner error={start.error} />}
      <Button
        label={t('sessions.start.title')}
        icon={Play}
        isLoading={start.isPending}
        onPress={handleSubmit((values) => start.mutate(toSessionDetails(values)))}
      />
    </>
  );

  return (
    <Screen title={t('sessions.start.title')} footer={footer}>
      {!isRecipient && (
        <>
          <SectionHeader title={t('sessions.start.clientHeading')} />
          <ClientPicker
            clients={clients}
            value={clientId}
            onChange={selectClient}
            error={clientError && t(clientError.message)}
          />
        </>
      )}
      {clientId !== '' && (
        <>
          <SectionHeader title={t('sessions.start.visitHeading')} />
          <Card>
            <Column gap="lg">
              {isRecipient && (
                <FormField
                  control={control}
                  name="visitingWorkerName"
                  label={t('sessions.start.visitingWorker')}
                  autoCapitalize="words"
                  autoCorrect={false}
                  autoComplete="off"
                />
              )}
              <ServiceTypeFields control={control} />
            </Column>
          </Card>
          <Banner icon={MapPin} message={t('sessions.start.locationNotice')} />
        </>
      )}
    </Screen>
  );
}
