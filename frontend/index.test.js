import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('react-native-webview', () => require('@test/native/webView'));
jest.mock('@/config/readConfig', () => ({ readConfig: () => ({ apiUrl: 'https://api.invalid' }) }));
jest.mock('@/platform/PinMap', () => ({ isMapAvailable: () => false }));

const [Root] = registerRootComponent.mock.lastCall;

it('opens sign-in on a fresh install, with the device adapters', async () => {
  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
