import { msUntilNextStep } from '@/services/scenario/runner';
import { isAtRest } from '@/services/session/elapse';
import { newPatient } from '@/services/session/session';

import { careArea, hours, idle, minutes, playing, running, seconds } from '../../support/bedside';
import { builtInScenario } from '../../support/plays';

const start = (id) => playing(builtInScenario(id));
const next = { type: 'nextStep' };
const previous = { type: 'previousStep' };
const stepTimes = (bedside) => bedside.logged('stepApplied').map((event) => event.simTime / 1000);

test('a pump that nobody has touched logs nothing and needs no ticker', () => {
  const bedside = idle().wait(hours(1)).send({ type: 'endSession' });
  expect(bedside.events).toEqual([]);
  expect(isAtRest(bedside.state)).toBe(true);
  expect(isAtRest(running({ rate: 10 }).state)).toBe(false);
  expect(isAtRest(idle().inject('A', 'air').press('silence').state)).toBe(false);
});

test('a step that changes the speed in mid-tick changes it for the rest of that tick', () => {
  const bedside = start('normal-infusion').wait(minutes(4) - 100);
  expect(bedside.wait(250).pump.clock.pumpMs).toBe(minutes(4) + 150 * 60);
});

test('steps with equal offsets fire in row order', () => {
  const scenario = builtInScenario('battery-failure');
  const steps = scenario.steps.map((step) => ({ ...step, offsetSec: 5 }));
  const applied = playing({ ...scenario, steps })
    .wait(seconds(5))
    .logged('stepApplied');
  expect(applied.map((event) => event.detail.stepId)).toEqual(steps.map((step) => step.id));
});

test('Next applies a step at once and moves the timer to it, delivering nothing', () => {
  const bedside = start('air-in-line').send(next);
  expect(bedside.channel('A')).toMatchObject({ alarms: ['air'], deliveredMl: 0 });
  expect(msUntilNextStep(bedside.state.run)).toBe(minutes(3));
});

test('Previous restores the world, holds the steps until Next, and leaves the log whole', () => {
  const bedside = start('air-in-line').wait(seconds(30));
  const before = bedside.pump;
  bedside.send(next).soft('clearAir').press('restart').wait(minutes(1));
  const log = [...bedside.events];
  expect(bedside.send(previous).pump).toEqual(before);
  expect(bedside.events).toEqual([...log, expect.objectContaining({ simTime: seconds(90) })]);
  expect(bedside.wait(minutes(10)).channel('A').alarms).toEqual([]);
  expect(bedside.send(next).channel('A').alarms).toEqual(['air']);
  expect(bedside.wait(minutes(3)).state.run.snapshots).toHaveLength(2);
});

test('Stop ends the script, sets 1x and leaves the pump as it is', () => {
  const bedside = start('antibiotic-piggyback').send(next).send(next);
  const { modules } = bedside.pump;
  bedside.send({ type: 'stopScenario' });
  expect(bedside.pump).toMatchObject({ modules, clock: { speed: 1 } });
  expect(stepTimes(bedside.wait(hours(1)))).toHaveLength(2);
  expect(bedside.send(next).refusal.code).toBe('notAvailable');
  expect(bedside.send(previous).refusal.code).toBe('notAvailable');
});

test('a step waits for the first such action, plus its delay', () => {
  const bedside = start('septic-shock').wait(minutes(10));
  expect(stepTimes(bedside)).toEqual([60]);
  bedside.titrate('A', 0.28).wait(minutes(1)).titrate('A', 0.3).wait(minutes(5));
  expect(stepTimes(bedside)).toEqual([60, 720]);
  expect(stepTimes(bedside.send(next))).toEqual([60, 720, 960]);
});

test('New Patient keeps the modules and nothing else', () => {
  const bedside = start('syringe-near-end').inject('A', 'batteryDepleted').speed(60);
  const { state, events } = newPatient(bedside.state, careArea('ICU'));
  expect(state).toMatchObject({
    run: null,
    pump: {
      alarms: [],
      weightKg: null,
      clock: { pumpMs: 0, speed: 1 },
      bedside: { patient: null, orders: [] },
      modules: { A: { type: 'syringe', infusion: null }, B: { attached: true } },
    },
  });
  expect(events).toMatchObject([{ seq: 1, type: 'instructor' }]);
});
