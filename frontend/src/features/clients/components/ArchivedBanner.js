import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAuth } from '@/context/AuthContext';
import { canEditClient, canManageClient } from '@/domain/providers';

export function ArchivedBanner({ client, onRestore }) {
  const { t } = useTranslation();
  const { user } = useAuth();

  if (!canManageClient(user, client)) {
    const key = canEditClient(user, client) ? 'archivedByAdmin' : 'formerProvider';
    return <Banner icon={Archive} message={t(`clients.team.${key}`)} />;
  }
  return (
    <Banner
      icon={Archive}
      message={t('clients.archive.notice')}
      action={{ label: t('clients.archive.restore'), onPress: onRestore }}
    />
  );
}
