import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, fonts, radius, spacing, useTheme } from '@/theme';

// With more tabs, or larger text, an equal share of 320 dp is too narrow for the longest label.
const MAX_EQUAL_TAB_COUNT = 3;

function TabButton({ label, renderIcon, isSelected, hasEqualWidth, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'secondaryText';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, hasEqualWidth && styles.equalTab]}
    >
      <View style={styles.icon}>
        {isSelected && <View style={styles.pill} />}
        <View>{renderIcon({ color: colors[color], size: 22 })}</View>
      </View>
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const hasEqualTabs = state.routes.length <= MAX_EQUAL_TAB_COUNT && fontScale <= 1;

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          label={descriptors[route.key].options.title}
          renderIcon={descriptors[route.key].options.tabBarIcon}
          isSelected={index === state.index}
          hasEqualWidth={hasEqualTabs}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
  equalTab: { flexBasis: 0 },
  // Narrower than the pill, to leave room between five labels at 320 dp.
  icon: { width: 40, height: 32, alignItems: 'center', justifyContent: 'center' },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.sm,
    right: -spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tones.brand.fill,
  },
  label: { fontFamily: fonts.medium },
}));
