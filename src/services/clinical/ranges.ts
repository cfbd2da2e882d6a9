import { compare, type Exact } from '@/utils/ratio';

export interface Range {
  min: number;
  max: number;
}

export const WEIGHT_RANGE_KG: Range = { min: 0.3, max: 500 };
export const RATE_RANGE_ML_H: Range = { min: 0.1, max: 999 };
export const SYRINGE_MAX_RATE_ML_H = 200;
export const VTBI_RANGE_ML: Range = { min: 0.1, max: 9999 };
export const DURATION_RANGE_MIN: Range = { min: 1, max: 6000 };
export const HOLD_RANGE_MIN: Range = { min: 1, max: 1440 };

export function inRange(value: Exact, { min, max }: Range): boolean {
  return compare(value, min) >= 0 && compare(value, max) <= 0;
}
