import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { FormField } from './FormField';

/** The `supportedName` field, for a recipient who manages another person's care. */
export function SupportedNameField({ control }) {
  const { t } = useTranslation();

  return (
    <Card>
      <FormField
        control={control}
        name="supportedName"
        label={t('auth.onboarding.supportedName')}
        hint={t('auth.onboarding.supportedNameHint')}
        autoCapitalize="words"
      />
    </Card>
  );
}
