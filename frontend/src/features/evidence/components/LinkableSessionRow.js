import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { CheckboxField } from '@/components/CheckboxField';
import {
  describeEntryMode,
  describeService,
  formatSessionDate,
} from '@/features/sessions/sessionText';

export function LinkableSessionRow({ summary, isSelected, onChange }) {
  const { t } = useTranslation();
  const lines = [
    describeEntryMode(t, summary),
    describeService(t, summary),
    summary.hasInvoice && t('evidence.link.replaces'),
  ];

  return (
    <Card style={styles.card}>
      <CheckboxField
        label={formatSessionDate(summary)}
        description={lines.filter(Boolean).join('\n')}
        value={isSelected}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
