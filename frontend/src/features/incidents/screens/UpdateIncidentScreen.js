import { useTranslation } from 'react-i18next';

import { ClassificationFields } from '../components/ClassificationFields';
import { IncidentFooter } from '../components/IncidentFooter';
import { useIncidentForm } from '../hooks/useIncidentForm';
import { buildUpdateValues, updateSchema } from '../incidentForm';

import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { getLatestRecord } from '@/domain/incidents';

/** Params: `group`, an incident with its updates. Sealed records never change, so it stays valid. */
export function UpdateIncidentScreen({ route }) {
  const { t } = useTranslation();
  const { incidentRecorder } = useAccount();
  const { group } = route.params;
  const form = useIncidentForm({
    draftId: group.incident.id,
    schema: updateSchema,
    defaultValues: buildUpdateValues(getLatestRecord(group)),
    saveValues: (values) => incidentRecorder.recordUpdate(group.incident, values),
  });

  return (
    <Screen
      title={t('incidents.update.action')}
      footer={<IncidentFooter form={form} label={t('incidents.update.save')} />}
    >
      <Card title={group.incident.clientName}>
        <FormField
          control={form.control}
          name="description"
          label={t('incidents.fields.description')}
          hint={t('incidents.update.hint')}
          multiline
        />
      </Card>
      <ClassificationFields control={form.control} scheme={group.incident.scheme} />
    </Screen>
  );
}
