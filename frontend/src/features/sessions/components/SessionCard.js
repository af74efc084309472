import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { describeService, formatSessionDate } from '../sessionText';

import { SessionBadges } from './SessionBadges';
import { SessionMark } from './SessionMark';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { useTheme } from '@/theme';

/**
 * A session summary in a list; `onPress` receives that summary. `showsDate` and `showsWorker` are
 * for lists that mix days or workers, and `caption` replaces the lines below the client's name.
 */
export function SessionCard({ summary, showsDate, showsWorker, caption, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const { colors } = useTheme();
  const workerName = summary.visitingWorkerName ?? (showsWorker && summary.workerName);
  const lines = [
    showsDate && formatSessionDate(summary),
    describeService(t, summary),
    workerName && t('sessions.withWorker', { name: workerName }),
  ];

  return (
    <Card onPress={() => onPress(summary)}>
      <Row>
        <SessionMark isNoShow={Boolean(summary.noShowKind)} score={summary.proofScore} />
        <Column gap="xs" isFlexible>
          <Column>
            <Text variant="labelLarge" numberOfLines={2}>
              {summary.clientName}
            </Text>
            <Text variant="caption" color="secondaryText">
              {caption ?? lines.filter(Boolean).join('\n')}
            </Text>
          </Column>
          <SessionBadges summary={summary} />
        </Column>
        {!isNarrow && <ChevronRight size={20} color={colors.secondaryText} />}
      </Row>
    </Card>
  );
}
