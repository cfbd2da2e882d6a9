import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { drugSchema } from '@/services/clinical/drugSchema';

import { idle, libraryDrug } from '../../support/bedside';

function faultsOf(change) {
  const { error } = drugSchema.safeParse({ ...libraryDrug('ICU:heparin-by-weight'), ...change });
  return error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? [];
}

test('limits must ascend, among those that an entry has', () => {
  expect(faultsOf({ softMin: null, softMax: 1 })).toEqual(['softMax limitOutOfOrder']);
  expect(faultsOf({ hardMin: 5, softMin: 5, softMax: null, hardMax: 5 })).toEqual([]);
});

test('an entry that would need units turned into a mass cannot be saved', () => {
  expect(faultsOf({ doseUnit: 'mg/h' })).toEqual(['doseUnit unitsDoNotConvert']);
  expect(faultsOf({ concentrationUnit: 'mg', doseUnit: 'mg/h' })).toEqual([
    'bolus.unit unitsDoNotConvert',
    'bolus.cap.unit unitsDoNotConvert',
  ]);
});

test('the built-in library has 35 drugs over five care areas', () => {
  expect(builtInCareAreas().map((area) => area.id)).toEqual(['ICU', 'MS', 'OB', 'PED', 'NEO']);
  expect(
    new Set(
      builtInDrugs().map((drug) => `${drug.name.en} ${JSON.stringify(drug.concentrationAmount)}`),
    ).size,
  ).toBe(35);
});

test.each(builtInDrugs())('$id runs at its soft maximum with no prompt', (drug) => {
  const bedside = idle(drug.careAreaId).load('A').choose(drug);
  if (bedside.display.step === 'weight') bedside.enter({ PED: 20, NEO: 3 }[drug.careAreaId] ?? 70);
  if (drug.doseUnit === 'minutes') bedside.enter().enter(drug.softMax);
  else bedside.enter(drug.softMax).enter(drug.diluentMl);
  expect(bedside.confirmAndStart().channel('A').state).toBe('running');
});
