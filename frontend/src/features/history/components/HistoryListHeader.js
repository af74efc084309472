import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { RestoreProgress } from '@/features/sessions/components/RestoreProgress';
import { AppliedFilters } from '@/features/sessions/filters/AppliedFilters';
import { getPresetRange } from '@/features/sessions/filters/datePresets';
import { useToday } from '@/features/sessions/hooks/useToday';
import { spacing } from '@/theme';

/** The applied filters, then shortcuts to the two most used ones. */
export function HistoryListHeader({ filters, groups, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { fromDate, toDate, needsAttention } = filters;

  return (
    <View style={styles.header}>
      <AppliedFilters filters={filters} groups={groups} onChange={onChange}>
        {!fromDate && !toDate && (
          <Chip
            label={t('history.dates.presets.thisMonth')}
            onPress={() => onChange({ ...filters, ...getPresetRange('thisMonth', today) })}
          />
        )}
        <Chip
          label={t('history.needsAttention.label')}
          isRemovable={needsAttention}
          onPress={() => onChange({ ...filters, needsAttention: !needsAttention })}
        />
      </AppliedFilters>
      {needsAttention && (
        <Text variant="caption" color="secondaryText">
          {t('history.needsAttention.description')}
        </Text>
      )}
      <RestoreProgress style={styles.restore} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  restore: { marginVertical: spacing.sm },
});
