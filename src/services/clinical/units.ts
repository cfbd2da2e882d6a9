import { divide, multiply, type Exact, type Ratio } from '@/utils/ratio';

export const DRUG_UNITS = ['ng', 'mcg', 'mg', 'g', 'milliunits', 'units', 'mEq', 'mmol'] as const;
export const AMOUNT_UNITS = [...DRUG_UNITS, 'mL'] as const;
export const TIME_UNITS = ['min', 'h', 'day'] as const;

export type DrugUnit = (typeof DRUG_UNITS)[number];
export type AmountUnit = (typeof AMOUNT_UNITS)[number];
export type TimeUnit = (typeof TIME_UNITS)[number];

/** The unit of a dose that is given once, such as `mg` or `units/kg`. */
export type BolusUnit = AmountUnit | `${AmountUnit}/kg`;
/** The unit of a continuous dose, such as `mg/h` or `mcg/kg/min`. */
export type DoseUnit = `${BolusUnit}/${TimeUnit}`;

export const BOLUS_UNITS: readonly BolusUnit[] = AMOUNT_UNITS.flatMap(
  (amount) => [amount, `${amount}/kg`] as const,
);
export const DOSE_UNITS: readonly DoseUnit[] = BOLUS_UNITS.flatMap((unit) =>
  TIME_UNITS.map((time) => `${unit}/${time}` as const),
);

export const MINUTES_IN: Record<TimeUnit, number> = { min: 1, h: 60, day: 1440 };

/** Only units of one measure convert. Units of activity never become a mass. */
const SCALE: Record<AmountUnit, { measure: string; size: number }> = {
  ng: { measure: 'mass', size: 1 },
  mcg: { measure: 'mass', size: 1e3 },
  mg: { measure: 'mass', size: 1e6 },
  g: { measure: 'mass', size: 1e9 },
  milliunits: { measure: 'activity', size: 1 },
  units: { measure: 'activity', size: 1e3 },
  mEq: { measure: 'equivalents', size: 1 },
  mmol: { measure: 'moles', size: 1 },
  mL: { measure: 'volume', size: 1 },
};

export function amountUnitOf(unit: DoseUnit | BolusUnit): AmountUnit {
  return unit.split('/')[0] as AmountUnit;
}

export function timeUnitOf(unit: DoseUnit): TimeUnit {
  return unit.slice(unit.lastIndexOf('/') + 1) as TimeUnit;
}

export function isWeightBased(unit: DoseUnit | BolusUnit | 'minutes'): boolean {
  return unit.includes('/kg');
}

export function canConvert(from: AmountUnit, to: AmountUnit): boolean {
  return SCALE[from].measure === SCALE[to].measure;
}

export function convertAmount(amount: Exact, from: AmountUnit, to: AmountUnit): Ratio {
  if (!canConvert(from, to)) throw new RangeError(`${from} does not convert to ${to}`);
  return divide(multiply(amount, SCALE[from].size), SCALE[to].size);
}
