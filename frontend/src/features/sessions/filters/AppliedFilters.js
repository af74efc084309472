import { useTranslation } from 'react-i18next';

import { useToday } from '../hooks/useToday';

import { describeDateRange } from './datePresets';
import { toggleValue } from './filterGroups';

import { Chip, ChipGroup } from '@/components/Chip';

/** A removable chip for each filter that is set, followed by `children`. */
export function AppliedFilters({ filters, groups, onChange, children }) {
  const { t } = useTranslation();
  const today = useToday();
  const { fromDate, toDate, ...undatedFilters } = filters;

  function renderGroupChips({ name, options }) {
    const values = filters[name] ?? [];
    return options
      .filter(({ value }) => values.includes(value))
      .map(({ value, label }) => (
        <Chip
          key={`${name}/${value}`}
          isRemovable
          label={label}
          onPress={() => onChange({ ...filters, [name]: toggleValue(values, value) })}
        />
      ));
  }

  return (
    <ChipGroup>
      {Boolean(fromDate || toDate) && (
        <Chip
          isRemovable
          label={describeDateRange(t, filters, today)}
          onPress={() => onChange(undatedFilters)}
        />
      )}
      {groups.flatMap(renderGroupChips)}
      {children}
    </ChipGroup>
  );
}
