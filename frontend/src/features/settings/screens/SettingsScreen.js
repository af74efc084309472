import { useTranslation } from 'react-i18next';

import { AccountRows } from '../components/AccountRows';
import { DataRows } from '../components/DataRows';
import { PreferenceRows } from '../components/PreferenceRows';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';
import { useServices } from '@/context/ServicesContext';
import { PlanRow } from '@/features/plans';
import { TeamSettings } from '@/features/team';
import { ROUTES } from '@/navigation/routes';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, email, businessName } = useAuth().user;
  const { appVersion } = useServices();

  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={[email, businessName ?? t('settings.profile.summary')].join('\n')}
          onPress={() => navigation.navigate(ROUTES.PROFILE)}
        />
        <PlanRow />
      </RowGroup>
      <TeamSettings />
      <SectionHeader title={t('settings.groups.preferences')} />
      <PreferenceRows />
      <SectionHeader title={t('settings.groups.data')} />
      <DataRows />
      <SectionHeader title={t('settings.groups.account')} />
      <AccountRows />
      <Text variant="caption" color="secondaryText" isCentred>
        {t('settings.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
