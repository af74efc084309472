import { useTranslation } from 'react-i18next';

import { ScoreRing } from './ScoreRing';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import {
  calculateProofScore,
  getScoreBreakdown,
  MAX_POINTS,
  MIN_SCORED_NOTES_LENGTH,
} from '@/domain/proofScore';

/** The score of an active session, and the next way to raise it. */
export function ScoreProgressCard({ session }) {
  const { t } = useTranslation();
  const { points: notesPoints } = getScoreBreakdown(session).find(({ key }) => key === 'notes');
  const nextItem = notesPoints === 0 ? 'notes' : 'endLocation';

  return (
    <Card>
      <Row>
        <ScoreRing score={calculateProofScore(session)} />
        <Column isFlexible>
          <Text variant="label">{t('sessions.live.scoreSoFar')}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`sessions.live.scoreHints.${nextItem}`, {
              points: MAX_POINTS[nextItem],
              minimum: MIN_SCORED_NOTES_LENGTH,
            })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
