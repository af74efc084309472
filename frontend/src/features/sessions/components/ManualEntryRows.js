import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockFading from 'lucide-react-native/icons/clock-fading';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useAuth } from '@/context/AuthContext';
import { ROUTES } from '@/navigation/routes';

/** Replaces Start Session with the form of a past visit or, for a worker, of a no-show. */
export function ManualEntryRows({ clientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAuth().user;

  return (
    <>
      <SectionHeader title={t('claims.entry.heading')} />
      <RowGroup>
        {role !== 'recipient' && (
          <ListRow
            icon={CalendarX}
            title={t('claims.noShow.action')}
            subtitle={t('claims.noShow.actionHint')}
            onPress={() => navigation.replace(ROUTES.NO_SHOW, { clientId })}
          />
        )}
        <ListRow
          icon={ClockFading}
          title={t('claims.pastVisit.action')}
          subtitle={t('claims.pastVisit.actionHint')}
          onPress={() => navigation.replace(ROUTES.PAST_VISIT, { clientId })}
        />
      </RowGroup>
    </>
  );
}
