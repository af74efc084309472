import { useTranslation } from 'react-i18next';

import { formatSessionDate, formatSessionDuration, isOvernight } from '../sessionText';

import { ScoreBadge, ScoreRing } from './ScoreRing';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { calculateProofScore } from '@/domain/proofScore';
import { formatTimeRange } from '@/locales/format';

/** The score, client, service and times of an ended session. */
export function ReviewSummary({ session }) {
  const { t } = useTranslation();
  const score = calculateProofScore(session);
  const lines = [
    session.serviceType,
    session.visitingWorkerName && t('sessions.withWorker', { name: session.visitingWorkerName }),
    // The times of an overnight session name both dates themselves.
    !isOvernight(session) && formatSessionDate(session),
    `${formatTimeRange(session)}, ${formatSessionDuration(session)}`,
  ];

  return (
    <Card>
      <Row gap="lg">
        <ScoreRing score={score} size={92} />
        <Column gap="xs" isFlexible>
          <Row>
            <ScoreBadge score={score} />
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
