import DoorClosed from 'lucide-react-native/icons/door-closed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import { TypedTimeFields } from '../components/TypedTimeFields';
import { useManualEntryForm } from '../hooks/useManualEntryForm';
import { previewTypedTimes } from '../typedTimes';

import { Card } from '@/components/Card';
import { CheckboxField } from '@/components/CheckboxField';
import { ChipField } from '@/components/ChipField';
import { ChoiceField } from '@/components/ChoiceField';
import { FormField } from '@/components/FormField';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { MAX_LENGTH } from '@/domain/limits';
import {
  canBeAtDoor,
  NO_SHOW_KINDS,
  NO_SHOW_REASONS,
  parseBookedTimes,
} from '@/domain/manualEntry';
import { buildTextSchema } from '@/domain/textSchema';
import { MINUTE_MS } from '@/domain/time';
import { ClientsLoader } from '@/features/sessions/components/ClientsLoader';
import { VisitFields } from '@/features/sessions/components/VisitFields';
import { useNow } from '@/features/sessions/hooks/useNow';
import { formatNoShowKind } from '@/locales/claimText';

const KIND_ICONS = { no_show: DoorClosed, late_cancellation: PhoneOff };

const fieldSchemas = {
  reason: string().required('claims.noShow.reasonRequired'),
  notes: buildTextSchema(MAX_LENGTH.notes).when('reason', {
    is: 'other',
    then: (schema) => schema.required('claims.noShow.detailsRequired'),
  }),
};

function NoShowForm({ clients, initialClient }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const nowMs = useNow(MINUTE_MS);
  const form = useManualEntryForm({
    initialClient,
    parseTimes: parseBookedTimes,
    fieldSchemas,
    fieldValues: { kind: 'no_show', isAtDoor: true, reason: '', notes: '' },
    createSession: recorder.recordNoShow,
  });
  const { control } = form;
  const { times } = previewTypedTimes(useWatch({ control }));

  function applyKind(kind) {
    form.setValue('isAtDoor', kind === 'no_show');
    form.trigger('times');
  }

  return (
    <Screen
      title={t('claims.noShow.title')}
      footer={<SaveFooter form={form} isLongForm label={t('claims.entry.continue')} />}
    >
      <FormField
        control={control}
        name="kind"
        component={ChoiceField}
        label={t('claims.noShow.kindTitle')}
        options={NO_SHOW_KINDS.map((kind) => ({
          value: kind,
          label: formatNoShowKind(kind),
          description: t(`claims.noShow.kindDescriptions.${kind}`),
          icon: KIND_ICONS[kind],
        }))}
        onChanged={applyKind}
      />
      <VisitFields form={form} clients={clients} heading={t('claims.noShow.visitHeading')}>
        <Card title={t('claims.noShow.timesTitle')}>
          <TypedTimeFields form={form} />
          {times && canBeAtDoor(times, nowMs) && (
            <FormField
              control={control}
              name="isAtDoor"
              component={CheckboxField}
              label={t('claims.noShow.atDoor')}
              description={t('claims.noShow.atDoorHint')}
            />
          )}
        </Card>
        <Card title={t('claims.noShow.reasonTitle')}>
          <FormField
            control={control}
            name="reason"
            deps="notes"
            component={ChipField}
            label={t('claims.noShow.reasonTitle')}
            options={NO_SHOW_REASONS.map((reason) => ({
              value: reason,
              label: t(`claims.noShow.reasons.${reason}`),
            }))}
          />
          <FormField
            control={control}
            name="notes"
            label={t('claims.noShow.details')}
            hint={t('claims.noShow.detailsHint')}
            multiline
          />
        </Card>
      </VisitFields>
    </Screen>
  );
}

export function NoShowScreen({ route }) {
  const { t } = useTranslation();

  return (
    <ClientsLoader title={t('claims.noShow.title')} clientId={route.params.clientId}>
      {(formProps) => <NoShowForm {...formProps} />}
    </ClientsLoader>
  );
}
