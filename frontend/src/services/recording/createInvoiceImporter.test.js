import { MAX_INVOICE_BYTES } from '@/domain/limits';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { openRecordingAccount } from '@test/recording';
import { flushBackgroundWork } from '@test/timing';

function buildFile(header, sizeBytes = 64) {
  const bytes = Buffer.alloc(sizeBytes);
  bytes.write(header, 'latin1');
  return bytes;
}

async function openImporter() {
  const { recorder, services, userId } = await openRecordingAccount();
  const { createTemporaryFile, getAccountFiles } = services.fileStore;
  return {
    recorder,
    createTemporaryFile,
    storedFiles: getAccountFiles(userId),
    importBytes: (bytes, fileName) =>
      recorder.importInvoice({ uri: createTemporaryFile(bytes), fileName }),
  };
}

it.each([
  ['INVOICE.PDF', '%PDF-1.7', 'pdf'],
  ['exported.pdf', '\xEF\xBB\xBF\r\n%PDF-1.4', 'pdf'],
  ['scan.pdf', '\xFF\xD8\xFF\xE0', 'jpeg'],
  ['scan', '\x89PNG\r\n\x1A\n', 'png'],
])('reads the type of %s from its bytes', async (fileName, header, mime) => {
  const { importBytes } = await openImporter();

  expect(await importBytes(buildFile(header), fileName)).toMatchObject({
    fileName,
    mime,
    sizeBytes: 64,
  });
});

it('accepts a file of exactly 15 MB', async () => {
  const { importBytes } = await openImporter();

  expect(await importBytes(buildFile('%PDF-', MAX_INVOICE_BYTES), 'a.pdf')).toMatchObject({
    sizeBytes: MAX_INVOICE_BYTES,
  });
});

it.each([
  ['file_too_large', '%PDF-', MAX_INVOICE_BYTES + 1],
  ['file_empty', '', 0],
  ['file_is_heic', '\0\0\0\x18ftypheic', 64],
  ['unsupported_file_type', 'PK\x03\x04', 64],
])('refuses with %s and keeps no file', async (code, header, sizeBytes) => {
  const { importBytes, storedFiles } = await openImporter();

  await expect(importBytes(buildFile(header, sizeBytes), 'invoice.jpg')).rejects.toMatchObject({
    code,
  });

  await flushBackgroundWork();
  expect(storedFiles.size).toBe(0);
});

it.each([
  ['a missing name', undefined, 'invoice.pdf'],
  ['a long name', 'n'.repeat(300), 'n'.repeat(255)],
])('makes %s storable', async (_name, fileName, expected) => {
  const { importBytes } = await openImporter();

  expect(await importBytes(buildFile('%PDF-'), fileName)).toMatchObject({ fileName: expected });
});

it('names a photographed invoice by its date', async () => {
  const { recorder, createTemporaryFile } = await openImporter();

  const { fileName } = await recorder.importInvoicePhoto(createTemporaryFile(createJpegBytes()));

  expect(fileName).toMatch(/^invoice-\d{4}-\d{2}-\d{2}\.jpg$/);
});
