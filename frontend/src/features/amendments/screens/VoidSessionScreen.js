import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { useConfirmation } from '@/components/ConfirmProvider';
import { FormField } from '@/components/FormField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/ToastProvider';
import { useSaveForm } from '@/components/useSaveForm';
import { useAccount } from '@/context/AccountContext';
import { applyAmendments } from '@/domain/amendments';
import { ReasonField, reasonSchema } from '@/features/sessions/components/ReasonField';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { formatSessionDate } from '@/features/sessions/sessionText';
import { formatTime } from '@/locales/format';

const schema = object({ reason: reasonSchema });

function VoidForm({ session }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const amended = applyAmendments(session);
  const subject = {
    clientName: session.client.name,
    date: formatSessionDate(amended),
    time: formatTime(amended.startAt, amended.startUtcOffsetMin),
  };

  const form = useSaveForm({
    schema,
    defaultValues: { reason: '' },
    confirmSave: () =>
      requestConfirmation({
        title: t('amendments.void.confirmTitle'),
        message: t('amendments.void.confirmMessage', subject),
        confirmLabel: t('amendments.void.confirm'),
        isDestructive: true,
      }),
    saveValues: async ({ reason }) => {
      await recorder.voidSession(session.id, reason);
      showToast(t('amendments.void.done'));
    },
  });

  return (
    <Screen
      title={t('amendments.void.title')}
      footer={
        <SaveFooter form={form} label={t('amendments.void.title')} icon={Ban} variant="danger" />
      }
    >
      <Banner
        tone="warning"
        title={t('amendments.void.subject', subject)}
        message={t('amendments.void.notice')}
      />
      <Card title={t('amendments.void.reasonTitle')}>
        <FormField
          control={form.control}
          name="reason"
          component={ReasonField}
          suggestionsKey="amendments.void.reasons"
        />
      </Card>
    </Screen>
  );
}

export function VoidSessionScreen({ route }) {
  const { t } = useTranslation();

  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      status="finalised"
      title={t('amendments.void.title')}
    >
      {(session) => <VoidForm session={session} />}
    </SessionLoader>
  );
}
