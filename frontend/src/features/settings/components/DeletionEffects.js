import Building from 'lucide-react-native/icons/building-2';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import FolderX from 'lucide-react-native/icons/folder-x';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { FactRows } from '@/components/FactRows';
import { SectionHeader } from '@/components/SectionHeader';
import { useAuth } from '@/context/AuthContext';
import { isProviderAdmin } from '@/domain/providers';

const TEXT_KEY = 'settings.deletion.facts';

/** What the deletion removes and what it leaves. */
export function DeletionEffects() {
  const { t } = useTranslation();
  const { user } = useAuth();
  const isAdmin = isProviderAdmin(user);
  const values = { provider: user.provider?.name };

  const removedIcons = { records: FolderX, ...(isAdmin && { provider: Building }), access: LogOut };
  // The profile does not say whether the user once recorded for a provider, so everyone is told.
  const keptIcons = {
    ...(isAdmin ? { workers: Users } : { providerRecords: Building }),
    copies: FileText,
    subscription: CreditCard,
  };

  return (
    <>
      <SectionHeader title={t('settings.deletion.removedTitle')} />
      <FactRows textKey={TEXT_KEY} icons={removedIcons} tone="error" values={values} />
      <SectionHeader title={t('settings.deletion.keptTitle')} />
      <FactRows textKey={TEXT_KEY} icons={keptIcons} tone="info" values={values} />
    </>
  );
}
