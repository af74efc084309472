import { useTranslation } from 'react-i18next';

import { parseItemNumber } from '../billingFields';

import { ChipField } from '@/components/ChipField';
import { Column } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { isTypicalItemNumber, listSupportItems } from '@/domain/supportItems';
import { BandWarning } from '@/features/sessions/components/BandWarning';
import { describeSupportItem } from '@/locales/claimText';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };

function describeItemNumber(t, itemNumber) {
  if (itemNumber && !isTypicalItemNumber(itemNumber)) return t('claims.form.itemUnusual');
  return describeSupportItem(itemNumber) ?? t('claims.form.itemHint');
}

/** An NDIS item number, typed or picked by band. Other funding has no items, only a free code. */
export function SupportItemField({ session, ...fieldProps }) {
  const { t } = useTranslation();
  const isNdis = session.client.fundingType === 'ndis';
  const itemNumber = parseItemNumber(fieldProps.value);
  const options = listSupportItems(session.serviceType)
    .filter(({ band }) => isNdis && band !== 'any')
    .map((item) => ({ value: item.itemNumber, label: t(`claims.bands.${item.band}`) }));

  return (
    <Column gap="xs">
      <TextField
        {...fieldProps}
        {...CODE_INPUT_PROPS}
        label={t(isNdis ? 'claims.form.item' : 'claims.form.code')}
        hint={isNdis ? describeItemNumber(t, itemNumber) : t('claims.form.codeHint')}
      />
      {options.length > 0 && (
        <ChipField
          label={t('claims.form.bands')}
          options={options}
          value={itemNumber}
          onChange={fieldProps.onChange}
        />
      )}
      <BandWarning session={session} itemNumber={itemNumber} />
    </Column>
  );
}
