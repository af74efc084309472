import { formatDate } from '@/locales/format';

/** "Shared by Priya Sharma, Banksia Supports" */
export function describeSharer(t, { sharedByName, providerName }) {
  const name = [sharedByName, providerName].filter(Boolean).join(', ');
  return name ? t('shared.sharedBy', { name }) : t('shared.sharedByUnknown');
}

/** "Last session 8 Jan 2027", or "Last session 8 Jan 2027 (entered later)" */
export function describeLastSession(t, { lastSessionDate, isLastSessionEnteredLater }) {
  if (!lastSessionDate) return t('sessions.noLastSession');
  return t('shared.lastSession', {
    date: formatDate(lastSessionDate),
    context: isLastSessionEnteredLater && 'enteredLater',
  });
}
