import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { useNeedsTeamSetup } from '@/features/team';
import { ROUTES } from '@/navigation/routes';

/** For a device with no clients and no sessions, which a paused restore can also leave. */
export function EmptyHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restore } = useSyncStatus();
  const { invitations = [] } = useAuth().user;
  const isTeamPending = useNeedsTeamSetup() || invitations.length > 0;

  return (
    <EmptyState
      icon={ClipboardList}
      title={t(restore ? 'home.notRestored.title' : 'home.empty')}
      message={restore && t('home.notRestored.message')}
      action={{
        label: t('sessions.addClient'),
        icon: Plus,
        // The team comes first, because a client added before it stays private for good.
        variant: isTeamPending ? 'text' : 'primary',
        onPress: () => navigation.navigate(ROUTES.CLIENT_FORM),
      }}
    />
  );
}
