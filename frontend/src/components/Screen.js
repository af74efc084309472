import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader, TabHeader } from './ScreenHeader';
import { FixedTextLimit } from './fontScale';
import { useRefreshControl } from './useRefreshControl';
import { useScrollToFocusedField } from './useScrollToFocusedField';

import { createThemedStyles, spacing, useTheme } from '@/theme';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a title bar or a `hero`
 * (a GradientHeader), and a `footer` that holds the primary action. A screen whose child is a
 * virtualised list sets `isScrollable={false}` and gives that list `listContentStyle`.
 */
export function Screen({
  title,
  headerAction,
  hero,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshControl = useRefreshControl(onRefresh, hero ? insets.top : 0);
  const scrollRef = useScrollToFocusedField();
  const [isScrolled, setIsScrolled] = useState(false);

  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const Header = isTab ? TabHeader : StackHeader;
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      // Another screen's keyboard must not resize this one, which may hold a half-drawn signature.
      enabled={isFocused}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {isFocused && <StatusBar style={hero || isDark ? 'light' : 'dark'} />}
      {!hero && (
        <View style={{ paddingTop: insets.top }}>
          <Header title={title} action={headerAction} />
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)}
          scrollEventThrottle={50}
        >
          {hero}
          <View style={listContentStyle}>{children}</View>
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {hero && isScrolled && <View style={[styles.statusBarFill, { height: insets.top }]} />}
      <View
        style={[
          footer && styles.footer,
          { paddingBottom: bottomInset + (footer ? spacing.md : 0) },
        ]}
      >
        <FixedTextLimit>{footer}</FixedTextLimit>
      </View>
    </KeyboardAvoidingView>
  );
}

export const { listContentStyle } = StyleSheet.create({
  listContentStyle: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  // Keeps the light status bar legible once the gradient has scrolled away.
  statusBarFill: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.headerGradient[0],
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
