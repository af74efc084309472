import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { MAX_FONT_SCALE } from '@/components/fontScale';
import { MAX_LENGTH } from '@/domain/limits';
import { getDeviceUtcOffsetMin, toInstant } from '@/domain/time';
import { formatCount, formatTime } from '@/locales/format';
import { createThemedStyles, typography, useTheme } from '@/theme';

const COUNTER_MIN_LENGTH = MAX_LENGTH.notes * 0.9;

function SaveStatus({ notes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (notes.error || notes.excessLength > 0) {
    return (
      <Text variant="captionStrong" tone="error">
        {t('sessions.notes.notSaved')}
      </Text>
    );
  }
  if (notes.isDirty || notes.savedAtMs === null) {
    return (
      <Text variant="caption" color="secondaryText">
        {t('sessions.notes.autosaves')}
      </Text>
    );
  }
  const time = formatTime(toInstant(notes.savedAtMs), getDeviceUtcOffsetMin(notes.savedAtMs));
  return (
    <Row gap="xs">
      <Check size={15} color={colors.secondaryText} />
      <Text variant="caption" color="secondaryText">
        {t('sessions.notes.saved', { time })}
      </Text>
    </Row>
  );
}

/** Edits the result of `useNotesDraft`. It has no `maxLength`, which would cut pasted text. */
export function NotesEditor({ notes, promptsKey = 'sessions.notes' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card>
      <Row gap="xs" isWrapping style={styles.header}>
        <Text variant="subheading" role="heading">
          {t('sessions.notes.title')}
        </Text>
        <SaveStatus notes={notes} />
      </Row>
      <TextInput
        aria-label={t('sessions.notes.title')}
        placeholder={t(`${promptsKey}.placeholder`)}
        placeholderTextColor={colors.secondaryText}
        value={notes.text}
        onChangeText={notes.setText}
        onFocus={() => notes.setIsFocused(true)}
        onBlur={() => notes.setIsFocused(false)}
        multiline
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      <Text variant="caption" color="secondaryText" isTabular>
        {notes.length < COUNTER_MIN_LENGTH
          ? t(`${promptsKey}.hint`)
          : t('sessions.notes.counter', {
              length: formatCount(notes.length),
              limit: formatCount(MAX_LENGTH.notes),
            })}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { justifyContent: 'space-between' },
  input: {
    ...typography.bodyLarge,
    minHeight: 120,
    // Longer notes scroll inside the field, which keeps the caret above the keyboard.
    maxHeight: 168,
    padding: 0,
    textAlignVertical: 'top',
    color: colors.text,
  },
}));
