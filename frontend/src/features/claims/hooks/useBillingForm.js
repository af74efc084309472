import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { billingFieldSchemas, fromBillingValues, toBillingValues } from '../billingFields';

import { useToast } from '@/components/ToastProvider';
import { useSaveForm } from '@/components/useSaveForm';
import { useAccount } from '@/context/AccountContext';
import { suggestBilling } from '@/domain/billingSuggestions';
import { serialiseBilling } from '@/domain/evidenceRecord';
import { reasonSchema } from '@/features/sessions/components/ReasonField';

const openSchema = object(billingFieldSchemas);
const amendmentSchema = openSchema.shape({ reason: reasonSchema });

/** Edits the billing details of an ended session, or amends those of a finalised one. */
export function useBillingForm(session, history) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const showToast = useToast();
  const isAmendment = session.status === 'finalised';
  const [defaultValues] = useState(() => ({
    ...toBillingValues(session.billing ?? suggestBilling(session, history)),
    reason: '',
  }));

  async function amendBilling(billing, reason) {
    const changes = { billing: serialiseBilling(billing) };
    await recorder.amendSession(session.id, { changes, reason });
    showToast(t('amendments.form.done'));
  }

  const form = useSaveForm({
    schema: isAmendment ? amendmentSchema : openSchema,
    defaultValues,
    saveValues: (values) =>
      isAmendment
        ? amendBilling(fromBillingValues(values), values.reason)
        : recorder.saveBilling(session.id, fromBillingValues(values)),
  });
  const removeBilling = () => form.runAndClose(() => recorder.saveBilling(session.id, undefined));

  return { ...form, isAmendment, removeBilling };
}
