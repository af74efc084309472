import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import { usePlan } from '../hooks/usePlan';
import { describePlanStatus } from '../planText';

import { ListRow } from '@/components/ListRow';
import { useAuth } from '@/context/AuthContext';
import { ROUTES } from '@/navigation/routes';

/** A row of a RowGroup that shows the current plan and opens Plans. */
export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAuth();
  const usage = usePlan();

  return (
    <ListRow
      icon={BadgeCheck}
      title={t(`plans.titles.${usage.plan}`)}
      subtitle={describePlanStatus(t, user, usage)}
      onPress={() => navigation.navigate(ROUTES.PLANS)}
    />
  );
}
