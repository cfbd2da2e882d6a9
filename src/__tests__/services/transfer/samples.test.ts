import { previewOf, sample, SAMPLE_ENTRIES, SAMPLES } from '../../support/importing';
import { pharmacyWorkbook } from '../../support/pharmacyWorkbook';
import { rowsOf, workbook } from '../../support/workbooks';

describe.each(SAMPLES)('%s', (name) => {
  test('gives the three entries as CSV', async () => {
    expect((await previewOf(sample(name))).entries).toEqual(SAMPLE_ENTRIES);
  });

  test('gives the three entries as a workbook', async () => {
    const rows = rowsOf(sample(name), name === 'typed-in-spain' ? ';' : ',');
    const file = await workbook({ Cover: [['Drug library']], Hoja2: rows });
    expect((await previewOf(file)).entries).toEqual(SAMPLE_ENTRIES);
  });

  test.each(['toUpperCase', 'toLowerCase'])('gives the same after %s', async (change) => {
    const { entries } = await previewOf(sample(name)[change]());
    expect(entries.join().toLowerCase()).toBe(SAMPLE_ENTRIES.join().toLowerCase());
  });
});

test("a pharmacy export's bolus limit stays a bolus limit, and its other rows are told", async () => {
  const { drugs, skips, layouts } = await previewOf(sample('pharmacy-export'));
  expect(drugs.map(({ bolus }) => bolus && [bolus.unit, bolus.softMax])).toEqual([
    ['mcg/kg', 50],
    ['units', 5000],
    null,
  ]);
  expect(layouts[0].taken['dose.hardMin']).toBeUndefined();
  expect(skips).toEqual(['4 customConcentration', '7 textOnly']);
});

describe('a workbook of 21 sheets', () => {
  test('starts on the continuous infusions', async () => {
    const { sheetChoices, sheet, layouts, entries, skips, drugs } = await previewOf(
      await pharmacyWorkbook(),
    );
    expect(sheetChoices.filter(({ sheets }) => sheets.length === 1)).toHaveLength(21);
    expect(sheetChoices[sheet].sheets.map(({ name }) => name)).toEqual(['Continuous-Bolus']);
    expect(layouts[0].columns).toHaveLength(31);
    expect([entries.length, skips.length]).toEqual([144, 6]);
    expect(entries).toEqual(
      expect.arrayContaining([
        'Adult ICU | Norepinephrine | 4 mg/250 | mcg/kg/min | -/0.01/0.3/1',
        'Emergency | Epoprostenol | 0.5 mg/100 | ng/kg/min | -/2/40/100',
        'Oncology | Magnesium sulfate protocol 1 | 20 g/500 | g/h | -/1/2/-',
      ]),
    );
    expect(drugs.find(({ name }) => name.en === 'Heparin protocol 2')).toMatchObject({
      labelName: { en: 'Heparin' },
      bolus: { unit: 'units', softMax: 5000, hardMax: null },
    });
  });

  test("takes the intermittent sheet's duration limits, and not its dose limits", async () => {
    const { entries, skips } = await previewOf(await pharmacyWorkbook(), { sheet: 8 });
    expect([entries.length, skips.length]).toEqual([950, 0]);
    expect(entries.filter((line) => !line.endsWith('1 g/100 | minutes | 15/30/90/-'))).toEqual([]);
  });
});
