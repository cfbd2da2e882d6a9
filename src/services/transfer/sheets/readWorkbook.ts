import { strFromU8, strToU8, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { MAX_CELLS } from '../fileLimits';
import { FileProblem } from '../fileProblem';
import type { Pace } from '../pace';
import type { Cell, Sheet } from './sheet';
import {
  cellsSpanned,
  fillMerged,
  mergedRanges,
  sheetPaths,
  withErrorsAsText,
  type MergedRange,
} from './sheetMarkup';
import { unpackWorkbook } from './unpackWorkbook';

function partText(parts: Unzipped, path: string): string {
  const part = parts[path];
  if (!part) throw new FileProblem('damagedWorkbook');
  return strFromU8(part);
}

/** Bounds the sheets, exposes their error values, and gives each one's merged ranges. */
async function prepareSheets(parts: Unzipped, pace: Pace): Promise<MergedRange[][]> {
  const workbookXml = partText(parts, 'xl/workbook.xml');
  const paths = sheetPaths(workbookXml, partText(parts, 'xl/_rels/workbook.xml.rels'));
  const merged: MergedRange[][] = [];
  let cellCount = 0;
  for (const path of paths) {
    await pace(0.2 + (0.2 * merged.length) / paths.length);
    const xml = partText(parts, path);
    cellCount += cellsSpanned(xml);
    if (cellCount > MAX_CELLS) throw new FileProblem('tooManyCells', { limit: MAX_CELLS });
    const exposed = withErrorsAsText(xml);
    if (exposed !== xml) parts[path] = strToU8(exposed);
    merged.push(mergedRanges(xml));
  }
  return merged;
}

async function readSheets(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  const parts = unpackWorkbook(bytes);
  const merged = await prepareSheets(parts, pace);
  // The reader inflates a part of 512 kB or more in a Worker, which Hermes does not have. Parts
  // that are stored uncompressed need none.
  const stored = zipSync(parts, { level: 0 });
  await pace(0.5);
  const sheets = await readXlsxFile(stored);
  return sheets.map(({ sheet, data }, index) => {
    // A tab that holds only a chart has no data.
    const rows = (data as Cell[][] | undefined) ?? [];
    for (const range of merged[index] ?? []) fillMerged(rows, range);
    return { name: sheet, rows, csv: null };
  });
}

export async function readWorkbook(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  try {
    return await readSheets(bytes, pace);
  } catch (error) {
    throw error instanceof FileProblem ? error : new FileProblem('damagedWorkbook');
  }
}
