import { FileProblem } from './fileProblem';

/** Strict, so that `µg` in another encoding is refused and never becomes `g`. */
export function utf8Text(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileProblem('notUtf8');
  }
}
