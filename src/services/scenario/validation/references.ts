import type { Slot } from '@/services/pump/slots';

import type { Scenario, ScenarioModule } from '../scenarioShape';
import { scenarioDrug } from '../staging';
import { faultAt, faultIf, type Fault } from './fault';

export function moduleAt(scenario: Scenario, slot: Slot | null): ScenarioModule | null {
  return scenario.initialState.modules.find((module) => module.slot === slot) ?? null;
}

/** Each of the slots in a field must hold a module, and be named once. */
export function slotFaults(scenario: Scenario, field: string, ...slots: (Slot | null)[]): Fault[] {
  const unknown = slots.find((slot) => slot !== null && !moduleAt(scenario, slot));
  if (unknown) return faultAt(field, { code: 'unknownSlot', slot: unknown });
  return faultIf(new Set(slots).size < slots.length, field, 'duplicate');
}

export function drugIdFaults(scenario: Scenario, drugId: string | null): Fault[] {
  if (drugId === null) return [];
  const drug = scenarioDrug(scenario, drugId);
  if (!drug) return faultAt('drugId', 'unknownDrug');
  return faultIf(drug.careAreaId !== scenario.careArea.id, 'drugId', 'otherCareArea');
}
