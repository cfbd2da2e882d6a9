import { lines, previewOf } from '../../support/importing';

/** The one row's entry without its names, or why it was skipped. */
async function read(header, row) {
  const { entries, skips } = await previewOf(lines(`Drug;${header}`, `Testamine;${row}`));
  return entries[0]?.split(' | ').slice(2).join(' | ') ?? skips[0].replace('2 ', '');
}

describe('a note after a strength', () => {
  const strengthOf = async (cell) =>
    (await read('Concentration;Dose unit;Soft max', `${cell};mg/h;1`)).split(' | ')[0];

  test.each([
    '4 mg/250 mL (16 mcg/mL)',
    '4 mg/250 mL D5W (16 micrograms/ml)',
    '4 mg/250 mL 0.9% NaCl',
    '4 mg/250 mL D5 1/2 NS',
    '4 mg en 250 ml SF 0,9',
    '4 mg en 250 ml de glucosa 50 %',
    '4 mg/250 mL (250 mL bag)',
    '4 mg/250 mL (2 ampollas)',
    '4 mg/250 mL (stable 24 h)',
    '4 mg/250 mL (8 mmol)',
  ])('%s is 4 mg in 250 mL', async (cell) => {
    expect(await strengthOf(cell)).toBe('4 mg/250');
  });

  test.each([
    '4 mg/4 mL (in 250 mL D5W)',
    '4 mg/4 mL in 250 mL',
    '4 mg/4 mL in 1 L NS',
    '250 mg/20 mL en 230 SG',
    '4 mg/250 mL (32 mcg/mL)',
    '4 mg/250 mL or 8 mg',
    '4 mg/250 mL or 8 mg/250 mL',
    '4 mg/250 mL or 4 mg/100 mL',
    '4 mg/4 mL (+46 mL)',
  ])('%s is skipped', async (cell) => {
    expect(await strengthOf(cell)).toBe('concentrationMismatch');
  });
});

describe('a note in a header', () => {
  test.each([
    ['Concentration (per mL);Concentration unit', '16;mcg', '4000 mcg/250'],
    ['Concentración (por ml)', '16 mcg', '4000 mcg/250'],
    ['Amount (per bag)', '4 mg', '4 mg/250'],
    ['Amount (per kg)', '15 mg', 'notPerBag'],
    ['Cantidad (por ampolla)', '4 mg', 'notPerBag'],
    ['Amount (x1000);Unit', '25;mcg', 'unknownUnit'],
  ])('%s over %s gives %s', async (header, cells, expected) => {
    const entry = await read(`${header};Volume;Dose unit;Soft max`, `${cells};250;mg/h;1`);
    expect(entry.split(' | ')[0]).toBe(expected);
  });

  test.each([
    ['Duration soft max (in hours)', '2', '1 g/250 | minutes | -/-/120/-'],
    ['Tiempo máximo absoluto (en horas)', '2', '1 g/250 | minutes | -/-/-/120'],
    ['Duration hard min (seconds)', '120', 'unknownUnit'],
    ['Duration hard min (s)', '120', 'unknownUnit'],
    ['Dose unit;Soft max (thousands)', 'mg/h;2', 'unknownUnit'],
    ['Dose unit;Care area max weight (lb)', 'mg/h;220', 'unknownUnit'],
    ['Dose unit;Soft range (mL/h)', 'mg/h;1-20', 'unitMismatch'],
    ['Dose unit;Soft range (mg/h)', 'mg/h;1-20', '1 g/250 | mg/h | -/1/20/-'],
  ])('%s over %s gives %s', async (header, cells, expected) => {
    expect(await read(`Amount;Volume;${header}`, `1 g;250;${cells}`)).toBe(expected);
  });
});

describe('a table that says how the infusion is made up', () => {
  test.each([
    ['Drug volume (mL);Diluent volume (mL);Final volume (mL)', '4;46;50'],
    ['Volumen de diluyente;Volumen final', '46;50'],
    ['Drug volume;Diluent volume', '4;46'],
  ])('%s gives the whole volume', async (header, cells) => {
    const entry = await read(`Amount;${header};Dose unit;Soft max`, `4 mg;${cells};mg/h;1`);
    expect(entry).toBe('4 mg/50 | mg/h | -/-/1/-');
  });

  test.each(['Concentración;Dilución', 'Strength;Final concentration'])(
    '%s is asked about, so the ampoule is not taken for the bag',
    async (header) => {
      const table = lines(
        `Drug;${header};Dose unit;Soft max`,
        'Testamine;4 mg/4 mL;8 mg/250 mL;mg/h;1',
      );
      const { outcome, layouts } = await previewOf(table);
      expect(outcome).toBeNull();
      const columns = { [layouts[0].key]: { 1: null, 2: 'concentration' } };
      const { drugs } = await previewOf(table, { columns });
      expect(drugs).toMatchObject([{ concentrationAmount: 8, diluentMl: 250 }]);
    },
  );
});
