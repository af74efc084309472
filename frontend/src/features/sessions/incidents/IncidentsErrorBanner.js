import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

/** For a section of incidents on a screen whose other content has loaded. */
export function IncidentsErrorBanner({ onRetry }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };

  return <Banner tone="warning" message={t('incidents.loadFailed')} action={action} />;
}
