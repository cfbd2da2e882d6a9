import { hours, minutes, seconds } from '@/__tests__/support/bedside';
import { liveBedside } from '@/__tests__/support/liveBedside';
import { builtInScenario } from '@/__tests__/support/plays';

const BASIC = { rate: 360, vtbi: 100 };

describe('time', () => {
  test('an idle pump has no timer, and launching logs nothing', async () => {
    const bedside = await liveBedside();
    expect(bedside.device.clock.pendingTimers()).toBe(0);
    expect((await bedside.history.listSessions()).items).toEqual([]);
  });

  test('the log starts at zero, however long the app stood open', async () => {
    const bedside = await liveBedside();
    bedside.device.clock.advance(hours(3));
    await bedside.door('A').pass(250);
    expect(await bedside.storedEvents()).toMatchObject([{ simTime: 0 }]);
  });

  test('a running channel delivers as time passes, and the timers end with it', async () => {
    const bedside = await liveBedside();
    await bedside.program(BASIC).pass(seconds(10));
    expect(bedside.channel('A').volumeInfusedMl).toBe(1);
    await bedside.press('channelOff').pass(seconds(3));
    expect(bedside.device.clock.pendingTimers()).toBe(0);
  });

  test('a command between two ticks acts at its own moment', async () => {
    const bedside = await liveBedside();
    await bedside.program(BASIC).pass(1100);
    expect(bedside.press('pause').channel('A').volumeInfusedMl).toBe(0.11);
  });

  test('a late tick loses no time', async () => {
    const bedside = (await liveBedside()).program(BASIC);
    const { monotonicMs } = bedside.device.clock;
    bedside.device.clock.monotonicMs = () => monotonicMs() + 9750;
    await bedside.pass(250);
    expect(bedside.channel('A').volumeInfusedMl).toBe(1);
  });

  test('the background freezes the pump, saves it, and is never caught up', async () => {
    const bedside = await liveBedside();
    await bedside.program(BASIC).pass(1100);
    bedside.device.clock.setForeground(false);
    await bedside.pass(minutes(1));
    const { state } = JSON.parse((await bedside.repository.getCheckpoint()).json);
    expect(state.pump.clock.pumpMs).toBe(1100);
    expect(bedside.device.clock.pendingTimers()).toBe(0);
    bedside.device.clock.setForeground(true);
    await bedside.pass(seconds(1));
    expect(bedside.pump.clock.pumpMs).toBe(2100);
  });
});

describe('while a number is being typed', () => {
  test('volumes are brought up to date once a second, and no time is lost', async () => {
    const bedside = (await liveBedside()).program(BASIC).select('A');
    const readings = [];
    for (const digit of '1234') {
      await bedside.type(digit).pass(500);
      readings.push(bedside.pump.clock.pumpMs);
    }
    expect(readings).toEqual([0, 1000, 1000, 2000]);
    await bedside.pass(750);
    expect(bedside.pump.clock.pumpMs).toBe(2750);
  });

  test('an alarm still sounds in the tick in which it falls', async () => {
    const bedside = (await liveBedside()).program({ rate: 125 }).speed(60).clamp('A');
    await bedside.select('A').type('1').pass(250);
    expect(bedside.device.audio.looping).toBe('high');
  });
});

describe('sound', () => {
  test('a key beeps once, a refused key twice, and the instructor not at all', async () => {
    const bedside = await liveBedside();
    bedside.press('channelSelect', 'start').speed(10).send({ type: 'nextStep' });
    await bedside.pass(1);
    expect(bedside.device.audio.calls).toEqual(['play key', 'play refusal']);
  });

  test('the most urgent tone sounds, and returns 120 real seconds after SILENCE', async () => {
    const bedside = (await liveBedside()).program(BASIC).speed(60);
    const { audio } = bedside.device;
    bedside.inject('A', 'doorOpen');
    expect(audio.looping).toBe('medium');
    bedside.inject('A', 'air');
    expect(audio.looping).toBe('high');
    await bedside.press('silence').pass(seconds(119));
    expect(audio.looping).toBeNull();
    await bedside.pass(seconds(1));
    expect(audio.looping).toBe('high');
    bedside.runtime.session.newPatient();
    expect(audio.looping).toBeNull();
  });

  test('a hushed pump sounds no alarm, and then the most urgent one', async () => {
    const bedside = (await liveBedside()).program(BASIC).inject('A', 'doorOpen');
    bedside.runtime.session.hush(true);
    bedside.inject('A', 'air');
    expect(bedside.device.audio.looping).toBeNull();
    bedside.runtime.session.hush(false);
    expect(bedside.device.audio.looping).toBe('high');
  });

  test('a new order announces itself', async () => {
    const { runtime, device } = await liveBedside();
    runtime.session.runScenario(builtInScenario('normal-infusion'));
    expect(device.audio.calls).toEqual(['play order']);
  });
});

describe('one session after another', () => {
  test('New Patient and a scenario each close the last record and start their own', async () => {
    const bedside = await liveBedside();
    const scenario = builtInScenario('door-open');
    await bedside.program(BASIC).pass(seconds(1));
    const firstId = bedside.sessionId;
    bedside.runtime.session.runScenario(scenario);
    await bedside.pass(seconds(1));
    bedside.runtime.session.newPatient();
    await bedside.pass(seconds(1));

    expect((await bedside.history.listSessions()).items).toMatchObject([
      { id: bedside.sessionId, scenarioId: null, eventCount: 1 },
      { scenarioId: scenario.id, scenarioName: scenario.name },
      { id: firstId },
    ]);
    expect((await bedside.storedEvents(firstId)).at(-1).detail.code).toBe('sessionEnded');
  });

  test('practice keeps its events in memory, and gives the pump back idle', async () => {
    const bedside = (await liveBedside()).attach('C', 'syringe');
    const { session } = bedside.runtime;
    const classId = bedside.sessionId;
    session.startPractice(builtInScenario('air-in-line'));
    session.startPractice(builtInScenario('door-open'));
    await bedside.door('A').pass(seconds(5));

    const { practiceEvents } = session.store.getState();
    expect(practiceEvents[0].detail.scenario.id).toBe('door-open');
    expect(practiceEvents).toHaveLength(bedside.state.lastSeq);
    expect(await bedside.repository.getCheckpoint()).toBeNull();

    session.endPractice();
    await bedside.pass(seconds(5));
    expect(session.store.getState()).toMatchObject({ practiceEvents: null, state: { run: null } });
    expect(bedside.pump.modules.C).toMatchObject({ attached: true, type: 'syringe' });
    expect(bedside.device.audio.looping).toBeNull();
    expect((await bedside.history.listSessions()).items).toMatchObject([{ id: classId }]);
  });
});
