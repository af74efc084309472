import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/locales/format';

function listFields(t, session) {
  const { client, worker, visitingWorkerName, attestation, endUtcOffsetMin } = session;
  const funding = [t(`common.fundingType.${client.fundingType}`), client.fundingRef];
  return Object.entries({
    worker: visitingWorkerName ?? [worker.name, worker.businessName].filter(Boolean).join(', '),
    recordedBy: visitingWorkerName && worker.name,
    funding: funding.filter(Boolean).join(', '),
    received: attestation && formatDateTime(attestation.receivedAt, endUtcOffsetMin),
    hash: session.contentHash.replace(/(.{8})(?!$)/g, '$1 '),
  }).filter(([, value]) => value);
}

/** Who recorded a finalised session, its funding and its hash. */
export function RecordCard({ session }) {
  const { t } = useTranslation();

  return (
    <Card title={t('sessions.record.title')}>
      {listFields(t, session).map(([key, value]) => (
        <Column key={key} accessible>
          <Text variant="small" color="secondaryText">
            {t(`sessions.record.${key}`)}
          </Text>
          <Text variant={key === 'hash' ? 'caption' : 'body'} selectable>
            {value}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
