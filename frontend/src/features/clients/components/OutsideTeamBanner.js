import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAuth } from '@/context/AuthContext';

/** Tells a provider's member that a private `client` cannot be moved, and what to do instead. */
export function OutsideTeamBanner({ client }) {
  const { t } = useTranslation();
  const { provider } = useAuth().user;

  if (!provider || client.providerId || client.isSelf || client.archived) return false;
  return (
    <Banner
      tone="neutral"
      icon={Lock}
      title={t('clients.team.outside.title')}
      message={t('clients.team.outside.message', { name: provider.name })}
    />
  );
}
