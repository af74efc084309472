import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { mixed, object, string } from 'yup';

import { useSaveForm } from '@/components/useSaveForm';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { INVOICE_FILE_FIELDS } from '@/domain/invoices';
import { MAX_LENGTH } from '@/domain/limits';
import { formatCents, parseMoney } from '@/domain/money';
import { pickPresentFields } from '@/domain/objects';
import { buildTextSchema } from '@/domain/textSchema';
import { ROUTES } from '@/navigation/routes';

const invoiceSchema = object({
  file: mixed().required('evidence.invoice.fileRequired'),
  invoiceNumber: buildTextSchema(MAX_LENGTH.invoiceNumber),
  amount: string().test(
    'amount',
    'errors.invalid_amount',
    (text) => text.trim() === '' || parseMoney(text) !== null,
  ),
});

function toFormValues(invoice) {
  if (!invoice) return { file: null, invoiceNumber: '', amount: '' };
  return {
    file: pickPresentFields(invoice, INVOICE_FILE_FIELDS),
    invoiceNumber: invoice.invoiceNumber ?? '',
    amount: invoice.amountCents === undefined ? '' : formatCents(invoice.amountCents),
  };
}

/**
 * The form of a new invoice, or of `invoice`. `extraValues` are the defaults of further fields,
 * whose values reach `saveInvoice(invoice, values)`.
 */
export function useInvoiceForm({ invoice, extraValues, saveInvoice }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { recorder } = useAccount();
  const { documentPicker } = useServices();
  const submittedKey = useRef(null);

  const form = useSaveForm({
    schema: invoiceSchema,
    defaultValues: { ...toFormValues(invoice), ...extraValues },
    saveValues: ({ file, invoiceNumber, amount, ...values }) => {
      submittedKey.current = file.storageKey;
      return saveInvoice({ ...file, invoiceNumber, amountCents: parseMoney(amount) }, values);
    },
  });

  // An imported file arrives as a route parameter, because the camera is a screen of its own.
  const { invoiceFile } = route.params;
  const { setValue } = form;
  useEffect(() => {
    if (invoiceFile) setValue('file', invoiceFile, { shouldDirty: true, shouldValidate: true });
  }, [invoiceFile, setValue]);

  // A file that is replaced or abandoned before a save would otherwise stay on the device.
  const storageKey = invoiceFile?.storageKey;
  useEffect(
    () => () => {
      if (storageKey && storageKey !== submittedKey.current)
        recorder.releaseInvoice({ storageKey });
    },
    [recorder, storageKey],
  );

  const pick = useMutation({
    mutationFn: async () => {
      const pickedFile = await documentPicker.pickInvoice();
      if (!pickedFile) return;
      navigation.setParams({ invoiceFile: await recorder.importInvoice(pickedFile) });
    },
  });

  function openCamera() {
    pick.reset();
    navigation.navigate(ROUTES.INVOICE_CAMERA, { formRoute: route.name });
  }

  return { ...form, pick, openCamera };
}
