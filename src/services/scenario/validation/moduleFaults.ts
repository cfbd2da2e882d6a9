import { newInfusion, newModule, newSegment } from '@/services/pump/module';
import { checkQueue, isOffered } from '@/services/pump/openDraft';
import { newProgram } from '@/services/pump/program';
import type { Hook, ModuleType } from '@/services/pump/slots';

import type { Scenario, ScenarioContainer, ScenarioModule } from '../scenarioShape';
import { scenarioDrug, stageSetting } from '../staging';
import { fitFaults, volumeFaults } from './containerFaults';
import { faultAt, faultIf, under, type Fault } from './fault';
import { programFaults, settingFaults } from './programFaults';
import { drugIdFaults } from './references';

export function contentFaults(
  scenario: Scenario,
  container: ScenarioContainer,
  infusedMl?: number,
): Fault[] {
  const unknownDrug = drugIdFaults(scenario, container.drugId);
  if (unknownDrug.length > 0) return unknownDrug;
  return volumeFaults(container, scenarioDrug(scenario, container.drugId), infusedMl);
}

function hookFaults(
  scenario: Scenario,
  { hanging, programmed }: Pick<ScenarioModule, 'hanging' | 'programmed'>,
  type: ModuleType,
  hook: Hook,
): Fault[] {
  const ofContainer = hanging && [
    ...fitFaults(hanging, type, hook),
    ...contentFaults(scenario, hanging, programmed?.infusedMl),
  ];
  const ofProgram = programmed && programFaults(scenario, programmed, type);
  return [...under(['hanging'], ofContainer ?? []), ...under(['programmed'], ofProgram ?? [])];
}

function syringeFaults({ type, hanging, programmed }: ScenarioModule): Fault[] {
  if (type !== 'syringe' || !programmed) return [];
  const limit = programmed.syringeSizeMl ?? hanging?.syringeSizeMl;
  // A container with no size is marked itself.
  if (!limit) return faultIf(!hanging, 'syringeSizeMl', 'needsSyringe');
  return faultIf(programmed.vtbiMl > limit, 'vtbiMl', { code: 'aboveContainer', limit });
}

function refusesSecondary(scenario: Scenario, { slot, programmed }: ScenarioModule): boolean {
  if (!programmed || settingFaults(scenario, programmed).length > 0) return false;
  const program = newProgram(stageSetting(scenario, programmed), programmed.vtbiMl, false);
  const infusion = newInfusion(newSegment('primary', program));
  return checkQueue(newModule(slot, 'pump', true), infusion, 'secondary') !== undefined;
}

function secondaryFaults(scenario: Scenario, module: ScenarioModule): Fault[] {
  const { secondary, type } = module;
  if (!secondary) return [];
  if (type === 'syringe') return faultAt('secondary', 'secondaryOnSyringe');
  if (refusesSecondary(scenario, module)) return faultAt('secondary', 'secondaryOnDrug');
  const drug = scenarioDrug(scenario, secondary.programmed?.drugId ?? null);
  const isContinuous = drug !== null && !isOffered(drug, 'secondary');
  const lacksPrimary = secondary.programmed !== null && module.programmed === null;
  return under(
    ['secondary'],
    [
      ...faultIf(lacksPrimary, 'programmed', 'secondaryNeedsPrimary'),
      ...under(['programmed'], faultIf(isContinuous, 'drugId', 'secondaryNotIntermittent')),
      ...hookFaults(scenario, secondary, type, 'secondary'),
    ],
  );
}

export function moduleFaults(scenario: Scenario, module: ScenarioModule): Fault[] {
  return [
    ...hookFaults(scenario, module, module.type, 'primary'),
    ...under(['programmed'], syringeFaults(module)),
    ...secondaryFaults(scenario, module),
  ];
}
