import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { getIncidentRoute } from './incidentRoute';

import { ListRow } from '@/components/ListRow';
import { getReportingDeadline } from '@/domain/incidents';
import { formatDateTime } from '@/locales/format';

const SYNC_LABEL_KEYS = {
  local: 'sessions.badges.notSynced',
  failed: 'sessions.badges.syncFailed',
};

/** A row of a RowGroup that opens `record`. `showsNames` is for a list across sessions. */
export function IncidentRow({ record, scope, showsNames }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deadline = getReportingDeadline(record);
  const type = t(`incidents.types.${record.type}`);
  const lines = [
    showsNames && record.clientName,
    formatDateTime(record.occurredAt, record.occurredUtcOffsetMin),
    showsNames &&
      scope === 'provider' &&
      t('incidents.row.recordedBy', { name: record.workerName }),
    deadline !== 'none' && t(`incidents.row.${deadline}`),
    record.syncState in SYNC_LABEL_KEYS && t(SYNC_LABEL_KEYS[record.syncState]),
  ];

  return (
    <ListRow
      icon={TriangleAlert}
      tone={deadline === 'within_24_hours' ? 'error' : 'warning'}
      title={record.parentId ? t('incidents.row.updated', { type }) : type}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate(...getIncidentRoute(record, scope))}
    />
  );
}
