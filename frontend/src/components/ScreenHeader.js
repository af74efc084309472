import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { FixedTextLimit } from './fontScale';

import { MIN_TOUCH_TARGET, spacing } from '@/theme';

/** The title bar of a stack screen. `color` is a key of the theme's colours. */
export function StackHeader({ title, action, color = 'text' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="xs" style={styles.stackHeader}>
      <View style={styles.slot}>
        {navigation.canGoBack() && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            color={color}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <Text
        variant="heading"
        role={title ? 'heading' : undefined}
        color={color}
        isCentred
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.slot}>
        <FixedTextLimit>{action}</FixedTextLimit>
      </View>
    </Row>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, action }) {
  return (
    <Row style={styles.tabHeader}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: 56, paddingHorizontal: spacing.xs },
  tabHeader: { minHeight: 60, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  slot: { minWidth: MIN_TOUCH_TARGET },
  title: { flex: 1 },
});
