import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

import { getErrorMessage } from '@/locales/errorMessages';

/** Words `error` for the user, with Retry when `onRetry` is given. */
export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="error"
      message={getErrorMessage(t, error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
