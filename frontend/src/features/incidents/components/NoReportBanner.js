import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

export function NoReportBanner() {
  const { t } = useTranslation();

  return <Banner title={t('incidents.noReport.title')} message={t('incidents.noReport.message')} />;
}
