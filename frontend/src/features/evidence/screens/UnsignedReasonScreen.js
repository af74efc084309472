import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { OpenSessionLoader } from '../components/OpenSessionLoader';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { useSaveForm } from '@/components/useSaveForm';
import { useAccount } from '@/context/AccountContext';
import { ReasonField, reasonSchema } from '@/features/sessions/components/ReasonField';

const schema = object({ reason: reasonSchema });

function UnsignedReasonForm({ session }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const form = useSaveForm({
    schema,
    defaultValues: { reason: session.unsignedReason ?? '' },
    saveValues: ({ reason }) => recorder.saveUnsignedReason(session.id, reason),
  });

  return (
    <Screen
      title={t('evidence.unsigned.title')}
      footer={<SaveFooter form={form} label={t('evidence.unsigned.save')} />}
    >
      {session.signature && (
        <Banner tone="warning" message={t('evidence.unsigned.replaces', session.signature)} />
      )}
      <Banner message={t('evidence.unsigned.notice')} />
      <Card title={t('evidence.unsigned.question')}>
        <FormField
          control={form.control}
          name="reason"
          component={ReasonField}
          suggestionsKey="evidence.unsigned.reasons"
        />
      </Card>
    </Screen>
  );
}

export function UnsignedReasonScreen({ route }) {
  const { t } = useTranslation();

  return (
    <OpenSessionLoader sessionId={route.params.sessionId} title={t('evidence.unsigned.title')}>
      {(session) => <UnsignedReasonForm session={session} />}
    </OpenSessionLoader>
  );
}
