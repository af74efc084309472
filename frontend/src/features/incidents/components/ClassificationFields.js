import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeadlineBanner } from './DeadlineBanner';

import { CheckboxField } from '@/components/CheckboxField';
import { ChoiceField } from '@/components/ChoiceField';
import { FormField } from '@/components/FormField';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { HARM_LEVELS, INCIDENT_TYPES } from '@/domain/incidents';

/** The answers that decide the reporting deadline, followed by that deadline. */
export function ClassificationFields({ control, scheme }) {
  const { t } = useTranslation();
  const [type, harmLevel, hasPoliceGrounds] = useWatch({
    control,
    name: ['type', 'harmLevel', 'hasPoliceGrounds'],
  });

  return (
    <>
      <SectionHeader title={t('incidents.fields.type')} detail={t(`incidents.schemes.${scheme}`)} />
      <FormField
        control={control}
        name="type"
        component={ChoiceField}
        label={t('incidents.fields.type')}
        options={INCIDENT_TYPES[scheme].map((value) => ({
          value,
          label: t(`incidents.types.${value}`),
          description: value === 'other' && t('incidents.form.otherHint'),
        }))}
      />
      <SectionHeader title={t('incidents.fields.harmLevel')} />
      <FormField
        control={control}
        name="harmLevel"
        component={ChoiceField}
        label={t('incidents.fields.harmLevel')}
        options={HARM_LEVELS.map((value) => ({ value, label: t(`incidents.harmLevels.${value}`) }))}
      />
      <RowGroup>
        <FormField
          control={control}
          name="hasPoliceGrounds"
          component={CheckboxField}
          label={t('incidents.policeGrounds')}
        />
      </RowGroup>
      {Boolean(type && harmLevel) && (
        <DeadlineBanner record={{ scheme, type, harmLevel, hasPoliceGrounds }} />
      )}
    </>
  );
}
