import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from './fontScale';

import { spacing } from '@/theme';

/** A heading above cards, with a `detail` text or an `action` (`{label, onPress}`) at its end. */
export function SectionHeader({ title, detail, action }) {
  // Large text moves the detail to its own line, so that the title's words are not split.
  const isWrapping = useIsLargeText() && Boolean(detail);

  return (
    <Row isWrapping={isWrapping} style={styles.header}>
      <Text
        variant="subheading"
        role="heading"
        style={isWrapping ? styles.wholeTitle : styles.title}
      >
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      )}
      {action && <Button variant="text" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  title: { flex: 1 },
  wholeTitle: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -spacing.md },
});
