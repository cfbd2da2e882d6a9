import fc from 'fast-check';

import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { DEFAULT_LOCALE } from '@/services/i18n/locale';
import { orderBookOf } from '@/services/practice/orderBook';
import { codeFault, exercisesOf, makeCode } from '@/services/practice/setWork';
import { SET_SKILLS } from '@/services/practice/skills';
import { answerInWords, briefInWords, givensInWords } from '@/services/reports/practiceOrderWords';

import { builtInBook } from '../../support/student';

const anySkills = fc.subarray([...SET_SKILLS], { minLength: 1 });
const anyCode = fc
  .tuple(anySkills, fc.nat(99))
  .map(([skills, variant]) => makeCode(builtInBook, skills, variant));

const ordersOf = (book, code) =>
  exercisesOf(book, code).map(({ brief }) =>
    [briefInWords, givensInWords, answerInWords]
      .map((words) => words(brief, DEFAULT_LOCALE))
      .join(' | '),
  );

test('a code gives ten orders, shared evenly among its skills', () => {
  fc.assert(
    fc.property(anySkills, fc.nat(99), (skills, variant) => {
      const code = makeCode(builtInBook, skills, variant);
      expect(code).toMatch(/^\d{10}$/);
      const drawn = exercisesOf(builtInBook, code).map(({ brief }) => brief.skill);
      const counts = skills.map((skill) => drawn.filter((each) => each === skill).length);
      expect(counts.reduce((sum, count) => sum + count)).toBe(10);
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    }),
  );
});

test('a code gives the same orders whatever the ids and the stored order', () => {
  const areas = builtInCareAreas().map((area) => ({ ...area, id: `x${area.id}`, builtIn: false }));
  const drugs = builtInDrugs();
  fc.assert(
    fc.property(anyCode, fc.shuffledSubarray(drugs, { minLength: drugs.length }), (code, mixed) => {
      const copies = mixed.map((drug, id) => ({
        ...drug,
        id: `${id}`,
        careAreaId: `x${drug.careAreaId}`,
      }));
      const book = orderBookOf([...areas].reverse(), copies);
      expect(codeFault(book, code)).toBeNull();
      expect(ordersOf(book, code)).toEqual(ordersOf(builtInBook, code));
    }),
    { numRuns: 20 },
  );
});

test('any one wrong digit, and any two that change places, are refused', () => {
  fc.assert(
    fc.property(anyCode, (code) => {
      const digits = [...code];
      const slips = digits.flatMap((digit, at) =>
        digits.flatMap((other, index) => [
          digits.with(at, String(index)).join(''),
          digits.with(at, other).with(index, digit).join(''),
        ]),
      );
      const faults = slips
        .filter((each) => each !== code)
        .map((each) => codeFault(builtInBook, each));
      expect(new Set(faults)).toEqual(new Set(['mistyped']));
      expect(codeFault(builtInBook, code.slice(1))).toBe('tooShort');
    }),
  );
});

test('a library that differs in one limit or one entry says so', () => {
  const code = makeCode(builtInBook, ['fluids'], 7);
  const [first, ...rest] = builtInDrugs();
  for (const drugs of [rest, [{ ...first, softMax: 0.4 }, ...rest], []]) {
    expect(codeFault(orderBookOf(builtInCareAreas(), drugs), code)).toBe('otherLibrary');
  }
});

// If these orders change under the same code, raise DRAWING_VERSION before updating the snapshot.
test('a code keeps its orders from one release to the next', () => {
  const code = makeCode(builtInBook, SET_SKILLS, 1);
  expect([code, ...ordersOf(builtInBook, code)]).toMatchSnapshot();
});
