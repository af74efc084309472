import FileDown from 'lucide-react-native/icons/file-down';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

import { ROUTES } from './routes';

import { isProviderAdmin } from '@/domain/providers';
import { ClientsScreen } from '@/features/clients/screens/ClientsScreen';
import { ExportScreen } from '@/features/export/screens/ExportScreen';
import { HistoryScreen } from '@/features/history/screens/HistoryScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { SharedWithMeScreen } from '@/features/sharedWithMe/screens/SharedWithMeScreen';
import { DashboardScreen } from '@/features/team/screens/DashboardScreen';

const HOME_TAB = {
  name: ROUTES.HOME,
  component: HomeScreen,
  titleKey: 'navigation.home',
  icon: House,
};
const HISTORY_TAB = {
  name: ROUTES.HISTORY,
  component: HistoryScreen,
  titleKey: 'history.title',
  icon: History,
};
const CLIENTS_TAB = {
  name: ROUTES.CLIENTS,
  component: ClientsScreen,
  titleKey: 'navigation.clients',
  icon: Users,
};
const EXPORT_TAB = {
  name: ROUTES.EXPORT,
  component: ExportScreen,
  titleKey: 'export.title',
  icon: FileDown,
};
const TEAM_TAB = {
  name: ROUTES.DASHBOARD,
  component: DashboardScreen,
  titleKey: 'team.title',
  icon: LayoutDashboard,
};
const SHARED_TAB = {
  name: ROUTES.SHARED,
  component: SharedWithMeScreen,
  titleKey: 'shared.title',
  icon: HeartHandshake,
};
const SETTINGS_TAB = {
  name: ROUTES.SETTINGS,
  component: SettingsScreen,
  titleKey: 'navigation.settings',
  icon: Settings,
};

const RECORDER_TABS = [HOME_TAB, HISTORY_TAB, CLIENTS_TAB, EXPORT_TAB, SETTINGS_TAB];
const ADMIN_TABS = [HOME_TAB, HISTORY_TAB, CLIENTS_TAB, TEAM_TAB, SETTINGS_TAB];
const VIEWER_TABS = [SHARED_TAB, EXPORT_TAB, SETTINGS_TAB];

export function listTabs(user) {
  if (isProviderAdmin(user)) return ADMIN_TABS;
  return user.role === 'viewer' ? VIEWER_TABS : RECORDER_TABS;
}
