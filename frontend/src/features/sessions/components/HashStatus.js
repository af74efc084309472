import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { formatDateTime } from '@/locales/format';

export const STATUS_STYLES = {
  checking: { tone: 'neutral', icon: Shield },
  verified: { tone: 'success', icon: ShieldCheck },
  mismatch: { tone: 'error', icon: ShieldAlert },
  update_required: { tone: 'info', icon: Shield },
  unchecked: { tone: 'neutral', icon: Shield },
};

/** Shows a result of the verifier, or `{status: 'checking'}`. */
export function HashStatus({ session, verification: { status, faultyCopy } }) {
  const { t } = useTranslation();

  return (
    <Banner
      {...STATUS_STYLES[status]}
      title={t(`sessions.verification.${status}.title`)}
      message={t(`sessions.verification.${status}.message`, {
        context: faultyCopy,
        dateTime:
          status === 'verified' && formatDateTime(session.finalisedAt, session.endUtcOffsetMin),
      })}
    />
  );
}
