import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { FieldMessage } from './FieldMessage';
import { ListRow } from './ListRow';

import { useTheme } from '@/theme';

export function CheckboxField({ label, description, value, onChange, error }) {
  const { colors } = useTheme();

  return (
    <FieldMessage error={error}>
      <ListRow
        role="checkbox"
        aria-checked={value}
        title={label}
        subtitle={description}
        trailing={
          value ? (
            <SquareCheck size={24} color={colors.primary} />
          ) : (
            <Square size={24} color={colors.controlBorder} />
          )
        }
        onPress={() => onChange(!value)}
      />
    </FieldMessage>
  );
}
