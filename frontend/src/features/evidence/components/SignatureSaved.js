import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing, useTheme } from '@/theme';

/** Holds the screen until the device is handed back. Its button is away from where Accept was. */
export function SignatureSaved({ session }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  // A recipient records on their own device.
  const messageKey = session.visitingWorkerName ? 'message' : 'handBack';

  return (
    <Screen title={t('evidence.signature.title')}>
      <Column gap="lg" isCentred style={styles.content}>
        <CircleCheck size={88} strokeWidth={1.5} color={colors.tones.success.text} />
        <Text variant="display" role="heading" isCentred maxFontSizeMultiplier={1.5}>
          {t('evidence.signature.saved.title')}
        </Text>
        <Text variant="statement" isCentred>
          {t(`evidence.signature.saved.${messageKey}`, { workerName: session.worker.name })}
        </Text>
        <Button
          label={t('common.done')}
          variant="secondary"
          onPress={navigation.goBack}
          style={styles.action}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: 2 * spacing.xxl },
  action: { minWidth: 160, marginTop: spacing.sm },
});
