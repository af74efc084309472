import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useServices } from '@/context/ServicesContext';

const PERMISSION_STATUSES = ['denied', 'approximate'];

/** Explains why `location`, a result of `useLocationCapture`, lowers the score. */
export function LocationBanner({ location: { status, canRetry, retry, error }, isNoShow }) {
  const { t } = useTranslation();
  const { appSettings } = useServices();

  if (error) return <ErrorBanner error={error} onRetry={canRetry && retry} />;
  if (status === 'accurate' || status === 'locating') return null;

  const effect = isNoShow
    ? t('claims.noShow.locationEffect')
    : t([`sessions.location.${status}.effect`, 'sessions.location.missingEffect']);
  const remedy = t([`sessions.location.${status}.remedy`, 'sessions.location.signalRemedy']);

  return (
    <>
      <Banner
        tone="warning"
        icon={MapPinOff}
        title={t(`sessions.location.${status}.title`)}
        message={canRetry ? `${effect} ${remedy}` : effect}
        action={canRetry && { label: t('sessions.location.retry'), onPress: retry }}
      />
      {PERMISSION_STATUSES.includes(status) && (
        <Button
          label={t('common.openSettings')}
          icon={Settings}
          variant="secondary"
          onPress={appSettings.open}
        />
      )}
    </>
  );
}
