import Constants from 'expo-constants';

import { API_PORT } from '../ports';

import { billing } from './billing';

import { App } from '@/App';
import { createDeviceServices } from '@/platform/createDeviceServices';

// The API runs on the computer that serves the bundle.
const [expoHostname] = Constants.expoConfig.hostUri.split(':');

const apiUrl = `http://${expoHostname}:${API_PORT}`;
const services = { ...createDeviceServices({ apiUrl }), billing };

export function DevRoot() {
  return <App services={services} />;
}
