import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfileForm } from '../hooks/useProfileForm';

import { AbnField } from '@/components/AbnField';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { RoleField } from '@/components/RoleField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { SupportedNameField } from '@/components/SupportedNameField';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';

function RoleFields({ control, storedRole }) {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'role' });
  const isChanged = role !== storedRole;

  return (
    <>
      <SectionHeader title={t('settings.profile.role')} />
      <FormField
        control={control}
        name="role"
        component={RoleField}
        label={t('settings.profile.role')}
        hint={isChanged ? t(`settings.profile.roleChange.${role}`) : undefined}
      />
      {isChanged && role === 'recipient' && <SupportedNameField control={control} />}
    </>
  );
}

export function ProfileForm({ selfClient, hasOpenSessions }) {
  const { t } = useTranslation();
  const { email, role, provider } = useAuth().user;
  const form = useProfileForm({ selfClient, hasOpenSessions });
  const { control } = form;
  const isTeamWorker = Boolean(provider) && role === 'worker';

  return (
    <Screen
      title={t('settings.profile.title')}
      footer={<SaveFooter form={form} label={t('common.save')} isLongForm />}
    >
      <Card>
        <Column gap="md">
          <FormField
            control={control}
            name="name"
            label={t('auth.onboarding.name')}
            hint={t('settings.profile.nameHint', { email })}
            autoComplete="name"
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="businessName"
            label={t('settings.profile.businessName')}
            autoComplete="organization"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="abn"
            component={AbnField}
            hint={t('settings.profile.abnHint')}
          />
        </Column>
      </Card>
      <Text variant="caption" color="secondaryText">
        {t('settings.profile.notice')}
        {provider && ` ${t('settings.profile.providerNotice', { provider: provider.name })}`}
      </Text>
      {!isTeamWorker && <RoleFields control={control} storedRole={role} />}
    </Screen>
  );
}
