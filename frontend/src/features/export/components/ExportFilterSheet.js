import { useTranslation } from 'react-i18next';

import { describeFundingType } from '../filterText';

import { BottomSheet } from '@/components/BottomSheet';
import { Chip, ChipGroup } from '@/components/Chip';
import { FUNDING_TYPES } from '@/domain/fundingTypes';
import { DateRangeField } from '@/features/sessions/filters/DateRangeField';
import { FilterSection } from '@/features/sessions/filters/FilterSection';
import { MultipleChoiceField } from '@/features/sessions/filters/MultipleChoiceField';

function FundingTypeField({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('history.filters.fundingTypes');

  return (
    <FilterSection label={label}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {[undefined, ...FUNDING_TYPES].map((fundingType) => (
          <Chip
            key={fundingType ?? 'all'}
            role="radio"
            label={describeFundingType(t, fundingType)}
            isSelected={fundingType === value}
            onPress={() => onChange(fundingType)}
          />
        ))}
      </ChipGroup>
    </FilterSection>
  );
}

export function ExportFilterSheet({ filter, contents, onChange, onClose }) {
  const { t } = useTranslation();
  const doneLabel = t('export.filters.done', { count: contents.includedCount });

  function renderNamesField(name, choices) {
    if (choices.length < 2 && !filter[name]?.length) return null;
    return (
      <MultipleChoiceField
        label={t(`export.filters.${name}.label`)}
        options={choices.map((choice) => ({ value: choice.id, label: choice.name }))}
        value={filter[name]}
        onChange={(ids) => onChange({ ...filter, [name]: ids })}
      />
    );
  }

  return (
    <BottomSheet title={t('export.filters.title')} doneLabel={doneLabel} onClose={onClose}>
      <DateRangeField value={filter} onChange={(range) => onChange({ ...filter, ...range })} />
      {renderNamesField('clientIds', contents.clients)}
      {renderNamesField('workerIds', contents.workers)}
      <FundingTypeField
        value={filter.fundingType}
        onChange={(fundingType) => onChange({ ...filter, fundingType })}
      />
    </BottomSheet>
  );
}
