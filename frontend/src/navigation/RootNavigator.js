import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { renderScreenLayout } from './renderScreenLayout';
import { listStackScreens } from './stackScreens';

import { useAuth } from '@/context/AuthContext';
import { useDeletionNotice } from '@/context/useAccountDeletion';
import { useTheme } from '@/theme';

const Stack = createNativeStackNavigator();

export function RootNavigator({ initialState }) {
  const auth = useAuth();
  const deletionNotice = useDeletionNotice();
  const theme = useTheme();

  return (
    <NavigationContainer theme={theme.navigation} initialState={initialState}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        {listStackScreens(auth, deletionNotice).map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
