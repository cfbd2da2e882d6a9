import { fieldsOf, shownValue } from '@/screens/pump/display/draftRows';
import { nextAction } from '@/screens/pump/display/nextAction';
import { percentDone, secondsLeft } from '@/screens/pump/display/progress';
import { refusalInWords } from '@/services/i18n/clinicalWords';

import { idle, libraryDrug, minutes, playing } from '../../support/bedside';
import { SPAIN, US } from '../../support/locales';
import { fourChannels, onNorepinephrine, onSaline } from '../../support/scenes';
import { anExercise, solve } from '../../support/student';

const told = ({ pump }) => Object.values(nextAction(pump)).filter(Boolean).join(' ');

function rowsOf({ pump: { draft, modules } }) {
  return fieldsOf(draft).map((field) => [field, shownValue(draft, modules[draft.slot], field)]);
}

test('the display leads a first-time learner through every step', () => {
  const bedside = idle();
  expect(told(bedside)).toBe('selectChannel');
  expect(told(bedside.select('A'))).toBe('openDoor A');
  expect(told(bedside.door('A'))).toBe('closeDoor.pump A');
  expect(told(bedside.door('A'))).toBe('drug A');
  expect(told(bedside.choose(libraryDrug('ICU:norepinephrine-4mg')))).toBe('weight A');
  expect(told(bedside.enter(80))).toBe('dose A');
  expect(told(bedside.enter(0.5))).toBe('answer A');
  expect(told(bedside.soft('yes'))).toBe('vtbi A');
  expect(told(bedside.enter(250))).toBe('review A');
  expect(told(bedside.enter())).toBe('ready A');
  expect(told(bedside.press('start'))).toBe('selectToChange');
  expect(told(bedside.press('pause'))).toBe('resume A');
});

test.each([
  ['secondary', 'changeSecondary A', 'secondary'],
  ['bolus', 'stopBolus A', 'stopBolus'],
])('while a %s runs it names the soft key that acts on it', (skill, words, key) => {
  const { brief, scenario } = anExercise(skill);
  const bedside = playing(scenario);
  solve(bedside, brief);
  expect(told(bedside)).toBe(words);
  expect(bedside.softKeys).toContain(key);
});

test('with two alarms it names the channel that the soft key will fix', () => {
  const bedside = fourChannels().inject('A', 'air').inject('C', 'occlusionDown');
  expect(told(bedside)).toBe('fix.air A');
  expect(told(bedside.select('C'))).toBe('fix.lineBlocked C');
  expect(told(bedside.soft('checkLine'))).toBe('restart C');
  expect(told(bedside.press('restart'))).toBe('fix.air A');
});

test('it asks for RESTART only when nothing on that channel is still wrong', () => {
  const bedside = onNorepinephrine().inject('A', 'air').inject('A', 'doorOpen');
  expect(told(bedside.soft('clearAir'))).toBe('fix.doorOpen A');
  expect(told(bedside.door('A'))).toBe('restart A');
});

test('a channel that the flat battery stopped needs RESTART once the lead is in', () => {
  const bedside = onNorepinephrine().inject(null, 'batteryDepleted');
  expect(told(bedside)).toBe('fix.needsMains');
  expect(told(bedside.send({ type: 'toggleMains' }))).toBe('restart A');
});

test('the keys show as they were typed, and the rate follows them', () => {
  expect(rowsOf(onNorepinephrine().select('A').type('0.20'))).toEqual([
    ['weight', 80],
    ['dose', '0.20'],
    ['rate', 60],
    ['vtbi', 250],
  ]);
});

test('a standing duration shows in the unit that the keys would be in', () => {
  const bedside = idle()
    .load('A')
    .choose(null)
    .soft('duration')
    .enter(1000)
    .enter(480)
    .soft('back');
  expect(rowsOf(bedside)).toContainEqual(['duration', 480]);
  expect(rowsOf(bedside.soft('hours'))).toContainEqual(['duration', 8]);
});

test('progress counts down what is left of the VTBI', () => {
  const { infusion } = onSaline().wait(minutes(120)).pump.modules.A;
  expect([percentDone(infusion), secondsLeft(infusion)]).toEqual([25, 6 * 3600]);
});

test('a value out of range is told its range, with the decimal mark of the region', () => {
  const { refusal } = idle().load('A').choose(null).enter(1250);
  expect(refusalInWords(refusal, US)).toBe('Rate of 1,250 mL/h is out of range: 0.1–999 mL/h.');
  expect(refusalInWords(refusal, SPAIN)).toContain('0,1–999 mL/h');
});
