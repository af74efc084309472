import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useSignOut } from '../hooks/useSignOut';
import { useSignOutOtherDevices } from '../hooks/useSignOutOtherDevices';

import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ROUTES } from '@/navigation/routes';
import { useTheme } from '@/theme';

export function AccountRows() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const otherDevices = useSignOutOtherDevices();
  const error = signOut.error ?? otherDevices.error;

  return (
    <>
      {error && <ErrorBanner error={error} />}
      <RowGroup>
        <ListRow
          icon={TabletSmartphone}
          tone="neutral"
          title={t('settings.signOutOthers.action')}
          subtitle={t('settings.signOutOthers.summary')}
          trailing={
            otherDevices.isPending ? <ActivityIndicator color={colors.primary} aria-hidden /> : null
          }
          disabled={otherDevices.isPending}
          onPress={otherDevices.signOutOtherDevices}
        />
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('settings.signOut.action')}
          onPress={signOut.mutate}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate(ROUTES.DELETE_ACCOUNT)}
        />
      </RowGroup>
    </>
  );
}
