import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { MAX_LENGTH } from '@/domain/limits';
import { formatCount } from '@/locales/format';

/** Says why the draft of `useNotesDraft` is not saved. It sits in the footer, always in view. */
export function NotesProblem({ notes }) {
  const { t } = useTranslation();

  if (notes.excessLength > 0) {
    const message = t('sessions.notes.tooLong', {
      count: notes.excessLength,
      excess: formatCount(notes.excessLength),
      limit: formatCount(MAX_LENGTH.notes),
    });
    return <Banner tone="error" message={message} />;
  }
  return notes.error && <ErrorBanner error={notes.error} onRetry={notes.saveDraft} />;
}
