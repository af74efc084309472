import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ProgressRing } from '@/components/ProgressRing';
import { getScoreBand } from '@/domain/proofScore';
import { useTheme } from '@/theme';

const BAND_TONES = { strong: 'success', fair: 'warning', weak: 'error' };

export function ScoreRing({ score, size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const band = getScoreBand(score);

  return (
    <ProgressRing
      value={score}
      size={size}
      color={colors.band[band]}
      label={t('sessions.score.label', { score, band: t(`sessions.score.bands.${band}`) })}
    />
  );
}

export function ScoreBadge({ score }) {
  const { t } = useTranslation();
  const band = getScoreBand(score);

  return <Badge label={t(`sessions.score.bands.${band}`)} tone={BAND_TONES[band]} />;
}
