import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { SectorField } from '@/components/SectorField';
import { useAuth } from '@/context/AuthContext';

export function SectorScreen() {
  const { t } = useTranslation();
  const { user, updateProfile } = useAuth();
  const { mutate, error } = useMutation({ mutationFn: (sector) => updateProfile({ sector }) });

  return (
    <Screen title={t('settings.sector.title')}>
      <SectorField
        label={t('settings.sector.title')}
        hint={t('settings.sector.hint')}
        value={user.sector}
        onChange={mutate}
      />
      {error && <ErrorBanner error={error} />}
    </Screen>
  );
}
