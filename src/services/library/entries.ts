import type { BolusRule, CareArea, Drug } from '@/services/clinical/drugSchema';
import { NO_LIMITS } from '@/services/clinical/limits';
import { RATE_RANGE_ML_H, WEIGHT_RANGE_KG } from '@/services/clinical/ranges';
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
