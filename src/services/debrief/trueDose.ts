import { canDose, doseFromRate, roundDose } from '@/services/clinical/dose';
import { isSameDrug, labelOf, type DrugLabel } from '@/services/clinical/label';
import { isWeightBased, type DoseUnit } from '@/services/clinical/units';
import { doseUnitOf } from '@/services/pump/program';
import type { Exact } from '@/utils/ratio';

import type { Quantity } from './findings/finding';
import { activeProgram, flowingLabel, PLAIN_FLUID } from './flow';
import type { Run } from './run';
import type { ChannelState } from './stretches';

/** The dose that a rate gives from what hangs, at the true weight. Null if the unit cannot say. */
export function doseAt(channel: ChannelState, rateMlH: Exact, unit: DoseUnit): number | null {
  if (unit === 'mL/h' && typeof rateMlH === 'number') return rateMlH;
  const { weightKg } = channel;
  const strength = flowingLabel(channel.reading) ?? PLAIN_FLUID;
  if (!canDose(strength, unit) || (isWeightBased(unit) && weightKg === null)) return null;
  return roundDose(doseFromRate(rateMlH, { unit, strength, weightKg }));
}

/** The unit in which this drug is ordered in the run, or else programmed. */
function usualUnit(run: Run, channel: ChannelState, label: DrugLabel): DoseUnit {
  for (const { prescription } of run.courses) {
    const isOrdered = isSameDrug(prescription.drugName, label.name);
    if (isOrdered && prescription.kind === 'continuous') return prescription.unit;
  }
  const entries = [activeProgram(channel.reading)?.drug, ...(run.scenario?.drugs ?? [])];
  const entry = entries.find((drug) => drug && isSameDrug(labelOf(drug).name, label.name));
  return doseUnitOf(entry ?? null);
}

/** What the patient gets of the drug that flows, whatever the pump takes it for. */
export function trueDose(run: Run, channel: ChannelState): Quantity {
  const { flowMlH } = channel.reading;
  const label = flowingLabel(channel.reading);
  const unit = label ? usualUnit(run, channel, label) : 'mL/h';
  const value = doseAt(channel, flowMlH, unit);
  return value === null ? { value: flowMlH, unit: 'mL/h' } : { value, unit };
}

export function shownDoseOf({ reading }: ChannelState): Quantity | null {
  const program = activeProgram(reading);
  return program?.doseValue ? { value: program.doseValue, unit: program.doseUnit } : null;
}

export function isSameQuantity(a: Quantity | null, b: Quantity | null): boolean {
  return a?.value === b?.value && a?.unit === b?.unit;
}
