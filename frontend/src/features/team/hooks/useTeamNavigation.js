import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '@/navigation/routes';

/** Opens the provider's sessions of `week`; with `worker` (`{id, name}`), only theirs. */
export function useTeamNavigation(week, worker) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workerFilter = worker && { workerIds: [worker.id] };

  /** Without `compliance`, it lists all of the week's sessions. */
  function openSessions(compliance) {
    const textKey = compliance ? `team.compliance.${compliance}` : 'team.allSessions';
    navigation.navigate(ROUTES.REMOTE_SESSIONS, {
      scope: 'provider',
      title: t(`${textKey}.title`),
      description: [worker?.name, t(`${textKey}.description`)].filter(Boolean).join('\n'),
      fixedFilter: { ...workerFilter, compliance },
      initialFilters: week.range,
    });
  }

  function openExport() {
    const filter = { ...week.range, ...workerFilter, scope: 'provider' };
    navigation.navigate(ROUTES.EXPORT_SESSIONS, filter);
  }

  return { openSessions, openExport };
}
