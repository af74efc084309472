import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

import { ROUTES } from './routes';

import { ClientsScreen } from '@/features/clients/screens/ClientsScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';

const CLIENTS_TAB = {
  name: ROUTES.CLIENTS,
  component: ClientsScreen,
  titleKey: 'navigation.clients',
  icon: Users,
};
const SETTINGS_TAB = {
  name: ROUTES.SETTINGS,
  component: SettingsScreen,
  titleKey: 'navigation.settings',
  icon: Settings,
};

const RECORDER_TABS = [CLIENTS_TAB, SETTINGS_TAB];
const VIEWER_TABS = [SETTINGS_TAB];

export function listTabs(user) {
  return user.role === 'viewer' ? VIEWER_TABS : RECORDER_TABS;
}
