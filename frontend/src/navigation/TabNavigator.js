import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from './TabBar';
import { renderScreenLayout } from './renderScreenLayout';
import { listTabs } from './tabs';

import { useAuth } from '@/context/AuthContext';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const { user } = useAuth();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {listTabs(user).map(({ name, component, titleKey, icon: Icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), tabBarIcon: (props) => <Icon {...props} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
