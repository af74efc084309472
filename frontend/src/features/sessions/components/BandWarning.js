import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { findBandMismatch } from '@/domain/supportItems';

/** Warns when the band of `itemNumber` does not fit the times of `session`. */
export function BandWarning({ session, itemNumber }) {
  const { t } = useTranslation();
  const mismatch = findBandMismatch(session, itemNumber);

  return (
    mismatch && (
      <Banner
        tone="warning"
        title={t('claims.mismatch.title')}
        message={t(mismatch.isPartial ? 'claims.mismatch.partial' : 'claims.mismatch.whole', {
          itemBand: t(`claims.bandPhrases.${mismatch.itemBand}`),
          otherBand: t(`claims.bandPhrases.${mismatch.otherBand}`),
        })}
      />
    )
  );
}
