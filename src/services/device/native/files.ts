import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { FilesPort, OutgoingFile, PickedFile, ShareResult } from '@/services/ports';

import { chunksOf, safeFileName } from '../outgoingFile';

/** iOS rejects with this code when the print dialog is closed without printing. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

function cacheFile(name: string): File {
  return new File(Paths.cache, safeFileName(name));
}

async function offer(file: File, mimeType: string): Promise<ShareResult> {
  if (!(await isAvailableAsync())) return { outcome: 'kept', path: file.uri };
  await shareAsync(file.uri, { mimeType });
  return { outcome: 'shared' };
}

async function share(outgoing: OutgoingFile): Promise<ShareResult> {
  const file = cacheFile(outgoing.name);
  file.create({ overwrite: true });
  for await (const chunk of chunksOf(outgoing)) file.write(chunk, { append: true });
  return offer(file, outgoing.mimeType);
}

async function pick(): Promise<PickedFile | null> {
  // Every type is offered: Android's file providers give a CSV any of several MIME types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const picked = assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  return { name: picked.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

async function print(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    if ((error as { code?: string }).code !== PRINT_CANCELLED) throw error;
  }
}

async function sharePdf(name: string, html: string): Promise<ShareResult> {
  const { uri } = await printToFileAsync({ html });
  const named = cacheFile(name);
  await new File(uri).move(named, { overwrite: true });
  return offer(named, 'application/pdf');
}

export const nativeFiles: FilesPort = { share, pick, print, sharePdf };
