import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useClient } from '@/context/useClients';

/** Renders the screen `children(client)` while the stored client exists. */
export function ClientLoader({ clientId, title, children }) {
  const { t } = useTranslation();
  const query = useClient(clientId);

  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => <EmptyState icon={UserX} tone="info" title={t('errors.client_not_found')} />}
      </QueryContent>
    </Screen>
  );
}
