import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { previewTypedTimes } from '../typedTimes';

import { DateTimeField } from '@/components/DateTimeField';
import { DateTimeRow } from '@/components/DateTimeRow';
import { FieldMessage } from '@/components/FieldMessage';
import { FormField } from '@/components/FormField';
import { Column } from '@/components/Stack';
import { formatSessionDuration, isOvernight } from '@/features/sessions/sessionText';

function describeDuration(t, times) {
  const key = isOvernight(times) ? 'durationOvernight' : 'duration';
  return t(`claims.entry.${key}`, { duration: formatSessionDuration(times) });
}

/** The fields of `buildTimeFieldSchemas`, above their duration or the reason that it is refused. */
export function TypedTimeFields({ form: { control, trigger }, maximumDate }) {
  const { t } = useTranslation();
  const { times } = previewTypedTimes(useWatch({ control }));
  const error = useFormState({ control }).errors.times;
  const validateTimes = () => trigger('times');

  return (
    <Column gap="md">
      <FormField
        control={control}
        name="date"
        component={DateTimeField}
        label={t('claims.entry.date')}
        maximumDate={maximumDate}
        onChanged={validateTimes}
      />
      <FieldMessage error={error && t(error.message)} hint={times && describeDuration(t, times)}>
        <DateTimeRow
          control={control}
          fields={[
            { name: 'startTime', mode: 'time', label: t('claims.entry.startTime') },
            { name: 'endTime', mode: 'time', label: t('claims.entry.endTime') },
          ]}
          onChanged={validateTimes}
        />
      </FieldMessage>
    </Column>
  );
}
