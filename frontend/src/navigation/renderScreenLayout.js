import { ErrorBoundary } from '@/components/ErrorBoundary';

/** A navigator's `screenLayout`: a screen that crashes leaves the other screens usable. */
export function renderScreenLayout({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
