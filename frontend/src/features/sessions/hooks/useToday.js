import { useNow } from './useNow';

import { getDeviceLocalDate, MINUTE_MS } from '@/domain/time';

/** Returns the device's local date, which follows midnight. */
export function useToday() {
  return getDeviceLocalDate(useNow(MINUTE_MS));
}
