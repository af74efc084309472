import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';

const ICONS_BY_AUDIENCE = {
  admin: { dashboard: LayoutDashboard, clients: Users, private: Lock },
  inviter: { seen: Eye, benefits: Sparkles },
  member: { seen: Eye, private: Lock, benefits: Sparkles, leaving: CalendarClock },
};

/** Explains how a team works. `audience` is a key of ICONS_BY_AUDIENCE. */
export function FactList({ audience }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {Object.entries(ICONS_BY_AUDIENCE[audience]).map(([fact, icon]) => (
        <ListRow
          key={fact}
          icon={icon}
          tone="info"
          title={t(`team.facts.${audience}.${fact}.title`)}
          subtitle={t(`team.facts.${audience}.${fact}.message`)}
        />
      ))}
    </RowGroup>
  );
}
