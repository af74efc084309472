import { StyleSheet } from 'react-native';

import { Column } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

import { spacing } from '@/theme';

/** Shows a field's `error`, or else its `hint`, below the field. */
export function FieldMessage({ error, hint, children }) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {children}
      {Boolean(error || hint) && (
        <Text
          variant="caption"
          color="secondaryText"
          tone={error ? 'error' : undefined}
          role={error ? 'alert' : undefined}
          aria-live="polite"
          style={styles.message}
        >
          {error || hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xs } });
