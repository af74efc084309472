import { getDeviceSetting } from '../deviceSettings';

import { createPlatformError } from '@/platform/platformError';

// Two points about 30 m apart in Sydney, so that a session's two pins do not coincide.
const POSITIONS = [
  { lat: -33.883012, lng: 151.157043 },
  { lat: -33.882921, lng: 151.157338 },
];

let fixCount = 0;

export const location = {
  requestPermission: async () => getDeviceSetting('location') !== 'denied',

  async getCurrentFix() {
    const mode = getDeviceSetting('location');
    if (mode === 'timeout') return new Promise(() => {});
    if (mode === 'denied' || mode === 'services_off') {
      throw createPlatformError(mode, `Location is set to ${mode}.`);
    }
    return {
      ...POSITIONS[fixCount++ % POSITIONS.length],
      accuracyM: mode === 'inaccurate' ? 240 : 8,
      timestampMs: Date.now(),
      isMocked: mode === 'mocked',
      isApproximate: false,
    };
  },
};
