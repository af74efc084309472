import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useAccount } from '@/context/AccountContext';

/** Offers to upload a synced session again, for a server that has lost some or all of it. */
export function ResendBanner({ session, onResent }) {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const resend = useMutation({
    mutationFn: () => syncEngine.retrySession(session.id),
    onSuccess: onResent,
  });

  return (
    <>
      <Banner
        icon={CloudUpload}
        title={t('sessions.resend.title')}
        message={t('sessions.resend.message')}
        action={{ label: t('sessions.resend.action'), onPress: resend.mutate }}
      />
      {resend.error && <ErrorBanner error={resend.error} />}
    </>
  );
}
