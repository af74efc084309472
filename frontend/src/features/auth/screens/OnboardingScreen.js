import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { GradientHeader } from '@/components/GradientHeader';
import { RoleField } from '@/components/RoleField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SectorField } from '@/components/SectorField';
import { Column } from '@/components/Stack';
import { SupportedNameField } from '@/components/SupportedNameField';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';
import { useSaveProfile } from '@/context/useSaveProfile';
import { MAX_LENGTH } from '@/domain/limits';
import { buildTextSchema } from '@/domain/textSchema';

const onboardingSchema = object({
  name: buildTextSchema(MAX_LENGTH.name).required('auth.onboarding.nameRequired'),
  sector: string().required('auth.onboarding.sectorRequired'),
  role: string().required('auth.onboarding.roleRequired'),
  supportedName: buildTextSchema(MAX_LENGTH.name),
});

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { user, signOut } = useAuth();
  const { invitations: [invitation] = [] } = user;
  const onboarding = useMutation({ mutationFn: useSaveProfile() });
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(onboardingSchema),
    defaultValues: { name: '', sector: '', role: invitation ? 'worker' : '', supportedName: '' },
  });
  const role = useWatch({ control, name: 'role' });
  const form = {
    formState,
    error: onboarding.error,
    isSaving: onboarding.isPending,
    submitForm: handleSubmit((values) => onboarding.mutate(values)),
  };

  const hero = (
    <GradientHeader isOverlapped>
      <Column gap="xs">
        <Text variant="title" role="heading" color="onHeader">
          {t('auth.onboarding.title')}
        </Text>
        <Text color="onHeader">
          {invitation
            ? t('auth.onboarding.invitedMessage', { name: invitation.providerName })
            : t('auth.onboarding.message')}
        </Text>
      </Column>
    </GradientHeader>
  );

  return (
    <Screen
      hero={hero}
      footer={<SaveFooter form={form} isLongForm label={t('auth.onboarding.submit')} />}
    >
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('auth.onboarding.name')}
          hint={t('auth.onboarding.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
      </Card>
      <SectionHeader title={t('auth.onboarding.sectorTitle')} />
      <FormField
        control={control}
        name="sector"
        component={SectorField}
        label={t('auth.onboarding.sectorTitle')}
      />
      <SectionHeader title={t('auth.onboarding.roleTitle')} />
      <FormField
        control={control}
        name="role"
        component={RoleField}
        label={t('auth.onboarding.roleTitle')}
      />
      {role === 'recipient' && <SupportedNameField control={control} />}
      <Button variant="text" label={t('auth.onboarding.switchAccount')} onPress={signOut} />
    </Screen>
  );
}
