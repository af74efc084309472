import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createThemedStyles, radius } from '@/theme';

/** Steps through the weeks up to the current one, on a GradientHeader. `week` is from `useWeek`. */
export function WeekPicker({ week: { label, offset, setOffset }, style }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row style={[styles.picker, style]}>
      <IconButton
        icon={ChevronLeft}
        label={t('team.week.previous')}
        color="onHeader"
        onPress={() => setOffset(offset - 1)}
      />
      <Text
        variant="captionStrong"
        aria-live="polite"
        color="onHeader"
        isCentred
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('team.week.next')}
        color="onHeader"
        isDisabled={offset === 0}
        onPress={() => setOffset(offset + 1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Without the fill, the left arrow reads as Back.
  picker: { flexShrink: 1, gap: 0, borderRadius: radius.pill, backgroundColor: colors.headerInset },
  // A steady width keeps the arrows under the thumb from one week to the next.
  label: { flexShrink: 1, minWidth: 104 },
}));
