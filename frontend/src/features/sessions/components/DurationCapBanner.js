import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

export function DurationCapBanner() {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      icon={AlarmClock}
      title={t('sessions.cap.title')}
      message={t('sessions.cap.message')}
    />
  );
}
