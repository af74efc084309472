import { screen, waitFor } from '@testing-library/react-native';

import { MAX_INVOICE_BYTES } from '@/domain/limits';
import {
  countStoredFiles,
  PDF_BYTES,
  pickInvoice,
  pressShutter,
  readSession,
} from '@test/evidence';
import {
  buildEndedSession,
  buildFinalisedSession,
  buildInvoice,
  computeSha256,
} from '@test/factories';
import { fillField, pressButton } from '@test/renderApp';
import { advanceTime, renderSession } from '@test/renderSession';

const AMOUNT_LABEL = 'Total in dollars (optional)';
const NUMBER_LABEL = 'Invoice number (optional)';
const storedInvoice = buildInvoice({ storageKey: computeSha256(PDF_BYTES), amountCents: 14716 });

async function openForm(invoice) {
  const session = buildEndedSession({ invoice });
  const services = await renderSession(session, { files: invoice ? [PDF_BYTES] : [] });
  await pressButton(/^Invoice: /);
  return { services, session };
}

function findInvoiceFile() {
  return screen.findByRole('button', { name: /^Open invoice/ });
}

async function saveInvoice() {
  await pressButton('Save invoice');
  await screen.findByRole('button', { name: /^Invoice: 10 of 10/ });
}

it('attaches a picked file with the number and amount as typed', async () => {
  const { services, session } = await openForm();
  await pickInvoice(services);
  await findInvoiceFile();
  await fillField(NUMBER_LABEL, ' INV-1042 ');
  await fillField(AMOUNT_LABEL, '$1,234.50');

  await saveInvoice();

  expect((await readSession(services, session)).invoice).toMatchObject({
    fileName: 'INVOICE.PDF',
    mime: 'pdf',
    invoiceNumber: 'INV-1042',
    amountCents: 123_450,
  });
  expect(countStoredFiles(services)).toBe(1);
});

it('attaches a photographed invoice, keeping what was typed before the camera opened', async () => {
  const { services, session } = await openForm();
  await fillField(NUMBER_LABEL, '77');
  await pressButton('Use camera');
  await pressShutter();
  await pressButton('Use photo');
  await findInvoiceFile();

  await saveInvoice();

  const { invoice } = await readSession(services, session);
  expect(invoice).toMatchObject({ mime: 'jpeg', invoiceNumber: '77' });
  expect(invoice).not.toHaveProperty('amountCents');
});

it.each([
  ['an empty file', [], /file is empty/],
  ['a HEIC named .jpg', Buffer.from('\0\0\0\x18ftypheic'), /This is a HEIC photo/],
  ['a Word document', Buffer.from('PK\x03\x04'), /Choose a PDF, JPEG or PNG/],
  ['a file over 15 MB', new Uint8Array(MAX_INVOICE_BYTES + 1), /The limit is 15 MB/],
])('refuses %s and names the cause', async (_, bytes, expectedMessage) => {
  const { services } = await openForm();

  await pickInvoice(services, bytes, 'invoice.jpg');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('asks for a file when none is chosen', async () => {
  await openForm();

  await pressButton('Save invoice');

  expect(await screen.findByText(/Choose a file or take a photo/)).toBeOnTheScreen();
});

it('refuses an amount that would need a guess', async () => {
  await openForm(storedInvoice);
  await fillField(AMOUNT_LABEL, '12,50');

  await pressButton('Save invoice');

  expect(await screen.findByText(/Enter the amount in dollars and cents/)).toBeOnTheScreen();
});

it('keeps the file and the amount when only the number is edited', async () => {
  const { services, session } = await openForm(storedInvoice);
  await fillField(NUMBER_LABEL, '9');

  await saveInvoice();

  expect((await readSession(services, session)).invoice).toMatchObject({
    storageKey: storedInvoice.storageKey,
    invoiceNumber: '9',
    amountCents: 14716,
  });
});

it('deletes a picked file when the form is abandoned', async () => {
  const { services } = await openForm();
  await pickInvoice(services);
  await findInvoiceFile();

  await pressButton('Back');
  await pressButton('Leave');

  await waitFor(() => expect(countStoredFiles(services)).toBe(0));
});

it('keeps an attached file that was picked again and then abandoned', async () => {
  const { services } = await openForm(storedInvoice);
  await pickInvoice(services);
  await screen.findByText('INVOICE.PDF');

  await pressButton('Back');
  await pressButton('Leave');
  await advanceTime(1000);

  expect(countStoredFiles(services)).toBe(1);
});

it('removes the invoice once confirmed', async () => {
  await openForm(storedInvoice);

  await pressButton('Remove invoice');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: /^Invoice: 0 of 10/ })).toBeOnTheScreen();
});

describe('viewing', () => {
  it.each(['INVOICE.PDF', 'INVOICE', 'INVOICE.jpg'])(
    'hands a PDF named %s to other apps as a PDF',
    async (fileName) => {
      const session = buildFinalisedSession({ invoice: { ...storedInvoice, fileName } });
      const services = await renderSession(session, { files: [PDF_BYTES] });

      await pressButton(/^Open invoice/);

      await waitFor(() =>
        expect(services.sharing.shareBytes).toHaveBeenCalledWith({
          fileName: 'INVOICE.pdf',
          mimeType: 'application/pdf',
          bytes: PDF_BYTES,
        }),
      );
    },
  );

  it('opens an image in the viewer', async () => {
    const session = buildFinalisedSession({ invoice: { ...storedInvoice, mime: 'png' } });
    await renderSession(session, { files: [PDF_BYTES] });

    await pressButton(/^Open invoice/);

    expect(await screen.findByLabelText('Invoice')).toBeOnTheScreen();
  });
});
