import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAuth } from '@/context/AuthContext';
import { getReportingDeadline } from '@/domain/incidents';
import { isProviderAdmin } from '@/domain/providers';

/** `record` needs only the fields that `getReportingDeadline` reads. */
export function DeadlineBanner({ record }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const deadline = getReportingDeadline(record);
  const isListed = deadline !== 'none';
  const advice = t(`incidents.deadline.${isListed ? 'advice' : 'unlistedAdvice'}`, {
    context: record.scheme,
  });
  const contact = t('incidents.deadline.contact', { context: isProviderAdmin(user) && 'admin' });

  return (
    <Banner
      tone={isListed ? 'warning' : 'info'}
      icon={Clock}
      title={t(`incidents.deadline.${deadline}`, { context: record.scheme })}
      message={`${advice} ${contact}`}
    />
  );
}
