import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { usePlanLock } from '@/features/plans';

/** Shown to an admin whose Provider plan has lapsed. */
export function PlanEndedBanner() {
  const { t } = useTranslation();
  const { isLocked, openPlans } = usePlanLock('team');

  return (
    isLocked && (
      <Banner
        tone="warning"
        title={t('team.planEnded.title')}
        message={t('team.planEnded.message')}
        action={{ label: t('plans.seePlans'), onPress: openPlans }}
      />
    )
  );
}
