import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { answerTo } from '@/services/practice/brief';
import { syringeFor } from '@/services/practice/entryUses';
import { feedbackOn } from '@/services/practice/feedback';
import { drawExercise, orderBookOf } from '@/services/practice/orderBook';
import { stageOf } from '@/services/practice/stage';
import { isFaultAt, LINE_PLACES } from '@/services/pump/line';
import { seededRandom } from '@/utils/seededRandom';

import { playing } from './bedside';

export const builtInBook = orderBookOf(builtInCareAreas(), builtInDrugs());

/** The first order of a kind from the built-in library that `suits` accepts. */
export function anExercise(skill, twist = 'plain', suits = (_brief) => true) {
  const source = builtInBook.sources.find((each) => each.skill === skill && each.twist === twist);
  const random = seededRandom(1);
  for (let draws = 0; draws < 5000; draws += 1) {
    const exercise = drawExercise(source, random);
    if (suits(exercise.brief)) return exercise;
  }
  throw new Error(`No such order of ${skill} ${twist}`);
}

/** What a student who is right types. */
export function rightFigures(brief) {
  const { entry, patient, prescription } = brief;
  const { dose, rateMlH, volumeMl } = answerTo(brief);
  return {
    drug: entry,
    syringeSize: syringeFor(entry),
    weight: patient.weightKg,
    dose: dose?.value,
    rate: rateMlH,
    vtbi: volumeMl,
    duration: prescription.minutes,
    typed: null,
  };
}

function openPages(bedside, { entry, skill, prescription }) {
  if (prescription.segment !== 'primary') return bedside.soft(prescription.segment);
  if (skill === 'titration') return bedside.select('A');
  if (skill === 'findError') return bedside.press('pause').soft('changeDrug');
  bedside.load('A');
  const { task, spares } = bedside.pump.bedside;
  const index = spares.findIndex(({ label }) => [entry.name, entry.labelName].includes(label.name));
  if (task) bedside.hangSpare('A', index);
}

/**
 * Programs an order through the keys, with `changes` in place of the right figures. It overrides a
 * soft limit, and stops at a refusal.
 */
export function program(bedside, brief, changes = {}) {
  const figures = { ...rightFigures(brief), ...changes };
  openPages(bedside, brief);
  while (bedside.pump.draft && !bedside.refusal) {
    const { step, prompt, typedField } = bedside.pump.draft;
    const switchKey = [figures.typed, 'rate'].find((key) => bedside.softKeys.includes(key));
    if (prompt) bedside.soft('yes');
    else if (figures.typed && figures.typed !== typedField && switchKey) bedside.soft(switchKey);
    else if (step === 'syringeSize') {
      bedside.send({ type: 'chooseSyringeSize', sizeMl: figures.syringeSize });
    } else if (step === 'drug') bedside.choose(figures.drug);
    else if (step === 'review') bedside.confirmAndStart();
    else bedside.enter(figures[step]);
  }
  return bedside;
}

function traceLine(bedside) {
  const place = LINE_PLACES.find((each) => isFaultAt(bedside.pump.modules.A.line, each));
  bedside.soft('checkLine').send({ type: 'inspectLine', place }).send({ type: 'fixLine', place });
}

const ALARM_FIXES = {
  air: (bedside) => bedside.clamp('A').soft('clearAir').clamp('A'),
  door: (bedside) => bedside.door('A'),
  clamp: traceLine,
  blocked: traceLine,
  kink: traceLine,
  dry: (bedside) => bedside.soft('replaceBag'),
};

export function solve(bedside, brief) {
  if (brief.twist === 'unsafe') return bedside.send({ type: 'questionOrder' });
  if (brief.twist === 'battery') return bedside.send({ type: 'toggleMains' });
  if (brief.skill !== 'alarms') return program(bedside, brief).accepted();
  ALARM_FIXES[brief.twist](bedside);
  return bedside.press('restart').accepted();
}

/** Plays an exercise on the core, and stops it as the app does. */
export function attempt({ brief, scenario }, play) {
  const bedside = playing(scenario);
  play(bedside, brief);
  const { refusal } = bedside;
  const stage = stageOf(brief, bedside.pump, bedside.events);
  const overrides = bedside.logged('override').length;
  bedside.send({ type: 'stopScenario' });
  return { ...feedbackOn(brief, bedside.events), stage, refusal, overrides };
}

export const typing = (changes) => (bedside, brief) => program(bedside, brief, changes);
