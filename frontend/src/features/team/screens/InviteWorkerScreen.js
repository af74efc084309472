import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { sendInvitation } from '../api/teamApi';
import { FactList } from '../components/FactList';
import { PlanEndedBanner } from '../components/PlanEndedBanner';
import { useProvider } from '../hooks/useTeamQueries';
import { useTeamRequest } from '../hooks/useTeamRequest';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmailField } from '@/components/EmailField';
import { FormField } from '@/components/FormField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/ToastProvider';
import { useSaveForm } from '@/components/useSaveForm';
import { countUsedSeats } from '@/domain/providers';
import { emailSchema } from '@/domain/textSchema';

const invitationSchema = object({ email: emailSchema });

export function InviteWorkerScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const sendTeamRequest = useTeamRequest();
  const { data: provider } = useProvider();

  async function inviteWorker(values) {
    const email = emailSchema.cast(values.email);
    await sendTeamRequest(sendInvitation, email);
    showToast(t('team.invite.done', { email }));
  }

  const form = useSaveForm({
    schema: invitationSchema,
    defaultValues: { email: '' },
    saveValues: inviteWorker,
  });
  const isFull = provider && countUsedSeats(provider) >= provider.seatLimit;

  return (
    <Screen
      title={t('team.invite.title')}
      footer={<SaveFooter form={form} label={t('team.invite.action')} icon={Send} />}
    >
      <PlanEndedBanner />
      {isFull && !form.error && !form.isSaving && (
        <Banner tone="warning" message={t('errors.seat_limit_reached')} />
      )}
      <Card>
        <FormField
          control={form.control}
          name="email"
          component={EmailField}
          label={t('team.invite.email')}
          hint={t('team.invite.emailHint')}
          autoComplete="off"
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <FactList audience="inviter" />
    </Screen>
  );
}
