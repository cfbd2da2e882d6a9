import type { Scenario } from '@/services/scenario/scenarioShape';

/** What a list shows of a scenario. It is stored apart, so that a list parses no whole scenario. */
export type ScenarioSummary = Pick<
  Scenario,
  'id' | 'name' | 'builtIn' | 'updatedAt' | 'level' | 'lengthMin' | 'objective'
>;

export function summaryOf(scenario: Scenario): ScenarioSummary {
  const { id, name, builtIn, updatedAt, level, lengthMin, objective } = scenario;
  return { id, name, builtIn, updatedAt, level, lengthMin, objective };
}
