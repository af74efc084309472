import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { LabelledValue } from '@/components/LabelledValue';
import { formatDateTime, formatHash } from '@/locales/format';

function listFields(t, session) {
  const { client, worker, visitingWorkerName, attestation, endUtcOffsetMin } = session;
  const funding = [t(`common.fundingType.${client.fundingType}`), client.fundingRef];
  return Object.entries({
    worker: visitingWorkerName ?? [worker.name, worker.businessName].filter(Boolean).join(', '),
    recordedBy: visitingWorkerName && worker.name,
    funding: funding.filter(Boolean).join(', '),
    received: attestation && formatDateTime(attestation.receivedAt, endUtcOffsetMin),
    hash: formatHash(session.contentHash),
  }).filter(([, value]) => value);
}

/** Who recorded a finalised session, its funding and its hash. */
export function RecordCard({ session }) {
  const { t } = useTranslation();

  return (
    <Card title={t('sessions.record.title')}>
      {listFields(t, session).map(([key, value]) => (
        <LabelledValue
          key={key}
          label={t(`sessions.record.${key}`)}
          value={value}
          variant={key === 'hash' ? 'caption' : 'body'}
        />
      ))}
    </Card>
  );
}
