import { object, string } from 'yup';

import { MAX_LENGTH } from '@/domain/limits';
import { listServiceTypes } from '@/domain/serviceTypes';
import { buildTextSchema } from '@/domain/textSchema';

export const OTHER_SERVICE = 'other';

export function createStartSessionSchema(isRecipient) {
  return object({
    clientId: string().required('sessions.start.errors.client'),
    service: string().required('sessions.start.errors.service'),
    otherService: string().when('service', {
      is: OTHER_SERVICE,
      then: () =>
        buildTextSchema(MAX_LENGTH.serviceType).required('sessions.start.errors.otherService'),
    }),
    visitingWorkerName: isRecipient
      ? buildTextSchema(MAX_LENGTH.name).required('sessions.start.errors.visitingWorker')
      : string().strip(),
  });
}

/** The values that repeat the last session of `client`, who may be absent. */
export function getInitialValues(client, sector) {
  const { serviceType = '', visitingWorkerName = '' } = client?.lastSession ?? {};
  const isOther = serviceType !== '' && !listServiceTypes(sector).includes(serviceType);
  return {
    clientId: client?.id ?? '',
    service: isOther ? OTHER_SERVICE : serviceType,
    otherService: isOther ? serviceType : '',
    visitingWorkerName,
  };
}

/** Turns validated form values into the argument of `recorder.startSession`. */
export function toSessionDetails({ clientId, service, otherService, visitingWorkerName }) {
  return {
    clientId,
    serviceType: service === OTHER_SERVICE ? otherService : service,
    visitingWorkerName,
  };
}
