import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '../hooks/useToday';

import { FilterSection } from './FilterSection';
import { DATE_PRESETS, findDatePreset, getPresetRange, setRangeBound } from './datePresets';

import { Chip, ChipGroup } from '@/components/Chip';
import { DateTimeField } from '@/components/DateTimeField';
import { Column } from '@/components/Stack';
import { spacing } from '@/theme';

/** Picks `{fromDate, toDate}` from a preset or by date. An undefined bound is open. */
export function DateRangeField({ value, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isCustomSelected, setIsCustomSelected] = useState(false);
  const matchingPreset = findDatePreset(value, today);
  const isCustom = isCustomSelected || !DATE_PRESETS.includes(matchingPreset);

  function selectPreset(preset) {
    setIsCustomSelected(false);
    onChange(getPresetRange(preset, today));
  }

  return (
    <FilterSection label={t('history.dates.title')}>
      <ChipGroup role="radiogroup" aria-label={t('history.dates.title')}>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`history.dates.presets.${preset}`)}
            isSelected={!isCustom && preset === matchingPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip
          role="radio"
          label={t('history.dates.custom')}
          isSelected={isCustom}
          onPress={() => setIsCustomSelected(true)}
        />
      </ChipGroup>
      {isCustom && (
        <Column gap="md" style={styles.bounds}>
          {['fromDate', 'toDate'].map((boundName) => (
            <DateTimeField
              key={boundName}
              label={t(`history.dates.${boundName}`)}
              value={value[boundName]}
              isClearable
              onChange={(date) => {
                setIsCustomSelected(true);
                onChange(setRangeBound(value, boundName, date));
              }}
            />
          ))}
        </Column>
      )}
    </FilterSection>
  );
}

const styles = StyleSheet.create({ bounds: { paddingVertical: spacing.sm } });
