import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAuth } from '@/context/AuthContext';
import { isProviderAdmin } from '@/domain/providers';

export function NoReportBanner() {
  const { t } = useTranslation();
  const { user } = useAuth();
  const message = t('incidents.noReport.message', { context: isProviderAdmin(user) && 'admin' });

  return <Banner title={t('incidents.noReport.title')} message={message} />;
}
