import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';

export function FilterSection({ label, children }) {
  return (
    <Column gap="xs">
      <Text variant="label" role="heading">
        {label}
      </Text>
      {children}
    </Column>
  );
}
