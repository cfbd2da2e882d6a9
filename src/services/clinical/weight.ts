import { divide, multiply, roundHalfUp } from '@/utils/ratio';

export const WEIGHT_UNITS = ['kg', 'g', 'lb'] as const;
type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** The factor that nursing courses teach. */
export const POUNDS_PER_KG = 2.2;
/** That one, those of drug references, and the legal one. */
const POUND_DIVISORS = [POUNDS_PER_KG, 2.205];
const POUND_MULTIPLIERS = [0.454, 0.45359237];
const PER_KG: Record<WeightUnit, number> = { kg: 1, g: 1000, lb: POUNDS_PER_KG };

/** A patient's true weight, and the unit that the wristband gives it in. */
interface TrueWeight {
  weightKg: number;
  weightUnit: WeightUnit;
}

export function wristbandWeight({ weightKg, weightUnit }: TrueWeight): number {
  return roundHalfUp(multiply(weightKg, PER_KG[weightUnit]), 4);
}

/** Pounds may be converted by any usual factor, to one, two or three decimals. */
export function rightWeights(patient: TrueWeight): number[] {
  if (patient.weightUnit !== 'lb') return [patient.weightKg];
  const pounds = wristbandWeight(patient);
  const converted = [
    ...POUND_DIVISORS.map((factor) => divide(pounds, factor)),
    ...POUND_MULTIPLIERS.map((factor) => multiply(pounds, factor)),
  ];
  const rounded = converted.flatMap((kg) => [1, 2, 3].map((decimals) => roundHalfUp(kg, decimals)));
  return [patient.weightKg, ...rounded];
}

export function isRightWeight(typedKg: number, patient: TrueWeight): boolean {
  return rightWeights(patient).includes(typedKg);
}
