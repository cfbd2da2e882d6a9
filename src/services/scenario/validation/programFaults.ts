import { roundRate } from '@/services/clinical/dose';
import { inRange, type Range } from '@/services/clinical/ranges';
import { isWeightBased } from '@/services/clinical/units';
import { judgeSetting, rateRange, weightRange } from '@/services/pump/guardrails';
import { doseUnitOf, isDosed, shownRate } from '@/services/pump/program';
import type { ModuleType } from '@/services/pump/slots';
import { fromMl } from '@/services/pump/volume';

import type { Scenario, ScenarioProgram } from '../scenarioShape';
import { scenarioDrug, stageSetting } from '../staging';
import { faultAt, faultIf, type Fault } from './fault';
import { drugIdFaults } from './references';

export function weightFaults({ careArea }: Scenario, weightKg: number | null): Fault[] {
  const range = weightRange(careArea);
  const isRefused = weightKg !== null && !inRange(weightKg, range);
  return faultIf(isRefused, 'weightKg', { code: 'aboveAreaWeight', limit: range.max });
}

/** A rate must be one that the pump can show, and so deliver. */
export function rateFaults(rate: number | null, rates: Range): Fault[] {
  if (rate === null) return [];
  if (!inRange(rate, rates)) return faultAt('rateMlH', { code: 'rateOutOfRange', rate, ...rates });
  const nearest = roundRate(rate);
  return faultIf(nearest !== rate, 'rateMlH', { code: 'rateTooFine', nearest });
}

/** What keeps a program's rate and dose from being worked out. */
export function settingFaults(scenario: Scenario, program: ScenarioProgram): Fault[] {
  const { drugId, rateMlH, doseValue, weightKg } = program;
  const unknownDrug = drugIdFaults(scenario, drugId);
  if (unknownDrug.length > 0) return unknownDrug;
  const drug = scenarioDrug(scenario, drugId);
  const lacksWeight = weightKg === null && !scenario.initialState.patient;
  const isOneGiven = (rateMlH === null) !== (doseValue === null);
  return [
    ...faultIf(lacksWeight && isWeightBased(doseUnitOf(drug)), 'weightKg', 'needsWeight'),
    ...weightFaults(scenario, weightKg),
    ...(isDosed(drug)
      ? faultIf(!isOneGiven, 'doseValue', 'rateOrDose')
      : [
          ...faultIf(rateMlH === null, 'rateMlH', 'required'),
          ...faultIf(doseValue !== null, 'doseValue', 'notDosed'),
        ]),
  ];
}

/** A scenario starts with nothing that the pump would refuse at its keys. */
function guardrailFaults(scenario: Scenario, program: ScenarioProgram, rates: Range): Fault[] {
  const setting = stageSetting(scenario, program);
  const { refusal } = judgeSetting(setting, rates);
  const typedField = program.rateMlH === null ? 'doseValue' : 'rateMlH';
  if (refusal?.code === 'hardLimit') return faultAt(typedField, refusal);
  if (!refusal) return rateFaults(program.rateMlH, rates);
  return faultAt(typedField, { code: 'rateOutOfRange', rate: shownRate(setting), ...rates });
}

export function programFaults(
  scenario: Scenario,
  program: ScenarioProgram,
  type: ModuleType,
): Fault[] {
  const unworkable = settingFaults(scenario, program);
  const rates = rateRange(type, scenario.careArea);
  const isComplete = fromMl(program.infusedMl) >= fromMl(program.vtbiMl);
  return [
    ...(unworkable.length > 0 ? unworkable : guardrailFaults(scenario, program, rates)),
    ...faultIf(isComplete, 'infusedMl', 'infusedNotBelowVtbi'),
    ...faultIf(type === 'pump' && program.syringeSizeMl !== null, 'syringeSizeMl', 'needsBag'),
  ];
}
