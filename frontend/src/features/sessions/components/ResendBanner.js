import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';

/** Offers to upload a synced record again, for a server that has lost some or all of it. */
export function RecordResendBanner({ providerId, verification, onResend, onResent }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const resend = useMutation({ mutationFn: onResend, onSuccess: onResent });

  // The likely cause is the provider's purge, after which the server refuses the record for good.
  const isFormerProvider = providerId && providerId !== user.providerId;
  if (isFormerProvider && verification.problems.includes('record_lost')) {
    return (
      <Banner
        title={t('sessions.resend.formerTeam.title')}
        message={t('sessions.resend.formerTeam.message')}
      />
    );
  }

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

export function ResendBanner({ session, verification, onResent }) {
  const { syncEngine } = useAccount();

  return (
    <RecordResendBanner
      providerId={session.providerId}
      verification={verification}
      onResend={() => syncEngine.retrySession(session.id)}
      onResent={onResent}
    />
  );
}
