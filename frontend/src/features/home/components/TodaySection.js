import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SessionCard } from '@/features/sessions/components/SessionCard';
import { ROUTES } from '@/navigation/routes';

/** `summaries` are today's finalised sessions. */
export function TodaySection({ summaries, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader
        title={t('home.today')}
        action={{
          label: t('home.seeAll'),
          'aria-label': t('home.seeAllSessions'),
          onPress: () => navigation.navigate(ROUTES.HISTORY, { filters: {} }),
        }}
      />
      {summaries.map((summary) => (
        <SessionCard key={summary.id} summary={summary} onPress={onOpen} />
      ))}
      {summaries.length === 0 && (
        <RowGroup>
          <ListRow
            icon={CalendarCheck}
            tone="neutral"
            title={t('home.noneToday.title')}
            subtitle={t('home.noneToday.message')}
          />
        </RowGroup>
      )}
    </>
  );
}
