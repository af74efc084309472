import { useTranslation } from 'react-i18next';

import { IncidentStatus } from './IncidentStatus';

import { Card } from '@/components/Card';
import { LabelledValue } from '@/components/LabelledValue';
import { listIncidentFields } from '@/locales/incidentText';

/** One sealed record: an incident or an update. */
export function IncidentCard({ record }) {
  const { t } = useTranslation();

  return (
    <Card title={t(record.parentId ? 'incidents.updateTitle' : 'incidents.recordTitle')}>
      <IncidentStatus record={record} />
      {listIncidentFields(t, record).map(({ name, label, value }) => (
        <LabelledValue
          key={name}
          label={label}
          value={value}
          variant={name === 'contentHash' ? 'caption' : 'body'}
        />
      ))}
    </Card>
  );
}
