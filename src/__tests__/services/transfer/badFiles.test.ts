import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { MEGABYTE } from '@/services/transfer/fileLimits';
import { FileProblem } from '@/services/transfer/fileProblem';
import { openFile } from '@/services/transfer/openFile';

import {
  lines,
  noPause,
  previewOf,
  sample,
  SAMPLE_ENTRIES,
  TEMPLATE_HEADER,
} from '../../support/importing';
import { rowsOf, withSheetXml, workbook } from '../../support/workbooks';

const goodWorkbook = () => workbook({ Drugs: rowsOf(sample('template')) });
const withRowXml = async (xml) =>
  withSheetXml(await goodWorkbook(), (sheet) => sheet.replace('</sheetData>', `${xml}$&`));
const manyRows = (count) =>
  lines(
    TEMPLATE_HEADER,
    Array.from({ length: count }, (_, n) => `W,Drug ${n},4,mg,50,mg/h,,,2,`).join('\n'),
  );

test.each([
  ['nothing', () => ' \n', 'empty'],
  ['Windows text', () => Buffer.from(sample('typed-in-spain'), 'latin1'), 'notUtf8'],
  ['UTF-16 text', () => Buffer.from(`\ufeff${sample('template')}`, 'utf16le'), 'notUtf8'],
  ['UTF-16 text with no mark', () => Buffer.from(sample('template'), 'utf16le'), 'notUtf8'],
  ['a PDF', () => '%PDF-1.7\n', 'pdf'],
  ['an .xls workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'oldWorkbook'],
  ['a word processor file', () => zipSync({ 'word/document.xml': strToU8('<a/>') }), 'wrongKind'],
  ['a web page', () => '<!DOCTYPE html><table></table>', 'wrongKind'],
  ['other JSON', () => '{"name":"x"}', 'wrongKind'],
  ['a letter', () => 'Dear colleague,\nthe library follows next week.', 'noTable'],
  ['an open quote', () => sample('template').replace('Heparin', '"Heparin'), 'unclosedQuote'],
  ['half a workbook', async () => (await goodWorkbook()).slice(0, 1500), 'damagedWorkbook'],
  [
    'a workbook that unpacks to 61 MB',
    () => withRowXml(' '.repeat(61 * MEGABYTE)),
    'unpacksTooLarge',
  ],
  [
    'a value in the last cell of a sheet',
    () => withRowXml('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    'tooManyCells',
  ],
  ['20,001 entries', () => manyRows(20_001), 'tooManyEntries'],
])('%s is refused', async (_what, content, code) => {
  await expect(previewOf(await content())).rejects.toMatchObject({ code });
});

test('a library of more than 10 MB is refused unread', async () => {
  const file = { name: 'drugs.xlsx', sizeBytes: 10 * MEGABYTE + 1, readBytes: jest.fn() };
  await expect(openFile(file, noPause)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('20,000 entries are read', async () => {
  expect((await previewOf(manyRows(20_000))).entries).toHaveLength(20_000);
});

test('a workbook with one bit changed gives the same entries or is refused', async () => {
  const good = await goodWorkbook();
  await fc.assert(
    fc.asyncProperty(fc.nat(good.length - 1), fc.nat(7), async (at, bit) => {
      const bytes = good.slice();
      bytes[at] ^= 1 << bit;
      const result = await previewOf(bytes).catch((error) => error);
      if (!(result instanceof FileProblem)) expect(result.entries).toEqual(SAMPLE_ENTRIES);
    }),
    { numRuns: 500 },
  );
});
