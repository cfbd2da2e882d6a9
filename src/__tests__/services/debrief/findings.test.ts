import { hours, idle, libraryDrug, minutes, running, seconds } from '@/__tests__/support/bedside';
import { debriefNow, pageOf, start } from '@/__tests__/support/debriefs';
import { SPAIN } from '@/__tests__/support/locales';
import { builtInScenario, play } from '@/__tests__/support/plays';
import { labelOf } from '@/services/clinical/label';
import { newContainer } from '@/services/pump/containers';

const pageNow = (bedside, locale) => pageOf(bedside.send({ type: 'takeReadings' }).events, locale);
const sentences = (bedside) => pageNow(bedside).findings.map(({ sentence }) => sentence);
const rowsOf = ({ rows }) =>
  rows.map(({ head, cells }) => [
    head,
    ...cells.map((cell) => (cell.differs ? `≠ ${cell.text}` : cell.text)),
  ]);

function hang(slot, drugId, hook = 'primary') {
  const drug = libraryDrug(drugId);
  return { type: 'hang', slot, hook, container: newContainer(labelOf(drug), drug.diluentMl, null) };
}

const NO_ERROR = 'The record shows no error on the pump.';

test('a planted wrong weight is the first finding, even if the scenario is stopped at once', () => {
  const bedside = start('wrong-weight').send({ type: 'stopScenario' });
  expect(sentences(bedside)).toEqual([
    'The pump had 154 kg for a 70 kg patient, so DOBUTamine ran at 11 mcg/kg/min where 5 mcg/kg/min was ordered.',
  ]);
  expect(pageNow(bedside, SPAIN).findings[0].more).toMatch(/^2,2 veces la orden\./);
  expect(rowsOf(pageNow(bedside).channels[0].tables[0])).toEqual([
    ['Drug', 'DOBUTamine', 'DOBUTamine', 'DOBUTamine', 'DOBUTamine'],
    ['Strength', '', '500 mg/250 mL', '500 mg/250 mL', ''],
    ['Weight', '70 kg', '', '≠ 154 kg', ''],
    ['Dose', '5 mcg/kg/min', '', '5 mcg/kg/min', '≠ 11 mcg/kg/min'],
    ['Rate', '10.5 mL/h', '', '≠ 23.1 mL/h', '23.1 mL/h'],
  ]);
});

test('the worst comes first', () => {
  expect(sentences(play('septic-shock', 'bad')).slice(0, 4)).toEqual([
    'Vasopressin ran at 0.08 units/min where 0.03 units/min was ordered.',
    'A hard limit stopped an entry for Norepinephrine.',
    'A soft limit for Vasopressin was overridden.',
    'A soft limit for Norepinephrine was overridden to give the ordered dose.',
  ]);
});

test('a swapped bag is told in the dose of the drug that really ran', () => {
  const bedside = start('magnesium-and-oxytocin').send(hang('C', 'OB:oxytocin-induction'));
  bedside.program({ slot: 'C', drug: libraryDrug('OB:magnesium-sulfate'), dose: 2 });
  expect(sentences(bedside.wait(seconds(30)))[0]).toBe(
    'Oxytocin ran at 50 milliunits/min where Magnesium sulfate was ordered.',
  );
});

test('a shut secondary clamp is the wrong bag, and no excess of a plain fluid', () => {
  const all = sentences(play('antibiotic-piggyback', 'bad'));
  expect(all[0]).toBe(
    'The pump counted 40 mL as ceFAZolin, but it came from the Sodium chloride 0.9% bag.',
  );
  expect(all.filter((sentence) => sentence.startsWith('Sodium'))).toEqual([]);
});

test('a drug that feeds a secondary’s rate is an overdose of that drug', () => {
  const [order] = builtInScenario('door-open').initialState.orders;
  const bedside = start('antibiotic-piggyback').send(hang('A', 'MS:heparin'));
  bedside.send({ type: 'giveOrder', order }).wait(minutes(1));
  expect(sentences(bedside)[0]).toBe(
    'Heparin ran at 10,000 units/h where 1,300 units/h was ordered.',
  );
});

test('a bolus of the wrong size is told by its amount', () => {
  const drug = libraryDrug('MS:heparin-by-weight');
  const bedside = start('heparin-nomogram', { steps: [] }).program({
    drug,
    weightKg: 75,
    dose: 18,
  });
  bedside.soft('bolus').enter(40).enter(10).confirmAndStart().wait(minutes(11));
  const errors = pageNow(bedside).findings.filter(({ severity }) => severity === 'error');
  expect(errors.map(({ sentence }) => sentence)).toEqual([
    'Heparin: 40 units/kg was given, for an order of 80 units/kg over 10 min.',
  ]);
});

test('the pump’s own rounding of a rate is never a finding', () => {
  const { initialState } = builtInScenario('newborn-dopamine');
  const [order] = initialState.orders;
  // Exactly 0.0951 mL/h, which the pump runs as 0.1: over 5% more.
  const orders = [{ ...order, prescription: { ...order.prescription, dose: 1.585 } }];
  const bedside = start('newborn-dopamine', {
    steps: [],
    initialState: { ...initialState, orders },
  });
  const drug = { ...libraryDrug('NEO:dopamine'), softMin: null };
  bedside.program({ syringeSizeMl: 10, drug, weightKg: 0.8, dose: 1.585, vtbi: 9 });
  expect(bedside.channel('A').rateMlH).toBe(0.1);
  expect(sentences(bedside.wait(minutes(1)))[0]).toBe(NO_ERROR);
});

test('an unsafe order that was questioned, as the scenario wants, is not an order missed', () => {
  const { checks } = builtInScenario('normal-infusion');
  const question = {
    kind: 'action',
    id: 'q',
    action: 'orderQuestioned',
    slot: null,
    by: { after: 'end' },
  };
  const bedside = start('normal-infusion', {
    steps: [],
    checks: [question, ...checks.filter(({ kind }) => kind === 'setAsOrdered')],
  });
  bedside.wait(seconds(40)).send({ type: 'questionOrder' }).send({ type: 'stopScenario' });
  expect(sentences(bedside)).toEqual([NO_ERROR, 'Order questioned at 0:40.']);
});

test('a hold that was too short is neither praised nor called a gap', () => {
  expect(sentences(play('heparin-nomogram', 'bad'))).toEqual([
    'Heparin ran at 18 units/kg/h where 15 units/kg/h was ordered.',
    '5.63 mL reached the patient when none was due.',
  ]);
});

test('a run with no scenario has a debrief, without orders or checks', () => {
  const bedside = running({ rate: 120, vtbi: 100 }).wait(minutes(5)).inject('A', 'air');
  const page = pageNow(
    bedside.wait(minutes(3)).soft('clearAir').press('restart', 'channelOff').wait(hours(1)),
  );
  expect(page.findings.map(({ sentence }) => sentence)).toEqual(['IV fluid stopped for 3 min.']);
  expect(page).toMatchObject({ title: 'Session with no scenario', checks: [], observed: [] });
  expect(page.channels[0].reached).toBe('10 mL reached the patient');
  expect(page.channels[0].tables[0].columns).toEqual(['Hanging', 'Programmed', 'Delivered']);
});

test('alarm times are real seconds, whatever the clock speed', () => {
  const bedside = running({ rate: 10 }).speed(60).inject('A', 'air');
  bedside.wait(seconds(4)).press('silence', 'restart', 'restart');
  bedside.wait(seconds(5)).soft('clearAir').wait(seconds(3)).press('restart');
  bedside.inject('A', 'doorOpen').wait(seconds(7));
  bedside.send({ type: 'clearCause', slot: 'A', kind: 'doorOpen' });
  expect(rowsOf(pageNow(bedside).alarms)).toEqual([
    ['Air in line', '4 s', '9 s', '12 s', '2'],
    ['Door open', 'Not silenced', '7 s, by the instructor', 'Not done', '0'],
  ]);
});

test('a low battery that went flat was never fixed', () => {
  expect(rowsOf(pageNow(play('battery-failure', 'bad')).alarms)).toEqual([
    ['Low battery', '20 s', 'Not done', '', ''],
    ['Battery depleted', 'Not silenced', '20 s', '20 s', '0'],
  ]);
});

test('an occlusion says where the learner looked', () => {
  expect(pageNow(play('pressor-occlusion', 'good')).alarms.rows[0].note).toBe(
    '1:00 · Channel A · Looked at: Roller clamp, Tubing below the pump',
  );
});

test('a marked moment outlives Previous, at the moment that it went back to', () => {
  const bedside = start('door-open').wait(seconds(100)).send({ type: 'mark', note: 'Hesitated' });
  const { moments, alarms, rewinds } = debriefNow(
    bedside.send({ type: 'previousStep' }).wait(minutes(2)),
  );
  expect(moments).toMatchObject([{ pumpMs: 60_000, detail: { note: 'Hesitated' } }]);
  expect({ alarms, rewinds }).toEqual({ alarms: [], rewinds: 1 });
});

test('an empty session, and one that a crash cut short, say so', () => {
  expect(pageOf([]).isEmpty).toBe(true);
  expect(pageOf(idle().speed(10).events).isEmpty).toBe(true);
  const { events } = start('pressor-occlusion').wait(seconds(70));
  expect(pageOf(events).notices).toEqual([expect.stringMatching(/cut short.* 1:00\.$/)]);
  expect(pageOf(play('door-open', 'good').events).notices).toEqual([]);
});
