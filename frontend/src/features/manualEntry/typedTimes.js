import { string } from 'yup';

import { DomainError } from '@/domain/errors';
import { parseTypedTimes } from '@/domain/manualEntry';

export const timeFieldSchemas = {
  date: string().required('claims.entry.dateRequired'),
  startTime: string().required('claims.entry.timeRequired'),
  endTime: string().required('claims.entry.timeRequired'),
};

/** Returns the `times` of the form values, or their `errorCode`, or neither while one is missing. */
export function previewTypedTimes({ date, startTime, endTime }) {
  if (!date || !startTime || !endTime) return {};
  try {
    return { times: parseTypedTimes({ date, startTime, endTime }) };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { errorCode: error.code };
  }
}
