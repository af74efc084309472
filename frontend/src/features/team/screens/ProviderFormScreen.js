import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FactList } from '../components/FactList';
import { useProviderForm } from '../hooks/useProviderForm';

import { AbnField } from '@/components/AbnField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { useAuth } from '@/context/AuthContext';
import { usePlanLock } from '@/features/plans';

function ProviderForm({ isNew }) {
  const { t } = useTranslation();
  const form = useProviderForm();

  return (
    <Screen
      title={t(isNew ? 'team.form.createTitle' : 'team.form.editTitle')}
      footer={<SaveFooter form={form} label={t(isNew ? 'team.form.create' : 'common.save')} />}
    >
      <Card>
        <Column gap="md">
          <FormField
            control={form.control}
            name="name"
            label={t('team.form.name')}
            autoCapitalize="words"
            autoComplete="organization"
            autoCorrect={false}
          />
          <FormField
            control={form.control}
            name="abn"
            component={AbnField}
            hint={t('team.form.abnHint')}
          />
        </Column>
      </Card>
      {isNew ? <FactList audience="admin" /> : <Banner message={t('team.form.editNotice')} />}
    </Screen>
  );
}

export function ProviderFormScreen() {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { isLocked, openPlans } = usePlanLock('team');
  // The provider exists just before this screen closes, which must not change its wording.
  const [isNew] = useState(!user.provider);

  if (!isNew || !isLocked) return <ProviderForm isNew={isNew} />;
  return (
    <Screen
      title={t('team.form.createTitle')}
      footer={<Button label={t('plans.seePlans')} onPress={openPlans} />}
    >
      <Banner
        tone="brand"
        icon={Lock}
        title={t('team.locked.title')}
        message={t('team.locked.message')}
      />
      <FactList audience="admin" />
    </Screen>
  );
}
