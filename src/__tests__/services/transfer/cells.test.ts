import { readUnit } from '@/services/transfer/entries/readUnit';

import { lines, previewOf, TEMPLATE_HEADER } from '../../support/importing';
import { rowsOf, withSheetXml, workbook } from '../../support/workbooks';

const inTemplate = (...rows) => lines(TEMPLATE_HEADER, ...rows);
const limitsOf = ({ entries }) => entries.map((line) => line.split(' | ').at(-1));

test.each([
  ['Units/hr', 'units/h'],
  ['U.I./kg/h', 'units/kg/h'],
  ['\u03bcg / kg / min', 'mcg/kg/min'],
  ['mcg/min/kg', 'mcg/kg/min'],
  ['mg/kg/24 h', 'mg/kg/day'],
  ['mEq/día', 'mEq/day'],
  ['cc/hr', 'mL/h'],
  ['milli-units/min', 'milliunits/min'],
  ['mUI', 'milliunits'],
])('%s is %s', (written, name) => {
  expect(readUnit(written).name).toBe(name);
});

test.each([
  '?g/kg/min',
  '\ufffdg/h',
  'Âµg/h',
  'MUI',
  'MU/h',
  'million units',
  'mg/m2/h',
  'mg/8 h',
  'mg/h/h',
  'constructor',
])('%s is no unit', (written) => expect(readUnit(written)).toBeNull());

test.each([
  [',4,mg,250,mg/h,,,2,', 'noName'],
  [`${'a'.repeat(121)},4,mg,250,mg/h,,,2,`, 'nameTooLong'],
  ['Cloruro sÃ³dico,,,250,mL/h,,,2,', 'garbled'],
  ['A,,,250,mg/h,,,2,', 'noAmount'],
  ['A,,mg,250,mL/h,,,2,', 'noAmount'],
  ['A,4,,250,mg/h,,,2,', 'noUnit'],
  ['A,4,mg,,mg/h,,,2,', 'noVolume'],
  ['A,4,mg,10000,mg/h,,,2,', 'outOfRange'],
  ['A,4,mg,250,,,,2,', 'noDoseUnit'],
  ['A,4,mg,250,?g/kg/min,,,2,', 'unknownUnit'],
  ['A,4,mg,250,units/h,,,2,', 'unitsDoNotConvert'],
  ['A,4,mg,250,mg/kg,,,2,', 'singleDose'],
  ['A,4,mg,250,mg/h,,,2 mL/h,', 'unitMismatch'],
  ['A,4,mg,250,mg/h,,,1-2,', 'notANumber'],
  ['A,4,mg,250,mg/h,,,>2,', 'notANumber'],
  ['A,4,mg,250,mg/h,,,see protocol,', 'notANumber'],
  ['A,4,mg,250,mg/h,,,#N/A,', 'notANumber'],
  ['A,4,mg,250,mg/h,,,-2,', 'notPositive'],
  ['A,4,mg,250,mg/h,,,0,', 'notPositive'],
  ['A,4,mg,250,mg/h,,,3,2', 'limitOutOfOrder'],
  ['A,4,mg,250,mg/h,,0,125,,', 'extraCells'],
  ['A,4,mg,250,mg/h,,400,2,000,', 'extraCells'],
  ['A,4,mg,250,mg/h,1,2,3', 'missingCells'],
])('the row %s is skipped: %s', async (cells, code) => {
  const preview = await previewOf(inTemplate('Ward,Good,4,mg,250,mg/h,,,2,', '', `Ward,${cells}`));
  expect(preview.skips).toEqual([`4 ${code}`]);
  expect(preview.entries).toHaveLength(1);
});

test('a dash, "none" and a minimum of zero are no limit', async () => {
  expect(limitsOf(await previewOf(inTemplate('W,A,4,mg,250,mg/h,0,—,N/A,sin límite')))).toEqual([
    '-/-/-/-',
  ]);
});

describe('a figure such as 1,000', () => {
  const doubtful = inTemplate('W,A,4,mg,250,mg/h,,,"1,000",');

  test('is asked about once, and read as answered', async () => {
    expect(await previewOf(doubtful)).toMatchObject({
      outcome: null,
      doubt: { text: '1,000', rowNumber: 2 },
    });
    expect(limitsOf(await previewOf(doubtful, { decimalMark: '.' }))).toEqual(['-/-/1000/-']);
    expect(limitsOf(await previewOf(doubtful, { decimalMark: ',' }))).toEqual(['-/-/1/-']);
  });

  test.each([
    ['0.5', '1,000', 1000],
    ['0,5', '1.000', 1000],
    ['0.5', '1.125', 1.125],
    ['0.500', '1.000', 1],
  ])('beside %s, %s is %d', async (proof, figure, value) => {
    const preview = await previewOf(inTemplate(`W,A,4,mg,250,mg/h,,"${proof}","${figure}",`));
    expect(limitsOf(preview)).toEqual([`-/0.5/${value}/-`]);
  });

  test.each([
    ['both marks are used as decimals', '"0,2",0.5,1.125'],
    ['one mark seems to serve for both', ',0.5,25.000'],
  ])('is asked about where %s', async (_when, limits) => {
    expect((await previewOf(inTemplate(`W,A,4,mg,250,mg/h,${limits},`))).doubt).not.toBeNull();
  });
});

describe('in a workbook', () => {
  const withHardMax = (cell) =>
    workbook({
      Drugs: [rowsOf(TEMPLATE_HEADER)[0], ['W', 'A', 4, 'mg', 250, 'mg/h', null, null, null, cell]],
    });
  const withCellXml = async (xml) =>
    withSheetXml(await withHardMax(7), (sheet) => sheet.replace(/<c r="J2".*?<\/c>/, xml));

  test.each([
    [0.1 * 3, 0.3],
    [Math.fround(0.1), 0.1],
    [0.100000001490116, 0.1],
    [1234.5678, 1234.5678],
    [1.125, 1.125],
    [' 0.75 ', 0.75],
  ])('%p is %p', async (cell, limit) => {
    expect(limitsOf(await previewOf(await withHardMax(cell)))).toEqual([`-/-/-/${limit}`]);
  });

  test.each([
    ['an error value', '<c r="J2" t="e"><f>1/0</f><v>#DIV/0!</v></c>'],
    ['a formula that was never worked out', '<c r="J2"><f>2*3</f><v></v></c>'],
    ['a truth value', '<c r="J2" t="b"><v>1</v></c>'],
    ['a number turned into a date', '<c r="J2" t="d"><v>2027-05-01</v></c>'],
  ])('%s is not read as no limit', async (_what, xml) => {
    expect(await previewOf(await withCellXml(xml))).toMatchObject({
      entries: [],
      skips: ['2 notANumber'],
    });
  });

  test("a formula's value is read", async () => {
    expect(
      limitsOf(await previewOf(await withCellXml('<c r="J2"><f>2*3</f><v>6</v></c>'))),
    ).toEqual(['-/-/-/6']);
  });
});

describe('a duration', () => {
  const time = (minutes) => ({ value: minutes / 1440, format: 'h:mm' });
  const durationOf = async (header, cell) => {
    const headers = [
      'Drug',
      'Concentration',
      'Dose unit',
      'Soft min',
      `Duration soft min ${header}`,
    ];
    const { drugs, skips } = await previewOf(
      await workbook({ Drugs: [headers, ['A', '1 g/50 mL', 'mg', 500, cell]] }),
    );
    return drugs[0]?.softMin ?? skips[0];
  };

  test.each([
    ['', 30, 30],
    ['(min)', '30', 30],
    ['(hours)', 1.5, 90],
    ['', '45 min', 45],
    ['', '1 h 30 min', 90],
    ['', '0:30', 30],
    ['', '01:30:00', 90],
    ['(hh:mm)', '24:00', 1440],
    ['(mm:ss)', '15:00', 15],
    ['', time(20), 20],
    ['(hh:mm)', { value: 1.5, format: '[h]:mm' }, 2160],
    ['', '15:00', '2 notADuration'],
    ['', 0.0208, '2 notADuration'],
    ['(hh:mm)', 2, '2 notADuration'],
  ])('under "%s", %p gives %p', async (header, cell, expected) => {
    expect(await durationOf(header, cell)).toBe(expected);
  });

  test('is not taken for a continuous row of the same table', async () => {
    const file = lines(
      'Drug,Concentration,Dose unit,Soft max,Time soft max',
      'A,1 g/50 mL,mg/h,5,60',
      'B,1 g/50 mL,,,60',
    );
    expect(
      (await previewOf(file)).entries.map((line) => line.split(' | ').slice(3).join(' ')),
    ).toEqual(['mg/h -/-/5/-', 'minutes -/-/60/-']);
  });
});
