import { divide, multiply, roundHalfUp } from '@/utils/ratio';

export const WEIGHT_UNITS = ['kg', 'g', 'lb'] as const;
type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** The factor that nursing courses teach. */
export const POUNDS_PER_KG = 2.2;
/** The factor of many drug references. */
const FINER_POUNDS_PER_KG = 2.205;
const KG_PER_LEGAL_POUND = 0.45359237;
const PER_KG: Record<WeightUnit, number> = { kg: 1, g: 1000, lb: POUNDS_PER_KG };

/** A patient's true weight, and the unit that the wristband gives it in. */
interface TrueWeight {
  weightKg: number;
  weightUnit: WeightUnit;
}

export function wristbandWeight({ weightKg, weightUnit }: TrueWeight): number {
  return roundHalfUp(multiply(weightKg, PER_KG[weightUnit]), 4);
}

/** Pounds may be converted by 2.2, 2.205 or the legal factor, to one, two or three decimals. */
export function rightWeights(patient: TrueWeight): number[] {
  if (patient.weightUnit !== 'lb') return [patient.weightKg];
  const pounds = wristbandWeight(patient);
  const converted = [
    divide(pounds, POUNDS_PER_KG),
    divide(pounds, FINER_POUNDS_PER_KG),
    multiply(pounds, KG_PER_LEGAL_POUND),
  ];
  const rounded = converted.flatMap((kg) => [1, 2, 3].map((decimals) => roundHalfUp(kg, decimals)));
  return [patient.weightKg, ...rounded];
}

export function isRightWeight(typedKg: number, patient: TrueWeight): boolean {
  return rightWeights(patient).includes(typedKg);
}
