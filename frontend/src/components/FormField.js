import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/**
 * Binds a field component to react-hook-form. A validation message is a locale key, or
 * `{key, values}` when its text has parameters. `onChanged(value)` runs after the form has the value.
 * `deps` names the fields whose rules read this one; they are validated again with it.
 */
export function FormField({
  control,
  name,
  deps,
  component: Field = TextField,
  onChanged,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  const { ref, value, onChange, onBlur } = field;
  const message = fieldState.error?.message;

  function changeValue(nextValue) {
    onChange(nextValue);
    onChanged?.(nextValue);
  }

  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={value}
      onChange={changeValue}
      onBlur={onBlur}
      error={message && t(message.key ?? message, message.values)}
    />
  );
}
