import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';

import { FactRows } from '@/components/FactRows';

const ICONS_BY_AUDIENCE = {
  admin: { dashboard: LayoutDashboard, clients: Users, private: Lock },
  inviter: { seen: Eye, benefits: Sparkles },
  member: { seen: Eye, private: Lock, benefits: Sparkles, leaving: CalendarClock },
};

/** Explains how a team works. `audience` is a key of ICONS_BY_AUDIENCE. */
export function FactList({ audience }) {
  return (
    <FactRows textKey={`team.facts.${audience}`} icons={ICONS_BY_AUDIENCE[audience]} tone="info" />
  );
}
