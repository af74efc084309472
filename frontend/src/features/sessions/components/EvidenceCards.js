import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRemovePhoto } from '../hooks/useRemovePhoto';

import { InvoiceRow } from './InvoiceRow';
import { PhotosCard } from './PhotosCard';
import { SignatureCard } from './SignatureCard';

import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { spacing } from '@/theme';

/** A card for each kind of evidence that `session` has. Read-only without `onRemovePhoto`. */
export function EvidenceCards({ session, onRemovePhoto }) {
  const { t } = useTranslation();

  return (
    <>
      {Boolean(session.signature || session.unsignedReason) && <SignatureCard session={session} />}
      {session.photos.length > 0 && <PhotosCard session={session} onRemove={onRemovePhoto} />}
      {session.invoice && (
        <Card title={t('evidence.invoice.title')} style={styles.invoice}>
          <InvoiceRow sessionId={session.id} invoice={session.invoice} />
        </Card>
      )}
    </>
  );
}

/** The evidence of an open session, whose photos can still be removed. */
export function EditableEvidenceCards({ session }) {
  const removal = useRemovePhoto(session);

  return (
    <>
      {removal.error && <ErrorBanner error={removal.error} />}
      <EvidenceCards session={session} onRemovePhoto={removal.mutate} />
    </>
  );
}

const styles = StyleSheet.create({ invoice: { gap: 0, paddingBottom: spacing.sm } });
