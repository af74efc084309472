import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DateTimeField } from '@/components/DateTimeField';
import { FormField } from '@/components/FormField';
import { SelectField } from '@/components/SelectField';
import { Column } from '@/components/Stack';
import { FUNDING_TYPES } from '@/domain/fundingTypes';
import { isTypicalNdisNumber } from '@/domain/identifiers';

export function ClientFields({ control }) {
  const { t } = useTranslation();
  const [fundingType, fundingRef] = useWatch({ control, name: ['fundingType', 'fundingRef'] });
  const isNdis = fundingType === 'ndis';
  const isUnusualNdisNumber = isNdis && fundingRef !== '' && !isTypicalNdisNumber(fundingRef);
  const fundingOptions = FUNDING_TYPES.map((value) => ({
    value,
    label: t(`common.fundingType.${value}`),
  }));

  return (
    <Card>
      <Column gap="md">
        <FormField
          control={control}
          name="name"
          label={t('clients.form.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="dob"
          component={DateTimeField}
          label={t('clients.form.dob')}
          maximumDate={new Date()}
          isClearable
        />
        <FormField
          control={control}
          name="fundingType"
          component={SelectField}
          label={t('clients.form.fundingType')}
          options={fundingOptions}
        />
        <FormField
          control={control}
          name="fundingRef"
          label={t(`clients.form.fundingRef.${fundingType}`)}
          hint={isUnusualNdisNumber && t('clients.form.unusualNdisNumber')}
          inputMode={isNdis ? 'numeric' : 'text'}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="address"
          label={t('clients.form.address')}
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="notes"
          label={t('clients.form.notes')}
          hint={t('clients.form.notesHint')}
          multiline
        />
      </Column>
    </Card>
  );
}
