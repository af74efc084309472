import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { CheckboxField } from '@/components/CheckboxField';
import { FormField } from '@/components/FormField';
import { suggestBilling } from '@/domain/billingSuggestions';
import { toBillingValues } from '@/features/claims/billingFields';
import { BillingFields } from '@/features/claims/components/BillingFields';
import { useBillingHistory } from '@/features/claims/hooks/useBillingHistory';
import { spacing } from '@/theme';

/** Adds, changes or removes billing details. Quantity and band follow the form's own times. */
export function BillingSection({ form }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const session = form.previewSession(values);
  const { data: history = [] } = useBillingHistory(session.clientId);

  function fillSuggestion(hasBilling) {
    if (hasBilling && session.billing) return;
    // Also on unticking, so that a hidden field cannot hold an invalid value.
    const billing = session.billing ?? suggestBilling(session, history);
    for (const [name, value] of Object.entries(toBillingValues(billing))) {
      form.setValue(name, value, { shouldValidate: true });
    }
  }

  return (
    <Card style={!values.hasBilling && styles.collapsed}>
      <FormField
        control={form.control}
        name="hasBilling"
        component={CheckboxField}
        label={t('claims.form.include')}
        description={t('claims.form.includeHint')}
        onChanged={fillSuggestion}
      />
      {values.hasBilling && <BillingFields form={form} session={session} history={history} />}
    </Card>
  );
}

const styles = StyleSheet.create({ collapsed: { paddingVertical: spacing.xs } });
