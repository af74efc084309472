import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePreviousVisit } from '../hooks/usePreviousVisit';
import { appendEnteredLater, formatSessionDate } from '../sessionText';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { spacing, useTheme } from '@/theme';

/** Collapsed at first, because the client or their family may be looking at the screen. */
export function PreviousNotesCard({ session }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visit = usePreviousVisit(session);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  if (!visit?.notes.trim()) return null;

  const details = [formatSessionDate(visit), visit.serviceType].join(', ');
  return (
    <RowGroup>
      <ListRow
        icon={History}
        tone="info"
        title={t('sessions.notes.previous')}
        subtitle={appendEnteredLater(t, details, visit.enteredLater)}
        trailing={<Chevron size={20} color={colors.secondaryText} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text selectable style={styles.notes}>
          {visit.notes}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ notes: { paddingVertical: spacing.md } });
