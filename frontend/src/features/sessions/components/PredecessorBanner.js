import { useQuery } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAccount } from '@/context/AccountContext';
import { QUERY_KEYS } from '@/services/queryKeys';

/** Tells the recording worker when the session that `prevHash` names is not on this device. */
export function PredecessorBanner({ session }) {
  const { t } = useTranslation();
  const { verifier } = useAccount();
  const { data: isMissing } = useQuery({
    queryKey: [...QUERY_KEYS.sessionLists, 'isPredecessorMissing', session.id],
    queryFn: () => verifier.isPredecessorMissing(session),
  });

  return (
    isMissing && (
      <Banner
        icon={Unlink}
        title={t('sessions.predecessor.title')}
        message={t('sessions.predecessor.message')}
      />
    )
  );
}
