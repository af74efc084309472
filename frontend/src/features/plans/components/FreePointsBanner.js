import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { usePlanLock } from '../hooks/usePlanLock';

import { Banner } from '@/components/Banner';
import { MAX_POINTS } from '@/domain/proofScore';

const { signature, photo, invoice } = MAX_POINTS;
const POINTS = { signature, photo, invoice, total: signature + photo + invoice };

/** Names the Proof Score points that the Free plan leaves out of an open session. */
export function FreePointsBanner({ session }) {
  const { t } = useTranslation();
  const { isLocked, openPlans } = usePlanLock('signature', { session });

  return (
    isLocked && (
      <Banner
        icon={Lock}
        title={t('plans.freePoints.title', POINTS)}
        message={t('plans.freePoints.message', POINTS)}
        action={{ label: t('plans.seePlans'), onPress: openPlans }}
      />
    )
  );
}
