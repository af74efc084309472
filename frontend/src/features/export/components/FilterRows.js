import CalendarRange from 'lucide-react-native/icons/calendar-range';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { describeFundingType, describeNames, listSelectedNames } from '../filterText';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { describeDateRange } from '@/features/sessions/filters/datePresets';
import { useToday } from '@/features/sessions/hooks/useToday';

/** Shows the current filter. Every row opens the same sheet. */
export function FilterRows({ filter, clients, workers, onPress }) {
  const { t } = useTranslation();
  const today = useToday();

  function renderNamesRow(name, icon, choices) {
    const names = listSelectedNames(t, choices, filter[name]);
    if (choices.length < 2 && names.length === 0) return null;
    return (
      <ListRow
        icon={icon}
        title={t(`export.filters.${name}.label`)}
        subtitle={describeNames(t, names, t(`export.filters.${name}.all`))}
        onPress={onPress}
      />
    );
  }

  return (
    <RowGroup>
      <ListRow
        icon={CalendarRange}
        title={t('history.dates.title')}
        subtitle={describeDateRange(t, filter, today)}
        onPress={onPress}
      />
      {renderNamesRow('clientIds', Users, clients)}
      {renderNamesRow('workerIds', HandHeart, workers)}
      <ListRow
        icon={Wallet}
        title={t('history.filters.fundingTypes')}
        subtitle={describeFundingType(t, filter.fundingType)}
        onPress={onPress}
      />
    </RowGroup>
  );
}
