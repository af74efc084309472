import { useTranslation } from 'react-i18next';

import { HeaderStats } from '@/components/GradientHeader';

/** `counts` is absent while it loads. */
export function WeekStats({ counts = {} }) {
  const { t } = useTranslation();
  const stats = ['sessionCount', 'averageScore', 'weakCount'].map((name) => ({
    value: counts[name] ?? t('team.stats.noValue'),
    label: t(`team.stats.${name}`),
  }));

  return <HeaderStats stats={stats} />;
}
