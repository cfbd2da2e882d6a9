import { checksScript, startScript, stepsScript } from '@/screens/scenarios/scriptWords';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';

import { SPAIN, US } from '../../support/locales';
import { builtInScenario } from '../../support/plays';

test('a script names the error that its scenario plants', () => {
  const channel = startScript(builtInScenario('wrong-weight'), US)[3];
  expect(channel).toEqual({
    title: 'Channel A · Pump module',
    lines: [
      'Hanging: DOBUTamine 500 mg/250 mL',
      'Programmed: DOBUTamine 500 mg/250 mL · 154 kg · 5 mcg/kg/min · 23.1 mL/h · VTBI 230 mL',
    ],
    faults: ['Wrong weight: the pump has 154 kg; the patient weighs 70 kg'],
  });
});

test('a step reads with its time, what it waits for, its cue and what it does', () => {
  expect(stepsScript(builtInScenario('septic-shock'), US).slice(0, 2)).toEqual([
    { title: 'Step 1 · at 1:00', lines: ['“MAP 58.”', 'Order: Norepinephrine 0.3 mcg/kg/min'] },
    {
      title: 'Step 2 · 2:00 after infusion titrated on A',
      lines: ['“MAP 60.”', 'Order: Norepinephrine 0.35 mcg/kg/min'],
    },
  ]);
});

test.each(builtInScenarios())('the script of $id leaves out no step or check', (scenario) => {
  const steps = stepsScript(scenario, SPAIN).filter(({ lines }) => lines.length > 0);
  const checks = checksScript(scenario, SPAIN).flatMap(({ lines }) => lines);
  expect([steps.length, checks.length]).toEqual([scenario.steps.length, scenario.checks.length]);
});
