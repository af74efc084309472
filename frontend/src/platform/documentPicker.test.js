import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';

import { listFileNames, removeAllFiles, writeCacheFile } from '@test/native/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function stubPick(copyName) {
  const { uri } = writeCacheFile(`DocumentPicker/${copyName}`);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'INVOICE.PDF' }] });
  return uri;
}

beforeEach(removeAllFiles);

it('returns the copy with the original file name', async () => {
  const uri = stubPick('copy.pdf');

  expect(await documentPicker.pickInvoice()).toEqual({ uri, fileName: 'INVOICE.PDF' });
});

it('returns null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickInvoice()).toBeNull();
});

it('removes the copy of an earlier pick', async () => {
  writeCacheFile('DocumentPicker/earlier.pdf');
  stubPick('copy.pdf');

  await documentPicker.pickInvoice();

  expect(listFileNames(Paths.cache)).toEqual(['copy.pdf']);
});
