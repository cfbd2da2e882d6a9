import { doseFromVolume, volumeFromDose } from '@/services/clinical/dose';
import type { BolusRule, CareArea, Drug } from '@/services/clinical/drugSchema';
import {
  limitCrossed,
  NO_LIMITS,
  type LimitCrossed,
  type Limits,
} from '@/services/clinical/limits';
import {
  inRange,
  RATE_RANGE_ML_H,
  SYRINGE_MAX_RATE_ML_H,
  VTBI_RANGE_ML,
  WEIGHT_RANGE_KG,
  type Range,
} from '@/services/clinical/ranges';
import type { BolusUnit, DoseUnit } from '@/services/clinical/units';
import { compare, roundSignificant, type Exact } from '@/utils/ratio';

import { exactRate, limitedValue, shownRate, type Setting } from './program';
import type { RangedField, Refusal } from './refusals';
import type { ModuleType, SyringeSize } from './slots';

export interface LimitBreach extends LimitCrossed {
  value: number;
  /** `minutes` for a limit on a duration. */
  unit: DoseUnit | BolusUnit | 'minutes';
}

/** A value is refused, or needs an override, or neither. */
export interface Verdict {
  refusal?: Refusal;
  softLimit?: LimitBreach;
}

const MOST_FIGURES = 12;

export function weightRange(careArea: CareArea): Range {
  return { min: WEIGHT_RANGE_KG.min, max: careArea.maxWeightKg };
}

export function rateRange(type: ModuleType, careArea: CareArea): Range {
  const moduleMax = type === 'syringe' ? SYRINGE_MAX_RATE_ML_H : RATE_RANGE_ML_H.max;
  return { min: RATE_RANGE_ML_H.min, max: Math.min(moduleMax, careArea.maxRateMlH) };
}

export function vtbiRange(syringeSizeMl: SyringeSize | null): Range {
  return { min: VTBI_RANGE_ML.min, max: syringeSizeMl ?? VTBI_RANGE_ML.max };
}

export function checkRange(field: RangedField, value: number, range: Range): Refusal | undefined {
  return inRange(value, range) ? undefined : { code: 'outOfRange', field, value, ...range };
}

function breachOf(
  exact: Exact,
  unit: LimitBreach['unit'],
  limits: Limits,
  kind: 'hard' | 'soft',
): LimitBreach | undefined {
  const crossed = limitCrossed(exact, limits, kind);
  if (!crossed) return undefined;
  if (typeof exact === 'number') return { ...crossed, unit, value: exact };
  // Show enough figures to be seen beyond the limit: 1.0002 is above 1, and "1" would not be.
  let figures = 3;
  while (figures < MOST_FIGURES && !limitCrossed(roundSignificant(exact, figures), limits, kind)) {
    figures += 1;
  }
  return { ...crossed, unit, value: roundSignificant(exact, figures) };
}

function hardLimit(breach: LimitBreach | undefined): Refusal | undefined {
  return breach && { code: 'hardLimit', breach };
}

/** Checks a dose, a rate or a duration: the hard limit, then the range, then the soft limit. */
export function judgeSetting(setting: Setting, rates: Range): Verdict {
  const { drug, basis } = setting;
  const outOfRange = checkRange('rate', shownRate(setting), rates);
  // A bag at no rate has no duration to hold against a limit.
  const endless = drug?.doseUnit === 'minutes' && compare(exactRate(setting), 0) === 0;
  if (!drug || endless) return { refusal: outOfRange };
  const value = basis.field === 'dose' ? basis.dose : limitedValue(setting);
  return {
    refusal: hardLimit(breachOf(value, drug.doseUnit, drug, 'hard')) ?? outOfRange,
    softLimit: breachOf(value, drug.doseUnit, drug, 'soft'),
  };
}

export function judgeBolusDose(
  dose: number,
  drug: Drug,
  rule: BolusRule,
  weightKg: number | null,
): Verdict {
  const { unit, cap } = rule;
  let breach = breachOf(dose, unit, rule, 'hard');
  if (cap) {
    const volumeMl = volumeFromDose(dose, { unit, strength: drug, weightKg });
    const amount = doseFromVolume(volumeMl, { unit: cap.unit, strength: drug, weightKg });
    breach ??= breachOf(amount, cap.unit, { ...NO_LIMITS, hardMax: cap.amount }, 'hard');
  }
  return { refusal: hardLimit(breach), softLimit: breachOf(dose, unit, rule, 'soft') };
}

export function checkBolusDuration(minutes: number, rule: BolusRule): Refusal | undefined {
  const limits = { ...NO_LIMITS, hardMin: rule.shortestMin };
  return hardLimit(breachOf(minutes, 'minutes', limits, 'hard'));
}
