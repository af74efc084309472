import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { Column } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { MAX_LENGTH } from '@/domain/limits';
import { buildTextSchema } from '@/domain/textSchema';

export const reasonSchema = buildTextSchema(MAX_LENGTH.reason).required('errors.reason_required');

/** A reason in the user's words. `suggestionsKey` is the locale key of a list of common ones. */
export function ReasonField({ suggestionsKey, ...fieldProps }) {
  const { t } = useTranslation();
  const { value, onChange } = fieldProps;
  const suggestions = t(suggestionsKey, { returnObjects: true });

  return (
    <Column gap="xs">
      <TextField
        label={t('amendments.log.reason')}
        multiline
        contentStyle={styles.input}
        {...fieldProps}
      />
      {/* Hidden once the user types, so that a stray press replaces nothing of theirs. */}
      {(value === '' || suggestions.includes(value)) && (
        <ChipGroup role="radiogroup" aria-label={t('amendments.commonReasons')}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              isSelected={suggestion === value}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 56 } });
