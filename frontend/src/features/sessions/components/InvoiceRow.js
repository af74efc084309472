import { useNavigation } from '@react-navigation/native';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { describeInvoiceDetails, describeInvoiceFile } from '../evidenceText';
import { useShareInvoice } from '../hooks/useEvidenceFile';

import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ListRow';
import { ROUTES } from '@/navigation/routes';
import { useTheme } from '@/theme';

/** An invoice's file. An image opens in the viewer, and a PDF in an app that the user chooses. */
export function InvoiceRow({ sessionId, invoice }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const share = useShareInvoice(sessionId);
  const { fileName, mime, storageKey } = invoice;
  const subtitle = [describeInvoiceDetails(t, invoice), describeInvoiceFile(t, invoice)]
    .filter(Boolean)
    .join('\n');

  function openViewer() {
    const images = [{ storageKey, title: t('evidence.invoice.title'), caption: fileName }];
    navigation.navigate(ROUTES.IMAGE_VIEWER, { sessionId, images, initialIndex: 0 });
  }

  return (
    <>
      <ListRow
        aria-label={t('evidence.invoice.open', { fileName, details: subtitle })}
        disabled={share.isPending}
        icon={mime === 'pdf' ? FileText : FileImage}
        title={fileName}
        subtitle={subtitle}
        trailing={share.isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
        onPress={mime === 'pdf' ? () => share.mutate(invoice) : openViewer}
      />
      {share.error && <ErrorBanner error={share.error} />}
    </>
  );
}
