import { builtInScenarios } from '@/services/scenario/builtInScenarios';

import { careArea, libraryDrug, minutes, playing } from '../../support/bedside';
import { builtInScenario, play, PLAYS } from '../../support/plays';

const ratesOf = (bedside) =>
  ['A', 'B', 'C', 'D']
    .map((slot) => bedside.channel(slot))
    .filter((channel) => channel.state === 'running')
    .map((channel) => channel.rateMlH);

test('there are fourteen, each with a good and a bad play', () => {
  expect(builtInScenarios().map((scenario) => scenario.id)).toEqual(Object.keys(PLAYS));
  expect(builtInScenarios()).toHaveLength(14);
});

test.each(builtInScenarios())('$id is in both languages, on the built-in library', (scenario) => {
  const halfTranslated = [];
  JSON.stringify(scenario, (_, value) => {
    if (value?.en !== undefined && !value.en !== !value.es) halfTranslated.push(value);
    return value;
  });
  expect(halfTranslated).toEqual([]);
  expect(scenario.careArea).toEqual(careArea(scenario.careArea.id));
  expect(scenario.drugs).toEqual(scenario.drugs.map((drug) => libraryDrug(drug.id)));
});

test.each([
  ['normal-infusion', [75], [250]],
  ['air-in-line', [100], []],
  ['bag-runs-dry', [37.5], [75]],
  ['wrong-weight', [10.5], [13.86]],
  ['septic-shock', [26.25, 9], [26.25, 24]],
  ['heparin-nomogram', [11.25], [13.5]],
  ['diabetic-ketoacidosis', [250, 3], [500]],
  ['magnesium-and-oxytocin', [50, 50, 2], [50, 50, 41.67]],
  ['newborn-dopamine', [0.45], [4.5]],
])('%s ends at %j mL/h played well, and at %j played badly', (id, good, bad) => {
  expect(ratesOf(play(id, 'good'))).toEqual(good);
  expect(ratesOf(play(id, 'bad'))).toEqual(bad);
});

test.each([
  ['pressor-occlusion', 'A', 'deliveredMl', 1.833, 1.3],
  ['battery-failure', 'B', 'deliveredMl', 2.25, 2.2],
  ['syringe-near-end', 'B', 'deliveredMl', 2.6, 2.375],
  ['antibiotic-piggyback', 'A', 'secondaryBagMl', 0, 50],
])('%s leaves %s with %s %p played well, and %p played badly', (id, slot, figure, good, bad) => {
  expect(play(id, 'good').channel(slot)[figure]).toBe(good);
  expect(play(id, 'bad').channel(slot)[figure]).toBe(bad);
});

test('the door is closed behind a shut clamp only when played well', () => {
  expect(play('door-open', 'good').logged('clampClosed')).toHaveLength(1);
  expect(play('door-open', 'bad').logged('clampClosed')).toHaveLength(0);
});

test.each([
  ['bag-runs-dry', { occlusionUp: [120], nearEnd: [] }],
  ['battery-failure', { lowBattery: [120], batteryDepleted: [720] }],
  ['syringe-near-end', { nearEnd: [60], complete: [540] }],
])('left alone, %s raises its alarms by itself', (id, expected) => {
  const bedside = playing(builtInScenario(id)).waitUntil(minutes(15));
  const times = Object.keys(expected).map((kind) => [kind, bedside.alarmTimes(kind)]);
  expect(Object.fromEntries(times)).toEqual(expected);
  expect(bedside.logged('alarmInjected')).toEqual([]);
});
