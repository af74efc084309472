import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { GradientHeader } from '@/components/GradientHeader';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsKeyboardOpen } from '@/components/useIsKeyboardOpen';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { createThemedStyles, radius, spacing, useTheme } from '@/theme';

/** The brand header and the card of a sign-in step. The brand makes way for the keyboard. */
export function AuthLayout({ title, message, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isShortWindow = useIsShortWindow();

  const hero = (
    <GradientHeader isOverlapped topBar={<StackHeader color="onHeader" />}>
      {!isKeyboardOpen && (
        <Column isCentred style={styles.brand}>
          {!isShortWindow && (
            <View style={styles.mark}>
              <ShieldCheck size={42} color={colors.onHeader} />
            </View>
          )}
          <Text variant="display" color="onHeader" maxFontSizeMultiplier={1.5}>
            {t('common.appName')}
          </Text>
          <Text color="onHeader" isCentred>
            {t('auth.tagline')}
          </Text>
        </Column>
      )}
    </GradientHeader>
  );

  return (
    <Screen hero={hero}>
      <Card style={styles.card}>
        <Column gap="xs">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
        </Column>
        {children}
      </Card>
      <Row gap="sm" style={styles.privacy}>
        <Lock size={15} color={colors.secondaryText} />
        <Text variant="caption" color="secondaryText" style={styles.privacyText}>
          {t('auth.privacy')}
        </Text>
      </Row>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  brand: { paddingBottom: spacing.xl },
  mark: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.headerDivider,
    backgroundColor: colors.headerCircle,
  },
  card: { gap: spacing.lg, padding: spacing.xl },
  privacy: { justifyContent: 'center', marginTop: 'auto', paddingVertical: spacing.lg },
  privacyText: { flexShrink: 1 },
}));
