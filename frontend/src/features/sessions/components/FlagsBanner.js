import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { listFlags } from '@/domain/flags';

export function FlagsBanner({ session }) {
  const { t } = useTranslation();
  const reasons = listFlags(session).map((flag) =>
    t([`sessions.flags.${flag}`, 'sessions.flags.unknown']),
  );

  return (
    reasons.length > 0 && (
      <Banner
        tone="warning"
        icon={Flag}
        title={t('sessions.flags.title')}
        message={reasons.join('\n')}
      />
    )
  );
}
