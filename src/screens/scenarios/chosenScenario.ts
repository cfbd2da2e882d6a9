import { createStore } from 'zustand';

import type { Scenario } from '@/services/scenario/scenarioShape';

/** A built-in scenario is at hand whole. A saved one is read by its id. */
export type ChosenScenario = Scenario | Pick<Scenario, 'id' | 'builtIn'>;

/** The one whose script the Scenario List shows. The editor chooses what it has just saved. */
export const chosenScenario = createStore<ChosenScenario | null>(() => null);

export function chooseScenario(scenario: ChosenScenario | null): void {
  chosenScenario.setState(scenario, true);
}
