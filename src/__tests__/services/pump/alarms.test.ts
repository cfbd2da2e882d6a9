import { INJECTABLE_ALARMS } from '@/services/pump/alarmPolicy';

import { idle, minutes, playing, running, seconds } from '../../support/bedside';
import { builtInScenario } from '../../support/plays';

const infusing = () => running({ rate: 60 });

test.each([
  ['occlusionUp', 'high', 'lineBlocked', (bedside) => bedside.soft('checkLine')],
  ['occlusionDown', 'high', 'lineBlocked', (bedside) => bedside.soft('checkLine')],
  ['air', 'high', 'air', (bedside) => bedside.soft('clearAir')],
  ['doorOpen', 'medium', 'doorOpen', (bedside) => bedside.door('A')],
])('%s sounds %s, stops delivery, and restarts only once fixed', (kind, tone, cause, fix) => {
  const bedside = infusing().inject('A', kind).wait(minutes(1)).press('restart');
  expect(bedside.tone).toBe(tone);
  expect(bedside.refusal).toEqual({ code: 'stillWrong', cause });
  expect(bedside.logged('restartRefused')).toHaveLength(1);
  fix(bedside).wait(minutes(1));
  expect(bedside.channel('A')).toMatchObject({ state: 'alarm', volumeInfusedMl: 0 });
  expect(bedside.press('start').refusal.code).toBe('pressRestart');
  bedside.press('restart').wait(minutes(1));
  expect(bedside.channel('A')).toMatchObject({ state: 'running', volumeInfusedMl: 1, alarms: [] });
  expect(bedside.tone).toBeNull();
});

describe.each([
  ['an idle', idle],
  ['a running', infusing],
])('on %s module', (_, start) => {
  test.each(INJECTABLE_ALARMS)('the instructor can inject %s and clear its cause', (kind) => {
    const bedside = start().inject('A', kind);
    expect(bedside.pump.alarms.map((alarm) => alarm.kind)).toEqual([kind]);
    expect(bedside.alarmTimes(kind)).toHaveLength(1);
    bedside.send({ type: 'clearCause', slot: bedside.pump.alarms[0].slot, kind });
    bedside.press(kind === 'syringeEmpty' ? 'start' : 'restart');
    expect(bedside.pump.alarms).toEqual([]);
    expect(bedside.channel('A').state).toBe(start().channel('A').state);
  });
});

test('SILENCE lasts 120 real seconds at any speed', () => {
  const bedside = infusing().speed(60).inject('A', 'air').press('silence');
  expect(bedside.wait(seconds(60)).speed(10).wait(59_999).tone).toBeNull();
  expect(bedside.wait(1).tone).toBe('high');
});

test('a new alarm sounds through a silence, and the highest unsilenced priority sounds', () => {
  const bedside = infusing().inject('A', 'air').press('silence').inject('A', 'nearEnd');
  expect(bedside.tone).toBe('low');
  expect(bedside.inject('A', 'doorOpen').tone).toBe('medium');
});

test('a fault that returns before RESTART sounds again', () => {
  const bedside = infusing().inject('A', 'air').press('silence').soft('clearAir');
  expect(bedside.inject('A', 'air').tone).toBe('high');
});

test('opening the door alarms on a running channel, but not on a paused one', () => {
  expect(infusing().door('A').channel('A').alarms).toEqual(['doorOpen']);
  const paused = infusing().press('pause').door('A');
  expect(paused.channel('A').alarms).toEqual([]);
  expect(paused.press('restart').refusal.cause).toBe('doorOpen');
});

test('switching the channel off does not get the air out of the line', () => {
  const bedside = infusing().inject('A', 'air').press('channelOff').program({ rate: 60 });
  expect(bedside.channel('A').alarms).toEqual(['air']);
});

test('an alarm on one channel is fixed and restarted while another is being titrated', () => {
  const bedside = infusing().attach('B').program({ slot: 'B', rate: 10 }).select('B').type('15');
  bedside.inject('A', 'air').soft('clearAir').press('restart');
  expect(bedside.channel('A').state).toBe('running');
  expect(bedside.display.entry).toBe('15');
});

test('a module is released only once its channel has stopped', () => {
  const release = { type: 'releaseModule', slot: 'A' };
  const bedside = infusing().send(release);
  expect(bedside.refusal.code).toBe('stopFirst');
  expect(bedside.press('pause').send(release).pump.modules.A.attached).toBe(false);
});

test('a module detached while running alarms until it is back, or is acknowledged', () => {
  const detached = () => infusing().send({ type: 'detach', slot: 'A' });
  expect(detached().tone).toBe('high');
  expect(detached().soft('acknowledge').pump.alarms).toEqual([]);
  const back = detached().attach('A').press('restart');
  expect(back.channel('A')).toMatchObject({ state: 'running', rateMlH: 60, alarms: [] });
});

describe('"Check line"', () => {
  test("clears an occlusion only after the scenario's delay, in real time", () => {
    const scenario = builtInScenario('pressor-occlusion');
    const initialState = { ...scenario.initialState, checkLineDelaySec: 20 };
    const bedside = playing({ ...scenario, initialState, steps: [] }).speed(60);
    bedside.inject('A', 'occlusionDown').wait(seconds(19));
    expect(bedside.soft('checkLine').refusal.code).toBe('stillChecking');
    bedside.wait(seconds(1)).soft('checkLine').press('restart');
    expect(bedside.channel('A').state).toBe('running');
  });

  test.each([
    ['occlusionDown', 'shutClamp', 'clamp'],
    ['occlusionDown', 'kink', 'lowerTubing'],
    ['occlusionDown', 'closedStopcock', 'stopcock'],
    ['occlusionDown', 'blockedCannula', 'cannula'],
    ['occlusionUp', 'kink', 'upperTubing'],
  ])('makes the learner find a %s from a %s at the %s', (kind, site, place) => {
    const bedside = infusing().inject('A', kind, site).soft('checkLine');
    expect(bedside.send({ type: 'fixLine', place }).refusal.code).toBe('notAvailable');
    expect(bedside.press('restart').refusal.cause).toBe('lineBlocked');
    bedside.send({ type: 'inspectLine', place: 'container' }).send({ type: 'inspectLine', place });
    bedside.send({ type: 'fixLine', place }).press('restart');
    expect(bedside.channel('A').state).toBe('running');
    expect(bedside.logged('lineInspected').map((event) => event.detail)).toMatchObject([
      { place: 'container', faultFound: false },
      { place, faultFound: true },
    ]);
  });
});
