jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real sheet needs native layout and animation to open. Its own mock never calls `onClose`.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  class Sheet extends libraryMock.default {
    close() {
      this.props.onClose();
    }
  }
  return { ...libraryMock, __esModule: true, default: Sheet };
});

// The real SDK, without the interval that it starts at import, which keeps Jest from exiting.
jest.mock('@sentry/react-native', () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval').mockReturnValue(0);
  const sdk = jest.requireActual('@sentry/react-native');
  setIntervalSpy.mockRestore();
  return sdk;
});

// jest-expo has no mock for these native modules, which only Android has.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
