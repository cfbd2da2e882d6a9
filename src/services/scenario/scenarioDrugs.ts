import type { Drug } from '@/services/clinical/drugSchema';
import { isSameDrug, labelOf } from '@/services/clinical/label';
import type { Bilingual } from '@/utils/bilingual';
import type { Unfinished } from '@/utils/unfinished';

import type { Scenario, ScenarioModule } from './scenarioShape';

interface DrugUser {
  drugId: string | null;
}

/** The entries whose containers bear this name, at any strength. */
export function entriesLabelled(drugs: readonly Drug[], name: Bilingual): Drug[] {
  return drugs.filter((drug) => isSameDrug(labelOf(drug).name, name));
}

export function drugUsersOn(module: Unfinished<ScenarioModule>): DrugUser[] {
  const { hanging, programmed, secondary } = module;
  const users = [hanging, programmed, secondary?.hanging, secondary?.programmed];
  return users.flatMap((user) => user ?? []);
}

/** The containers, programs and checks: all that refers to an entry by its id. */
export function drugUsersIn({ initialState, steps, checks }: Unfinished<Scenario>): DrugUser[] {
  return [
    ...initialState.modules.flatMap(drugUsersOn),
    ...initialState.spares,
    ...steps.flatMap((step) => step.container ?? []),
    ...checks.filter((check) => check.kind === 'set'),
  ];
}

export function drugIdsInUse(scenario: Unfinished<Scenario>): Set<string | null> {
  return new Set(drugUsersIn(scenario).map((user) => user.drugId));
}
