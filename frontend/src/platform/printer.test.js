import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

import { listFileNames, removeAllFiles, writeCacheFile } from '@test/native/files';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 54, left: 36 } };

beforeEach(() => {
  removeAllFiles();
  printToFileAsync.mockImplementation(async () => writeCacheFile('Print/job.pdf', '%PDF'));
});

it('returns the bytes of the PDF', async () => {
  expect(Buffer.from(await printer.printToPdf('<p>', A4_PAGE)).toString()).toBe('%PDF');
});

it('passes the page geometry and a fixed text size', async () => {
  await printer.printToPdf('<p>', A4_PAGE);

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', ...A4_PAGE, textZoom: 100 });
});

it('leaves no file in the cache', async () => {
  await printer.printToPdf('<p>', A4_PAGE);

  expect(listFileNames(Paths.cache)).toEqual([]);
});

it('runs concurrent jobs one after another', async () => {
  const events = [];
  printToFileAsync.mockImplementation(async ({ html }) => {
    events.push(`start ${html}`);
    await new Promise(setImmediate);
    events.push(`end ${html}`);
    return writeCacheFile('Print/job.pdf');
  });

  await Promise.all([printer.printToPdf('a', A4_PAGE), printer.printToPdf('b', A4_PAGE)]);

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

it('runs the next job after one fails', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('PDF not rendered'));

  const results = await Promise.allSettled([
    printer.printToPdf('a', A4_PAGE),
    printer.printToPdf('b', A4_PAGE),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
