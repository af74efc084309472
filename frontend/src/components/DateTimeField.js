import { format, parse } from 'date-fns';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldButton, FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { Row } from './Stack';

import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/theme';

const MODES = {
  date: { valuePattern: 'yyyy-MM-dd', displayPattern: 'd MMM yyyy', icon: Calendar },
  time: { valuePattern: 'HH:mm', displayPattern: 'h:mm aaa', icon: Clock },
};

// No Australian zone changes its offset on this date, so every wall-clock time exists on it.
const TIME_REFERENCE_DATE = new Date(2000, 0, 15);

/** Picks a `YYYY-MM-DD` date or, with `mode="time"`, an `HH:mm` time. An empty `value` means none. */
export function DateTimeField({
  mode = 'date',
  label,
  value,
  onChange,
  isClearable,
  minimumDate,
  maximumDate,
  error,
  hint,
}) {
  const { t } = useTranslation();
  const { DateTimeDialog } = useServices();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const { valuePattern, displayPattern, icon } = MODES[mode];
  const selectedDate = value ? parse(value, valuePattern, TIME_REFERENCE_DATE) : null;

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date) {
    setIsOpen(false);
    onChange(format(date, valuePattern));
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Row gap="xs">
        <FieldButton
          label={label}
          text={selectedDate ? format(selectedDate, displayPattern) : t('common.choose')}
          isPlaceholder={!selectedDate}
          icon={icon}
          onPress={openDialog}
        />
        {isClearable && selectedDate && (
          <IconButton
            icon={X}
            label={t('common.removeItem', { item: label })}
            color="secondaryText"
            onPress={() => onChange('')}
          />
        )}
      </Row>
      {isOpen && (
        <DateTimeDialog
          mode={mode}
          value={selectedDate ?? maximumDate ?? new Date()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          isDark={isDark}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
