import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { lazy } from 'yup';

import { buildTimeFieldSchemas } from '../typedTimes';

import { useSaveForm } from '@/components/useSaveForm';
import { useAuth } from '@/context/AuthContext';
import { getDeviceLocalDate } from '@/domain/time';
import { getSessionRoute } from '@/features/sessions/sessionRoutes';
import {
  createStartSessionSchema,
  getInitialValues,
  toSessionDetails,
} from '@/features/sessions/startSessionForm';

/**
 * A form of the client, service and typed times, plus the fields of `fieldSchemas` and `fieldValues`.
 * `parseTimes` validates the times.
 * `createSession(details)` stores the ended session, whose Review then replaces the form.
 */
export function useManualEntryForm({
  initialClient,
  parseTimes,
  fieldSchemas,
  fieldValues,
  createSession,
}) {
  const navigation = useNavigation();
  const { role, sector } = useAuth().user;
  const [defaultValues] = useState(() => ({
    ...getInitialValues(initialClient, sector),
    date: getDeviceLocalDate(Date.now()),
    startTime: '',
    endTime: '',
    ...fieldValues,
  }));
  const schema = createStartSessionSchema(role === 'recipient').shape({
    ...buildTimeFieldSchemas(parseTimes),
    ...fieldSchemas,
  });

  return useSaveForm({
    // The other fields are hidden until a client is chosen, so they must not count as errors.
    schema: lazy(({ clientId }) => (clientId ? schema : schema.pick(['clientId']))),
    defaultValues,
    saveValues: (rawValues) => {
      const values = schema.cast(rawValues);
      return createSession({ ...values, ...toSessionDetails(values) });
    },
    leaveScreen: (session) => navigation.replace(...getSessionRoute(session)),
  });
}
