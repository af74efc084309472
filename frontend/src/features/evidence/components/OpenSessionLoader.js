import { SessionLoader } from '@/features/sessions/components/SessionLoader';

const OPEN_STATUSES = ['active', 'ended'];

/** Renders the screen `children(session)` while the session can still take evidence. */
export function OpenSessionLoader(loaderProps) {
  return <SessionLoader status={OPEN_STATUSES} {...loaderProps} />;
}
