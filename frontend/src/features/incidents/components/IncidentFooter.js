import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { SaveFooter } from '@/components/SaveFooter';
import { Text } from '@/components/Text';

/** The form is longer than a screen, so the footer also names the first field at fault. */
export function IncidentFooter({ form, label }) {
  const { t } = useTranslation();
  const { errors } = form.formState;
  // `errors` has no defined order, while the labels are listed in the order of the form.
  const fieldNames = Object.keys(t('incidents.fields', { returnObjects: true }));
  const invalidField = fieldNames.find((name) => name in errors);

  return (
    <>
      <Text
        variant="caption"
        color="secondaryText"
        tone={invalidField && 'error'}
        isCentred
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
      >
        {invalidField
          ? t('incidents.form.checkField', { field: t(`incidents.fields.${invalidField}`) })
          : t('incidents.form.lockNotice')}
      </Text>
      <SaveFooter form={form} label={label} icon={Lock} />
    </>
  );
}
