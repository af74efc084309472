import { Children } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

import { createThemedStyles, spacing } from '@/theme';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }) {
  const styles = useStyles();

  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 0, paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
