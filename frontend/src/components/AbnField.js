import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

import { ABN_LENGTH, findAbnProblem, isValidAbn, removeSeparators } from '@/domain/identifiers';

/** Checks the ABN as it is typed. One that is still too short is wrong only once `error` says so. */
export function AbnField({ value, error, hint, ...fieldProps }) {
  const { t } = useTranslation();
  const problem = removeSeparators(value).length >= ABN_LENGTH && findAbnProblem(value);

  return (
    <TextField
      {...fieldProps}
      value={value}
      label={t('common.abn.label')}
      inputMode="numeric"
      hint={isValidAbn(value) ? t('common.abn.valid') : hint}
      error={problem ? t(`common.abn.${problem}`) : error}
    />
  );
}
