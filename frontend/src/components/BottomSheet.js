import Sheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

import { createThemedStyles, radius, spacing } from '@/theme';

const SNAP_POINTS = ['92%'];

// The library exposes its decorations to screen readers as sliders, and groups the whole content.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function Backdrop(backdropProps) {
  const styles = useStyles();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      {...NOT_ACCESSIBLE}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={styles.backdrop}
    />
  );
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/**
 * A modal sheet, shown while mounted. `onClose` fires once it has slid away, after a swipe, the
 * backdrop, Android Back or the `doneLabel` button. `secondaryAction` holds a Button's props.
 */
export function BottomSheet({ title, doneLabel, secondaryAction, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);

  function closeSheet() {
    sheetRef.current.close();
  }

  // A Modal is a window of its own, so it needs its own gesture root.
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView>
        <Sheet
          {...NOT_ACCESSIBLE}
          ref={sheetRef}
          snapPoints={SNAP_POINTS}
          topInset={insets.top}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableOverDrag={false}
          // Zero also removes the padding that would hang below the window.
          overDragResistanceFactor={0}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <Row style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={closeSheet} />
          </Row>
          <BottomSheetScrollView contentContainerStyle={styles.content}>
            {children}
          </BottomSheetScrollView>
          <Row style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
            <Column isFlexible>
              <Button label={doneLabel} onPress={closeSheet} />
            </Column>
          </Row>
        </Sheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
