import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeService } from '../sessionText';

import { SessionTimer } from './SessionTimer';

import { GradientHeader } from '@/components/GradientHeader';
import { StackHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';

/** The hero of an active session: its client, timer and service, above `children`. */
export function LiveHeader({ session, children }) {
  const { t } = useTranslation();

  return (
    <GradientHeader
      topBar={<StackHeader title={session.client.name} color="onHeader" />}
      style={styles.content}
    >
      <Column isCentred>
        <SessionTimer
          startAt={session.startAt}
          variant="timer"
          color="onHeader"
          maxFontSizeMultiplier={1.15}
        />
        <Text color="onHeader" isCentred>
          {describeService(t, session)}
        </Text>
        {session.visitingWorkerName && (
          <Text color="onHeader" isCentred>
            {t('sessions.withWorker', { name: session.visitingWorkerName })}
          </Text>
        )}
      </Column>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center' } });
