import { format, parseISO } from 'date-fns';
import { string } from 'yup';

import { requireValidTimes } from '@/domain/amendmentRules';
import { getAmendedValue } from '@/domain/amendments';
import { DomainError } from '@/domain/errors';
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

function listTimeCorrections(values, session) {
  return ['start', 'end']
    .map((edge) => ({ edge, field: `${edge}At`, newValue: fromTimeValues(values, session, edge) }))
    .filter(({ field, newValue }) => newValue !== getAmendedValue(session, field));
}

/** Validates both times together. An error belongs to the last edge that was changed. */
export function buildTimeSchema(session, edge) {
  return string().test('validTimes', (_, { parent, createError }) => {
    const corrections = listTimeCorrections(parent, session);
    try {
      if (corrections.at(-1)?.edge === edge) requireValidTimes(session, corrections, Date.now());
      return true;
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return createError({ message: `errors.${error.code}` });
    }
  });
}
