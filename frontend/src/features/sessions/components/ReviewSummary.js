import { useTranslation } from 'react-i18next';

import { describeDuration, formatSessionDate, isOvernight } from '../sessionText';

import { ScoreBadge } from './ScoreRing';
import { EntryModeBadge } from './SessionBadges';
import { SessionMark } from './SessionMark';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { calculateProofScore } from '@/domain/proofScore';
import { formatTimeRange } from '@/locales/format';

/** The score, client, service and times of an ended session. */
export function ReviewSummary({ session }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const { noShow, enteredLater } = session;
  const score = calculateProofScore(session);
  const lines = [
    session.serviceType,
    session.visitingWorkerName && t('sessions.withWorker', { name: session.visitingWorkerName }),
    // The times of an overnight session name both dates themselves.
    !isOvernight(session) && formatSessionDate(session),
    `${formatTimeRange(session)}, ${describeDuration(t, session)}`,
  ];

  return (
    <Card>
      <Row gap="lg">
        <SessionMark isNoShow={Boolean(noShow)} score={score} size={noShow || isNarrow ? 64 : 92} />
        <Column gap="xs" isFlexible>
          <Row gap="xs" isWrapping>
            {!noShow && <ScoreBadge score={score} />}
            <EntryModeBadge noShowKind={noShow?.kind} isEnteredLater={Boolean(enteredLater)} />
          </Row>
          <Text variant="labelLarge">{session.client.name}</Text>
          <Text variant="caption" color="secondaryText">
            {lines.filter(Boolean).join('\n')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
