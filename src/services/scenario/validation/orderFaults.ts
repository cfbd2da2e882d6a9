import { canDose } from '@/services/clinical/dose';
import type { Drug } from '@/services/clinical/drugSchema';
import { amountUnitOf, isWeightBased } from '@/services/clinical/units';
import type { Order, Prescription } from '@/services/pump/orderSchema';
import type { ModuleType, Slot } from '@/services/pump/slots';

import { entriesLabelled } from '../scenarioDrugs';
import { faultAt, faultIf, under, type Fault } from './fault';

/** Where an order is given: in a scenario, or live at the pump. */
export interface OrderSetting {
  drugs: readonly Drug[];
  modules: readonly { slot: Slot; type: ModuleType }[];
  hasPatient: boolean;
}

function channelFaults({ slots, segment }: Prescription, { modules }: OrderSetting): Fault[] {
  const unknown = slots.find((slot) => !modules.some((module) => module.slot === slot));
  if (unknown) return faultAt('slots', { code: 'unknownSlot', slot: unknown });
  const onSyringe = modules.some(({ slot, type }) => type === 'syringe' && slots.includes(slot));
  return [
    ...faultIf(new Set(slots).size < slots.length, 'slots', 'duplicate'),
    ...faultIf(segment === 'secondary' && onSyringe, 'segment', 'secondaryOnSyringe'),
  ];
}

function doseFaults({ drugName, unit }: Prescription, setting: OrderSetting): Fault[] {
  if (isWeightBased(unit) && !setting.hasPatient) return faultAt('unit', 'orderNeedsPatient');
  // A volume needs no concentration, so it needs no entry either.
  if (amountUnitOf(unit) === 'mL') return [];
  const entries = entriesLabelled(setting.drugs, drugName);
  if (entries.length === 0) return faultAt('drugName', 'unknownDrug');
  return faultIf(!entries.some((entry) => canDose(entry, unit)), 'unit', 'unitsDoNotConvert');
}

/** An order may be unsafe, for the learner to question, but a rate must follow from it. */
export function orderFaults({ prescription }: Order, setting: OrderSetting): Fault[] {
  if (!prescription) return [];
  const isEndlessBolus = prescription.segment === 'bolus' && prescription.kind === 'continuous';
  return under(
    ['prescription'],
    [
      ...channelFaults(prescription, setting),
      ...doseFaults(prescription, setting),
      ...faultIf(isEndlessBolus, 'segment', 'bolusNeedsAmount'),
    ],
  );
}
