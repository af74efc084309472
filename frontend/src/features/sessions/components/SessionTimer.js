import { useNow } from '../hooks/useNow';

import { Text } from '@/components/Text';
import { getElapsedMs } from '@/domain/time';
import { formatTimer } from '@/locales/format';

const TICK_INTERVAL_MS = 1000;

/** The time since `startAt`, read from the clock because timers pause in the background. */
export function SessionTimer({ startAt, ...textProps }) {
  const nowMs = useNow(TICK_INTERVAL_MS);

  return (
    <Text {...textProps} role="timer" isTabular>
      {formatTimer(getElapsedMs(startAt, nowMs))}
    </Text>
  );
}
