import { useTranslation } from 'react-i18next';

import { ProfileForm } from '../components/ProfileForm';

import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { FormSkeleton } from '@/components/Skeleton';
import { useClients } from '@/context/useClients';
import { useOpenSessions } from '@/context/useSessions';

export function ProfileScreen() {
  const { t } = useTranslation();
  const clientsQuery = useClients();
  const { data: openSessions = [] } = useOpenSessions();

  if (clientsQuery.data) {
    const selfClient = clientsQuery.data.find((client) => client.isSelf);
    return <ProfileForm selfClient={selfClient} hasOpenSessions={openSessions.length > 0} />;
  }
  return (
    <Screen title={t('settings.profile.title')}>
      <QueryContent query={clientsQuery} skeleton={<FormSkeleton fieldCount={3} />} />
    </Screen>
  );
}
