import type { DrugLabel } from '@/services/clinical/label';
import { compare, divide, multiply, roundHalfUp } from '@/utils/ratio';

/**
 * The label of a syringe drawn from a larger preparation: 400 mcg in 100 mL becomes 200 mcg in
 * 50 mL. Where the amount could not be written exactly, the preparation's label stands.
 */
export function drawnUp(label: DrugLabel, sizeMl: number): DrugLabel {
  const { concentrationAmount: amount, diluentMl } = label;
  if (sizeMl >= diluentMl) return label;
  if (amount === null) return { ...label, diluentMl: sizeMl };
  const exact = divide(multiply(amount, sizeMl), diluentMl);
  const written = roundHalfUp(exact, 4);
  if (compare(exact, written) !== 0) return label;
  return { ...label, concentrationAmount: written, diluentMl: sizeMl };
}
