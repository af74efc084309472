import { useTranslation } from 'react-i18next';

import { CheckboxField } from '@/components/CheckboxField';
import { RowGroup } from '@/components/RowGroup';
import { useSyncStatus } from '@/context/useSyncStatus';
import { useIncidentList } from '@/features/incidents';

/** Shown only to an exporter who has incidents. `scope` is `own` or `provider`. */
export function IncidentsField({ scope, value, onChange }) {
  const { t } = useTranslation();
  const { data = [], isError } = useIncidentList(scope);
  const hasUnsynced = useSyncStatus().items.some(({ type }) => type === 'incident');

  return (
    (data.length > 0 || isError || value) && (
      <RowGroup>
        <CheckboxField
          label={t('incidents.export.label')}
          description={t(`incidents.export.${hasUnsynced ? 'unsyncedHint' : 'hint'}`)}
          value={value}
          onChange={onChange}
        />
      </RowGroup>
    )
  );
}
