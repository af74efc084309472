import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeField } from './DateRangeField';
import { MultipleChoiceField } from './MultipleChoiceField';

import { BottomSheet } from '@/components/BottomSheet';

/**
 * Edits `filters` in place: a date range and the `groups` of `listFilterGroups`. `resultCount` is
 * left out by a caller that cannot count its matches.
 */
export function FilterSheet({ filters, groups, resultCount, onChange, onClose }) {
  const { t } = useTranslation();
  // Remounts the date field on a reset, which also leaves its custom mode.
  const [resetCount, setResetCount] = useState(0);
  const showLabel =
    resultCount === undefined
      ? t('history.filters.showAll')
      : t('history.filters.show', { count: resultCount });

  function resetFilters() {
    setResetCount(resetCount + 1);
    onChange({});
  }

  return (
    <BottomSheet
      title={t('history.filters.title')}
      doneLabel={showLabel}
      secondaryAction={{ label: t('history.filters.reset'), onPress: resetFilters }}
      onClose={onClose}
    >
      <DateRangeField
        key={resetCount}
        value={filters}
        onChange={(range) => onChange({ ...filters, ...range })}
      />
      {groups.map(({ name, label, options }) => (
        <MultipleChoiceField
          key={name}
          label={label}
          options={options}
          value={filters[name]}
          onChange={(values) => onChange({ ...filters, [name]: values })}
        />
      ))}
    </BottomSheet>
  );
}
