import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';

import { Camera } from '../components/Camera';

import { useAccount } from '@/context/AccountContext';

/** Returns to the route named `formRoute` with the imported photo as its `invoiceFile` parameter. */
export function InvoiceCameraScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();

  async function savePhoto({ uri }) {
    const invoiceFile = await recorder.importInvoicePhoto(uri);
    if (navigation.isFocused()) {
      navigation.popTo(route.params.formRoute, { invoiceFile }, { merge: true });
    } else {
      recorder.releaseInvoice(invoiceFile);
    }
  }

  return (
    <Camera
      title={t('evidence.invoice.cameraTitle')}
      notice={{ icon: ScanText, message: t('evidence.invoice.cameraHint') }}
      savePhoto={savePhoto}
    />
  );
}
