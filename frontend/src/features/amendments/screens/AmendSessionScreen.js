import { useTranslation } from 'react-i18next';

import { BillingSection } from '../components/BillingSection';
import { TimeFields } from '../components/TimeFields';
import { useAmendmentForm } from '../hooks/useAmendmentForm';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { ReasonField } from '@/features/sessions/components/ReasonField';
import { ServiceTypeFields } from '@/features/sessions/components/ServiceTypeFields';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';

function AmendmentForm({ session }) {
  const { t } = useTranslation();
  const form = useAmendmentForm(session);
  const { control } = form;

  return (
    <Screen
      title={t('amendments.form.title')}
      footer={<SaveFooter form={form} isLongForm label={t('amendments.form.save')} />}
    >
      <Banner message={t('amendments.form.notice')} />
      <Card title={t('amendments.form.detailsTitle')}>
        <Column gap="md">
          <TimeFields form={form} edge="start" />
          <TimeFields form={form} edge="end" />
          <ServiceTypeFields control={control} />
          <FormField
            control={control}
            name="notes"
            label={t('amendments.fields.notes')}
            multiline
          />
        </Column>
      </Card>
      <BillingSection form={form} />
      <Card title={t('amendments.form.reasonTitle')}>
        <FormField
          control={control}
          name="reason"
          component={ReasonField}
          suggestionsKey="amendments.form.reasons"
        />
      </Card>
    </Screen>
  );
}

export function AmendSessionScreen({ route }) {
  const { t } = useTranslation();

  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      status="finalised"
      title={t('amendments.form.title')}
    >
      {(session) => <AmendmentForm session={session} />}
    </SessionLoader>
  );
}
