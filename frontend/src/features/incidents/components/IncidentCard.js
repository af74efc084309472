import { useTranslation } from 'react-i18next';

import { IncidentStatus } from './IncidentStatus';

import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { listIncidentFields } from '@/locales/incidentText';

/** One sealed record: an incident or an update. */
export function IncidentCard({ record }) {
  const { t } = useTranslation();

  return (
    <Card title={t(record.parentId ? 'incidents.updateTitle' : 'incidents.recordTitle')}>
      <IncidentStatus record={record} />
      {listIncidentFields(t, record).map(({ name, label, value }) => (
        <Column key={name} accessible>
          <Text variant="small" color="secondaryText">
            {label}
          </Text>
          <Text variant={name === 'contentHash' ? 'caption' : 'body'} selectable>
            {value}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
