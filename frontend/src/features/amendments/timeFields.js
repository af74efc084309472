import { format, parseISO } from 'date-fns';

import { fromPickerDate, toPickerDate } from '@/domain/wallClock';

/** The form values, such as `endDate` and `endTime`, of the session's local time at `edge`. */
export function toTimeValues(session, edge) {
  const date = toPickerDate(session[`${edge}At`], session[`${edge}UtcOffsetMin`]);
  return { [`${edge}Date`]: format(date, 'yyyy-MM-dd'), [`${edge}Time`]: format(date, 'HH:mm') };
}

/** The inverse of `toTimeValues`, as an amendment value. */
export function fromTimeValues(values, session, edge) {
  const date = parseISO(`${values[`${edge}Date`]}T${values[`${edge}Time`]}`);
  return fromPickerDate(date, session, edge);
}
