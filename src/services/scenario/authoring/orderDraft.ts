import { canDose } from '@/services/clinical/dose';
import type { Drug } from '@/services/clinical/drugSchema';
import { labelOf } from '@/services/clinical/label';
import { BOLUS_UNITS, DOSE_UNITS, type DoseUnit } from '@/services/clinical/units';
import { orderSchema, type Order, type Prescription } from '@/services/pump/orderSchema';
import type { Slot } from '@/services/pump/slots';
import { NO_TEXT } from '@/utils/bilingual';
import type { Unfinished } from '@/utils/unfinished';

import { fieldFaults, type Fault } from '../validation/fault';
import { orderFaults, type OrderSetting } from '../validation/orderFaults';

export type OrderDraft = Unfinished<Order>;
export type PrescriptionDraft = Unfinished<Prescription>;
type OrderUnit = Prescription['unit'];

export function newOrder(id: string): OrderDraft {
  return { id, prescription: null, figuresHidden: false, text: NO_TEXT };
}

export function isContinuous(unit: OrderUnit): unit is DoseUnit {
  return DOSE_UNITS.some((each) => each === unit);
}

function usualUnit({ doseUnit, concentrationUnit }: Drug): OrderUnit {
  return doseUnit === 'minutes' ? (concentrationUnit ?? 'mL') : doseUnit;
}

/** The units that a drug with these entries can be ordered in, its usual ones first. */
export function orderUnits(entries: readonly Drug[]): OrderUnit[] {
  const possible = [...DOSE_UNITS, ...BOLUS_UNITS].filter((unit) =>
    entries.some((entry) => canDose(entry, unit)),
  );
  return [...new Set([...entries.map(usualUnit), ...possible])];
}

/** The unit decides the kind: `mg/h` is continuous, and `mg` is given over a time. */
export function withUnit(prescription: PrescriptionDraft, unit: OrderUnit): PrescriptionDraft {
  const { drugName, slots, segment, dose } = prescription;
  if (isContinuous(unit)) return { kind: 'continuous', drugName, slots, segment, dose, unit };
  const minutes = prescription.kind === 'timed' ? prescription.minutes : null;
  return { kind: 'timed', drugName, slots, segment, dose, unit, minutes };
}

/** The dose starts empty: one drug's figure must never carry over to another. */
export function prescribe(drug: Drug, slots: Slot[]): PrescriptionDraft {
  const drugName = labelOf(drug).name;
  return withUnit(
    { kind: 'continuous', drugName, slots, segment: 'primary', dose: null, unit: 'mL/h' },
    usualUnit(drug),
  );
}

/** The order, or null and what is wrong with it. */
export function readOrder(
  draft: OrderDraft,
  setting: OrderSetting,
): { order: Order | null; faults: Fault[] } {
  const { data, error } = orderSchema.safeParse(draft);
  const faults = data ? orderFaults(data, setting) : fieldFaults(error);
  return { order: data && faults.length === 0 ? data : null, faults };
}
