import Bug from 'lucide-react-native/icons/bug';
import Eye from 'lucide-react-native/icons/eye';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { FactRows } from '@/components/FactRows';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';

const RECORD_ICONS = { storage: Server, sale: ShieldCheck, readers: Eye, location: MapPin };
const DISCLOSURE_ICONS = { map: MapIcon, crashReports: Bug, verification: QrCode };

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.privacy.title')}>
      <SectionHeader title={t('settings.privacy.recordsTitle')} />
      <FactRows textKey="settings.privacy.facts" icons={RECORD_ICONS} />
      <SectionHeader title={t('settings.privacy.disclosuresTitle')} />
      <FactRows textKey="settings.privacy.facts" icons={DISCLOSURE_ICONS} tone="info" />
    </Screen>
  );
}
