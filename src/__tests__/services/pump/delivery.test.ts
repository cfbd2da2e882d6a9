import { newContainer } from '@/services/pump/containers';
import { totalCounted } from '@/services/pump/pumpState';
import { fromMl } from '@/services/pump/volume';

import { hours, idle, minutes, running, seconds } from '../../support/bedside';

function fromBagOf(volumeMl, program) {
  const container = newContainer(null, volumeMl, null);
  return idle().send({ type: 'hang', slot: 'A', hook: 'primary', container }).program(program);
}

test.each([
  [125, 100, 2580, 2880, 1],
  [30, 250, 28_500, 30_000, 1],
  [0.5, 1, 6840, 7200, 0.5],
])(
  '%p mL/h, VTBI %p: near end at %p s, complete at %p s, KVO at %p',
  (rate, vtbi, near, end, kvo) => {
    const bedside = running({ rate, vtbi }).wait(seconds(end) + hours(1));
    expect(bedside.alarmTimes('nearEnd')).toEqual([near]);
    expect(bedside.alarmTimes('complete')).toEqual([end]);
    expect(bedside.channel('A')).toMatchObject({
      state: 'kvo',
      rateMlH: kvo,
      volumeInfusedMl: vtbi + kvo,
      alarms: ['complete'],
    });
  },
);

test('999 mL/h at 60x delivers exactly its 10 mL, by 36.036 s', () => {
  const bedside = running({ rate: 999, vtbi: 10 }).speed(60).wait(250).wait(250).wait(250);
  expect(bedside.alarmTimes('complete')).toEqual([36.036]);
  expect(bedside.logged('reading').at(-1).detail.reading.delivered).toBe(fromMl(10));
});

test('a syringe empties with no KVO, and a new one is confirmed and started', () => {
  const program = { slot: 'B', syringeSizeMl: 50, rate: 200, vtbi: 50 };
  const bedside = idle().attach('B', 'syringe').program(program).wait(hours(1));
  expect(bedside.alarmTimes('nearEnd')).toEqual([600]);
  expect(bedside.alarmTimes('syringeEmpty')).toEqual([900]);
  expect(bedside.channel('B')).toMatchObject({ volumeInfusedMl: 50, alarms: ['syringeEmpty'] });
  bedside.door('B').door('B').send({ type: 'chooseSyringeSize', sizeMl: 30 });
  bedside.enter().enter(30).confirmAndStart();
  expect(bedside.channel('B')).toMatchObject({ state: 'running', bagMl: 30, alarms: [] });
});

test('a bag that runs dry raises an upstream occlusion until it is replaced', () => {
  const bedside = fromBagOf(40, { rate: 125, vtbi: 100 }).wait(hours(1));
  expect(bedside.alarmTimes('occlusionUp')).toEqual([1152]);
  expect(bedside.press('restart').refusal.cause).toBe('bagEmpty');
  bedside.soft('replaceBag').press('restart');
  expect(bedside.channel('A')).toMatchObject({ state: 'running', bagMl: 40, vtbiLeftMl: 60 });
});

test('when the VTBI and the bag end together, it is complete and nothing more flows', () => {
  const bedside = fromBagOf(100, { rate: 333, vtbi: 100 }).wait(hours(3));
  expect(bedside.channel('A')).toMatchObject({ volumeInfusedMl: 100, alarms: ['complete'] });
  expect(bedside.press('restart').refusal.cause).toBe('needsVtbi');
});

test('a battery at 11% is low at 60 s and stops every channel at 660 s', () => {
  const bedside = running({ rate: 125 }).attach('B').program({ slot: 'B', rate: 10 });
  bedside.send({ type: 'setBattery', batteryPct: 11 }).send({ type: 'toggleMains' }).wait(hours(1));
  expect(bedside.alarmTimes('lowBattery')).toEqual([60]);
  expect(bedside.alarmTimes('batteryDepleted')).toEqual([660]);
  expect(bedside.channel('A')).toMatchObject({ state: 'alarm', volumeInfusedMl: 22.917 });
  expect(bedside.press('restart').refusal.cause).toBe('needsMains');

  const states = () => ['A', 'B'].map((slot) => bedside.channel(slot).state);
  bedside.send({ type: 'toggleMains' }).press('restart');
  expect(states()).toEqual(['alarm', 'running']);
  bedside.press('restart');
  expect(states()).toEqual(['running', 'running']);
});

test('a dead outlet leaves the pump on its battery', () => {
  const bedside = running({ rate: 10 }).send({ type: 'setFault', slot: null, fault: 'deadOutlet' });
  expect(bedside.wait(minutes(95)).alarmTimes('lowBattery')).toEqual([5400]);
});

test('a larger VTBI ends the near-end warning and rearms it', () => {
  const bedside = running({ rate: 60, vtbi: 20 }).wait(minutes(16));
  expect(bedside.titrate('A', 60).channel('A').alarms).toEqual(['nearEnd']);
  expect(bedside.titrate('A', 60, { vtbi: 100 }).channel('A').alarms).toEqual([]);
  expect(bedside.wait(minutes(101)).alarmTimes('nearEnd')).toEqual([900, 960 + 5700]);
  expect(bedside.channel('A').state).toBe('kvo');
});

test('PAUSE ends KVO, and only a new VTBI runs the channel again', () => {
  const bedside = running({ rate: 60, vtbi: 10 }).wait(minutes(10)).press('pause');
  expect(bedside.channel('A')).toMatchObject({ state: 'paused', alarms: [] });
  expect(bedside.press('restart').refusal.cause).toBe('needsVtbi');
  expect(bedside.titrate('A', 60, { vtbi: 50 }).channel('A').state).toBe('running');
});

test('the total outlives an infusion, and Clear leaves the VTBI alone', () => {
  const bedside = running({ rate: 60 }).wait(minutes(10)).press('channelOff');
  bedside.program({ rate: 120 }).wait(minutes(10));
  expect(bedside.channel('A').volumeInfusedMl).toBe(20);
  expect(totalCounted(bedside.pump)).toBe(fromMl(30));
  bedside.soft('volumeInfused').soft('clearVolumes');
  expect(totalCounted(bedside.pump)).toBe(0);
  expect(bedside.channel('A')).toMatchObject({ volumeInfusedMl: 0, vtbiLeftMl: 230 });
});

test.each([
  [125, 14.4],
  [5, 360],
])('at %p mL/h a shut clamp is sensed after %p s, and nothing gets past it', (rate, sensedAt) => {
  const bedside = running({ rate }).clamp('A').wait(hours(1));
  expect(bedside.alarmTimes('occlusionDown')).toEqual([sensedAt]);
  expect(bedside.channel('A')).toMatchObject({ volumeInfusedMl: 0.5, deliveredMl: 0 });
});
