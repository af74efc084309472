import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { previewTypedTimes } from '../typedTimes';

import { DateTimeField } from '@/components/DateTimeField';
import { FieldMessage } from '@/components/FieldMessage';
import { FormField } from '@/components/FormField';
import { Column, Row } from '@/components/Stack';
import { formatSessionDuration, isOvernight } from '@/features/sessions/sessionText';

// At the default text size. Where both do not fit, the fields stack.
const MIN_TIME_FIELD_WIDTH = 140;

function describeDuration(t, times) {
  const key = isOvernight(times) ? 'durationOvernight' : 'duration';
  return t(`claims.entry.${key}`, { duration: formatSessionDuration(times) });
}

/** The fields of `timeFieldSchemas`, above the duration that they give. */
export function TypedTimeFields({ control, maximumDate }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { times, errorCode } = previewTypedTimes(useWatch({ control }));

  return (
    <Column gap="md">
      <FormField
        control={control}
        name="date"
        component={DateTimeField}
        label={t('claims.entry.date')}
        maximumDate={maximumDate}
      />
      <FieldMessage
        error={errorCode && t(`errors.${errorCode}`)}
        hint={times && describeDuration(t, times)}
      >
        <Row isWrapping style={styles.row}>
          {['startTime', 'endTime'].map((name) => (
            <View
              key={name}
              style={[styles.field, { flexBasis: MIN_TIME_FIELD_WIDTH * fontScale }]}
            >
              <FormField
                control={control}
                name={name}
                component={DateTimeField}
                mode="time"
                label={t(`claims.entry.${name}`)}
              />
            </View>
          ))}
        </Row>
      </FieldMessage>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
