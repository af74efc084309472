import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { canEditClient, canManageClient } from '@/domain/providers';

export function ArchivedBanner({ client }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { clientStore } = useAccount();
  const restore = useMutation({ mutationFn: () => clientStore.restoreClient(client.id) });

  if (!canManageClient(user, client)) {
    const key = canEditClient(user, client) ? 'archivedByAdmin' : 'formerProvider';
    return <Banner icon={Archive} message={t(`clients.team.${key}`)} />;
  }
  return (
    <>
      <Banner
        icon={Archive}
        message={t('clients.archive.notice')}
        action={{ label: t('clients.archive.restore'), onPress: restore.mutate }}
      />
      {restore.error && <ErrorBanner error={restore.error} />}
    </>
  );
}
