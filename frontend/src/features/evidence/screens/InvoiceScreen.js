import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { InvoiceFields } from '../components/InvoiceFields';
import { OpenSessionLoader } from '../components/OpenSessionLoader';
import { useInvoiceForm } from '../hooks/useInvoiceForm';

import { Button } from '@/components/Button';
import { useConfirmation } from '@/components/ConfirmProvider';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';

function InvoiceForm({ session }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const requestConfirmation = useConfirmation();
  const { id: sessionId, invoice } = session;
  const form = useInvoiceForm({
    invoice,
    saveInvoice: (fields) => recorder.attachInvoice(sessionId, fields),
  });

  async function removeInvoice() {
    const isConfirmed = await requestConfirmation({
      title: t('evidence.invoice.remove.title'),
      message: t('evidence.invoice.remove.message', invoice),
      confirmLabel: t('evidence.confirmRemoval'),
      isDestructive: true,
    });
    if (isConfirmed) form.runAndClose(() => recorder.removeInvoice(sessionId));
  }

  const footer = (
    <SaveFooter
      form={form}
      label={t('evidence.invoice.save')}
      icon={Paperclip}
      isDisabled={form.pick.isPending}
    />
  );

  return (
    <Screen title={t('evidence.tiles.invoice.title')} footer={footer}>
      <InvoiceFields form={form} sessionId={sessionId} />
      {invoice && (
        <Button
          label={t('evidence.invoice.remove.action')}
          icon={Trash}
          variant="dangerText"
          onPress={removeInvoice}
        />
      )}
    </Screen>
  );
}

export function InvoiceScreen({ route }) {
  const { t } = useTranslation();

  return (
    <OpenSessionLoader sessionId={route.params.sessionId} title={t('evidence.tiles.invoice.title')}>
      {(session) => <InvoiceForm session={session} />}
    </OpenSessionLoader>
  );
}
