import assert from 'node:assert/strict';

import { isSameConcentration, labelOf } from '@/services/clinical/label';
import { isWeightBased } from '@/services/clinical/units';
import { wristbandWeight } from '@/services/clinical/weight';
import { feedbackSchema } from '@/services/practice/feedbackSchema';
import { drawExercise } from '@/services/practice/orderBook';
import { workingOf } from '@/services/practice/working';
import { orderedRate } from '@/services/pump/orders';
import { scenarioSchema } from '@/services/scenario/scenarioSchema';
import { compare } from '@/utils/ratio';
import { seededRandom } from '@/utils/seededRandom';

import { attempt, rightFigures, solve, typing } from './student';

const toFigures = (value, figures = 8) => Number(value.toPrecision(figures));

/** The other ways in which a student may rightly type the order. */
function otherRightWays(brief) {
  const { patient, prescription, skill } = brief;
  if (skill === 'alarms' || skill === 'bolus') return [];
  const ways = [{ typed: 'rate' }];
  if (prescription.kind === 'timed') ways.push({ typed: 'duration' });
  if (patient.weightUnit === 'lb') {
    ways.push({ weight: Number((wristbandWeight(patient) / 2.20462262).toFixed(2)) });
  }
  return ways;
}

/** Each slip that this order leaves room for: its name, and what is typed wrong. */
function plantedSlips(brief, { namesakes, lookAlike }) {
  const { entry, skill, patient } = brief;
  const { dose, rate, duration } = rightFigures(brief);
  const choosesEntry = skill !== 'titration' && skill !== 'bolus';
  const other = namesakes.find(
    (each) => each.doseUnit === entry.doseUnit && !isSameConcentration(entry, each),
  );
  const isMcgFromMg = entry.doseUnit.startsWith('mcg') && entry.concentrationUnit === 'mg';
  const isDoseUnlikeRate = dose && !duration && Math.abs(dose / rate - 1) > 0.06;
  const pounds = wristbandWeight({ ...patient, weightUnit: 'lb' });
  return [
    dose && ['tenfold', { dose: toFigures(dose * 10) }],
    dose && ['tenfold', { dose: toFigures(dose / 10) }],
    !dose && ['tenfold', { typed: 'rate', rate: Number((rate / 10).toFixed(2)) }],
    dose && ['minutesForHours', { dose: toFigures(dose * 60) }],
    duration >= 60 && ['minutesForHours', { typed: 'duration', duration: duration / 60 }],
    isMcgFromMg && !duration && ['mgForMcg', { dose: toFigures(dose * 1000) }],
    isDoseUnlikeRate && ['doseAsRate', { typed: 'rate', rate: dose }],
    choosesEntry && isWeightBased(entry.doseUnit) && ['poundsForKilograms', { weight: pounds }],
    choosesEntry && other && ['otherConcentration', { drug: other }],
    choosesEntry && lookAlike?.doseUnit === entry.doseUnit && ['otherDrug', { drug: lookAlike }],
  ].filter(Boolean);
}

function checkWorking(brief) {
  const { prescription, entry, patient } = brief;
  const { dose, rate } = rightFigures(brief);
  const wanted = { weight: patient.weightKg, dose, rate };
  for (const { goal, lines } of workingOf(brief)) {
    const { shown, result } = lines.at(-1);
    assert.equal(shown, wanted[goal]);
    if (goal !== 'rate') continue;
    assert.equal(result.unit, 'mL/h');
    const exact = orderedRate(prescription, labelOf(entry), patient.weightKg);
    assert(prescription.segment === 'bolus' || compare(result.value, exact) === 0);
  }
}

function checkSlips(exercise, stock, tally) {
  for (const [slip, changes] of plantedSlips(exercise.brief, stock)) {
    const { verdict, slips, refusal, stage } = attempt(exercise, typing(changes));
    assert.equal(verdict, 'wrong', `${slip} was judged ${verdict}`);
    assert.equal(stage, refusal ? 'working' : 'answered');
    // A value that the keypad cannot take leaves no event, and so nothing to name.
    if (refusal && refusal.code !== 'hardLimit') {
      tally.untypable += 1;
    } else {
      assert(slips.includes(slip), `${slip} ${JSON.stringify(changes)} was named [${slips}]`);
      tally.named += 1;
    }
  }
}

function checkExercise(exercise, stock, tally) {
  const { brief, scenario } = exercise;
  scenarioSchema.parse(scenario);
  const solved = attempt(exercise, solve);
  assert.deepEqual([solved.verdict, solved.stage, solved.overrides], ['right', 'answered', 0]);
  feedbackSchema.parse(solved);
  if (brief.twist === 'unsafe') {
    const { verdict, refusal, overrides } = attempt(exercise, typing({}));
    assert.equal(verdict, 'wrong');
    assert(refusal?.code === 'hardLimit' || overrides > 0, `The pump said ${refusal?.code}`);
    tally.unsafe += 1;
    return;
  }
  checkWorking(brief);
  for (const changes of otherRightWays(brief)) {
    const { verdict, fields, slips } = attempt(exercise, typing(changes));
    assert.equal(verdict, 'right', `${JSON.stringify(changes)} was judged ${verdict}`);
    assert(fields.every(({ isRight }) => isRight) && slips.length === 0);
  }
  if (brief.skill === 'findError') {
    assert.equal(attempt(exercise, () => {}).verdict, brief.twist === 'plain' ? 'right' : 'wrong');
  }
  const isRightAlready = brief.skill === 'findError' && brief.twist === 'plain';
  if (brief.skill !== 'alarms' && !isRightAlready) checkSlips(exercise, stock, tally);
  tally.safe += 1;
}

/** Draws an order for each seed, and plays it rightly and with each slip. It throws on a fault. */
export function checkSeeds(book, seeds) {
  const tally = { safe: 0, unsafe: 0, named: 0, untypable: 0 };
  for (const seed of seeds) {
    const source = book.sources[seed % book.sources.length];
    const exercise = drawExercise(source, seededRandom(seed));
    const stock = source.pool.find(({ entry }) => entry === exercise.brief.entry);
    try {
      checkExercise(exercise, stock, tally);
    } catch (cause) {
      throw new Error(`Seed ${seed}: ${cause.message}\n${JSON.stringify(exercise.brief)}`, {
        cause,
      });
    }
  }
  return tally;
}

export const seedsUpTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
