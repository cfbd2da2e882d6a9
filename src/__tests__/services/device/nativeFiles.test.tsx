import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { nativeFiles } from '@/services/device/native/files';

// The file system is Expo's own in-memory one. These three have no such stand-in.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const log = { name: 'log.csv', mimeType: 'text/csv' };
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

beforeEach(() => isAvailableAsync.mockResolvedValue(true));

test('chunks are shared as one file, in place of an earlier export of that name', async () => {
  await nativeFiles.share({ ...log, content: 'an earlier and longer export' });
  const result = await nativeFiles.share({ ...log, content: ['a,b\r\n', '1,2\r\n'] });
  expect(result).toEqual({ outcome: 'shared' });
  expect(await lastShared().text()).toBe('a,b\r\n1,2\r\n');
});

test('where sharing is unavailable, the file is kept', async () => {
  isAvailableAsync.mockResolvedValue(false);
  const result = await nativeFiles.share({ ...log, content: 'a,b' });
  expect(result.outcome).toBe('kept');
  expect(await new File(result.path).text()).toBe('a,b');
});

test('a name that a user typed cannot become a path', async () => {
  await nativeFiles.share({ ...log, name: 'NaCl 0.9% 1/2: día.csv', content: 'a' });
  expect(decodeURI(lastShared().name)).toBe('NaCl 0.9- 1-2- día.csv');
});

test('a picked file gives its size before it is read, and a cancelled picker gives none', async () => {
  const assets = [{ name: 'drugs.csv', uri: cached('copy', 'abc') }];
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  const picked = await nativeFiles.pick();
  expect(picked).toMatchObject({ name: 'drugs.csv', sizeBytes: 3 });
  expect([...(await picked.readBytes())]).toEqual([97, 98, 99]);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await nativeFiles.pick()).toBeNull();
});

test('closing the print dialog is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(nativeFiles.print('<p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(nativeFiles.print('<p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('a PDF is shared under the name that it was given', async () => {
  printToFileAsync.mockResolvedValue({ uri: cached('0a1b.pdf', '%PDF') });
  await nativeFiles.sharePdf('debrief.pdf', '<p>');
  expect(lastShared().name).toBe('debrief.pdf');
  expect(await lastShared().text()).toBe('%PDF');
});
