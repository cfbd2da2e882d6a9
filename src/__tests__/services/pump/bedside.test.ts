import { deliveredDose, prescriptionFor } from '@/services/pump/orders';
import { trueFlow } from '@/services/pump/reading';
import { roundHalfUp } from '@/utils/ratio';

import { idle, libraryDrug, minutes, playing, running } from '../../support/bedside';
import { builtInScenario, play } from '../../support/plays';

const start = (id) => playing(builtInScenario(id));
const mismatches = (bedside) => bedside.logged('labelMismatch').map((each) => each.detail.mismatch);

function reallyDelivered({ pump }, slot) {
  const { orders, patient } = pump.bedside;
  const module = pump.modules[slot];
  const ordered = prescriptionFor(orders, slot, 'primary');
  const dose = deliveredDose(
    ordered,
    module.line.primary.label,
    patient.weightKg,
    trueFlow(module),
  );
  return roundHalfUp(dose, 6);
}

test('outside a scenario, what hangs is what was programmed', () => {
  const bedside = running({ drug: libraryDrug('ICU:heparin'), dose: 1000, vtbi: 100 });
  expect(bedside.pump.modules.A.line.primary.label.name.en).toBe('Heparin');
  expect(bedside.channel('A').bagMl).toBe(275);
  expect(mismatches(bedside)).toEqual([]);
});

test('a wrong size, drug and weight are each logged as they are chosen, with no sign', () => {
  const bedside = start('newborn-dopamine').load('A', 20).accepted();
  bedside.choose(libraryDrug('NEO:alprostadil')).accepted().enter(8).accepted();
  expect(mismatches(bedside)).toMatchObject([
    { field: 'syringeSize', programmed: 20, actual: 10 },
    { field: 'drug', against: 'label', actual: { en: 'DOPamine' } },
    { field: 'weight', programmed: 8, actual: 0.8 },
  ]);
  expect(bedside.pump.alarms).toEqual([]);
});

test('a Basic infusion is a mismatch for a drug, but not for a plain fluid', () => {
  expect(mismatches(start('heparin-nomogram').load('A').choose(null))).toHaveLength(1);
  expect(mismatches(start('normal-infusion').load('A').choose(null))).toEqual([]);
});

test('another entry for the same bag is no mismatch', () => {
  const bedside = start('heparin-nomogram').load('A').choose(libraryDrug('MS:heparin'));
  expect(mismatches(bedside)).toEqual([]);
});

test('a bag and a program that agree are still a mismatch against the order', () => {
  const bedside = start('diabetic-ketoacidosis').hangSpare('A').load('A');
  bedside.choose(libraryDrug('ICU:dextrose-saline-kcl'));
  expect(mismatches(bedside)).toMatchObject([{ field: 'drug', against: 'order' }]);
});

test('154 kg typed for 70 delivers 11 mcg/kg/min while the pump shows 5', () => {
  const bedside = start('wrong-weight');
  expect(bedside.channel('A').dose).toBe(5);
  expect(reallyDelivered(bedside, 'A')).toBe(11);
});

test('a bag of double the strength delivers 15 mg/h while the pump shows 7.5', () => {
  const bedside = play('bag-runs-dry', 'bad');
  expect(bedside.channel('A').dose).toBe(7.5);
  expect(reallyDelivered(bedside, 'A')).toBe(15);
  expect(mismatches(bedside)).toMatchObject([{ field: 'concentration' }]);
});

test('an empty hook must be given a spare before START', () => {
  const bedside = start('septic-shock').load('B');
  expect(bedside.pump.bedside.task).toEqual({ kind: 'chooseSpare', slot: 'B', hook: 'primary' });
  bedside.send({ type: 'closeTask' }).choose(libraryDrug('ICU:vasopressin'));
  expect(bedside.enter(0.03).enter(90).confirmAndStart().refusal.code).toBe('hangFirst');
  expect(bedside.hangSpare('B').press('start').channel('B').rateMlH).toBe(9);
});

test('a bag taken down by mistake can be hung again, with what was left in it', () => {
  const bedside = start('septic-shock').wait(minutes(32)).hangSpare('A').hangSpare('A');
  expect(bedside.pump.modules.A.line.primary.label.name.en).toBe('Norepinephrine');
  expect(bedside.channel('A').bagMl).toBe(200);
});

test('a running syringe cannot be swapped', () => {
  expect(start('syringe-near-end').hangSpare('A').refusal.code).toBe('stopFirst');
});

test('cancelling the size question does not let a new syringe run at the old size', () => {
  const bedside = start('syringe-near-end').select('A').press('pause').hangSpare('A');
  bedside.press('cancel', 'start');
  expect([bedside.channel('A').state, bedside.display.step]).toEqual(['paused', 'syringeSize']);
  bedside.press('cancel').select('A').send({ type: 'chooseSyringeSize', sizeMl: 50 });
  expect(bedside.enter().enter().confirmAndStart().channel('A').state).toBe('running');
  expect(mismatches(bedside)).toEqual([{ field: 'syringeSize', programmed: 50, actual: 60 }]);
});

test('another size of syringe that the instructor puts in a paused channel is logged', () => {
  const bedside = start('syringe-near-end').select('A').press('pause');
  const [container] = bedside.pump.bedside.spares;
  bedside.send({ type: 'hang', slot: 'A', hook: 'primary', container });
  expect(mismatches(bedside)).toEqual([{ field: 'syringeSize', programmed: 50, actual: 60 }]);
});

test('an empty syringe shows its set rate, and not a KVO that never runs', () => {
  const bedside = idle().attach('B', 'syringe');
  bedside.program({ slot: 'B', syringeSizeMl: 10, rate: 60, vtbi: 10 }).wait(minutes(11));
  expect(bedside.channel('B')).toMatchObject({ alarms: ['syringeEmpty'], rateMlH: 60 });
});

describe('a near end that nobody has answered', () => {
  const nearEnd = () => running({ rate: 125, vtbi: 100 }).wait(minutes(44));

  test('sounds again after the module was detached', () => {
    const bedside = nearEnd().send({ type: 'detach', slot: 'A' }).attach('A').press('restart');
    expect(bedside.channel('A').alarms).toEqual(['nearEnd']);
  });

  test('is not ended by a larger VTBI on the secondary', () => {
    const bedside = nearEnd().soft('secondary').choose(null).enter(100).enter(50).confirmAndStart();
    bedside.soft('secondary').enter().enter(100).confirmAndStart().accepted();
    expect(bedside.channel('A').alarms).toEqual(['nearEnd']);
  });
});
