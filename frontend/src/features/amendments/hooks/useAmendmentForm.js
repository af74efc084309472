import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { buildTimeSchema, fromTimeValues, toTimeValues } from '../timeFields';

import { useToast } from '@/components/ToastProvider';
import { useSaveForm } from '@/components/useSaveForm';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { applyAmendments, parseAmendment } from '@/domain/amendments';
import { serialiseBilling } from '@/domain/evidenceRecord';
import { MAX_LENGTH } from '@/domain/limits';
import { buildTextSchema } from '@/domain/textSchema';
import {
  billingFieldSchemas,
  fromBillingValues,
  toBillingValues,
} from '@/features/claims/billingFields';
import { reasonSchema } from '@/features/sessions/components/ReasonField';
import {
  fromServiceValues,
  serviceFieldSchemas,
  toServiceValues,
} from '@/features/sessions/serviceTypeFields';

function buildSchema(session) {
  return object({
    startTime: buildTimeSchema(session, 'start'),
    endTime: buildTimeSchema(session, 'end'),
    ...serviceFieldSchemas,
    ...billingFieldSchemas,
    notes: buildTextSchema(MAX_LENGTH.notes),
    reason: reasonSchema,
  });
}

function toFormValues(session, sector) {
  const amended = applyAmendments(session);
  return {
    ...toTimeValues(amended, 'start'),
    ...toTimeValues(amended, 'end'),
    ...toServiceValues(amended.serviceType, sector),
    notes: amended.notes,
    hasBilling: Boolean(amended.billing),
    ...toBillingValues(amended.billing ?? { unit: 'hour' }),
    reason: '',
  };
}

function toAmendmentValues(values, session) {
  return {
    startAt: fromTimeValues(values, session, 'start'),
    endAt: fromTimeValues(values, session, 'end'),
    serviceType: fromServiceValues(values),
    notes: values.notes,
    billing: serialiseBilling(values.hasBilling && fromBillingValues(values)),
  };
}

export function useAmendmentForm(session) {
  const { t } = useTranslation();
  const { sector } = useAuth().user;
  const { recorder } = useAccount();
  const showToast = useToast();
  const [defaultValues] = useState(() => toFormValues(session, sector));

  // Only edited fields are sent, so that an amendment that syncs in meanwhile is not undone.
  async function saveValues(values) {
    const initialValues = toAmendmentValues(defaultValues, session);
    const changes = Object.entries(toAmendmentValues(values, session)).filter(
      ([field, value]) => value !== initialValues[field],
    );
    await recorder.amendSession(session.id, {
      changes: Object.fromEntries(changes),
      reason: values.reason,
    });
    showToast(t('amendments.form.done'));
  }

  /** The amended session with the times and service of the form's `values`. */
  function previewSession(values) {
    const { startAt, endAt, serviceType } = toAmendmentValues(values, session);
    return {
      ...applyAmendments(session),
      ...parseAmendment({ field: 'startAt', newValue: startAt }),
      ...parseAmendment({ field: 'endAt', newValue: endAt }),
      serviceType,
    };
  }

  return {
    ...useSaveForm({ schema: buildSchema(session), defaultValues, saveValues }),
    previewSession,
  };
}
