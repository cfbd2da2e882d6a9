import fc from 'fast-check';

import {
  canDose,
  doseFromRate,
  rateFromDose,
  rateFromDuration,
  roundRate,
} from '@/services/clinical/dose';
import { DOSE_UNITS, DRUG_UNITS } from '@/services/clinical/units';
import { isRightWeight, wristbandWeight } from '@/services/clinical/weight';
import { compare, roundHalfUp } from '@/utils/ratio';

import workedExamples from '../../fixtures/workedExamples.json';

const strengthOf = (concentrationAmount, concentrationUnit, diluentMl) => ({
  concentrationAmount,
  concentrationUnit,
  diluentMl,
});

function solve({ amount, amountUnit, diluentMl, weightKg = null, doseUnit, given }) {
  if (given.durationMin) return rateFromDuration(given.volumeMl, given.durationMin);
  const dosing = { unit: doseUnit, strength: strengthOf(amount, amountUnit, diluentMl), weightKg };
  return given.dose ? rateFromDose(given.dose, dosing) : doseFromRate(given.rateMlH, dosing);
}

test.each(workedExamples)('published example $#: $asks is $published', (example) => {
  expect(roundHalfUp(solve(example), example.publishedDecimals)).toBe(example.published);
});

test.each([
  ['mg/kg/day', 24, strengthOf(1, 'g', 100), 5],
  ['mmol/h', 7.5, strengthOf(30, 'mmol', 250), 62.5],
  ['mL/kg/day', 120, strengthOf(null, null, 250), 250],
])('a dose in %s needs no formula of its own', (unit, dose, strength, rateMlH) => {
  expect(roundRate(rateFromDose(dose, { unit, strength, weightKg: 50 }))).toBe(rateMlH);
});

test('rate to dose undoes dose to rate exactly, in every unit', () => {
  const figure = fc.integer({ min: 1, max: 999_999 }).map((hundredths) => hundredths / 100);
  const dosing = fc
    .record({
      unit: fc.constantFrom(...DOSE_UNITS),
      strength: fc.tuple(figure, fc.constantFrom(...DRUG_UNITS), figure),
      weightKg: figure,
    })
    .map((each) => ({ ...each, strength: strengthOf(...each.strength) }))
    .filter(({ strength, unit }) => canDose(strength, unit));
  fc.assert(
    fc.property(figure, dosing, (dose, given) => {
      expect(compare(doseFromRate(rateFromDose(dose, given), given), dose)).toBe(0);
    }),
  );
});

test('units never convert to a mass, nor mEq to mmol', () => {
  expect(canDose(strengthOf(100, 'units', 100), 'mg/h')).toBe(false);
  expect(canDose(strengthOf(10, 'mEq', 100), 'mmol/h')).toBe(false);
  expect(canDose(strengthOf(null, null, 100), 'mg/h')).toBe(false);
});

test.each([
  [99.994, 99.99],
  [99.995, 100],
  [100.04, 100],
  [100.05, 100.1],
])('a rate of %p runs at %p', (exact, shown) => {
  expect(roundRate(exact)).toBe(shown);
});

test('a weight in pounds may be converted by any usual factor, and by nothing else', () => {
  const patient = { weightKg: 70, weightUnit: 'lb' };
  expect(wristbandWeight(patient)).toBe(154);
  const right = [69.92, 69.8, 69.84, 69.841, 69.85, 69.853, 69.9, 70];
  const wrong = [69.7, 69.81, 69.93, 69.99, 70.1, 154];
  expect([...right, ...wrong].filter((kg) => isRightWeight(kg, patient))).toEqual(right);
  expect(isRightWeight(69.9, { weightKg: 70, weightUnit: 'kg' })).toBe(false);
});
