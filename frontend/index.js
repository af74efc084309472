import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { readConfig } from '@/config/readConfig';
import { createDeviceServices } from '@/platform/createDeviceServices';

const services = createDeviceServices(readConfig());

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
