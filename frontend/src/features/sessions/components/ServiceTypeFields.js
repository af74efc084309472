import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OTHER_SERVICE } from '../serviceTypeFields';

import { FormField } from '@/components/FormField';
import { SelectField } from '@/components/SelectField';
import { useAuth } from '@/context/AuthContext';
import { listServiceTypes } from '@/domain/serviceTypes';

/** The fields of `serviceFieldSchemas`: a listed service type, or a typed one. */
export function ServiceTypeFields({ control }) {
  const { t } = useTranslation();
  const { sector } = useAuth().user;
  const service = useWatch({ control, name: 'service' });
  const options = [
    ...listServiceTypes(sector).map((type) => ({ value: type, label: type })),
    { value: OTHER_SERVICE, label: t('sessions.start.other') },
  ];

  return (
    <>
      <FormField
        control={control}
        name="service"
        deps="otherService"
        component={SelectField}
        label={t('sessions.start.service')}
        options={options}
      />
      {service === OTHER_SERVICE && (
        <FormField control={control} name="otherService" label={t('sessions.start.otherService')} />
      )}
    </>
  );
}
