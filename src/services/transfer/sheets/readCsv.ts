import Papa from 'papaparse';

import { unguardedText } from '@/services/reports/csv';

import { MAX_CELLS, MAX_ENTRIES } from '../fileLimits';
import { FileProblem } from '../fileProblem';
import { isHeaderText } from '../layout/headerWords';
import type { Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const OPENING_LENGTH = 20_000;
/** A spreadsheet has no more rows than this. */
const MAX_ROWS = 1_048_577;

/**
 * The separator that splits some row into the most known headers, or else into the most cells.
 * Papa's own guess wants rows of equal length, which a title and decimal commas both upset.
 */
function separatorOf(text: string): string {
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(opening, { delimiter, newline: '\n', preview: 60 });
    const split = data.filter((row) => row.length > 1);
    return Math.max(0, ...split.map((row) => row.filter(isHeaderText).length * 1000 + row.length));
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readCsv(fileText: string): Sheet {
  const text = fileText.replace(/\r\n?/g, '\n');
  const separator = separatorOf(text);
  const rows: string[][] = [];
  let cellCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    step: ({ data, errors }) => {
      // After a stray quote, rows run together and no figure can be trusted.
      if (errors.length > 0) throw new FileProblem('unclosedQuote', { row: rows.length + 1 });
      cellCount += data.length;
      if (cellCount > MAX_CELLS) throw new FileProblem('tooManyCells', { limit: MAX_CELLS });
      if (rows.length > MAX_ROWS) throw new FileProblem('tooManyEntries', { limit: MAX_ENTRIES });
      rows.push(data.map(unguardedText));
    },
  });
  return { name: '', rows, csv: { separator, endsMidLine: !text.endsWith('\n') } };
}
