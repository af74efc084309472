import Constants from 'expo-constants';

import { API_PORT } from '../ports';

import { App } from '@/App';
import { createDeviceServices } from '@/platform/createDeviceServices';

// The API runs on the computer that serves the bundle.
const [expoHostname] = Constants.expoConfig.hostUri.split(':');

const services = createDeviceServices({ apiUrl: `http://${expoHostname}:${API_PORT}` });

export function DevRoot() {
  return <App services={services} />;
}
