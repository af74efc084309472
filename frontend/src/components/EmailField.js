import Mail from 'lucide-react-native/icons/mail';
import { TextInput } from 'react-native-paper';

import { TextField } from './TextField';
import { useIsNarrowWindow } from './useIsNarrowWindow';

function renderMailIcon({ color }) {
  return <Mail size={20} color={color} />;
}

export function EmailField(fieldProps) {
  const isNarrow = useIsNarrowWindow();

  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      // Paper renders every icon as a button, which screen readers and keyboards must skip here.
      left={!isNarrow && <TextInput.Icon icon={renderMailIcon} aria-hidden tabIndex={-1} />}
      {...fieldProps}
    />
  );
}
