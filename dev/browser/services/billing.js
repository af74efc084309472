import { createFakeBilling } from '../../billing/createFakeBilling';
import { getDeviceSetting } from '../deviceSettings';

import { createKeyValueStore } from './keyValueStore';

export const billing = createFakeBilling({
  keyValueStore: createKeyValueStore('visitseal-fake-store'),
  chooseOutcome: () => getDeviceSetting('purchase'),
  isAvailable: () => getDeviceSetting('purchase') !== 'unavailable',
});
