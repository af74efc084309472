import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DateTimeField } from './DateTimeField';
import { FormField } from './FormField';
import { Row } from './Stack';

// At the default text size.
const MIN_WIDTH_BY_MODE = { date: 164, time: 140 };

/**
 * Date and time fields of a form, side by side where they fit and stacked otherwise.
 * Each of `fields` is `{name, mode, label}`.
 */
export function DateTimeRow({ control, fields, onChanged }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row isWrapping style={styles.row}>
      {fields.map((field) => (
        <View
          key={field.name}
          style={[styles.field, { flexBasis: MIN_WIDTH_BY_MODE[field.mode] * fontScale }]}
        >
          <FormField {...field} control={control} component={DateTimeField} onChanged={onChanged} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
