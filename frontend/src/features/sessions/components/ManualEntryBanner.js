import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockFading from 'lucide-react-native/icons/clock-fading';
import { useTranslation } from 'react-i18next';

import { formatEvidenceDateTime } from '../evidenceText';

import { Banner } from '@/components/Banner';
import { getManualEntry } from '@/domain/entryMode';
import { formatNoShowKind } from '@/locales/claimText';

/** Says that `session` is a no-show, or that it was entered later. */
export function ManualEntryBanner({ session }) {
  const { t } = useTranslation();
  const entry = getManualEntry(session);
  if (!entry) return null;

  const { kind, reason, recordedAt } = entry;
  const dateTime = formatEvidenceDateTime(session, recordedAt);
  return session.noShow ? (
    <Banner
      tone="warning"
      icon={CalendarX}
      title={formatNoShowKind(kind)}
      message={t('claims.noShow.banner', {
        reason: t(`claims.noShow.reasons.${reason}`),
        dateTime,
      })}
    />
  ) : (
    <Banner
      tone="warning"
      icon={ClockFading}
      title={t('claims.pastVisit.label')}
      message={t('claims.pastVisit.banner', { reason, dateTime })}
    />
  );
}
