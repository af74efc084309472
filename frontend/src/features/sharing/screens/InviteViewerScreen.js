import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { ClientLoader } from '../components/ClientLoader';
import { useInvitation } from '../hooks/useInvitation';
import { ROLE_ICONS } from '../shareRoles';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/ChoiceField';
import { EmailField } from '@/components/EmailField';
import { FormField } from '@/components/FormField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useSaveForm } from '@/components/useSaveForm';
import { useAuth } from '@/context/AuthContext';
import { emailSchema } from '@/domain/textSchema';

function buildInvitationSchema(ownEmail) {
  return object({
    viewerEmail: emailSchema.notOneOf([ownEmail], 'sharing.invite.ownEmail'),
    role: string().required(),
  });
}

function InvitationForm({ client }) {
  const { t } = useTranslation();
  const schema = buildInvitationSchema(useAuth().user.email);
  const { confirmInvitation, sendInvitation } = useInvitation(client);
  const form = useSaveForm({
    schema,
    defaultValues: { viewerEmail: '', role: 'family' },
    confirmSave: (values) => confirmInvitation(schema.cast(values)),
    saveValues: (values) => sendInvitation(schema.cast(values)),
  });
  const roleOptions = Object.entries(ROLE_ICONS).map(([role, icon]) => ({
    value: role,
    icon,
    label: t(`sharing.roles.${role}.label`),
    description: t(`sharing.roles.${role}.description`),
  }));

  return (
    <Screen
      title={t('sharing.invite.title')}
      footer={<SaveFooter form={form} label={t('sharing.invite.submit')} icon={Send} />}
    >
      <Card>
        <FormField
          control={form.control}
          name="viewerEmail"
          component={EmailField}
          label={t('sharing.invite.email')}
          hint={t('sharing.invite.emailHint')}
          autoComplete="off"
          enterKeyHint="done"
        />
      </Card>
      <SectionHeader title={t('sharing.invite.role')} />
      <FormField
        control={form.control}
        name="role"
        component={ChoiceField}
        label={t('sharing.invite.role')}
        options={roleOptions}
      />
      <Banner
        title={t('sharing.invite.access.title')}
        message={t('sharing.invite.access.message', { name: client.name })}
      />
    </Screen>
  );
}

export function InviteViewerScreen({ route }) {
  const { t } = useTranslation();

  return (
    <ClientLoader clientId={route.params.clientId} title={t('sharing.invite.title')}>
      {(client) => <InvitationForm client={client} />}
    </ClientLoader>
  );
}
