import fc from 'fast-check';

import { describeEvent } from '@/services/i18n/describeEvent';

import { idle, libraryDrug, running } from '../../support/bedside';
import { SPAIN, US } from '../../support/locales';
import { play, PLAYS } from '../../support/plays';
import { simulate } from '../../support/simulation';

const norepinephrine = libraryDrug('ICU:norepinephrine-4mg');
const onNorepinephrine = () => running({ drug: norepinephrine, weightKg: 80, dose: 0.1 });

const lastLogged = (bedside, code, locale = US) =>
  describeEvent(bedside.logged(code).at(-1), locale);

function unfinishedWords(events) {
  return [US, SPAIN]
    .flatMap((locale) => events.map((event) => describeEvent(event, locale)))
    .filter((words) => /^$|%\{|missing|undefined|null|NaN|\[object|\d{12}/.test(words));
}

test('a start gives every figure of the program, in the language and region of the reader', () => {
  expect(lastLogged(onNorepinephrine(), 'started')).toBe(
    'Started: Norepinephrine 4 mg/250 mL · 80 kg · 0.1 mcg/kg/min · 30 mL/h · VTBI 250 mL',
  );
  expect(lastLogged(onNorepinephrine(), 'started', SPAIN)).toBe(
    'Infusión iniciada: Noradrenalina 4 mg/250 mL · 80 kg · 0,1 mcg/kg/min · 30 mL/h · VAI 250 mL',
  );
});

test('a titration gives the old and the new figures, and a VTBI only if one was typed', () => {
  const bedside = onNorepinephrine().titrate('A', 0.2);
  expect(lastLogged(bedside, 'titrated')).toBe(
    'Titrated: Norepinephrine 4 mg/250 mL · 80 kg · from 0.1 to 0.2 mcg/kg/min · from 30 to 60 mL/h',
  );
  bedside.titrate('A', 0.2, { vtbi: 100 });
  expect(lastLogged(bedside, 'titrated')).toMatch(/· 0.2 mcg\/kg\/min · 60 mL\/h · VTBI 100 mL$/);
});

test('an override and a block give the value and the limit', () => {
  const bedside = onNorepinephrine().titrate('A', 0.5, { override: true }).select('A').enter(2);
  expect(lastLogged(bedside, 'override')).toBe(
    'Soft limit override: Norepinephrine · 0.5 mcg/kg/min is above the soft limit of 0.3 mcg/kg/min',
  );
  expect(lastLogged(bedside, 'hardLimitBlock')).toContain(
    '2 mcg/kg/min is above the hard limit of 1 mcg/kg/min',
  );
});

test.each([
  [
    { field: 'weight', programmed: 154, actual: 70 },
    'Wrong weight: the pump has 154 kg; the patient weighs 70 kg',
  ],
  [
    { field: 'syringeSize', programmed: 50, actual: 60 },
    'Wrong syringe size: the pump has 50 mL; the syringe is 60 mL',
  ],
  [
    { field: 'drug', against: 'order', programmed: null, actual: norepinephrine.name },
    'Wrong drug: the pump has Basic infusion; the order is for Norepinephrine',
  ],
  [
    {
      field: 'concentration',
      programmed: norepinephrine,
      actual: { ...norepinephrine, concentrationAmount: 16 },
    },
    'Wrong concentration: the pump has Norepinephrine 4 mg/250 mL; the label says 16 mg/250 mL',
  ],
])('a mismatch says which side is the truth: %#', (mismatch, words) => {
  expect(describeEvent({ detail: { code: 'labelMismatch', mismatch } }, US)).toBe(words);
});

test('an alarm is told from its injection to the refused restart', () => {
  const bedside = onNorepinephrine().inject('A', 'occlusionDown', 'kink');
  bedside.press('silence', 'restart');
  expect(lastLogged(bedside, 'alarmInjected')).toBe('Alarm injected: Downstream occlusion · Kink');
  expect(lastLogged(bedside, 'silenced')).toBe('Silenced: Downstream occlusion (A)');
  expect(lastLogged(bedside, 'restartRefused')).toBe('Restart refused: The line is still blocked');
});

test('a note is shown as it was typed', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const note = `%{level} $& ${text}`;
      expect(lastLogged(idle().send({ type: 'mark', note }), 'marked')).toBe(
        `Moment marked: ${note}`,
      );
    }),
  );
});

test.each(Object.keys(PLAYS))('every event of %s is worded in full', (id) => {
  expect(unfinishedWords([...play(id, 'good').events, ...play(id, 'bad').events])).toEqual([]);
});

test('every event of a random session is worded in full', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      expect(unfinishedWords(simulate(seed).events)).toEqual([]);
    }),
    { numRuns: 10 },
  );
});
