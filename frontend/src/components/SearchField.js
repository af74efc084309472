import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { MAX_FONT_SCALE } from './fontScale';

import { createThemedStyles, fonts, MIN_TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';

export function SearchField({ label, value, onChangeText, onFocus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row gap="sm" style={styles.field}>
      <Search size={20} color={colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
