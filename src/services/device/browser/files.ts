import { getDocumentAsync } from 'expo-document-picker';

import type { FilesPort, OutgoingFile, PickedFile, ShareResult } from '@/services/ports';

import { chunksOf, safeFileName } from '../outgoingFile';

/** Safari reads a download's data only once the user has answered its prompt. */
const DOWNLOAD_LIFETIME_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';
const BLOB_LENGTH = 200_000;

/** A blob moves chunks out of the JavaScript heap, but each one is a call to another process. */
async function blobOf(file: OutgoingFile): Promise<Blob> {
  const blobs: Blob[] = [];
  const waiting: BlobPart[] = [];
  let waitingLength = 0;
  for await (const chunk of chunksOf(file)) {
    waiting.push(chunk as BlobPart);
    waitingLength += chunk.length;
    if (waitingLength >= BLOB_LENGTH) {
      blobs.push(new Blob(waiting.splice(0)));
      waitingLength = 0;
    }
  }
  return new Blob([...blobs, ...waiting], { type: file.mimeType });
}

async function download(file: OutgoingFile): Promise<ShareResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await blobOf(file));
  link.download = safeFileName(file.name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
  return { outcome: 'shared' };
}

async function pick(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const picked = assets?.[0];
  if (!picked?.file) return null;
  const { file, uri } = picked;
  URL.revokeObjectURL(uri);
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** The frame stays until the next print: on a tablet, `print` returns with its dialog still open. */
async function print(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.tabIndex = -1;
  frame.setAttribute('aria-hidden', 'true');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const browserFiles: FilesPort = {
  share: download,
  pick,
  print,
  async sharePdf(_name, html) {
    await print(html);
    return { outcome: 'shared' };
  },
};
