import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getInitialValues } from '../startSessionForm';

import { ClientPicker } from './ClientPicker';
import { ServiceTypeFields } from './ServiceTypeFields';

import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { useAuth } from '@/context/AuthContext';

/** The fields of `createStartSessionSchema`. All but the first, and `children`, wait for a client. */
export function VisitFields({ form: { control, getValues, reset }, clients, heading, children }) {
  const { t } = useTranslation();
  const { role, sector } = useAuth().user;
  const isRecipient = role === 'recipient';
  const clientId = useWatch({ control, name: 'clientId' });
  const clientError = useFormState({ control }).errors.clientId;

  function selectClient(id) {
    const client = clients.find((candidate) => candidate.id === id);
    reset({ ...getValues(), ...getInitialValues(client, sector) }, { keepDefaultValues: true });
  }

  return (
    <>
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
          <SectionHeader title={heading ?? t('sessions.start.visitHeading')} />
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
          {children}
        </>
      )}
    </>
  );
}
