import { Linking } from 'react-native';

export const appSettings = { open: () => Linking.openSettings() };
