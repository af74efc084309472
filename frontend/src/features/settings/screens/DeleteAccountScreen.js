import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';

import { DeletionEffects } from '../components/DeletionEffects';
import { DownloadDataRow } from '../components/DownloadDataRow';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { isProviderAdmin } from '@/domain/providers';
import { ROUTES } from '@/navigation/routes';

function DeleteFooter() {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const { deleteAccount, error, isPending } = useDeleteAccount();

  return (
    <>
      {!isOnline && (
        <Banner tone="warning" icon={CloudOff} message={t('settings.deletion.offline')} />
      )}
      {isOnline && error && <ErrorBanner error={error} />}
      <Button
        variant="danger"
        label={t('settings.deletion.action')}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={deleteAccount}
      />
    </>
  );
}

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { unsyncedCount } = useSyncStatus();

  return (
    <Screen title={t('settings.deletion.title')} footer={<DeleteFooter />}>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('settings.deletion.heading')}
        </Text>
        <Text color="secondaryText">{t('settings.deletion.message')}</Text>
      </Column>
      {unsyncedCount > 0 && (
        <Banner
          tone="warning"
          title={t('settings.syncStatus', { count: unsyncedCount })}
          message={t('settings.deletion.unsynced')}
          action={{
            label: t('settings.deletion.openSync'),
            onPress: () => navigation.navigate(ROUTES.SYNC_STATUS),
          }}
        />
      )}
      <RowGroup>
        <ListRow
          icon={Archive}
          tone="warning"
          title={t('settings.deletion.retention.title')}
          subtitle={t('settings.deletion.retention.message')}
        />
        <DownloadDataRow />
        {isProviderAdmin(user) && (
          <ListRow
            icon={FileDown}
            title={t('settings.deletion.exportTeam.title')}
            subtitle={t('settings.deletion.exportTeam.message')}
            onPress={() => navigation.navigate(ROUTES.EXPORT_SESSIONS, { scope: 'provider' })}
          />
        )}
      </RowGroup>
      <DeletionEffects />
    </Screen>
  );
}
