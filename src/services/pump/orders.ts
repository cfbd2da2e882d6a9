import {
  canDose,
  doseFromRate,
  doseFromVolume,
  rateFromDose,
  rateFromDuration,
  volumeFromDose,
} from '@/services/clinical/dose';
import { isSameDrug, type DrugLabel } from '@/services/clinical/label';
import { isWeightBased } from '@/services/clinical/units';
import { hasText } from '@/utils/bilingual';
import { divide, multiply, type Ratio } from '@/utils/ratio';

import type { Order, Prescription } from './orderSchema';
import type { SegmentKind, Slot } from './slots';

/** The prescription in force on a channel: the latest one given for it. */
export function prescriptionFor(
  orders: readonly Order[],
  slot: Slot,
  segment: SegmentKind,
): Prescription | null {
  const given = orders.filter(
    ({ prescription }) => prescription?.segment === segment && prescription.slots.includes(slot),
  );
  return given.at(-1)?.prescription ?? null;
}

/** Whether later orders have taken this one's place on all its channels. */
export function isReplaced({ prescription }: Order, orders: readonly Order[]): boolean {
  if (!prescription) return false;
  return prescription.slots.every(
    (slot) => prescriptionFor(orders, slot, prescription.segment) !== prescription,
  );
}

/** An order with hidden figures and no text follows from a protocol, and is not on the card. */
export function isOnCard(order: Order): boolean {
  return !order.figuresHidden || hasText(order.text);
}

/** Whether a container with this label can carry out the prescription. */
function canFill(prescription: Prescription, label: DrugLabel, weightKg: number | null): boolean {
  return (
    isSameDrug(prescription.drugName, label.name) &&
    canDose(label, prescription.unit) &&
    (weightKg !== null || !isWeightBased(prescription.unit))
  );
}

/** The exact rate that gives what was ordered from this container. Null for another drug. */
export function orderedRate(
  prescription: Prescription,
  strength: DrugLabel,
  weightKg: number | null,
): Ratio | null {
  if (!canFill(prescription, strength, weightKg)) return null;
  const { kind, dose, unit } = prescription;
  if (kind === 'continuous') return rateFromDose(dose, { unit, strength, weightKg });
  return rateFromDuration(volumeFromDose(dose, { unit, strength, weightKg }), prescription.minutes);
}

/**
 * What the patient really gets, from the rate, the hanging concentration and the true weight, in
 * the prescription's unit. For a timed one it is the amount that flows in the ordered time. Null
 * for another drug.
 */
export function deliveredDose(
  prescription: Prescription,
  strength: DrugLabel,
  weightKg: number | null,
  rateMlH: number,
): Ratio | null {
  if (!canFill(prescription, strength, weightKg)) return null;
  const { kind, unit } = prescription;
  if (kind === 'continuous') return doseFromRate(rateMlH, { unit, strength, weightKg });
  const volumeMl = divide(multiply(rateMlH, prescription.minutes), 60);
  return doseFromVolume(volumeMl, { unit, strength, weightKg });
}
