import type { Drug } from '@/services/clinical/drugSchema';
import { labelOf } from '@/services/clinical/label';
import { isWeightBased } from '@/services/clinical/units';
import { containerFor, newContainer } from '@/services/pump/containers';
import type { Container } from '@/services/pump/line';
import {
  newInfusion,
  newModule,
  newSegment,
  type Module,
  type Segment,
} from '@/services/pump/module';
import { chargeAt } from '@/services/pump/power';
import {
  doseUnitOf,
  newProgram,
  shownDose,
  shownRate,
  type Setting,
} from '@/services/pump/program';
import { newPump, type PumpState } from '@/services/pump/pumpState';
import type { Hook } from '@/services/pump/slots';
import { fromMl } from '@/services/pump/volume';

import type { Scenario, ScenarioContainer, ScenarioModule, ScenarioProgram } from './scenarioShape';

export function scenarioDrug(
  scenario: Pick<Scenario, 'drugs'>,
  drugId: string | null,
): Drug | null {
  return scenario.drugs.find((drug) => drug.id === drugId) ?? null;
}

export function stageContainer(
  scenario: Pick<Scenario, 'drugs'>,
  { drugId, volumeMl, syringeSizeMl }: ScenarioContainer,
  infusedMl = 0,
): Container {
  const drug = scenarioDrug(scenario, drugId);
  const fullMl = Math.min(Math.max(drug?.diluentMl ?? 0, volumeMl ?? 0), syringeSizeMl ?? Infinity);
  const container = newContainer(drug && labelOf(drug), fullMl, syringeSizeMl);
  const remaining = volumeMl === null ? container.full - fromMl(infusedMl) : fromMl(volumeMl);
  return { ...container, remaining };
}

/** A rate that is just what a round dose gives counts as that dose, as if it had been typed. */
export function stageSetting(scenario: Scenario, program: ScenarioProgram): Setting {
  const { drugId, doseValue, rateMlH } = program;
  const drug = scenarioDrug(scenario, drugId);
  const weightKg = isWeightBased(doseUnitOf(drug))
    ? (program.weightKg ?? scenario.initialState.patient?.weightKg ?? null)
    : null;
  const byRate: Setting = { drug, weightKg, basis: { field: 'rate', rateMlH: rateMlH ?? 0 } };
  const dose = doseValue ?? shownDose(byRate);
  if (dose === null) return byRate;
  const byDose: Setting = { drug, weightKg, basis: { field: 'dose', dose } };
  return rateMlH === null || shownRate(byDose) === rateMlH ? byDose : byRate;
}

function stageSegment(scenario: Scenario, hook: Hook, program: ScenarioProgram): Segment {
  const setting = stageSetting(scenario, program);
  const segment = newSegment(hook, newProgram(setting, program.vtbiMl, false));
  return { ...segment, remaining: segment.remaining - fromMl(program.infusedMl) };
}

function stageModule(scenario: Scenario, staged: ScenarioModule): Module {
  const { hanging, programmed, secondary } = staged;
  const module = newModule(staged.slot, staged.type, staged.attached);
  const { line } = module;
  line.primary = hanging && stageContainer(scenario, hanging, programmed?.infusedMl);
  if (secondary) {
    line.secondary = stageContainer(scenario, secondary.hanging, secondary.programmed?.infusedMl);
    line.secondaryClampOpen = secondary.clampOpen;
    line.secondaryRaised = secondary.raised;
  }
  if (!programmed) return module;

  const infusion = newInfusion(stageSegment(scenario, 'primary', programmed));
  const piggyback = secondary?.programmed ?? null;
  infusion.secondary = piggyback && stageSegment(scenario, 'secondary', piggyback);
  infusion.infused = fromMl(programmed.infusedMl) + fromMl(piggyback?.infusedMl ?? 0);
  if (!staged.attached) infusion.run = 'paused';
  const syringeSizeMl = programmed.syringeSizeMl ?? hanging?.syringeSizeMl ?? null;
  if (!line.primary) {
    const container = containerFor(infusion.primary, syringeSizeMl);
    container.remaining -= fromMl(programmed.infusedMl);
    line.primary = { ...container, followsProgram: container.label === null };
  }
  return { ...module, loaded: true, syringeSizeMl, infusion, counted: infusion.infused };
}

/** The pump and the bedside as a valid scenario starts, before its orders are given. */
export function stagePump(scenario: Scenario): PumpState {
  const { patient, handover, modules, spares, checkLineDelaySec, ...supply } =
    scenario.initialState;
  const pump = newPump(scenario.careArea);
  pump.modules.A.attached = false;
  for (const staged of modules) {
    const module = stageModule(scenario, staged);
    pump.modules[staged.slot] = module;
    pump.weightKg ??= module.infusion?.primary.program.weightKg ?? null;
  }
  pump.power = {
    pluggedIn: supply.power === 'mains',
    outletDead: supply.outletDead,
    chargeMs: chargeAt(supply.batteryPct),
  };
  pump.bedside = {
    ...pump.bedside,
    patient,
    handover,
    checkLineDelaySec,
    spares: spares.map((spare) => stageContainer(scenario, spare)),
  };
  return pump;
}
