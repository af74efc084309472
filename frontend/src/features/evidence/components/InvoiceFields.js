import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FieldMessage } from '@/components/FieldMessage';
import { FormField } from '@/components/FormField';
import { Column, Row } from '@/components/Stack';
import { InvoiceRow } from '@/features/sessions/components/InvoiceRow';

function InvoiceFileField({ value: file, error, form, sessionId }) {
  const { t } = useTranslation();
  const { pick, openCamera } = form;

  return (
    <Card title={t('evidence.invoice.fileTitle')}>
      {file && <InvoiceRow sessionId={sessionId} invoice={file} />}
      {pick.error && <ErrorBanner error={pick.error} />}
      <FieldMessage
        error={error}
        hint={t(file ? 'evidence.invoice.replaceHint' : 'evidence.invoice.fileHint')}
      >
        <Row gap="sm" isWrapping>
          <Button
            label={t('evidence.invoice.pick')}
            icon={FolderOpen}
            variant="secondary"
            isLoading={pick.isPending}
            onPress={pick.mutate}
            style={styles.source}
          />
          <Button
            label={t('evidence.invoice.photograph')}
            icon={Camera}
            variant="secondary"
            isDisabled={pick.isPending}
            onPress={openCamera}
            style={styles.source}
          />
        </Row>
      </FieldMessage>
    </Card>
  );
}

/** The fields of `useInvoiceForm`. A stored file is downloaded through `sessionId`. */
export function InvoiceFields({ form, sessionId }) {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <FormField
        control={control}
        name="file"
        component={InvoiceFileField}
        form={form}
        sessionId={sessionId}
      />
      <Card title={t('evidence.invoice.detailsTitle')}>
        <Column gap="md">
          <FormField
            control={control}
            name="invoiceNumber"
            label={t('evidence.invoice.number')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="amount"
            label={t('evidence.invoice.amount')}
            inputMode="decimal"
          />
        </Column>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1, maxWidth: '100%' } });
