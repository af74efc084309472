import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { fromBillingValues, toRateText } from '../billingFields';

import { SupportItemField } from './SupportItemField';

import { ChipField } from '@/components/ChipField';
import { FormField } from '@/components/FormField';
import { SelectField } from '@/components/SelectField';
import { Column } from '@/components/Stack';
import { suggestRate } from '@/domain/billingSuggestions';
import { BILLING_UNITS, CLAIM_TYPES, getClaimLine } from '@/domain/claimLine';
import { ClaimAmount } from '@/features/sessions/components/ClaimAmount';
import { formatClaimType } from '@/locales/claimText';

/** The fields of `toBillingValues`. `session` has its amended values; `history` is of `useBillingHistory`. */
export function BillingFields({ form: { control, setValue }, session, history }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const [isRateSuggested, setIsRateSuggested] = useState(!session.billing);
  const line = getClaimLine({ ...session, billing: fromBillingValues(values), isVoided: false });

  // A suggested rate belongs to its item and claim type, so it never carries over to another.
  function applySuggestedRate(changedValues) {
    const billing = fromBillingValues({ ...values, ...changedValues });
    const { unit, rateCents } = suggestRate(session, billing, history);
    if (unit) setValue('unit', unit);
    if (rateCents === undefined && !isRateSuggested) return;
    setValue('rate', toRateText(rateCents), { shouldValidate: true });
    setIsRateSuggested(true);
  }

  return (
    <Column gap="lg">
      <FormField
        control={control}
        name="itemNumber"
        component={SupportItemField}
        session={session}
        onChanged={(itemNumber) => applySuggestedRate({ itemNumber })}
      />
      <Column gap="xs">
        <FormField
          control={control}
          name="rate"
          label={t('claims.form.rate')}
          hint={t(`claims.form.${isRateSuggested && values.rate ? 'rateRemembered' : 'rateHint'}`)}
          keyboardType="decimal-pad"
          onChanged={() => setIsRateSuggested(false)}
        />
        <FormField
          control={control}
          name="unit"
          component={ChipField}
          label={t('claims.form.unit')}
          options={BILLING_UNITS.map((unit) => ({ value: unit, label: t(`claims.units.${unit}`) }))}
        />
        <ClaimAmount line={line} />
      </Column>
      <FormField
        control={control}
        name="distance"
        label={t('claims.form.distance')}
        hint={t('claims.form.distanceHint')}
        keyboardType="decimal-pad"
      />
      {!session.noShow && (
        <FormField
          control={control}
          name="claimType"
          component={SelectField}
          label={t('claims.form.claimType')}
          options={CLAIM_TYPES.map((type) => ({ value: type, label: formatClaimType(type) }))}
          onChanged={(claimType) => isRateSuggested && applySuggestedRate({ claimType })}
        />
      )}
    </Column>
  );
}
