import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { buildEndChanges } from '@/domain/openSession';
import { MINUTE_MS } from '@/domain/time';
import { useFinishCorrection } from '@/features/sessions/hooks/useFinishCorrection';
import { useNow } from '@/features/sessions/hooks/useNow';
import { formatSessionDate } from '@/features/sessions/sessionText';
import { formatTimeRange } from '@/locales/format';
import { spacing } from '@/theme';

/** What the signer confirms. It scrolls on its own at large text sizes, so the pad never moves. */
export function SignatureStatement({ session, signerRole }) {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const { correctedSession } = useFinishCorrection(session);
  const times =
    session.status === 'active'
      ? t('evidence.signature.timesSoFar', {
          times: formatTimeRange({ ...session, ...buildEndChanges(session, nowMs) }),
        })
      : formatTimeRange(correctedSession);

  return (
    <ScrollView style={styles.scroll} contentContainerStyle={styles.content} persistentScrollbar>
      <Text variant="statementStrong">
        {t(`evidence.signature.statement.${signerRole}`, {
          workerName: session.visitingWorkerName ?? session.worker.name,
          clientName: session.client.name,
        })}
      </Text>
      <Text variant="statement">
        {[session.serviceType, formatSessionDate(session), times].join('\n')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.xs },
});
