import { DEFAULT_LOCALE } from '@/services/i18n/locale';
import { exerciseOf } from '@/services/practice/exercise';
import { isRounded } from '@/services/practice/unitCancelling';
import { workingOf } from '@/services/practice/working';
import { fieldsInWords, outcomeInWords } from '@/services/reports/practiceFeedbackWords';

import { careArea, libraryDrug, minutes } from '../../support/bedside';
import { anExercise, attempt, program, solve, typing } from '../../support/student';

function ordered(id, figures, weight = {}, twist = 'plain') {
  const { brief } = anExercise('weight');
  const entry = libraryDrug(id);
  const prescription = { ...brief.prescription, drugName: entry.name, ...figures };
  const patient = { ...brief.patient, weightKg: 70, ...weight };
  return exerciseOf({ brief: { ...brief, twist, entry, prescription, patient } }, careArea('ICU'));
}

const PRESSOR = 'ICU:norepinephrine-4mg';
const pressor = ordered(PRESSOR, { dose: 0.1, unit: 'mcg/kg/min' }, { weightUnit: 'lb' });
const heparin = ordered('ICU:heparin', { dose: 1000, unit: 'units/h' });
const saline = ordered('ICU:sodium-chloride', {
  kind: 'timed',
  dose: 1000,
  unit: 'mL',
  minutes: 720,
});

const said = (feedback) => outcomeInWords(feedback, DEFAULT_LOCALE);
const wrongFields = ({ fields }) => fields.flatMap(({ field, isRight }) => (isRight ? [] : field));

test.each([
  ['the rate for the dose', pressor, { typed: 'rate', rate: 26.25 }],
  ['the rate to a tenth', pressor, { typed: 'rate', rate: 26.3 }],
  ['the time that the bag lasts', pressor, { typed: 'duration', duration: 571 }],
  ['the legal pound', pressor, { weight: 69.9 }],
  ['2.205 pounds to the kilogram', pressor, { weight: 69.8 }],
  [
    'the rate that follows from the legal pound',
    pressor,
    { weight: 69.85, typed: 'rate', rate: 26.19 },
  ],
  ['a VTBI for two hours', pressor, { vtbi: 52 }],
  ['an equivalent entry', heparin, { drug: libraryDrug('ICU:heparin-by-weight'), dose: 14.3 }],
  ['a fluid as a Basic infusion', saline, { drug: null }],
  ['a fluid’s rate as a whole number', saline, { rate: 83 }],
  ['a VTBI just short of the bag', saline, { vtbi: 950 }],
])('typing %s is right', (_name, exercise, changes) => {
  const feedback = attempt(exercise, typing(changes));
  expect([feedback.verdict, wrongFields(feedback), feedback.slips]).toEqual(['right', [], []]);
});

test.each([
  ['a dose that is nearly right', heparin, { dose: 1001 }, ['dose', 'rate']],
  ['a rate rounded the wrong way', saline, { rate: 84 }, ['rate']],
  ['a weight a kilogram out', pressor, { weight: 71 }, ['weight', 'rate']],
  ['more than the bag holds', pressor, { vtbi: 2500 }, ['vtbi']],
  ['a tenth of the ordered volume', saline, { vtbi: 100 }, ['vtbi']],
  ['a drug as a Basic infusion', heparin, { drug: null }, ['drug']],
  ['another fluid', saline, { drug: libraryDrug('ICU:lactated-ringers') }, ['drug']],
  ['another time', saline, { typed: 'duration', duration: 480 }, ['duration', 'rate']],
])('typing %s is wrong', (_name, exercise, changes, fields) => {
  const feedback = attempt(exercise, typing(changes));
  expect([feedback.verdict, wrongFields(feedback)]).toEqual(['wrong', fields]);
});

test('pounds typed as kilograms are told with the dose that the patient would have had', () => {
  const feedback = attempt(pressor, typing({ weight: 154 }));
  expect(feedback.slips).toEqual(['poundsForKilograms']);
  expect(said(feedback)).toBe(
    'The patient would have had Norepinephrine 0.22 mcg/kg/min. That is 2.2 times the ordered dose.',
  );
  expect(fieldsInWords(feedback, DEFAULT_LOCALE)[1]).toEqual({
    label: 'Weight',
    typed: '154 kg',
    correction: 'Should be 70 kg',
  });
});

test('a slip that a hard limit stopped is named, and earns no mark once corrected', () => {
  const feedback = attempt(heparin, (bedside, brief) =>
    program(bedside, brief, { dose: 10000 }).enter(1000).enter(250).confirmAndStart(),
  );
  expect(feedback).toMatchObject({ verdict: 'caught', slips: ['tenfold'] });
  expect(said(feedback)).toContain('A hard limit stopped 10,000 units/h');
});

test('a wrong syringe size is named, and the dose on the display is not said to be given', () => {
  const exercise = anExercise('syringe', 'plain', ({ entry }) => entry.diluentMl === 50);
  const feedback = attempt(exercise, typing({ syringeSize: 60 }));
  expect(feedback).toMatchObject({ verdict: 'wrong', slips: ['otherSyringe'] });
  expect(said(feedback)).toBe(
    'With the wrong syringe size, the patient would not get the dose on the display.',
  );
});

test('a wrong VTBI under a right dose is told by what it leads to', () => {
  expect(said(attempt(heparin, typing({ vtbi: 2.5 })))).toContain('ended after only 15 min');
  expect(said(attempt(heparin, typing({ vtbi: 2500 })))).toContain('would have run dry');
  expect(said(attempt(heparin, solve))).toBe('The patient gets Heparin 1,000 units/h.');
});

test('a missed alarm is told by its steps, and not by a dose that was never wrong', () => {
  const unclamped = (bedside) => bedside.soft('clearAir').press('restart');
  expect(said(attempt(anExercise('alarms', 'air'), unclamped))).toMatch(/: clamp closed\.$/);
});

test('questioning is wrong for a safe order, and right for an unsafe one that was tried first', () => {
  const question = (bedside) => bedside.send({ type: 'questionOrder' });
  expect(attempt(heparin, question)).toMatchObject({ verdict: 'wrong', stage: 'answered' });
  const unsafe = ordered('ICU:heparin', { dose: 10000, unit: 'units/h' }, {}, 'unsafe');
  const feedback = attempt(unsafe, (bedside, brief) => question(program(bedside, brief)));
  expect(feedback.verdict).toBe('right');
  expect(said(feedback)).toContain('10,000 units/h is above the hard limit of 3,500 units/h');
});

test('an order is not answered while a clamp keeps it from the patient', () => {
  const shut = (hook) => (bedside, brief) => solve(bedside.clamp('A', hook), brief);
  expect(attempt(heparin, shut('primary')).stage).toBe('notFlowing');
  expect(attempt(anExercise('secondary'), shut('secondary')).stage).toBe('notFlowing');
  const opened = (bedside, brief) => shut('secondary')(bedside, brief).clamp('A', 'secondary');
  expect(attempt(anExercise('secondary'), opened)).toMatchObject({
    stage: 'answered',
    verdict: 'right',
  });
});

test('hanging the look-alike gives the patient the other drug', () => {
  const exercise = anExercise('weight', 'lookAlike', ({ entry }) => entry.id === PRESSOR);
  const wrongBag = exercise.scenario.initialState.spares.findIndex(
    ({ drugId }) => drugId !== PRESSOR,
  );
  const feedback = attempt(exercise, (bedside, brief) =>
    program(bedside.hangSpare('A', wrongBag), brief),
  );
  expect(feedback).toMatchObject({ verdict: 'wrong', slips: ['otherDrug'] });
  expect(wrongFields(feedback)).toEqual(['hanging']);
  expect(said(feedback)).toContain('would have had EPINEPHrine');
});

test('spoiling a pump that had no error is wrong', () => {
  const exercise = anExercise('findError', 'plain', ({ entry }) => entry.id === 'ICU:heparin');
  const dose = exercise.brief.prescription.dose + 50;
  expect(attempt(exercise, (bedside) => bedside.titrate('A', dose)).verdict).toBe('wrong');
});

test('taking twenty minutes over a titration changes nothing', () => {
  const slowly = (bedside, { prescription }) =>
    bedside.wait(minutes(20)).titrate('A', prescription.dose);
  expect(attempt(anExercise('titration', 'byStep'), slowly).verdict).toBe('right');
});

test('an alarm is missed by clearing air unclamped, restarting early or switching off', () => {
  const air = anExercise('alarms', 'air');
  expect(attempt(air, (bedside) => bedside.soft('clearAir').press('restart'))).toMatchObject({
    verdict: 'wrong',
    missedAction: 'clampClosed',
  });
  expect(attempt(air, (bedside, brief) => solve(bedside.press('restart'), brief))).toMatchObject({
    verdict: 'wrong',
    slips: ['restartedEarly'],
  });
  expect(attempt(air, (bedside) => bedside.press('channelOff'))).toMatchObject({
    verdict: 'wrong',
    stage: 'answered',
  });
});

/** A cancelled unit is written in square brackets. */
function written({ brief }) {
  const term = ({ value, units }) =>
    [value ?? [], units.map(({ unit, cancelled }) => (cancelled ? `[${unit}]` : unit))]
      .flat()
      .join(' ');
  const fraction = ({ top, bottom }) => (bottom ? `${term(top)} / ${term(bottom)}` : term(top));
  return workingOf(brief)
    .flatMap(({ lines }) => lines)
    .map((line) => {
      const sum = line.operands.map(fraction).join(` ${line.operator} `);
      return `${sum} ${isRounded(line) ? '≈' : '='} ${line.shown} ${line.result.unit}`;
    });
}

test('the arithmetic goes one conversion to a line, and the units cancel', () => {
  expect(written(pressor)).toEqual([
    '154 [lb] × 1 kg / 2.2 [lb] = 70 kg',
    '0.1 mcg / [kg] min × 70 [kg] = 7 mcg/min',
    '7 mcg / [min] × 60 [min] / 1 h = 420 mcg/h',
    '420 [mcg] / h × 1 mg / 1000 [mcg] = 0.42 mg/h',
    '0.42 [mg] / h × 250 mL / 4 [mg] = 26.25 mL/h',
  ]);
  expect(written(saline)).toEqual(['1000 mL / 12 h ≈ 83.33 mL/h']);
  const flat = ordered(PRESSOR, { dose: 7, unit: 'mcg/min' }, {}, 'otherUnit');
  expect(written(flat)[0]).toBe('7 mcg / min × 1 / 70 kg = 0.1 mcg/kg/min');
});
