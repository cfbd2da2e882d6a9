import { FileProblem } from './fileProblem';

export const MEGABYTE = 1024 * 1024;

/** For a library or a pack. A backup has no limit: the app restores any that it writes. */
export const MAX_FILE_MB = 10;
export const MAX_ENTRIES = 20_000;
/** 20,000 rows of 31 columns unpack to about half of this. */
export const MAX_UNPACKED_MB = 60;
/** Counts the empty cells between the used ones, since they take memory too. */
export const MAX_CELLS = 4_000_000;

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * MEGABYTE) throw new FileProblem('tooLarge', { limit: MAX_FILE_MB });
}

export function checkEntryCount(count: number): void {
  if (count > MAX_ENTRIES) throw new FileProblem('tooManyEntries', { limit: MAX_ENTRIES });
}
