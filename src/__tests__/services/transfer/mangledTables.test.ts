import fc from 'fast-check';
import Papa from 'papaparse';

import { LIMIT_NAMES } from '@/services/clinical/limits';
import { FileProblem } from '@/services/transfer/fileProblem';

import { anyDosing } from '../../support/anyLibrary';
import { entryLine, previewOf, sample, SAMPLES } from '../../support/importing';
import { workbook } from '../../support/workbooks';

const HEADERS = {
  area: ['Care area', 'Profile', 'CCA', 'Área', 'Servicio'],
  drug: ['Drug', 'Medication  Name', 'Fármaco', 'Nombre del medicamento'],
  concentrationAmount: ['Amount', 'Drug Amount (- - = custom)', 'Cantidad'],
  concentrationUnit: ['Amount unit', 'Drug Amount Units', 'Unidad de cantidad'],
  diluentMl: ['Diluent mL', 'Total Volume (mL)', 'Volumen (ml)'],
  doseUnit: ['Dose unit', 'Dose Mode', 'Unidad de dosis'],
  hardMin: ['Hard min', 'LHL', 'Dose Lower Hard Limit', 'Mín. absoluto'],
  softMin: ['Soft min', 'LSL', 'Dose Limits Soft Min', 'Límite relativo inferior'],
  softMax: ['Soft max', 'USL', 'Upper Soft Limit', 'Máx. relativo'],
  hardMax: ['Hard max', 'UHL', 'Hard Maximum Dose', 'Límite absoluto superior'],
};
const DECOYS = [
  'Conc. Limits Hard Min',
  'Conc. Limits Soft Max',
  'Bolus Rate Soft Max',
  'Loading Dose Hard Max',
  'Peso máx.',
  'Concentración máx. absoluta',
  'Line Item',
];
const SPELLINGS = [
  (unit) => unit,
  (unit) =>
    unit
      .replace('mcg', 'µg')
      .replace('milliunits', 'miliunidades')
      .replace('units', 'UI')
      .replace('day', 'día'),
  (unit) =>
    unit
      .replace('units', 'unit')
      .replace(/^ng/, 'nanogram')
      .replace(/^g/, 'gram')
      .replace('/h', ' / hr'),
];

const anyEntries = fc
  .array(anyDosing, { minLength: 1, maxLength: 5 })
  .map((list) =>
    list.map((dosing, at) => ({ ...dosing, area: `ward ${at % 2}`, drug: `drip ${at}` })),
  );

const anyStyle = fc.record({
  order: fc.shuffledSubarray([...Object.keys(HEADERS), ...DECOYS], { minLength: 17 }),
  wording: fc.nat(),
  spelling: fc.constantFrom(...SPELLINGS),
  letterCase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
  decimalMark: fc.constantFrom('.', ','),
  useGrouping: fc.boolean(),
  nothing: fc.constantFrom('', '-', ' ', 'N/A'),
  above: fc.constantFrom(
    [],
    [['Drug library, 2027']],
    [['', 'Límites de dosis'], [], ['Revised', '1.2']],
  ),
  emptyRows: fc.boolean(),
  saveAs: fc.constantFrom(',', ';', '\t', '|', 'xlsx'),
});

function tableOf(entries, style) {
  const region = style.decimalMark === '.' ? 'en-US' : 'de-DE';
  const figure = new Intl.NumberFormat(region, {
    useGrouping: style.useGrouping,
    maximumFractionDigits: 9,
  });
  const cell = (entry, key) => {
    const value = key in HEADERS ? entry[key] : 777_777;
    if (typeof value === 'number') return figure.format(value);
    return value === null ? style.nothing : style.spelling(value);
  };
  const headers = style.order.map(
    (key, at) => HEADERS[key]?.[(style.wording + at) % HEADERS[key].length] ?? key,
  );
  const rows = entries.map((entry) => style.order.map((key) => cell(entry, key)));
  return [
    ...style.above,
    headers,
    ...rows.flatMap((row) => (style.emptyRows ? [[''], row] : [row])),
  ].map((row) => row.map((text) => text[style.letterCase]()));
}

/** Answers each question as the sheet's author would. A decoy must never be asked about. */
async function read(rows, { saveAs, decimalMark, order }) {
  const file =
    saveAs === 'xlsx'
      ? await workbook({ Sheet1: rows })
      : `${Papa.unparse(rows, { delimiter: saveAs })}\r\n`;
  const [{ key, unclear }] = (await previewOf(file)).layouts;
  const answers = unclear.map(({ column, candidates }) => {
    expect(candidates).toContain(`dose.${order[column.index]}`);
    return [column.index, `dose.${order[column.index]}`];
  });
  const columns = { [key]: Object.fromEntries(answers) };
  const preview = await previewOf(file, { columns });
  return preview.doubt ? previewOf(file, { columns, decimalMark }) : preview;
}

function expectedLines(entries) {
  const lineOf = (entry) =>
    entryLine({ ...entry, name: { en: entry.drug } }, [{ name: { en: entry.area } }]);
  return entries.map((entry) => lineOf(entry).toLowerCase()).sort();
}

const linesOf = ({ entries }) => entries.map((line) => line.toLowerCase()).sort();

test('any order, wording, case, separator and decimal mark gives the same entries', async () => {
  await fc.assert(
    fc.asyncProperty(anyEntries, anyStyle, async (entries, style) => {
      const preview = await read(tableOf(entries, style), style);

      expect(preview.skips).toEqual([]);
      expect(linesOf(preview)).toEqual(expectedLines(entries));
    }),
    { numRuns: 300 },
  );
});

test('a spoilt limit skips its row by number, and no other', async () => {
  const spoilt = fc.constantFrom(
    '1.2.3',
    '5-10',
    '<5',
    '?',
    '1O',
    '5 kg',
    '#REF!',
    '10%',
    'max',
    '1/2',
    '2 3',
  );
  await fc.assert(
    fc.asyncProperty(
      anyEntries,
      anyStyle,
      fc.constantFrom(...LIMIT_NAMES),
      spoilt,
      async (entries, style, limit, text) => {
        const rows = tableOf(entries, style);
        rows.at(-1)[style.order.indexOf(limit)] = text;
        const preview = await read(rows, style);
        expect(preview.outcome.skipped.map(({ number }) => number)).toEqual([rows.length]);
        expect(linesOf(preview)).toEqual(expectedLines(entries.slice(0, -1)));
      },
    ),
    { numRuns: 150 },
  );
});

test('text that is cut, spliced or scrambled gives a preview or a named problem', async () => {
  const edit = fc.tuple(
    fc.nat(800),
    fc.nat(40),
    fc.oneof(fc.constantFrom('', '"', ',', ';', '\n', '('), fc.string({ unit: 'binary' })),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SAMPLES),
      fc.array(edit, { maxLength: 5 }),
      async (name, edits) => {
        const text = edits.reduce(
          (all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut),
          sample(name),
        );
        const result = await previewOf(text, { decimalMark: '.' }).catch((error) => error);
        if (!(result instanceof FileProblem)) expect(result).toHaveProperty('layouts');
      },
    ),
    { numRuns: 1000 },
  );
});
