import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { blankCareArea, hasTwinCareArea, hasTwinDrug } from '@/services/library/entries';

const library = builtInDrugs();
const copy = { ...library.find(({ id }) => id === 'ICU:heparin'), id: 'copy' };

test('no built-in entry has a twin', () => {
  expect(library.filter((drug) => hasTwinDrug(drug, library))).toEqual([]);
});

test('an entry that differs only in its limits or its spelling is a twin', () => {
  expect(hasTwinDrug({ ...copy, hardMax: 9000 }, library)).toBe(true);
  expect(hasTwinDrug({ ...copy, name: { en: '', es: 'HEPARINA' } }, library)).toBe(true);
});

test.each([{ careAreaId: 'OB' }, { concentrationAmount: 12500 }, { diluentMl: 500 }])(
  'an entry with %o is not a twin',
  (change) => expect(hasTwinDrug({ ...copy, ...change }, library)).toBe(false),
);

test('two care areas cannot share a name', () => {
  const named = (en) => ({ ...blankCareArea('new'), name: { en, es: '' } });
  expect(hasTwinCareArea(named('obstetrics'), builtInCareAreas())).toBe(true);
  expect(hasTwinCareArea(named('Oncology'), builtInCareAreas())).toBe(false);
});
