import fc from 'fast-check';
import Papa from 'papaparse';

import { csvFile, csvRows, unguardedText } from '@/services/reports/csv';

const decimalMarks = fc.constantFrom('.', ',');
const typedText = fc.string({ unit: fc.constantFrom(...'=+-@\'",; \t\r\nañ1') });

function cellsOf(file, decimalMark) {
  const delimiter = decimalMark === ',' ? ';' : ',';
  return Papa.parse(file, { delimiter, newline: '\r\n' }).data.slice(0, -1);
}

test('a US file has a byte order mark, commas, points and CRLF', () => {
  const file = csvFile(
    [
      ['Drug', 'Dose'],
      ['Heparin, porcine', 25000.5],
    ],
    '.',
  );
  expect(file).toBe('\ufeffDrug,Dose\r\n"Heparin, porcine",25000.5\r\n');
});

test('a file for Spain has semicolons and decimal commas', () => {
  expect(csvRows([['Noradrenalina', 0.1, null, -2.5, 1e-7]], ',')).toBe(
    'Noradrenalina;0,1;;-2,5;0,0000001\r\n',
  );
});

test.each(['=1+1', '+34 600', '-2', '@SUM(A1)', ' =1+1', '\tx', '=1\n+1'])(
  '%j stays text',
  (text) => {
    expect(cellsOf(csvRows([[text, 1]], '.'), '.')).toEqual([[`'${text}`, '1']]);
  },
);

test('no typed text reads as a formula, and all of it can be read back', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(typedText, typedText)), decimalMarks, (rows, decimalMark) => {
      const cells = cellsOf(csvFile(rows, decimalMark), decimalMark);
      expect(cells.flat().filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      expect(cells.map((row) => row.map(unguardedText))).toEqual(rows);
    }),
  );
});

test('a file is the same however it is cut into chunks', () => {
  const rows = fc.array(fc.tuple(typedText, fc.integer()));
  fc.assert(
    fc.property(rows, rows, decimalMarks, (first, rest, decimalMark) => {
      expect(csvFile(first, decimalMark) + csvRows(rest, decimalMark)).toBe(
        csvFile([...first, ...rest], decimalMark),
      );
    }),
  );
});
