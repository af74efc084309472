import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Given a maximum alone, the Android dialog moves any date before 1970 to 1 January 1970.
const DEFAULT_MINIMUM_DATE = new Date(1900, 0, 1);

/** The platform's own picker for `mode` (`date` or `time`), shown while it is mounted. */
export function DateTimeDialog({ minimumDate = DEFAULT_MINIMUM_DATE, ...props }) {
  const Dialog = Platform.OS === 'android' ? AndroidDialog : IosSheet;
  return <Dialog key={props.mode} minimumDate={minimumDate} {...props} />;
}

// The library's Android component resets the user's selection whenever a callback prop changes.
function AndroidDialog({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const handleValueChange = useEffectEvent((event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosSheet({ mode, value, minimumDate, maximumDate, isDark, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable
        accessible={false}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        onPress={onDismiss}
      />
      <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
        <View style={styles.actions}>
          <Button contentStyle={styles.action} onPress={onDismiss}>
            {t('common.cancel')}
          </Button>
          <Button contentStyle={styles.action} onPress={() => onConfirm(selectedDate)}>
            {t('common.done')}
          </Button>
        </View>
        <DateTimePicker
          style={styles.picker}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale="en-AU"
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.primary}
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(event, date) => setSelectedDate(date)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: 8 },
  action: { minHeight: 48 },
  picker: { alignSelf: 'center' },
});
