import { buf as crc32 } from 'crc-32';
import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';

import { MAX_UNPACKED_MB, MEGABYTE } from '../fileLimits';
import { FileProblem } from '../fileProblem';

const DIRECTORY_RECORD = 0x02014b50;
const CHECKSUM_OFFSET = 16;

function isWorkbookPart({ name }: UnzipFileInfo): boolean {
  return /^xl\/.*\.(xml|rels)$/.test(name) && !/^xl\/(theme|drawings|charts|pivot|calc)/.test(name);
}

/** fflate gives each part a buffer of its declared size and never grows it. */
function checkUnpackedSize(bytes: Uint8Array): void {
  let total = 0;
  unzipSync(bytes, {
    filter: (part) => {
      if (isWorkbookPart(part)) total += Math.max(part.originalSize, part.size);
      return false;
    },
  });
  if (total > MAX_UNPACKED_MB * MEGABYTE) {
    throw new FileProblem('unpacksTooLarge', { limit: MAX_UNPACKED_MB });
  }
}

/** fflate checks no checksum, and one damaged bit can turn a digit into another. */
function isIntact(bytes: Uint8Array, parts: Unzipped): boolean {
  const unlisted = new Set(Object.values(parts).map((part) => crc32(part)));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  for (let at = bytes.length - CHECKSUM_OFFSET - 4; at >= 0 && unlisted.size > 0; at--) {
    if (view.getUint32(at, true) === DIRECTORY_RECORD) {
      unlisted.delete(view.getInt32(at + CHECKSUM_OFFSET, true));
    }
  }
  return unlisted.size === 0;
}

/** The XML parts that hold a workbook's cells, by path. */
export function unpackWorkbook(bytes: Uint8Array): Unzipped {
  checkUnpackedSize(bytes);
  const parts = unzipSync(bytes, { filter: isWorkbookPart });
  if (Object.keys(parts).length === 0) throw new FileProblem('wrongKind');
  if (!isIntact(bytes, parts)) throw new FileProblem('damagedWorkbook');
  return parts;
}
