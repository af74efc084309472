import { useIsFocused, useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getSessionRoute } from '../sessionRoutes';

import { SessionSkeleton } from './SessionSkeleton';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/useSessions';

function SessionRedirect({ session }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { id, status } = session;

  useEffect(() => {
    if (isFocused) navigation.replace(...getSessionRoute({ id, status }));
  }, [navigation, isFocused, id, status]);

  return <SessionSkeleton />;
}

function SessionRemoved() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={FileX}
      title={t('sessions.removed.title')}
      message={t('sessions.removed.message')}
      action={{ label: t('sessions.removed.action'), onPress: navigation.goBack }}
    />
  );
}

/**
 * Renders the screen `children(session)` while the stored session has `status`, or one of a list.
 * When the status changes, here or through sync, the screen of the new status replaces this one.
 */
export function SessionLoader({ sessionId, status, title, children }) {
  const query = useSession(sessionId);

  if ([status].flat().includes(query.data?.status)) return children(query.data);

  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={<SessionSkeleton />}>
        {(session) => {
          // A cached copy can hold an outdated status until the store has been read again.
          if (query.isFetching) return <SessionSkeleton />;
          return session ? <SessionRedirect session={session} /> : <SessionRemoved />;
        }}
      </QueryContent>
    </Screen>
  );
}
