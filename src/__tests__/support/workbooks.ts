import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/universal';

export type Rows = (string | number | null | object)[][];

/** An .xlsx file with these sheets. A cell may be one of write-excel-file's cell objects. */
export async function workbook(sheets: Record<string, Rows>): Promise<Uint8Array> {
  const list = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  const blob = await writeXlsxFile(list as never).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
}

/** The cells of a CSV text, with whole numbers stored as numbers and all else as text. */
export function rowsOf(csv: string, delimiter = ','): Rows {
  return Papa.parse<string[]>(csv, { delimiter }).data.map((cells) =>
    cells.map((cell) => (/^\d+$/.test(cell) ? Number(cell) : cell || null)),
  );
}

export function withSheetXml(bytes: Uint8Array, edit: (xml: string) => string): Uint8Array {
  const parts = unzipSync(bytes);
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path] ?? new Uint8Array()))) });
}
