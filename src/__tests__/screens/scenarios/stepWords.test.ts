import { dueInWords, stepInWords } from '@/screens/scenarios/stepWords';
import { nextStep } from '@/services/scenario/runner';

import { playing, seconds } from '../../support/bedside';
import { US } from '../../support/locales';
import { builtInScenario } from '../../support/plays';

function stepsOf(id) {
  const scenario = builtInScenario(id);
  return scenario.steps.map((step) => stepInWords(scenario, step, US));
}

const due = ({ state: { run } }) => dueInWords(run, nextStep(run), US);

test('a step tells what it changes, and not a speed that stays the same', () => {
  expect(stepsOf('pressor-occlusion')).toEqual([
    'Downstream occlusion on A (Kink)',
    '',
    'End of the scenario',
  ]);
  expect(stepsOf('normal-infusion')).toEqual([
    'Clock 60x',
    'Order: Sodium chloride 0.9% 75 mL/h · Clock 1x',
    'End of the scenario',
  ]);
});

test('the countdown reads 0:01 until the step fires', () => {
  const bedside = playing(builtInScenario('pressor-occlusion'));
  expect(due(bedside)).toBe('Next step in 1:00');
  expect(due(bedside.wait(seconds(59.9)))).toBe('Next step in 0:01');
});

test('a step that waits for the learner says so, and counts down once they act', () => {
  const bedside = playing(builtInScenario('septic-shock')).send({ type: 'nextStep' });
  expect(due(bedside)).toBe('Next step: 2 min after infusion titrated on A');
  expect(due(bedside.titrate('A', 0.3))).toBe('Next step in 2:00');
});

test('after Previous, the step waits for Next', () => {
  const bedside = playing(builtInScenario('pressor-occlusion'));
  bedside.send({ type: 'nextStep' }).send({ type: 'previousStep' });
  expect(due(bedside)).toBe('Next step waits for Next');
});
