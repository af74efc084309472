import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useToday } from '../hooks/useToday';

import { SessionCard } from './SessionCard';

import { SectionHeader } from '@/components/SectionHeader';
import { useRefreshControl } from '@/components/useRefreshControl';
import { groupSummariesByDate } from '@/domain/sessionFilters';
import { calculateTotals } from '@/domain/sessionSummary';
import { formatDate, formatDuration } from '@/locales/format';
import { spacing } from '@/theme';

const MemoisedSessionCard = memo(SessionCard);

const DayHeader = memo(function DayHeader({ day: { localDate, summaries }, today }) {
  const { sessionCount, durationMs } = calculateTotals(summaries);
  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);

  return (
    <SectionHeader
      title={formatDate(localDate, isThisYear ? 'heading' : 'weekday')}
      detail={sessionCount > 0 && formatDuration(durationMs)}
    />
  );
});

// One flat array, because SectionList walks every section to find each row.
function buildRows(summaries) {
  const rows = [];
  for (const day of groupSummariesByDate(summaries)) rows.push(day, ...day.summaries);
  return rows;
}

/**
 * A virtualised list of `summaries` under day headings with each day's hours. Keep the identity of
 * `summaries` and `onOpen` stable. Other props, such as `onEndReached`, go to the FlatList.
 */
export function SessionDayList({ summaries, showsWorker, onOpen, onRefresh, ...listProps }) {
  const today = useToday();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = useMemo(() => buildRows(summaries), [summaries]);

  function renderRow({ item }) {
    return (
      <View style={styles.row}>
        {item.summaries ? (
          <DayHeader day={item} today={today} />
        ) : (
          <MemoisedSessionCard summary={item} showsWorker={showsWorker} onPress={onOpen} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.id ?? row.localDate}
      renderItem={renderRow}
      windowSize={9}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  // Padding, since the list's spacers do not account for a container's `gap`.
  row: { paddingBottom: spacing.md },
});
