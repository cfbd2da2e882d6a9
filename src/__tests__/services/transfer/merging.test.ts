import { libraryChanges } from '@/services/transfer/merge/libraryChanges';

import { lines, previewOf, sample, shippedLibrary } from '../../support/importing';

const HEADER = 'Area,Drug,Concentration,Dose unit,Soft max';
const onShipped = (...rows) => previewOf(lines(...rows), { library: shippedLibrary() });

test('an update keeps every field that the file has no column for', async () => {
  const { outcome } = await onShipped(HEADER, 'uci de adultos,FENTANILO,1 mg/100 mL,mcg/h,150');
  const [{ before, after }] = outcome.drugs.changed;
  expect(before).toMatchObject({ name: { en: 'fentaNYL' }, hardMin: 5, bolus: { softMax: 100 } });
  expect(after).toEqual({ ...before, softMax: 150 });
  expect(outcome.careAreas).toMatchObject({ added: [], changed: [] });
});

test('an empty cell removes a limit', async () => {
  const { drugs } = await onShipped(HEADER, ',Fentanyl,1000 mcg/100 mL,mcg/h,');
  expect(drugs).toMatchObject([{ softMax: null, hardMax: 400 }]);
});

test.each([
  ['mcg', { hardMin: 10, softMax: 50, hardMax: 200, shortestMin: 2 }],
  ['mcg/kg', { hardMin: null, softMax: 50, hardMax: null, shortestMin: 2 }],
])('a bolus in %s keeps stored limits only if they are in that unit', async (unit, bolus) => {
  const { drugs } = await onShipped(
    `${HEADER},Bolus unit,Bolus soft max`,
    `,Fentanyl,1000 mcg/100 mL,mcg/h,200,${unit},50`,
  );
  expect(drugs[0].bolus).toMatchObject({ unit, ...bolus });
});

test('an empty bolus limit removes that limit, and an empty bolus unit the bolus', async () => {
  const bolusUnder = async (header) =>
    (await onShipped(`${HEADER},${header}`, ',Fentanyl,1000 mcg/100 mL,mcg/h,200,')).drugs[0].bolus;
  expect(await bolusUnder('Bolus soft max (mcg)')).toMatchObject({ softMax: null, hardMax: 200 });
  expect(await bolusUnder('Bolus unit')).toBeNull();
});

test('a limit that crosses a kept one skips the row', async () => {
  const { skips } = await onShipped(HEADER, ',Fentanyl,1000 mcg/100 mL,mcg/h,500');
  expect(skips).toEqual(['2 keptLimitOutOfOrder']);
});

test('care area, therapy, strength and dose unit together identify an entry', async () => {
  const rows = [
    'X,A,4 mg/50 mL,mg/h,1,',
    'Y,A,4 mg/50 mL,mg/h,2,',
    'X,A,8 mg/50 mL,mg/h,3,',
    'X,A,4 mg/50 mL,mg/min,4,',
    'X,A,4 mg/50 mL,mg/h,5,sepsis',
  ];
  const { drugs, skips } = await onShipped(`${HEADER},Therapy`, ...rows);
  expect([drugs.length, skips]).toEqual([5, []]);
  expect(drugs[4]).toMatchObject({ name: { en: 'A sepsis' }, labelName: { en: 'A' } });
});

test('a repeated row counts once, and rows that disagree are all skipped', async () => {
  const { entries, outcome } = await onShipped(
    HEADER,
    'X,A,4 mg/50 mL,mg/h,1',
    'x,a,4000 mcg/50 mL,mg/h,1',
    ',Norepinephrine,4 mg/250 mL,mcg/kg/min,0.4',
    ',Noradrenalina,4 mg/250 mL,mcg/kg/min,0.5',
  );
  expect(entries).toEqual(['X | A | 4 mg/50 | mg/h | -/-/1/-']);
  expect(
    outcome.skipped.map(({ number, reason }) => [number, reason.code, reason.params.row]),
  ).toEqual([
    [3, 'repeated', '2'],
    [4, 'conflict', '5'],
    [5, 'conflict', '4'],
  ]);
});

test('a care area whose rows are all skipped is not made', async () => {
  const { careAreas } = await onShipped(sample('pharmacy-export'));
  expect(careAreas.map(({ name }) => name.en)).toEqual(['Cardiac ICU', 'Labour ward']);
});

test("replacing the library moves the default to one of the file's care areas", async () => {
  const { outcome, careAreas } = await onShipped(sample('template'));
  const { apply, undo } = libraryChanges(outcome, 'replace', 'ICU');
  expect(apply.deleteCareAreas).toContain('ICU');
  expect([apply.settings, undo.settings]).toEqual([
    { defaultCareAreaId: careAreas[0].id },
    { defaultCareAreaId: 'ICU' },
  ]);
});
