import { TextField } from './TextField';

export function EmailField(fieldProps) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...fieldProps} />;
}
