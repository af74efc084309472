import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { FieldMessage } from './FieldMessage';
import { MAX_FONT_SCALE } from './fontScale';

import { radius } from '@/theme';

/** An outlined input, designed to sit on a Card. Other props go to the native TextInput. */
export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  multiline,
  contentStyle,
  ...inputProps
}) {
  return (
    <FieldMessage error={error} hint={hint}>
      <TextInput
        {...inputProps}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={value}
        onChangeText={onChange}
        error={Boolean(error)}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        outlineStyle={styles.outline}
        contentStyle={[multiline && styles.multiline, contentStyle]}
      />
    </FieldMessage>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  // Longer text scrolls inside the field, which keeps the caret above the keyboard.
  multiline: { minHeight: 112, maxHeight: 168 },
});
