import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { PLAN_BY_FEATURE } from '@/domain/plans';

/** Marks a locked control with the plan that has `feature`. */
export function LockBadge({ feature }) {
  const { t } = useTranslation();
  return <Badge icon={Lock} label={t(`plans.names.${PLAN_BY_FEATURE[feature]}`)} />;
}
