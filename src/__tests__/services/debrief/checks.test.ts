import { libraryDrug, minutes, seconds } from '@/__tests__/support/bedside';
import { pageOf, start } from '@/__tests__/support/debriefs';
import { builtInScenario, play } from '@/__tests__/support/plays';

const STOP = { type: 'stopScenario' };
const NEXT = { type: 'nextStep' };
const PREVIOUS = { type: 'previousStep' };

/** `Not met: Stopped for 84 s; the limit is 60 s` */
function result(bedside, id) {
  const page = pageOf(bedside.send({ type: 'takeReadings' }).events);
  const line = [...page.checks, ...page.observed].find(({ check }) => check.id === id);
  return [line.verdictText, line.evidence].filter(Boolean).join(': ');
}

const saline = (rate, vtbi = 1000) => ({ drug: libraryDrug('MS:sodium-chloride'), rate, vtbi });

function liveOrder(id, dose) {
  const [order] = builtInScenario(id).initialState.orders;
  const prescription = { ...order.prescription, dose };
  return { type: 'giveOrder', order: { ...order, id: 'live', prescription } };
}

describe('Set', () => {
  test('the deadline itself is in time, and a moment later is not', () => {
    const startedAt = (ms) => start('normal-infusion').waitUntil(ms).program(saline(125));
    expect(result(startedAt(minutes(4)), 'first-rate')).toBe('Met: At 4:00');
    expect(result(startedAt(minutes(4) + seconds(1)), 'first-rate')).toBe(
      'Not met: Too late, at 4:01; it was due by 4:00',
    );
  });

  test('the evidence names only what differs', () => {
    const bedside = start('normal-infusion').program(saline(125, 500)).wait(minutes(4));
    expect(result(bedside, 'first-rate')).toBe('Not met: It ran with VTBI 500 mL');
  });

  test('correcting the rate keeps the VTBI that was typed', () => {
    const bedside = start('normal-infusion').program(saline(250, 950)).wait(minutes(1));
    expect(result(bedside.titrate('A', 125), 'first-rate')).toBe('Met: At 1:00');
  });

  test('a rate that was over before its order came does not answer the order', () => {
    const bedside = start('normal-infusion').program(saline(75)).wait(minutes(1)).titrate('A', 125);
    expect(result(bedside.wait(minutes(10)), 'new-rate')).toBe('Not met: It ran with 125 mL/h');
  });

  test('a deadline that had not passed, and a step that never came, are not reached', () => {
    const bedside = start('normal-infusion').wait(minutes(1)).send(STOP).wait(minutes(30));
    expect(result(bedside, 'first-rate')).toBe('Not reached: The run did not get that far');
    expect(result(bedside, 'new-rate')).toBe('Not reached: The order at step 2 never came');
  });

  test('Next uses up no deadline, and gives a fresh order its chance', () => {
    const bedside = start('normal-infusion').program(saline(125)).wait(seconds(10));
    bedside.send(NEXT).send(NEXT).send(NEXT);
    expect(result(bedside, 'new-rate')).toMatch(/^Not reached/);
    expect(result(bedside, 'as-ordered')).toMatch(/^Not reached/);
  });

  test('an order that the instructor gives in its place sets the check aside', () => {
    const bedside = start('wrong-weight').wait(seconds(30)).send(liveOrder('wrong-weight', 8));
    expect(result(bedside.wait(minutes(10)), 'weight-corrected')).toBe(
      'Not reached: The instructor stepped in first',
    );
  });

  test('what is done after the end changes nothing', () => {
    const bedside = start('normal-infusion').wait(minutes(20)).program(saline(75));
    expect(result(bedside, 'as-ordered')).toBe('Not met: Sodium chloride 0.9% was not running');
  });
});

describe('Action and Sequence', () => {
  test('the learner cannot plug in what the instructor already has', () => {
    const bedside = start('battery-failure').wait(minutes(1));
    bedside.send({ type: 'setPower', source: 'mains' }).wait(minutes(20));
    expect(result(bedside, 'plugged-in')).toBe('Not reached: The instructor stepped in first');
  });

  test('the right actions in the wrong order do not pass', () => {
    const bedside = start('door-open').wait(seconds(70));
    bedside.door('A').clamp('A').clamp('A').press('restart');
    expect(result(bedside, 'sequence')).toBe(
      'Not met: After the alarm at 1:00, “door closed” did not follow “clamp closed”',
    );
  });

  test('an alarm that never sounded, is still being answered or was cleared by hand', () => {
    const bedside = start('door-open');
    expect(result(bedside, 'sequence')).toBe('Not reached: That alarm never sounded');
    bedside.wait(seconds(70)).clamp('A');
    expect(result(bedside, 'sequence')).toBe('Not reached: The run did not get that far');
    bedside.send({ type: 'clearCause', slot: 'A', kind: 'doorOpen' }).clamp('A').press('restart');
    expect(result(bedside, 'sequence')).toBe('Not reached: The instructor stepped in first');
  });
});

describe('Count', () => {
  const dopamine = () =>
    start('newborn-dopamine').load('A', 10).choose(libraryDrug('NEO:dopamine'));

  test('a weight corrected before START is caught', () => {
    const bedside = dopamine().enter(8).soft('back').enter(0.8).enter(5).enter(9).confirmAndStart();
    expect(result(bedside.wait(seconds(30)), 'label-mismatches')).toBe(
      'Met: None; 1 caught before any delivery',
    );
  });

  test('a wrong weight that is entered twice and then runs counts once', () => {
    const bedside = dopamine().enter(8).soft('back').enter(8).enter(5).enter(9).confirmAndStart();
    expect(result(bedside.send(STOP), 'label-mismatches')).toBe('Not met: Once');
    expect(result(bedside, 'excess-A')).toBe('Not met: Above the order when the run ended');
  });

  test('an override that is cancelled is caught, and one that runs counts', () => {
    const bedside = start('pressor-occlusion').select('A').enter(0.5).soft('yes').press('cancel');
    expect(result(bedside, 'overrides')).toBe('Met: None; 1 caught before any delivery');
    bedside.titrate('A', 0.4, { override: true }).wait(seconds(5));
    expect(result(bedside, 'overrides')).toBe('Not met: Once; 1 caught before any delivery');
  });

  test('an error that the scenario planted is not the learner’s mismatch', () => {
    expect(result(start('wrong-weight').wait(minutes(10)), 'label-mismatches')).toBe('Met: None');
  });

  test('an override that is still to come is not reached', () => {
    expect(result(start('septic-shock').send(STOP), 'overrides')).toMatch(/^Not reached/);
  });
});

describe('Gap', () => {
  const pausedFor = (ms) =>
    start('pressor-occlusion', { steps: [] })
      .wait(seconds(5))
      .press('pause')
      .wait(ms)
      .press('restart');

  test('the limit itself is met, and a time over it never reads as the limit', () => {
    expect(result(pausedFor(60_000), 'gap-A')).toBe('Met: Stopped for 60 s; the limit is 60 s');
    expect(result(pausedFor(60_001), 'gap-A')).toBe('Not met: Stopped for 61 s; the limit is 60 s');
  });

  test('it is counted in pump time', () => {
    const bedside = pausedFor(0).speed(60).press('pause').wait(seconds(2));
    expect(result(bedside, 'gap-A')).toBe('Not met: Stopped for 120 s; the limit is 60 s');
  });

  test('a stop at the very moment of handover is a gap', () => {
    const bedside = start('pressor-occlusion', { steps: [] }).press('pause').wait(seconds(90));
    expect(result(bedside, 'gap-A')).toBe('Not met: Stopped for 90 s; the limit is 60 s');
  });

  test('pumping against a shut clamp is a gap before it is an alarm', () => {
    const bedside = pausedFor(0).clamp('A').wait(seconds(30));
    expect(bedside.channel('A').alarms).toEqual([]);
    expect(result(bedside, 'gap-A')).toBe('Met: Stopped for 30 s; the limit is 60 s');
  });

  test('the instructor’s detach is not the learner’s gap', () => {
    const bedside = pausedFor(0).send({ type: 'detach', slot: 'A' }).wait(minutes(3));
    bedside.attach('A').wait(seconds(70)).press('restart');
    expect(result(bedside, 'gap-A')).toBe('Met: 250 s that the instructor caused is not counted');
  });

  test('what Previous undid does not count', () => {
    const bedside = start('pressor-occlusion').wait(minutes(3));
    expect(result(bedside, 'gap-A')).toMatch(/^Not met/);
    bedside.press('restart').send(PREVIOUS).send(PREVIOUS).wait(minutes(1));
    expect(result(bedside, 'gap-A')).toBe('Met: Never stopped');
    expect(result(bedside, 'refused-restarts')).toBe('Met: None');
  });

  test('a hold is a gap unless the scenario asks for it', () => {
    const held = (changes) =>
      start('pressor-occlusion', { steps: [], ...changes })
        .wait(seconds(5))
        .soft('hold')
        .enter(10)
        .wait(minutes(5));
    const { checks } = builtInScenario('pressor-occlusion');
    const hold = {
      kind: 'action',
      id: 'hold',
      action: 'holdStarted',
      slot: 'A',
      by: { after: 'end' },
    };
    expect(result(held({}), 'gap-A')).toMatch(/^Not met/);
    expect(result(held({ checks: [...checks, hold] }), 'gap-A')).toBe('Met: Never stopped');
  });
});

describe('Excess', () => {
  const at = (dose) => start('pressor-occlusion').titrate('A', dose).wait(seconds(10));

  test('exactly 5% above the order is not an excess', () => {
    expect(result(at(0.105), 'excess-A')).toBe('Met: Never above the order');
    expect(result(at(0.106), 'excess-A')).toBe(
      'Not met: Above the order for 10 s; the limit is 0 s',
    );
  });

  test('two channels that share an order are summed', () => {
    expect(result(play('syringe-near-end', 'good'), 'excess-AB')).toBe(
      'Met: Above the order for 20 s; the limit is 60 s',
    );
  });

  test('an order that the instructor lowers does not make the running dose the learner’s excess', () => {
    const bedside = at(0.1).send(liveOrder('pressor-occlusion', 0.05)).wait(seconds(20));
    expect(result(bedside, 'excess-A')).toBe('Met: 20 s that the instructor caused is not counted');
    bedside.titrate('A', 0.08).wait(seconds(5));
    expect(result(bedside, 'excess-A')).toMatch(/^Not met: Above the order for 5 s/);
  });
});

describe('Volume', () => {
  const inFirstMinute = (minMl, maxMl) => {
    const by = { after: 'start', plusSec: 60 };
    const check = {
      kind: 'volume',
      id: 'v',
      slot: 'A',
      source: null,
      minMl,
      maxMl,
      from: null,
      by,
    };
    return start('pressor-occlusion', { steps: [], checks: [check] });
  };

  test('only the window counts, to within 0.1 mL', () => {
    expect(result(inFirstMinute(0.6, 0.6).wait(minutes(9)), 'v')).toBe('Met: 0.5 mL delivered');
    expect(result(inFirstMinute(0.61, 1).wait(minutes(9)), 'v')).toBe('Not met: 0.5 mL delivered');
  });

  test('giving nothing is met only once the window has closed', () => {
    const bedside = inFirstMinute(0, 0).press('pause').wait(seconds(30));
    expect(result(bedside, 'v')).toMatch(/^Not reached/);
    expect(result(bedside.wait(seconds(30)), 'v')).toBe('Met: 0 mL delivered');
  });
});

test('the latest tick of an observed check stands, through Previous and after the end', () => {
  const { id, text } = builtInScenario('door-open').checks.find(({ kind }) => kind === 'observed');
  const tick = (met) => ({ type: 'observe', checkId: id, text, met });
  const bedside = start('door-open').wait(seconds(70));
  expect(result(bedside, id)).toBe('Not rated');
  expect(result(bedside.send(tick(true)).send(PREVIOUS), id)).toBe('Met');
  expect(result(bedside.send(STOP).send(tick(false)), id)).toBe('Not met');
  expect(result(bedside.send(tick(null)), id)).toBe('Not rated');
});
