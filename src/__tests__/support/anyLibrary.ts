import fc from 'fast-check';

import { canDose } from '@/services/clinical/dose';
import { drugSchema } from '@/services/clinical/drugSchema';
import { LIMIT_NAMES } from '@/services/clinical/limits';
import { AMOUNT_UNITS, BOLUS_UNITS, DOSE_UNITS, DRUG_UNITS } from '@/services/clinical/units';
import { twinCareAreaIn } from '@/services/library/twins';

const AWKWARD_NAMES = [
  '=SUM(A1)',
  '+K',
  '-',
  '@home',
  "'=x",
  'a "b", c; d',
  'Salino 0,9%',
  '1.000',
  'Drug',
  'No',
  'Care Area: X',
  'DOPamine',
  'dopamine',
  'µ',
  'Área',
];

const text = fc.oneof(
  fc.constantFrom(...AWKWARD_NAMES),
  fc.string({ maxLength: 12 }).map((each) => each.trim()),
);
const anyText = fc.record({ en: text, es: text }, { noNullPrototype: true });
const anyName = anyText.filter(({ en, es }) => en !== '' || es !== '');

const anyFigure = fc
  .tuple(fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: 0, max: 4 }))
  .map(([digits, decimals]) => Number(`${digits}e-${decimals}`));

const anyLimits = fc
  .array(fc.tuple(anyFigure, fc.boolean()), { minLength: 4, maxLength: 4 })
  .map((four) => {
    const sorted = four.map(([value]) => value).sort((a, b) => a - b);
    return Object.fromEntries(
      LIMIT_NAMES.map((name, at) => [name, four[at][1] ? sorted[at] : null]),
    );
  });

const anyStrength = fc
  .tuple(
    fc.option(fc.constantFrom(...DRUG_UNITS)),
    anyFigure,
    anyFigure.filter((ml) => ml >= 0.1 && ml <= 9999),
  )
  .map(([unit, amount, diluentMl]) => ({
    concentrationUnit: unit,
    concentrationAmount: unit && amount,
    diluentMl,
  }));

export const anyDosing = anyStrength.chain((strength) => {
  const unitOf = (units) => fc.constantFrom(...units.filter((unit) => canDose(strength, unit)));
  const rule = fc.record({
    unit: unitOf(BOLUS_UNITS),
    cap: fc.option(fc.record({ amount: anyFigure, unit: unitOf(AMOUNT_UNITS) })),
    shortestMin: fc.option(fc.constantFrom(1, 2.5, 1.125, 1000)),
  });
  const bolus = fc.tuple(rule, anyLimits).map((parts) => Object.assign({}, ...parts));
  return fc
    .tuple(fc.option(unitOf(DOSE_UNITS)), anyLimits, fc.option(bolus))
    .map(([unit, limits, rules]) => ({
      ...strength,
      ...limits,
      doseUnit: unit ?? 'minutes',
      bolus: unit && rules,
    }));
});

const anyArea = fc.record({
  name: anyName,
  maxWeightKg: fc.constantFrom(0.3, 4.125, 500),
  maxRateMlH: fc.constantFrom(0.1, 60, 999),
});

/** Any library that the app can hold, with names that upset spreadsheets and entries that are twins. */
export const anyLibrary = fc
  .tuple(
    fc.array(anyArea, { minLength: 1, maxLength: 4 }),
    fc.array(fc.tuple(anyName, anyText, anyDosing, fc.nat(), fc.option(anyLimits, { freq: 2 })), {
      maxLength: 8,
    }),
  )
  .map(([areas, entries]) => {
    const careAreas = areas
      .map((area, at) => ({ ...area, id: `area${at}`, builtIn: false }))
      .filter((area, at, all) => !twinCareAreaIn(all.slice(0, at))(area));
    const drugs = entries
      .flatMap(([name, labelName, dosing, place, twinLimits]) => {
        const drug = {
          ...dosing,
          name,
          labelName,
          careAreaId: careAreas[place % careAreas.length].id,
        };
        return twinLimits && place % 3 === 0 ? [drug, { ...drug, ...twinLimits }] : [drug];
      })
      .map((drug, at) => drugSchema.parse({ ...drug, id: `drug${at}`, builtIn: false }));
    return { careAreas, drugs, defaultCareAreaId: careAreas[0].id };
  });

/** A library without its ids and its order, which a CSV file does not carry. */
export function contentOf({ careAreas, drugs }) {
  const facts = ({ name, maxWeightKg, maxRateMlH }) => [name.en, name.es, maxWeightKg, maxRateMlH];
  const areaOf = (drug) => facts(careAreas.find(({ id }) => id === drug.careAreaId));
  const entries = drugs.map((drug) => [
    areaOf(drug),
    drugSchema.parse({ ...drug, id: '-', careAreaId: '-' }),
  ]);
  return [...careAreas.map(facts), ...entries].map((each) => JSON.stringify(each)).sort();
}
