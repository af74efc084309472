import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Text } from './Text';

/**
 * The submit button of a `useSaveForm` form, below the reason why the last save failed.
 * With `isLongForm` it also reports invalid fields, which may have scrolled out of view.
 */
export function SaveFooter({ form, isLongForm, ...buttonProps }) {
  const { t } = useTranslation();
  const invalidCount = Object.keys(form.formState.errors).length;

  return (
    <>
      {isLongForm && invalidCount > 0 && (
        <Text variant="caption" tone="error" isCentred>
          {t('common.invalidFields', { count: invalidCount })}
        </Text>
      )}
      {form.error && <ErrorBanner error={form.error} />}
      <Button isLoading={form.isSaving} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
