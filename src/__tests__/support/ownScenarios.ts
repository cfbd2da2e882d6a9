import { newScenario, readScenario } from '@/services/scenario/authoring/scenarioDraft';
import { withNewStep } from '@/services/scenario/authoring/stepDraft';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';
import type { Scenario } from '@/services/scenario/scenarioShape';

/** A built-in scenario as a saved one. */
export function ownCopyOf(id: string): Scenario {
  const scenario = builtInScenarios().find((each) => each.id === id);
  if (!scenario) throw new Error(`No built-in scenario has the id ${id}`);
  return { ...scenario, id: `own-${id}`, builtIn: false, name: { en: 'Mine', es: 'Mine' } };
}

/** Its steps come a minute apart, and the cue of each is its number. */
export function scenarioWithSteps(count: number): Scenario {
  const { careArea, name } = ownCopyOf('pressor-occlusion');
  const ids = Array.from({ length: count }, (_, index) => `${index + 1}`);
  const steps = ids
    .reduce(withNewStep, [])
    .map((step) => ({ ...step, cue: { en: step.id, es: '' } }));
  const { scenario } = readScenario({ ...newScenario('own', careArea), name, steps }, []);
  if (!scenario) throw new Error(`A scenario cannot have ${count} steps`);
  return scenario;
}
