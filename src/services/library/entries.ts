import type { BolusRule, CareArea, Drug } from '@/services/clinical/drugSchema';
import { NO_LIMITS } from '@/services/clinical/limits';
import { RATE_RANGE_ML_H, WEIGHT_RANGE_KG } from '@/services/clinical/ranges';
import { entryKeys, indexBy, nameKeys } from '@/services/transfer/merge/identity';
import { NO_TEXT } from '@/utils/bilingual';

/** A form's starting point. NaN is a number still to be typed, which the schema asks for. */
export function blankDrug(id: string, careAreaId: string): Drug {
  return {
    id,
    careAreaId,
    name: NO_TEXT,
    labelName: NO_TEXT,
    concentrationAmount: NaN,
    concentrationUnit: 'mg',
    diluentMl: NaN,
    doseUnit: 'mg/h',
    ...NO_LIMITS,
    bolus: null,
    builtIn: false,
  };
}

export function blankBolus({ concentrationUnit }: Drug): BolusRule {
  return { unit: concentrationUnit ?? 'mL', ...NO_LIMITS, cap: null, shortestMin: null };
}

export function blankCareArea(id: string): CareArea {
  return {
    id,
    name: NO_TEXT,
    maxWeightKg: WEIGHT_RANGE_KG.max,
    maxRateMlH: RATE_RANGE_ML_H.max,
    builtIn: false,
  };
}

function hasTwin<Entry extends { id: string }>(
  entry: Entry,
  others: readonly Entry[],
  keysOf: (entry: Entry) => string[],
): boolean {
  return indexBy(others, keysOf)(keysOf(entry)).some(({ id }) => id !== entry.id);
}

/** Twins are rows that neither a learner nor an import could tell apart. */
export function hasTwinDrug(drug: Drug, library: readonly Drug[]): boolean {
  return hasTwin(drug, library, entryKeys);
}

export function hasTwinCareArea(area: CareArea, areas: readonly CareArea[]): boolean {
  return hasTwin(area, areas, ({ name }) => nameKeys(name));
}
