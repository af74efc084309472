import { useState } from 'react';

import { formatWeek } from '../teamText';

import { getWeekRange } from '@/domain/dateRanges';
import { useToday } from '@/features/sessions/hooks/useToday';

/** The chosen week. `offset` counts weeks from the current one, so 0 follows the calendar. */
export function useWeek(initialOffset = 0) {
  const today = useToday();
  const [offset, setOffset] = useState(initialOffset);
  const range = getWeekRange(today, offset);

  return { range, label: formatWeek(range, today), offset, setOffset };
}
