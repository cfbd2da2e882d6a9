import fc from 'fast-check';

import { builtInCareAreas } from '@/services/clinical/builtInLibrary';
import { BOLUS_UNITS, DOSE_UNITS, DRUG_UNITS } from '@/services/clinical/units';
import {
  bolusAtLimit,
  concentrationsOf,
  rateAtLimit,
  sampleWeightKg,
} from '@/services/library/limitFigures';

const norepinephrine = { concentrationAmount: 4, concentrationUnit: 'mg', diluentMl: 250 };
const heparin = { concentrationAmount: 25000, concentrationUnit: 'units', diluentMl: 250 };

test("the concentration is given in the bag's unit and in the dose's", () => {
  expect(concentrationsOf(norepinephrine, 'mcg/kg/min')).toEqual([
    { perMl: 0.016, unit: 'mg', exact: true },
    { perMl: 16, unit: 'mcg', exact: true },
  ]);
});

test('a rounded concentration says that it is', () => {
  expect(concentrationsOf({ ...norepinephrine, diluentMl: 30 }, 'mL/h')).toEqual([
    { perMl: 0.1333, unit: 'mg', exact: false },
  ]);
});

test.each([
  [0.1, 'mcg/kg/min', 80, 30],
  [1, 'mcg/kg/min', 71, 266.3],
  [0.001, 'mcg/kg/min', 0.5, 0.0019],
  [30, 'minutes', null, 500],
  [0.1, 'mcg/kg/min', null, null],
  [5, 'units/h', 80, null],
])('a limit of %d %s for %s kg is %s mL/h', (limit, unit, weightKg, rate) => {
  expect(rateAtLimit(limit, unit, { strength: norepinephrine, weightKg })).toBe(rate);
});

test('a bolus equal to the cap is inside it', () => {
  const rule = { unit: 'units/kg', cap: { amount: 10000, unit: 'units' } };
  const forWeight = (weightKg) => bolusAtLimit(100, rule, { strength: heparin, weightKg });
  expect(forWeight(100)).toEqual({ volumeMl: 100, aboveCap: false });
  expect(forWeight(101)).toEqual({ volumeMl: 101, aboveCap: true });
});

test('the sample weight suits the care area', () => {
  expect(builtInCareAreas().map(sampleWeightKg)).toEqual([70, 70, 70, 20, 3]);
});

test('a half-typed entry gives a positive figure or none', () => {
  const typed = fc.constantFrom(null, NaN, 0, -1, 1e-9, 0.5, 250, 1e12);
  const strengths = fc.record({
    concentrationAmount: typed,
    concentrationUnit: fc.constantFrom(null, ...DRUG_UNITS),
    diluentMl: typed,
  });
  const samples = fc.record({ strength: strengths, weightKg: typed });
  const rules = fc.record({
    unit: fc.constantFrom(...BOLUS_UNITS),
    cap: fc.option(fc.record({ amount: typed, unit: fc.constantFrom(...DRUG_UNITS) })),
  });
  fc.assert(
    fc.property(
      typed,
      fc.constantFrom(...DOSE_UNITS, 'minutes'),
      rules,
      samples,
      (limit, unit, rule, sample) => {
        const figures = [
          rateAtLimit(limit, unit, sample),
          bolusAtLimit(limit, rule, sample)?.volumeMl ?? null,
          ...concentrationsOf(sample.strength, unit).map(({ perMl }) => perMl),
        ];
        return figures.every((figure) => figure === null || figure > 0);
      },
    ),
    { numRuns: 1000 },
  );
});
