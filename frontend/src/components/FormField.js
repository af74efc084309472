import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/**
 * Binds a field component to react-hook-form. A validation message is a locale key, or
 * `{key, values}` when its text has parameters.
 */
export function FormField({ control, name, component: Field = TextField, ...fieldProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const message = fieldState.error?.message;

  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={message && t(message.key ?? message, message.values)}
    />
  );
}
