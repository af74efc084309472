import { mixed, string } from 'yup';

import { DomainError } from '@/domain/errors';
import { parseTypedTimes } from '@/domain/manualEntry';

/** Returns the `times` of the form `values`, or their `errorCode`, or neither while one is missing. */
export function previewTypedTimes(values, parseTimes = parseTypedTimes) {
  if (!values.date || !values.startTime || !values.endTime) return {};
  try {
    return { times: parseTimes(values, Date.now()) };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { errorCode: error.code };
  }
}

/** `times` has no value: it holds the error of `parseTimes(values, nowMs)`, which spans the rest. */
export function buildTimeFieldSchemas(parseTimes) {
  return {
    date: string().required('claims.entry.dateRequired'),
    startTime: string().required('claims.entry.timeRequired'),
    endTime: string().required('claims.entry.timeRequired'),
    times: mixed().test('validTimes', (_, { parent, createError }) => {
      const { errorCode } = previewTypedTimes(parent, parseTimes);
      return !errorCode || createError({ message: `errors.${errorCode}` });
    }),
  };
}
