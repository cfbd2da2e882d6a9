import { withColumn } from '@/services/transfer/layout/chosenColumns';

import { lines, previewOf, TEMPLATE_HEADER } from '../../support/importing';
import { rowsOf, workbook } from '../../support/workbooks';

const PRESSOR = 'Adult critical care | Pressor | 4 mg/250 | mcg/kg/min | 0.005/0.01/0.3/1';

test.each([
  [
    'initials',
    'Medication,Concentration,Dosing Unit,LHL,LSL,USL,UHL',
    'Pressor,4 mg/250 mL,mcg/kg/min,0.005,0.01,0.3,1',
  ],
  [
    'another order',
    'Upper hard,Upper soft,Lower soft,Lower hard,Dose mode,Volume,Amount,Name',
    '1,0.3,0.01,0.005,mcg/kg/min,250 mL,4mg,Pressor',
  ],
  [
    'database names',
    'drug_name,drugAmount,amount_unit,diluentMl,doseUnit,hardMin,soft_min,SoftMax,HARD_MAX',
    'Pressor,4,mg,250,mcg/kg/min,5E-3,.01,0.30,1.0',
  ],
  [
    'units in the headers',
    'Drug,Amount (mg),Volume (L),Hard min (mcg/kg/min),Soft min (mcg/kg/min),Soft max mcg/kg/min,Hard max [µg/kg/min]',
    'Pressor,4,0.25,0.005,0.01,0.3,1',
  ],
  [
    'units in each limit',
    'Drug,Strength,Hard min,Soft min,Soft max,Hard max',
    'Pressor,4 mg in 250 mL D5W,0.005 mcg/kg/min,0.01 mcg/kg/min,0.3mcg/kg/min,1 microgram per kg per minute',
  ],
  [
    'a unit column after each limit',
    'Drug,Amount,Unit,Volume,Unit,Hard min,Unit,Soft min,Unit,Soft max,Soft max unit,Hard max,Unit',
    'Pressor,4,mg,250,mL,0.005,mcg/kg/min,0.01,mcg/kg/min,0.3,mcg/kg/min,1,mcg/kg/min',
  ],
  [
    'one unit column at the end',
    'Drug,Concentration,Min (hard),Min (soft),Max (soft),Max (hard),Units',
    'Pressor,4 mg/250 mL (16 mcg/mL),0.005,0.01,0.3,1,mcg/kg/min',
  ],
  [
    'the strength in the name',
    'Drug,Dose units,LHL,LSL,USL,UHL',
    'Pressor 4 mg/250 mL,mcg/kg/min,0.005,0.01,0.3,1',
  ],
  [
    'a named diluent',
    'Drug,Diluent,Amount,Bag size,Dose unit,LHL,LSL,USL,UHL,Notes',
    'Pressor,D5W,4 mg,250,mcg/kg/min,0.005,0.01,0.3,1,Central line',
  ],
  [
    'Spanish words',
    'Principio activo;Dilución;Unidades de dosificación;Límite inferior duro;Límite inferior blando;Límite superior blando;Límite superior duro',
    'Pressor;4 mg en 250 ml SG5%;microgramos/kg/minuto;0,005;0,01;0,3;1',
  ],
  [
    'Spanish dose words',
    'Medicamento\tConcentración\tUnidad\tDosis mínima absoluta\tDosis mínima relativa\tDosis máxima relativa\tDosis máxima absoluta',
    'Pressor\t4 mg/250 ml\tmcg/kg/min\t0,005\t0,01\t0,3\t1',
  ],
  [
    'limits on other things',
    'Drug,Concentration,Dose unit,Dose LHL,Dose LSL,Dose USL,Dose UHL,Rate UHL,Loading dose UHL,Weight hard max,VTBI soft max,Conc. soft max,Bolus rate hard max',
    'Pressor,4 mg/250 mL,mcg/kg/min,0.005,0.01,0.3,1,9,9,9,9,9,9',
  ],
  [
    'two header rows',
    'Drug,Concentration,Dose limits,,,,,Concentration limits,\n,,Units,Hard min,Soft min,Soft max,Hard max,Hard min,Soft max',
    'Pressor,4 mg/250 mL,mcg/kg/min,0.005,0.01,0.3,1,8,9',
  ],
  [
    'three header rows',
    'Drug,Concentration,Dose unit,Dose,,,,Loading dose,\n,,,Hard,,Soft,,Soft,\n,,,Min,Max,Min,Max,Min,Max',
    'Pressor,4 mg/250 mL,mcg/kg/min,0.005,1,0.01,0.3,8,9',
  ],
  [
    'a group over some columns only',
    ',,,,,,,Loading dose,\nDrug,Concentration,Dose unit,Hard min,Soft min,Soft max,Hard max,Soft max,Hard max',
    'Pressor,4 mg/250 mL,mcg/kg/min,0.005,0.01,0.3,1,8,9',
  ],
  [
    'a row of units',
    'Drug,Amount,Volume,Hard min,Soft min,Soft max,Hard max\n,(mg),(mL),mcg/kg/min,mcg/kg/min,mcg/kg/min,mcg/kg/min',
    'Pressor,4,250,0.005,0.01,0.3,1',
  ],
  [
    'a title that speaks of limits',
    'Dose limits\nDrug,Concentration,Dose unit,LHL,LSL,USL,UHL',
    'Pressor,4 mg/250 mL,mcg/kg/min,0.005,0.01,0.3,1',
  ],
  [
    'a centred title',
    ',,,Continuous and bolus dose limits for adults,,,\nDrug,Concentration,Dose unit,LHL,LSL,USL,UHL',
    'Pressor,4 mg/250 mL,mcg/kg/min,0.005,0.01,0.3,1',
  ],
  [
    'a line of remarks just above',
    'Printed: Monday,Time: noon\nDrug,Concentration,Dose unit,LHL,LSL,USL,UHL',
    'Pressor,4 mg/250 mL,mcg/kg/min,0.005,0.01,0.3,1',
  ],
  [
    'dashes in its row of units',
    'Drug,Amount,Diluent M L,Dose unit,LHL,LSL,USL,UHL\n-,mg,-,-,-,-,-,-',
    'Pressor,4,250,mcg/kg/min,0.005,0.01,0.3,1',
  ],
  [
    'its bolus limits first',
    'Drug,Concentration,Dose unit,Bolus unit,Bolus soft max,LHL,LSL,USL,UHL',
    'Pressor,4 mg/250 mL,mcg/kg/min,mcg,9,0.005,0.01,0.3,1',
  ],
])('reads a table with %s', async (_what, header, row) => {
  expect(await previewOf(lines(header, row))).toMatchObject({ entries: [PRESSOR], skips: [] });
});

test.each([
  ['Concentration', '16 mcg/mL', '16 mcg/1'],
  ['Concentration (mcg/mL)', '16', '16 mcg/1'],
  ['Concentration,Volume', '16 mcg/mL,250', '4000 mcg/250'],
  ['Concentration,Unit,Volume', '0.07,mg/mL,100', '7 mg/100'],
  ['Amount,Volume,Concentration', '1 mg,15,0.067 mg/mL', '1 mg/15'],
  ['Amount,Volume,Concentration', '4 mg,250,Standard', '4 mg/250'],
  ['Concentration', '"25,000 units / 250 mL NS"', '25000 units/250'],
  ['Amount,Volume', '-,1000', '1000'],
  ['Amount,Volume,Volume unit', '4 mg,1,L', '4 mg/1000'],
  ['Amount,Amount unit', '500,mL', '500'],
])('%s as %s is %s', async (header, cells, strength) => {
  const { entries } = await previewOf(
    lines(`Drug,${header},Dose unit,Soft max`, `A,${cells},mL/h,0.5`),
  );
  expect(entries).toEqual([`Adult critical care | A | ${strength} | mL/h | -/-/0.5/-`]);
});

test('rate limits that have a unit of their own are not read in the dose unit', async () => {
  const header = 'Drug,Concentration,Dose unit,Rate units,Rate soft max,Rate hard max';
  const preview = await previewOf(
    lines(header, 'A,4 mg/250 mL,mg/h,mL/h,50,99', 'B,500 mL,mL/h,mL/h,50,99'),
  );
  expect(preview.entries).toEqual(['Adult critical care | B | 500 | mL/h | -/-/50/99']);
  expect(preview.skips).toEqual(['2 unitMismatch']);
});

test('reads both limits of a kind from one cell', async () => {
  const file = lines(
    'Drug,Concentration,Soft limits,Hard limits',
    'Pressor,4 mg/250 mL,0.01–0.3 mcg/kg/min,0.005 to 1',
  );
  expect((await previewOf(file)).entries).toEqual([PRESSOR]);
});

describe('asks about a column', () => {
  test.each([
    ['that is not said to be soft or hard', 'Min dose,Max dose', [3, 4]],
    ['with a word that it does not know', 'Soft max,Hard max peripheral', [4]],
    ['with a note that may change its unit', 'Soft max,Hard max (per kg)', [4]],
    ['whose header another column has too', 'Soft max,Soft max', [3, 4]],
    ['that follows a bolus column', 'Bolus dose,Hard max', [4]],
    ['that follows a bolus limit', 'Soft max,Bolus soft max,Hard max', [5]],
    ['that is not said to be a minimum or a maximum', 'Soft limit,Hard stop', [3, 4]],
    ['of rate limits beside plain ones', 'Soft max,Rate hard max', [4]],
  ])('%s', async (_what, headers, asked) => {
    const preview = await previewOf(
      lines(`Drug,Concentration,Dose unit,${headers}`, 'A,4 mg/250 mL,mg/h,1,2'),
    );
    expect(preview.outcome).toBeNull();
    expect(preview.layouts[0].unclear.map(({ column }) => column.index)).toEqual(asked);
  });

  test('and reads it as it is told', async () => {
    const file = lines('Drug,Concentration,Dose unit,Max', 'A,4 mg/250 mL,mg/h,2');
    const columns = withColumn({}, (await previewOf(file)).layouts[0], 'dose.hardMax', 3);
    expect((await previewOf(file, { columns })).entries[0]).toMatch('-/-/-/2');
  });
});

test('headers in another language can be matched by hand', async () => {
  const file = lines('Arzneimittel;Konzentration;Einheit;Obergrenze', 'A;4 mg/50 ml;mg/h;2');
  const { layouts, outcome } = await previewOf(file);
  expect(outcome).toBeNull();
  const columns = { [layouts[0].key]: ['name', 'concentration', 'doseUnit', 'dose.hardMax'] };
  expect((await previewOf(file, { columns })).entries[0]).toMatch('A | 4 mg/50 | mg/h | -/-/-/2');
});

describe('care areas', () => {
  const HEADER = 'Drug,Concentration,Dose unit,Soft max';
  const row = (name) => `${name},4 mg/50 mL,mg/h,2`;
  const places = ({ entries }) => entries.map((line) => line.split(' | ', 2).join(' '));

  test.each([
    [
      'labelled in two cells',
      ['Profile,Burns', HEADER, row('A'), row('B'), 'Perfil:,Theatre', row('C')],
    ],
    [
      'continued on the next page',
      [
        'Care Area: Burns',
        HEADER,
        row('A'),
        'Care Area: Burns (continued)',
        HEADER,
        row('B'),
        'CARE AREA: Theatre',
        HEADER,
        row('C'),
      ],
    ],
    [
      'merged and saved as CSV',
      [`Ward,${HEADER}`, `Burns,${row('A')}`, `,${row('B')}`, `Theatre,${row('C')}`],
    ],
    [
      'under "Unidad"',
      [`Unidad,${HEADER}`, `Burns,${row('A')}`, `Burns,${row('B')}`, `Theatre,${row('C')}`],
    ],
  ])('%s', async (_how, rows) => {
    expect(places(await previewOf(lines(...rows)))).toEqual(['Burns A', 'Burns B', 'Theatre C']);
  });

  test('as headings, but a class of drugs is no care area', async () => {
    const under = (first, second) => previewOf(lines(HEADER, first, row('A'), second, row('B')));
    expect(places(await under('NICU', 'Urgencias'))).toEqual(['NICU A', 'Urgencias B']);
    expect(await under('Sedatives', 'Pressors')).toMatchObject({
      areaSource: 'default',
      areaSources: ['heading', 'default'],
      skips: ['2 textOnly', '4 textOnly'],
    });
  });

  test('as sheets', async () => {
    const file = await workbook({
      Notes: [['Read me']],
      Pediatría: rowsOf(lines(HEADER, row('A'))),
      'Cardiac ICU': rowsOf(lines(HEADER, row('B'))),
    });
    expect(places(await previewOf(file))).toEqual(['Cardiac ICU B', 'Paediatrics A']);
  });

  test('an empty one in the template is the default', async () => {
    const rows = ['Burns,A', ',B', 'Theatre,C'].map((start) => `${start},4,mg,50,mg/h,,,2,`);
    expect(places(await previewOf(lines(TEMPLATE_HEADER, ...rows)))).toEqual([
      'Adult critical care B',
      'Burns A',
      'Theatre C',
    ]);
  });

  test('a section with its columns in another order is read by its own header', async () => {
    const file = lines(
      'Care Area: Burns',
      `${HEADER},Hard max`,
      `${row('A')},3`,
      'Care Area: Theatre',
      'Drug,Concentration,Dose unit,Hard max,Soft max',
      `${row('B')},1`,
    );
    expect((await previewOf(file)).entries.map((line) => line.slice(-7))).toEqual([
      '-/-/2/3',
      '-/-/1/2',
    ]);
  });
});

test('merged cells of a workbook hold for every row and column that they span', async () => {
  const down = (value) => ({ value, rowSpan: 2 });
  const across = (value) => ({ value, columnSpan: 2 });
  const file = await workbook({
    Drugs: [
      [{ value: 'Dose limits', columnSpan: 8 }, ...Array(7).fill(null)],
      [
        ...['Area', 'Drug', 'Concentration', 'Dose unit'].map(down),
        across('Bolus'),
        null,
        across('Dose'),
        null,
      ],
      [null, null, null, null, 'Unit', 'Soft max', 'Soft max', 'Hard max'],
      [down('Burns'), down('A'), '4 mg/50 mL', down('mg/h'), 'mg', 9, 2, down(3)],
      [null, null, '8 mg/50 mL', null, null, null, 1, null],
    ],
  });
  expect((await previewOf(file)).entries).toEqual([
    'Burns | A | 4 mg/50 | mg/h | -/-/2/3',
    'Burns | A | 8 mg/50 | mg/h | -/-/1/3',
  ]);
});
