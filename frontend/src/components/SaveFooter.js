import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

/** The submit button of a `useSaveForm` form, below the reason why the last save failed. */
export function SaveFooter({ form, ...buttonProps }) {
  return (
    <>
      {form.error && <ErrorBanner error={form.error} />}
      <Button isLoading={form.isSaving} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
