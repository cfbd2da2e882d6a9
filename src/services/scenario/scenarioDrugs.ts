import type { Drug } from '@/services/clinical/drugSchema';
import { isSameDrug, labelOf } from '@/services/clinical/label';
import type { Bilingual } from '@/utils/bilingual';
import type { Unfinished } from '@/utils/unfinished';

import type { Scenario, ScenarioModule } from './scenarioShape';

type DrugUser = { drugId: string | null } | null | undefined;

function drugIdsOf(users: DrugUser[]): string[] {
  return users.flatMap((user) => user?.drugId ?? []);
}

/** The entries whose containers bear this name, at any strength. */
export function entriesLabelled(drugs: readonly Drug[], name: Bilingual): Drug[] {
  return drugs.filter((drug) => isSameDrug(labelOf(drug).name, name));
}

export function drugIdsOnModule(module: Unfinished<ScenarioModule>): string[] {
  const { hanging, programmed, secondary } = module;
  return drugIdsOf([hanging, programmed, secondary?.hanging, secondary?.programmed]);
}

/** The entries that a container, a program or a check refers to. */
export function drugIdsInUse({ initialState, steps, checks }: Unfinished<Scenario>): Set<string> {
  return new Set([
    ...initialState.modules.flatMap(drugIdsOnModule),
    ...drugIdsOf(initialState.spares),
    ...drugIdsOf(steps.map((step) => step.container)),
    ...drugIdsOf(checks.filter((check) => check.kind === 'set')),
  ]);
}
