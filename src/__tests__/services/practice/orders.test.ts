import fc from 'fast-check';

import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { NO_LIMITS } from '@/services/clinical/limits';
import { skillsOnOffer } from '@/services/practice/nextExercise';
import { orderBookOf, sourcesFor } from '@/services/practice/orderBook';
import { ageGroupOf } from '@/services/practice/patients';
import { roundDoses } from '@/services/practice/roundDoses';
import { SKILLS, TWISTS } from '@/services/practice/skills';

import { anyLibrary } from '../../support/anyLibrary';
import { careArea, libraryDrug } from '../../support/bedside';
import { manyDrugs } from '../../support/manyDrugs';
import { checkSeeds, seedsUpTo } from '../../support/practiceSeeds';
import { builtInBook } from '../../support/student';

const bookWith = (change) =>
  orderBookOf(
    builtInCareAreas(),
    builtInDrugs().map((drug) => ({
      ...drug,
      ...change,
      bolus: drug.bolus && { ...drug.bolus, ...change },
    })),
  );

test('every safe order can be carried out and is right, and each slip is wrong and named', () => {
  const { safe, unsafe, named } = checkSeeds(builtInBook, seedsUpTo(150));
  expect(safe + unsafe).toBe(150);
  expect(unsafe).toBeGreaterThan(10);
  expect(named).toBeGreaterThan(3 * safe);
});

test('the built-in library gives every skill and every trap', () => {
  const { sources } = builtInBook;
  expect(new Set(sources.map(({ skill }) => skill))).toEqual(new Set(SKILLS));
  expect(new Set(sources.map(({ twist }) => twist))).toEqual(new Set(TWISTS));
});

test('any library gives only orders that work', () => {
  fc.assert(
    fc.property(anyLibrary, ({ careAreas, drugs }) => {
      const book = orderBookOf(careAreas, drugs);
      const { safe, unsafe } = checkSeeds(book, seedsUpTo(book.sources.length));
      expect(safe + unsafe).toBe(book.sources.length);
    }),
    // Shrinking would play thousands of libraries, and the failure names its order already.
    { numRuns: 12, endOnFailure: true },
  );
});

test.each([
  ['soft limits alone', () => bookWith({ hardMin: null, hardMax: null })],
  ['hard limits alone', () => bookWith({ softMin: null, softMax: null })],
  ['2,000 entries', () => orderBookOf(builtInCareAreas(), manyDrugs(2000))],
])('a library with %s is practised in every skill', (_name, makeBook) => {
  const book = makeBook();
  expect(SKILLS.filter((skill) => sourcesFor(book, skill).length === 0)).toEqual([]);
  expect(checkSeeds(book, seedsUpTo(book.sources.length)).unsafe).toBeGreaterThan(0);
});

test('with no limits there is no telling a plausible dose, so only fluids are ordered', () => {
  expect(skillsOnOffer(bookWith(NO_LIMITS), 'mixed')).toEqual(['fluids']);
});

test.each([
  ['ICU:vasopressin', [0.01, 0.02, 0.03, 0.04]],
  ['ICU:nicardipine-20mg', [2.5, 5, 7.5, 10, 12.5]],
  ['ICU:amiodarone', [0.5, 1]],
])('%s is ordered in the doses that prescribers write', (id, doses) => {
  expect(roundDoses(libraryDrug(id))).toEqual(doses);
});

test.each([
  ['NICU', 'newborn'],
  ['Neonatología', 'newborn'],
  ['Peds', 'child'],
  ['UCI pediátrica', 'child'],
  ['Orthopedics', 'adult'],
])('an imported care area named %s has %s patients', (en, group) => {
  expect(ageGroupOf({ ...careArea('ICU'), name: { en, es: '' } })).toBe(group);
});
