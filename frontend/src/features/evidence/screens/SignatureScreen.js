import { useTranslation } from 'react-i18next';

import { OpenSessionLoader } from '../components/OpenSessionLoader';
import { SignatureCapture } from '../components/SignatureCapture';

/** The client signs, unless SignerScreen has set the `signer` parameter. */
export function SignatureScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId, signer } = route.params;

  return (
    <OpenSessionLoader sessionId={sessionId} title={t('evidence.signature.title')}>
      {(session) => (
        <SignatureCapture
          session={session}
          signer={signer ?? { signerName: session.client.name, signerRole: 'client' }}
        />
      )}
    </OpenSessionLoader>
  );
}
