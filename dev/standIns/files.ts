import { concatBytes, utf8ToBytes } from '@noble/hashes/utils';

import { chunksOf } from '@/services/device/outgoingFile';
import type { FileChunk, FilesPort, PickedFile, ShareResult } from '@/services/ports';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  /** The bytes as UTF-8, with any byte order mark kept. */
  text: string;
}

export interface MemoryFiles extends FilesPort {
  shared: SharedFile[];
  printed: string[];
  pdfs: { name: string; html: string }[];
  sharingAvailable: boolean;
  /** Sets what the next `pick` gives. With nothing set, the picker is cancelled. */
  willPick(name: string, content: FileChunk): void;
  failNextCall(): void;
}

function bytesOf(chunk: FileChunk): Uint8Array {
  return typeof chunk === 'string' ? utf8ToBytes(chunk) : Uint8Array.from(chunk);
}

export function createMemoryFiles(): MemoryFiles {
  const picks: PickedFile[] = [];
  let failing = false;

  function failIfAsked(): void {
    if (!failing) return;
    failing = false;
    throw new Error('The stand-in for files was told to fail');
  }

  function resultFor(path: string): ShareResult {
    return files.sharingAvailable ? { outcome: 'shared' } : { outcome: 'kept', path };
  }

  const files: MemoryFiles = {
    shared: [],
    printed: [],
    pdfs: [],
    sharingAvailable: true,
    willPick(name, content) {
      const bytes = bytesOf(content);
      picks.push({ name, sizeBytes: bytes.length, readBytes: async () => bytes });
    },
    failNextCall() {
      failing = true;
    },
    async share(file) {
      failIfAsked();
      const parts: Uint8Array[] = [];
      for await (const chunk of chunksOf(file)) parts.push(bytesOf(chunk));
      const bytes = concatBytes(...parts);
      const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
      files.shared.push({ name: file.name, mimeType: file.mimeType, bytes, text });
      return resultFor(file.name);
    },
    async pick() {
      failIfAsked();
      return picks.shift() ?? null;
    },
    async print(html) {
      failIfAsked();
      files.printed.push(html);
    },
    async sharePdf(name, html) {
      failIfAsked();
      files.pdfs.push({ name, html });
      return resultFor(name);
    },
  };
  return files;
}
