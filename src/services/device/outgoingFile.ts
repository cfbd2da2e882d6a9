import type { FileChunk, OutgoingFile } from '@/services/ports';

export function chunksOf({
  content,
}: OutgoingFile): Iterable<FileChunk> | AsyncIterable<FileChunk> {
  return typeof content === 'string' || ArrayBuffer.isView(content) ? [content] : content;
}

/** A name may hold what a user typed, and a slash or a colon there would make it a path. */
export function safeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, '-');
}
