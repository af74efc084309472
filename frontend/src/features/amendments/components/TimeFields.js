import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DateTimeField } from '@/components/DateTimeField';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Stack';

// Widths at the default text size. Where both do not fit, the fields stack.
const FIELDS = [
  { suffix: 'Date', mode: 'date', minWidth: 164 },
  { suffix: 'Time', mode: 'time', minWidth: 140 },
];

/** The date and time fields of `toTimeValues` for `edge`, validated on each change. */
export function TimeFields({ form, edge }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <Row isWrapping style={styles.row}>
      {FIELDS.map(({ suffix, mode, minWidth }) => (
        <View key={mode} style={[styles.field, { flexBasis: minWidth * fontScale }]}>
          <FormField
            control={form.control}
            name={`${edge}${suffix}`}
            component={DateTimeField}
            mode={mode}
            onChanged={() => form.trigger(['startTime', 'endTime'])}
            label={t(`amendments.form.${edge}${suffix}`)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
