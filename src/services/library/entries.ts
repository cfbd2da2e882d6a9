import type { BolusRule, CareArea, Drug } from '@/services/clinical/drugSchema';
import { isSameConcentration, isSameDrug } from '@/services/clinical/label';
import { NO_LIMITS } from '@/services/clinical/limits';
import { RATE_RANGE_ML_H, WEIGHT_RANGE_KG } from '@/services/clinical/ranges';
import { NO_TEXT } from '@/utils/bilingual';

import { isComplete } from './limitFigures';

/** A form's starting point. It cannot be saved until it has a name and a strength. */
export function blankDrug(id: string, careAreaId: string): Drug {
  return {
    id,
    careAreaId,
    name: NO_TEXT,
    labelName: NO_TEXT,
    concentrationAmount: null,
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

/** Whether the pump's list would hold two rows that a learner cannot tell apart. */
export function hasTwinDrug(drug: Drug, library: readonly Drug[]): boolean {
  if (!isComplete(drug)) return false;
  return library.some(
    (other) =>
      other.id !== drug.id &&
      other.careAreaId === drug.careAreaId &&
      other.doseUnit === drug.doseUnit &&
      other.diluentMl === drug.diluentMl &&
      isSameDrug(other.name, drug.name) &&
      isSameConcentration(other, drug),
  );
}

export function hasTwinCareArea(area: CareArea, areas: readonly CareArea[]): boolean {
  return areas.some((other) => other.id !== area.id && isSameDrug(other.name, area.name));
}
