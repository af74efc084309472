import Building from 'lucide-react-native/icons/building-2';
import Images from 'lucide-react-native/icons/images';
import Sheet from 'lucide-react-native/icons/sheet';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { FactRows } from '@/components/FactRows';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAuth } from '@/context/AuthContext';
import { useSyncStatus } from '@/context/useSyncStatus';
import { isProviderAdmin } from '@/domain/providers';
import { ArchiveActions, UnsyncedArchiveBanner, useExportArchive } from '@/features/pack';

const CONTENT_ICONS = { sessions: Sheet, files: Images, profile: Users };

export function DownloadDataScreen() {
  const { t } = useTranslation();
  const { user } = useAuth();
  const archive = useExportArchive({});
  const unsyncedItems = useSyncStatus().items.filter(
    ({ type, status }) => type === 'incident' || (type === 'session' && status !== 'discarded'),
  );

  return (
    <Screen title={t('settings.download.title')} footer={<ArchiveActions archive={archive} />}>
      <Text color="secondaryText">{t('settings.download.message')}</Text>
      {unsyncedItems.length > 0 && <UnsyncedArchiveBanner summaries={unsyncedItems} />}
      <FactRows textKey="settings.download.contents" icons={CONTENT_ICONS} />
      {isProviderAdmin(user) && <Banner icon={Building} message={t('settings.download.admin')} />}
      <Text variant="caption" color="secondaryText">
        {t('settings.download.warning')}
      </Text>
    </Screen>
  );
}
