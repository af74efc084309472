import { string } from 'yup';

import { MAX_LENGTH } from '@/domain/limits';
import { listServiceTypes } from '@/domain/serviceTypes';
import { buildTextSchema } from '@/domain/textSchema';

export const OTHER_SERVICE = 'other';

export const serviceFieldSchemas = {
  service: string().required('sessions.start.errors.service'),
  otherService: string().when('service', {
    is: OTHER_SERVICE,
    then: () =>
      buildTextSchema(MAX_LENGTH.serviceType).required('sessions.start.errors.otherService'),
  }),
};

/** The form values of `serviceType`, which is empty when none is chosen. */
export function toServiceValues(serviceType, sector) {
  const isOther = serviceType !== '' && !listServiceTypes(sector).includes(serviceType);
  return {
    service: isOther ? OTHER_SERVICE : serviceType,
    otherService: isOther ? serviceType : '',
  };
}

/** The inverse of `toServiceValues`. */
export function fromServiceValues({ service, otherService }) {
  return service === OTHER_SERVICE ? otherService : service;
}
