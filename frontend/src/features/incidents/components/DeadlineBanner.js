import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { getReportingDeadline } from '@/domain/incidents';

/** `record` needs only the fields that `getReportingDeadline` reads. */
export function DeadlineBanner({ record }) {
  const { t } = useTranslation();
  const deadline = getReportingDeadline(record);
  const isListed = deadline !== 'none';

  return (
    <Banner
      tone={isListed ? 'warning' : 'info'}
      icon={Clock}
      title={t(`incidents.deadline.${deadline}`, { context: record.scheme })}
      message={t(`incidents.deadline.${isListed ? 'advice' : 'unlistedAdvice'}`, {
        context: record.scheme,
      })}
    />
  );
}
