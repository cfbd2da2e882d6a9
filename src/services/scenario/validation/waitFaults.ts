import type { Drug } from '@/services/clinical/drugSchema';
import { labelOf } from '@/services/clinical/label';
import type { Limits } from '@/services/clinical/limits';
import type { Range } from '@/services/clinical/ranges';
import { fits } from '@/services/pump/containers';
import {
  judgeBolusDose,
  judgeSetting,
  rateRange,
  weightRange,
  type Verdict,
} from '@/services/pump/guardrails';
import type { Basis } from '@/services/pump/program';

import type { AwaitedTrigger } from '../checkSchema';
import { drugUsersOn, entriesLabelled } from '../scenarioDrugs';
import type { Scenario, ScenarioModule, ScenarioStep } from '../scenarioShape';
import type { Reason } from './fault';
import { moduleAt } from './references';

const JUST_BEYOND = 1.001;

/** The scenario's entries that a learner has reason to choose on a channel. */
function entriesFor(scenario: Scenario, module: ScenarioModule, before: ScenarioStep[]): Drug[] {
  const { drugs, initialState } = scenario;
  if (!module.hanging && !module.programmed?.drugId) return drugs;
  const atHand = [
    ...initialState.spares.filter((spare) => fits(spare, module.type, 'primary')),
    ...before.filter((step) => step.moduleSlot === module.slot).map((step) => step.container),
  ];
  const ids = [...drugUsersOn(module), ...atHand].map((user) => user?.drugId);
  const labels = drugs.filter((drug) => ids.includes(drug.id)).map(labelOf);
  return [...new Set(labels.flatMap((label) => entriesLabelled(drugs, label.name)))];
}

/** Both ends of each stretch between a soft limit and its hard one. */
function overrideEnds({ hardMin, softMin, softMax, hardMax }: Limits): number[] {
  const ends = [hardMin, softMin && softMin / JUST_BEYOND, softMax && softMax * JUST_BEYOND];
  return [...ends, hardMax].filter((end) => end !== null);
}

/** Two stretches that overlap share an end of one of them, so only the ends are tried. */
function verdictsAtEnds(drug: Drug, weightKg: number, rates: Range): Verdict[] {
  const { bolus, doseUnit, diluentMl } = drug;
  const atLimits = overrideEnds(drug).map((end): Basis => {
    if (doseUnit === 'minutes') return { field: 'duration', minutes: end, volumeMl: diluentMl };
    return { field: 'dose', dose: end };
  });
  const atRates = [rates.min, rates.max].map((rateMlH): Basis => ({ field: 'rate', rateMlH }));
  return [
    ...[...atLimits, ...atRates].map((basis) => judgeSetting({ drug, weightKg, basis }, rates)),
    ...(bolus ? overrideEnds(bolus).map((end) => judgeBolusDose(end, drug, bolus, weightKg)) : []),
  ];
}

function canOverride(scenario: Scenario, module: ScenarioModule, drug: Drug): boolean {
  const { careArea, initialState } = scenario;
  const { min, max } = weightRange(careArea);
  const weights = initialState.patient ? [initialState.patient.weightKg] : [min, max / 10, max];
  return weights
    .flatMap((weightKg) => verdictsAtEnds(drug, weightKg, rateRange(module.type, careArea)))
    .some(({ softLimit, refusal }) => softLimit && !refusal);
}

/** Why the learner cannot do this once the steps `before` have fired, if they cannot. */
export function whyImpossible(
  scenario: Scenario,
  { action, slot }: AwaitedTrigger,
  before: ScenarioStep[],
): Reason | null {
  if (slot && !moduleAt(scenario, slot)) return { code: 'unknownSlot', slot };
  const attachedLater = before.filter((step) => step.event === 'attach');
  const usable = scenario.initialState.modules
    .filter((module) => module.slot === (slot ?? module.slot))
    .filter((each) => each.attached || attachedLater.some((step) => step.moduleSlot === each.slot));
  if (usable.length === 0) {
    return slot ? { code: 'neverAttached', slot } : { code: 'noModuleAttached' };
  }
  const anyEntry = (allows: (drug: Drug, module: ScenarioModule) => boolean): boolean =>
    usable.some((each) => entriesFor(scenario, each, before).some((drug) => allows(drug, each)));
  if (action === 'bolusStarted' && !anyEntry((drug) => drug.bolus !== null)) {
    return { code: 'noBolus' };
  }
  if (action === 'override' && !anyEntry((drug, module) => canOverride(scenario, module, drug))) {
    return { code: 'noSoftLimit' };
  }
  return null;
}
