import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

/** Says that a session with these `amendments` is void, or which of its values are amended. */
export function AmendmentBanner({ amendments }) {
  const { t } = useTranslation();
  const voidAmendment = amendments.find(({ field }) => field === 'void');

  if (voidAmendment) {
    return (
      <Banner
        tone="error"
        icon={Ban}
        title={t('amendments.banner.voidTitle')}
        message={t('amendments.banner.voidMessage', { reason: voidAmendment.reason })}
      />
    );
  }

  const fieldNames = amendments.map(({ field }) =>
    t([`amendments.fields.${field}`, 'amendments.fields.unknown']).toLowerCase(),
  );
  return (
    <Banner
      icon={FilePen}
      title={t('amendments.banner.title', { fields: [...new Set(fieldNames)].join(', ') })}
      message={t('amendments.banner.message')}
    />
  );
}
