import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { describeService, formatSessionDate } from '../sessionText';

import { SessionBadges } from './SessionBadges';
import { SessionMark } from './SessionMark';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/fontScale';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { useTheme } from '@/theme';

/**
 * A session summary in a list; `onPress` receives that summary. `showsDate` and `showsWorker` are
 * for lists that mix days or workers, and `caption` replaces the lines below the client's name.
 */
export function SessionCard({ summary, showsDate, showsWorker, caption, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  // A time range does not wrap, so large text needs the card's whole width.
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const workerName = summary.visitingWorkerName ?? (showsWorker && summary.workerName);
  const lines = [
    showsDate && formatSessionDate(summary),
    describeService(t, summary),
    workerName && t('sessions.withWorker', { name: workerName }),
  ];
  const mark = <SessionMark isNoShow={Boolean(summary.noShowKind)} score={summary.proofScore} />;

  return (
    <Card onPress={() => onPress(summary)}>
      {isLargeText && mark}
      <Row>
        {!isLargeText && mark}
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
        {!isNarrow && !isLargeText && <ChevronRight size={20} color={colors.secondaryText} />}
      </Row>
    </Card>
  );
}
