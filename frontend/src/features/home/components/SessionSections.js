import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SessionCard } from '@/features/sessions/components/SessionCard';
import { ROUTES } from '@/navigation/routes';

/** The sessions that wait to be finalised, from any day, and then today's finalised ones. */
export function SessionSections({ home: { endedSummaries, finalisedToday }, today, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFinalised = finalisedToday.length > 0;

  function renderCard(summary) {
    const showsDate = summary.localDate !== today;
    return (
      <SessionCard key={summary.id} summary={summary} showsDate={showsDate} onPress={onOpen} />
    );
  }

  return (
    <>
      {endedSummaries.length > 0 && <SectionHeader title={t('home.toFinalise')} />}
      {endedSummaries.map(renderCard)}
      <SectionHeader
        title={t('home.today')}
        action={{ label: t('home.seeAll'), onPress: () => navigation.navigate(ROUTES.HISTORY) }}
      />
      {finalisedToday.map(renderCard)}
      {!hasFinalised && (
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
