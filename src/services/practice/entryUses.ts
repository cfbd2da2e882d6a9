import type { Drug } from '@/services/clinical/drugSchema';
import { isDosed } from '@/services/pump/program';
import { SYRINGE_SIZES_ML, type ModuleType, type SyringeSize } from '@/services/pump/slots';

const LITRE_ML = 1000;

function hasMaximum({ softMax, hardMax }: Drug): boolean {
  return softMax !== null || hardMax !== null;
}

/** A continuous drug. With no upper limit nothing says what dose is plausible, so it is left out. */
export function isDrip(entry: Drug): boolean {
  return isDosed(entry) && hasMaximum(entry);
}

/**
 * A fluid that may run at maintenance rates. Hypertonic saline, albumin and drugs that a library
 * doses in mL/h come in smaller bags, or have limits that keep them from such rates.
 */
export function isFluid(entry: Drug): boolean {
  const { doseUnit, concentrationUnit, diluentMl } = entry;
  if (doseUnit !== 'mL/h') return false;
  if (concentrationUnit === null) return diluentMl >= (hasMaximum(entry) ? 250 : LITRE_ML);
  const isElectrolyte = concentrationUnit === 'mEq' || concentrationUnit === 'mmol';
  return isElectrolyte && diluentMl >= LITRE_ML && hasMaximum(entry);
}

/** The smallest syringe that holds the entry. Null for one that comes in a bag. */
export function syringeFor({ doseUnit, diluentMl }: Drug): SyringeSize | null {
  if (doseUnit === 'minutes') return null;
  return SYRINGE_SIZES_ML.find((size) => size >= diluentMl) ?? null;
}

export function moduleTypeFor(entry: Drug): ModuleType {
  return syringeFor(entry) ? 'syringe' : 'pump';
}
