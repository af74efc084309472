import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { PlanEndedBanner } from '../components/PlanEndedBanner';
import { ProviderRow } from '../components/ProviderRow';
import { TeamRoster } from '../components/TeamRoster';
import { useProvider } from '../hooks/useTeamQueries';

import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { RowsSkeleton } from '@/components/Skeleton';
import { usePlanLock } from '@/features/plans';
import { StaleDataBanner } from '@/features/sessions/remote/StaleDataBanner';
import { ROUTES } from '@/navigation/routes';
import { useTheme } from '@/theme';

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLocked } = usePlanLock('team');
  const query = useProvider();

  const inviteButton = query.data && !isLocked && (
    <Button
      label={t('team.invite.title')}
      icon={UserPlus}
      onPress={() => navigation.navigate(ROUTES.INVITE_WORKER)}
    />
  );

  return (
    <Screen title={t('team.title')} footer={inviteButton} onRefresh={query.refetch}>
      <PlanEndedBanner />
      <StaleDataBanner query={query} />
      <QueryContent query={query} skeleton={<RowsSkeleton rowCounts={[1, 1, 3]} />}>
        {(provider) => (
          <>
            <RowGroup>
              <ProviderRow
                provider={provider}
                accessibilityHint={t('team.form.editTitle')}
                trailing={<Pencil size={20} color={colors.primary} />}
                onPress={() => navigation.navigate(ROUTES.PROVIDER_FORM)}
              />
            </RowGroup>
            <TeamRoster provider={provider} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
