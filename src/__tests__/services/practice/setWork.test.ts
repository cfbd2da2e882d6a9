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

// If these orders change under the same code, raise DRAWING_VERSION before updating them.
test('a code keeps its orders from one release to the next', () => {
  const code = makeCode(builtInBook, SET_SKILLS, 1);
  expect([code, ...ordersOf(builtInBook, code)]).toEqual([
    '5110147973',
    'niCARdipine: 2.5 mg/h | Adult, 58 kg · Bag: 20 mg/200 mL | Upstream occlusion. Trace the line up to the bag, undo the kink, then press RESTART.',
    "Lactated Ringer's: 750 mL over 3 h | Adult, 73 kg · Bag: 1,000 mL | 250 mL/h · VTBI 750 mL",
    'Heparin, bolus: 45 units/kg over 10 min | Adult, 92 kg · Bag: 25,000 units/250 mL | 45 units/kg · 248.4 mL/h',
    'Alprostadil: 0.01 mcg/kg/min | Newborn, 2.5 kg · 20 mL syringe: 100 mcg/20 mL | 10 ng/kg/min · 0.3 mL/h',
    'niCARdipine: 5 mg/h | Adult, 88 kg · Bag: 20 mg/200 mL | 5 mg/h · 50 mL/h',
    'Vancomycin, secondary: 1 g over 5 min | Adult, 65 kg · Bag: 1 g/200 mL | Question this order',
    'Oxytocin: 12.5 units/h | Adult, 73 kg · Bag: 30 units/500 mL | The error: the pump had a different dose from the order.',
    'Amiodarone: increase by 0.5 mg/min | Adult, 107 kg · Bag: 360 mg/200 mL · Was at 0.5 mg/min | 1 mg/min · 33.33 mL/h',
    'Norepinephrine: 0.02 mcg/kg/min | Adult, 92 kg · 50 mL syringe: 3.2 mg/50 mL | 0.02 mcg/kg/min · 1.73 mL/h',
    'Dextrose 5%-saline 0.45%-KCl: 750 mL over 12 h | Adult, 55 kg · Bag: 20 mEq/1,000 mL | 62.5 mL/h · VTBI 750 mL',
  ]);
});
