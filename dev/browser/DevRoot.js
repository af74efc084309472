import { createBrowserServices } from './createBrowserServices';
import { updateDeviceSettings } from './deviceSettings';
import { ControlPanel } from './preview/ControlPanel';
import { PreviewPage } from './preview/PreviewPage';
import './styles.css';

import { App } from '@/App';

const MIN_PREVIEW_WIDTH_PX = 800;

const services = createBrowserServices();
const isPanelOnly = new URLSearchParams(window.location.search).has('panel');
// Read once: switching layouts on a resize would restart the app.
const isWideWindow = window.innerWidth >= MIN_PREVIEW_WIDTH_PX;

// The Playwright fixtures drive the simulated device through this handle.
window.visitsealDev = { services, updateDeviceSettings };

export function DevRoot() {
  if (isPanelOnly) return <ControlPanel />;
  return isWideWindow ? <PreviewPage /> : <App services={services} />;
}
