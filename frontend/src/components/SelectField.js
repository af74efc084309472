import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { FieldButton, FieldFrame } from './FieldFrame';

import { createThemedStyles, fonts, MIN_TOUCH_TARGET, spacing, useTheme } from '@/theme';

/** Picks one of `options` (`{value, label}`). An empty `value` means that nothing is chosen yet. */
export function SelectField({ label, options, value, onChange, error, hint }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  // The iOS picker is an inline wheel, so it stays collapsed behind its value until it is needed.
  const isWheel = Platform.OS === 'ios';
  const [isWheelOpen, setIsWheelOpen] = useState(false);

  const selectedOption = options.find((option) => option.value === value);
  // Both native pickers select by index, so the options must not move after the first choice.
  const [wasEmpty] = useState(!selectedOption);
  const hasPlaceholder = wasEmpty || !selectedOption;
  const placeholder = { value: '', label: t('common.choose') };

  function toggleWheel() {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      {isWheel && (
        <FieldButton
          label={label}
          text={(selectedOption ?? placeholder).label}
          isPlaceholder={!selectedOption}
          icon={ChevronDown}
          onPress={toggleWheel}
        />
      )}
      {(!isWheel || isWheelOpen) && (
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={(selectedOption ?? placeholder).value}
          onValueChange={(nextValue) => onChange(nextValue)}
          dropdownIconColor={colors.secondaryText}
          style={!isWheel && styles.dropdown}
          itemStyle={styles.wheelItem}
        >
          {(hasPlaceholder ? [placeholder, ...options] : options).map((option) => (
            <Picker.Item
              key={option.value}
              {...option}
              color={colors.text}
              style={styles.dropdownItem}
            />
          ))}
        </Picker>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dropdown: {
    minHeight: MIN_TOUCH_TARGET,
    marginHorizontal: spacing.md,
    borderWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  dropdownItem: { color: colors.text, backgroundColor: colors.surface },
  wheelItem: { fontSize: 18, color: colors.text },
}));
