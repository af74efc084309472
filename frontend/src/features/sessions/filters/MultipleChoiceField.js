import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterSection } from './FilterSection';
import { toggleValue } from './filterGroups';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';

const COLLAPSED_OPTION_COUNT = 8;

/** Chips for `options` (`{value, label}`). `value` is the array of selected values. */
export function MultipleChoiceField({ label, options, value = [], onChange }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = options.filter(
    (option, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || value.includes(option.value),
  );
  const hiddenCount = options.length - visibleOptions.length;

  return (
    <FilterSection label={label}>
      <ChipGroup role="group" aria-label={label}>
        {visibleOptions.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => onChange(toggleValue(value, option.value))}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('history.filters.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </FilterSection>
  );
}
