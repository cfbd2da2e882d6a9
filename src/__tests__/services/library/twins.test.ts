import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { blankCareArea } from '@/services/library/entries';
import { entriesToRestore } from '@/services/library/restore';
import { twinDrugIn } from '@/services/library/twins';

import { libraryDrug } from '../../support/bedside';

const heparin = libraryDrug('ICU:heparin');
const copy = { ...heparin, id: 'copy', builtIn: false };
const twinOf = twinDrugIn(builtInDrugs());

test('no built-in entry has a twin', () => {
  expect(builtInDrugs().filter(twinOf)).toEqual([]);
});

test('an entry that differs only in its limits or its spelling is a twin', () => {
  expect(twinOf({ ...copy, hardMax: 9000 })).toEqual(heparin);
  expect(twinOf({ ...copy, name: { en: '', es: 'HEPARINA' } })).toEqual(heparin);
});

test.each([{ careAreaId: 'OB' }, { concentrationAmount: 12500 }, { diluentMl: 500 }])(
  'an entry with %o is not a twin',
  (change) => expect(twinOf({ ...copy, ...change })).toBeUndefined(),
);

test("a restore puts no built-in entry beside the user's own twin of it", () => {
  const { drugs } = entriesToRestore({ careAreas: builtInCareAreas(), drugs: [copy] });
  expect(drugs).toEqual(builtInDrugs().filter(({ id }) => id !== heparin.id));
});

test("a deleted care area's drugs return to the user's area of the same name", () => {
  const own = { ...blankCareArea('own'), name: { en: 'obstetrics', es: '' } };
  const { careAreas, drugs } = entriesToRestore({ careAreas: [own], drugs: [] });
  expect(careAreas.map(({ id }) => id)).toEqual(['ICU', 'MS', 'PED', 'NEO']);
  expect(drugs.filter(({ careAreaId }) => careAreaId === 'own')).toHaveLength(8);
});
