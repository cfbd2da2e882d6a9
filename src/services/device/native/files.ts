import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { FilesPort, OutgoingFile, PickedFile, ShareResult } from '@/services/ports';

import { readLocale } from '../locale';
import { chunksOf, safeFileName } from '../outgoingFile';

/** iOS rejects with this code when the print dialog is closed without printing. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

const LETTER_REGIONS = 'US CA MX BZ CL CO CR DO GT NI PA PH PR SV VE'.split(' ');
/** In points. */
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
/** iOS takes its margins from here. Android ignores these, and takes the document's own. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function onPaper(html: string): FilePrintOptions {
  const size = LETTER_REGIONS.includes(readLocale().region ?? '') ? LETTER : A4;
  return { html, ...size, margins: MARGINS };
}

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
    await printAsync(onPaper(html));
  } catch (error) {
    if ((error as { code?: string }).code !== PRINT_CANCELLED) throw error;
  }
}

async function sharePdf(name: string, html: string): Promise<ShareResult> {
  const { uri } = await printToFileAsync(onPaper(html));
  const named = cacheFile(name);
  await new File(uri).move(named, { overwrite: true });
  return offer(named, 'application/pdf');
}

export const nativeFiles: FilesPort = { share, pick, print, sharePdf };
