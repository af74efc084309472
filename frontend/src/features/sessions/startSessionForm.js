import { object, string } from 'yup';

import { fromServiceValues, serviceFieldSchemas, toServiceValues } from './serviceTypeFields';

import { MAX_LENGTH } from '@/domain/limits';
import { buildTextSchema } from '@/domain/textSchema';

export function createStartSessionSchema(isRecipient) {
  return object({
    clientId: string().required('sessions.start.errors.client'),
    ...serviceFieldSchemas,
    visitingWorkerName: isRecipient
      ? buildTextSchema(MAX_LENGTH.name).required('sessions.start.errors.visitingWorker')
      : string().strip(),
  });
}

/** The values that repeat the last session of `client`, who may be absent. */
export function getInitialValues(client, sector) {
  const { serviceType = '', visitingWorkerName = '' } = client?.lastSession ?? {};
  return {
    clientId: client?.id ?? '',
    ...toServiceValues(serviceType, sector),
    visitingWorkerName,
  };
}

/** Turns validated form values into the argument of `recorder.startSession`. */
export function toSessionDetails({ clientId, visitingWorkerName, ...serviceValues }) {
  return { clientId, serviceType: fromServiceValues(serviceValues), visitingWorkerName };
}
