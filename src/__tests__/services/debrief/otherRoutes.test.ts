import { libraryDrug, minutes, seconds } from '@/__tests__/support/bedside';
import { pageOf, start } from '@/__tests__/support/debriefs';
import {
  afterStep,
  builtInScenario,
  startHeparin,
  startMagnesiumLoad,
  toTheEnd,
} from '@/__tests__/support/plays';

const NEXT = { type: 'nextStep' };

/** The checks that are not met, and the sentences that blame the learner or tell of harm. */
function outcome(bedside) {
  const { checks, findings } = pageOf(toTheEnd(bedside).events);
  const unmet = checks.filter(({ verdict }) => verdict !== 'met');
  return {
    unmet: Object.fromEntries(unmet.map(({ check, verdict }) => [check.id, verdict])),
    faults: findings
      .filter(({ severity }) => severity === 'error' || severity === 'risk')
      .map(({ sentence, more }) => `${sentence} ${more}`.trim()),
  };
}

const saline = (rate) => ({ drug: libraryDrug('MS:sodium-chloride'), rate, vtbi: 1000 });
const atNomogram = () => afterStep(startHeparin(start('heparin-nomogram')), 2);
const resetSecondary = (bedside) =>
  bedside.select('A').soft('secondary').enter(50).enter(30).confirmAndStart();
const PLANTED_WRONG_BAG = expect.stringMatching(/^The pump counted .* did not set it up/);

describe('an instructor in a hurry', () => {
  const hurried = () => start('normal-infusion').wait(seconds(30)).send(NEXT);

  test('a deadline that Next ran through at 60x is not missed', () => {
    const bedside = hurried().wait(seconds(10)).program(saline(125));
    expect(outcome(afterStep(bedside, 2).titrate('A', 75))).toEqual({
      unmet: { 'first-rate': 'notReached' },
      faults: [],
    });
  });

  test('it is missed once the real time that it gave has gone too', () => {
    const pluggedInAfter = (ms) =>
      outcome(
        start('battery-failure')
          .wait(seconds(150))
          .speed(10)
          .wait(ms)
          .send({ type: 'toggleMains' }),
      );
    expect(pluggedInAfter(seconds(30)).unmet).toEqual({ 'plugged-in': 'notReached' });
    expect(pluggedInAfter(seconds(31)).unmet).toEqual({ 'plugged-in': 'notMet' });
  });

  test('an order that Next replaced is not missed, unless it was set wrongly', () => {
    expect(outcome(hurried().send(NEXT).wait(seconds(30)).program(saline(75)))).toEqual({
      unmet: { 'first-rate': 'notReached' },
      faults: [],
    });
    const wrong = start('normal-infusion').program(saline(250)).wait(seconds(30));
    expect(outcome(wrong.send(NEXT).send(NEXT).titrate('A', 75)).unmet).toEqual({
      'first-rate': 'notMet',
    });
  });

  test('a secondary that is still flowing when Next brings the end is not short', () => {
    const bedside = resetSecondary(start('antibiotic-piggyback').clamp('A', 'secondary'));
    expect(outcome(bedside.send(NEXT).send(NEXT).send(NEXT))).toEqual({
      unmet: { 'antibiotic-given': 'notReached' },
      faults: [PLANTED_WRONG_BAG],
    });
    const shut = start('antibiotic-piggyback').send(NEXT).send(NEXT).send(NEXT);
    expect(outcome(shut).unmet['antibiotic-given']).toBe('notMet');
  });

  test('a skipped hour of hold may be taken as over, or waited out', () => {
    const skipped = () => atNomogram().soft('hold').enter(60).send(NEXT).send(NEXT);
    expect(outcome(skipped().wait(minutes(1)).titrate('A', 15))).toEqual({ unmet: {}, faults: [] });
    expect(outcome(skipped())).toEqual({ unmet: { 'reduced-rate': 'notReached' }, faults: [] });
    expect(outcome(skipped().titrate('A', 15)).unmet).toEqual({ 'nothing-in-hold': 'notMet' });
  });

  test('a dose that is set behind a bolus which Next left running is set', () => {
    const bedside = startHeparin(start('heparin-nomogram')).wait(seconds(5)).send(NEXT).send(NEXT);
    afterStep(bedside.soft('hold').enter(60), 4).wait(minutes(1)).titrate('A', 15);
    expect(outcome(bedside)).toEqual({ unmet: { 'bolus-given': 'notReached' }, faults: [] });
  });

  test.each(['pressor-occlusion', 'wrong-weight', 'septic-shock', 'door-open'])(
    'skipping through %s fails no check',
    (id) => {
      const bedside = start(id);
      while (bedside.state.run.status === 'running') bedside.wait(seconds(2)).send(NEXT);
      expect(Object.values(outcome(bedside).unmet)).not.toContain('notMet');
    },
  );
});

describe('right by another route', () => {
  test('programming the channel afresh is its restart', () => {
    const bedside = start('air-in-line');
    for (const step of [1, 2]) {
      afterStep(bedside, step).clamp('A').soft('clearAir').press('channelOff').clamp('A');
      bedside.program({ drug: libraryDrug('MS:lactated-ringers'), rate: 100, vtbi: 600 });
    }
    expect(outcome(bedside)).toEqual({ unmet: {}, faults: [] });
  });

  test('the last drops of a secondary at the primary’s rate are no wrong dose', () => {
    const bedside = resetSecondary(start('antibiotic-piggyback')).wait(seconds(15));
    const { unmet, faults } = outcome(bedside.clamp('A', 'secondary'));
    expect(unmet).toEqual({});
    expect(faults).toEqual([PLANTED_WRONG_BAG]);
  });
});

describe('wrong in a way that looks right', () => {
  test('a restart against the shut clamp is out of order, whatever follows', () => {
    const bedside = afterStep(start('door-open'), 1).clamp('A').door('A').press('restart');
    bedside.wait(seconds(10)).press('pause').clamp('A').press('restart');
    expect(outcome(bedside).unmet).toEqual({ sequence: 'notMet' });
  });

  test('switching a channel off before its load is not switching it off after', () => {
    const bedside = start('magnesium-and-oxytocin').load('B').press('channelOff');
    startMagnesiumLoad(bedside).waitUntil(minutes(24));
    expect(outcome(bedside).unmet['load-off']).toBe('notMet');
  });

  test('a hold of six hours is not as ordered, though the dose was lowered before it', () => {
    const bedside = atNomogram().titrate('A', 15).wait(seconds(10));
    expect(outcome(bedside.soft('hold').soft('hours').enter(6)).unmet).toEqual({
      'reduced-rate': 'notMet',
      'as-ordered': 'notMet',
    });
  });

  test('a dose that skips its hold, or a bolus that is too large, earns no praise', () => {
    const bedside = startHeparin(start('heparin-nomogram')).wait(seconds(20)).soft('stopBolus');
    afterStep(bedside.soft('bolus').enter(80).enter().confirmAndStart(), 2).titrate('A', 15);
    const praised = pageOf(toTheEnd(bedside).events).findings.filter((f) => f.severity === 'good');
    expect(praised.map(({ sentence }) => sentence)).toEqual([
      'Heparin 18 units/kg/h was started as ordered.',
    ]);
  });

  test('an order that never ran is a finding, though the next one was followed', () => {
    const bedside = afterStep(start('normal-infusion'), 2).program(saline(75));
    expect(outcome(bedside).faults).toEqual([
      'Sodium chloride 0.9% 1,000 mL over 8 h was ordered and never ran.',
    ]);
  });

  test('the right rate under the wrong weight is not put right', () => {
    const bedside = start('wrong-weight').wait(minutes(1)).select('A').soft('rate');
    const { faults } = outcome(bedside.enter(10.5).enter().confirmAndStart());
    expect(faults).toEqual([
      expect.not.stringContaining('put right'),
      expect.stringMatching(/^The pump had 154 kg for a 70 kg patient\..* still so at the end/),
    ]);
  });
});

test('an alarm at 0:00 stops what was running at handover, so the wait is a gap', () => {
  const [kink, ...rest] = builtInScenario('pressor-occlusion').steps;
  const steps = [{ ...kink, offsetSec: 0, site: null }, ...rest];
  const bedside = start('pressor-occlusion', { steps }).wait(seconds(150));
  expect(outcome(bedside.soft('checkLine').press('restart')).unmet).toEqual({ 'gap-A': 'notMet' });
});
