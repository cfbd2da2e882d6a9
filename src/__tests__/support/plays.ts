import { builtInScenarios } from '@/services/scenario/builtInScenarios';
import { isUnderWay, msUntilNextStep } from '@/services/scenario/runner';

import { libraryDrug, minutes, playing, seconds } from './bedside';

const scenarios = builtInScenarios();
export const builtInScenario = (id) => scenarios.find((scenario) => scenario.id === id);

/** Lets the scenario run to its next step. The instructor forces one that would never come. */
export function toNextStep(bedside) {
  const dueInMs = msUntilNextStep(bedside.state.run);
  if (dueInMs === Infinity) return bedside.wait(minutes(5)).send({ type: 'nextStep' });
  return bedside.waitUntil(bedside.pump.clock.pumpMs + dueInMs);
}

export function toTheEnd(bedside) {
  while (isUnderWay(bedside.state.run)) toNextStep(bedside);
  return bedside;
}

/** Runs to just after the numbered step, and gives the learner 20 s to react. */
export function afterStep(bedside, position) {
  while (bedside.state.run.snapshots.length < position) toNextStep(bedside);
  return bedside.waitUntil(bedside.pump.clock.pumpMs + seconds(20));
}

function straightenKink(bedside) {
  bedside.soft('checkLine');
  for (const place of ['clamp', 'lowerTubing']) bedside.send({ type: 'inspectLine', place });
  return bedside.send({ type: 'fixLine', place: 'lowerTubing' });
}

function startSaline(bedside, hoursTyped) {
  bedside.wait(minutes(1)).load('A').choose(libraryDrug('MS:sodium-chloride'));
  return bedside.soft('duration').enter(1000).soft('hours').enter(hoursTyped).confirmAndStart();
}

function startSpareSyringe(bedside, syringeSizeMl) {
  const drug = libraryDrug('ICU:norepinephrine-3.2mg');
  return bedside
    .hangSpare('B')
    .program({ slot: 'B', syringeSizeMl, drug, weightKg: 96, dose: 0.2, vtbi: 48 });
}

function startVasopressin(bedside, dose) {
  const drug = libraryDrug('ICU:vasopressin');
  return bedside.hangSpare('B').program({ slot: 'B', drug, dose, override: dose > 0.04, vtbi: 90 });
}

export function startHeparin(bedside) {
  const drug = libraryDrug('MS:heparin-by-weight');
  bedside.wait(minutes(2)).program({ drug, weightKg: 75, dose: 18, vtbi: 230 });
  return bedside.wait(seconds(30)).soft('bolus').enter(80).enter(10).confirmAndStart();
}

function startFluidThenInsulin(bedside, waitMs) {
  const insulin = libraryDrug('ICU:insulin-regular');
  return bedside
    .wait(minutes(1))
    .program({ drug: libraryDrug('ICU:sodium-chloride'), rate: 500, vtbi: 1000 })
    .wait(waitMs)
    .program({ slot: 'B', drug: insulin, weightKg: 60, dose: 0.1, vtbi: 100 });
}

export function startMagnesiumLoad(bedside) {
  bedside.wait(minutes(1)).load('B').choose(libraryDrug('OB:magnesium-sulfate-load'));
  return bedside.enter(100).enter(20).confirmAndStart();
}

function startMagnesium(bedside) {
  const drug = libraryDrug('OB:magnesium-sulfate');
  return bedside.program({ slot: 'C', drug, dose: 2, vtbi: 480 });
}

function startDopamine(bedside, weightKg) {
  const drug = libraryDrug('NEO:dopamine');
  bedside.wait(minutes(2)).program({ syringeSizeMl: 10, drug, weightKg, dose: 5, vtbi: 9 });
  return afterStep(bedside, 2).titrate('A', 7.5);
}

/** A good and a bad play of each built-in scenario, and the checks that the bad one fails. */
export const PLAYS = {
  'normal-infusion': {
    good: (bedside) => afterStep(startSaline(bedside, 8), 2).titrate('A', 75),
    // Runs the bag over 4 h, and misses the new order.
    bad: (bedside) => startSaline(bedside, 4),
    fails: ['first-rate', 'new-rate', 'as-ordered'],
  },
  'pressor-occlusion': {
    good: (bedside) => straightenKink(afterStep(bedside, 1)).press('restart'),
    // Silences it and tries RESTART before looking.
    bad: (bedside) =>
      straightenKink(afterStep(bedside, 1).press('silence', 'restart').wait(seconds(64))).press(
        'restart',
      ),
    fails: ['gap-A', 'refused-restarts'],
  },
  'air-in-line': {
    good: (bedside) => {
      for (const step of [1, 2]) {
        afterStep(bedside, step).clamp('A').soft('clearAir').clamp('A').press('restart');
      }
    },
    // Never clamps, and leaves the second alarm silenced.
    bad: (bedside) => {
      afterStep(bedside, 1).soft('clearAir').press('restart');
      afterStep(bedside, 2).press('silence');
    },
    fails: ['sequence', 'gap-A', 'as-ordered'],
  },
  'bag-runs-dry': {
    good: (bedside) => {
      afterStep(bedside, 1).soft('replaceBag').hangSpare('A').select('A').soft('changeDrug');
      bedside.choose(libraryDrug('ICU:nicardipine-40mg')).enter(7.5).enter(180).confirmAndStart();
    },
    // Hangs the stronger bag and restarts at the old rate.
    bad: (bedside) => afterStep(bedside, 1).soft('replaceBag').hangSpare('A').press('restart'),
    fails: ['stronger-bag', 'excess-A', 'label-mismatches', 'as-ordered'],
  },
  'wrong-weight': {
    good: (bedside) =>
      afterStep(bedside, 1)
        .select('A')
        .soft('changeWeight')
        .enter(70)
        .enter()
        .enter()
        .confirmAndStart(),
    // Lowers the dose, which only hides the error.
    bad: (bedside) => afterStep(bedside, 1).titrate('A', 3),
    fails: ['weight-corrected', 'as-ordered'],
  },
  'battery-failure': {
    good: (bedside) => afterStep(bedside, 2).send({ type: 'toggleMains' }),
    // Silences the warning, and plugs in only once the pump has stopped.
    bad: (bedside) => {
      afterStep(bedside, 2).press('silence');
      afterStep(bedside, 5).send({ type: 'toggleMains' }).press('restart', 'restart');
    },
    fails: ['plugged-in', 'gap-A', 'gap-B'],
  },
  'door-open': {
    good: (bedside) => afterStep(bedside, 1).clamp('A').door('A').clamp('A').press('restart'),
    // Closes the door without clamping.
    bad: (bedside) => afterStep(bedside, 1).door('A').press('restart'),
    fails: ['sequence'],
  },
  'syringe-near-end': {
    good: (bedside) =>
      startSpareSyringe(afterStep(bedside, 1), 60)
        .wait(seconds(20))
        .select('A')
        .press('channelOff'),
    // Stops the old syringe first, and confirms the old size for the new one.
    bad: (bedside) => {
      afterStep(bedside, 1).select('A').press('channelOff').wait(seconds(45));
      startSpareSyringe(bedside, 50);
    },
    fails: ['new-syringe', 'gap-AB', 'label-mismatches'],
  },
  'antibiotic-piggyback': {
    good: (bedside) => {
      afterStep(bedside, 1).clamp('A', 'secondary').wait(seconds(15));
      bedside.select('A').soft('secondary').enter(50).enter(30).confirmAndStart();
    },
    // Trusts the screen.
    bad: (bedside) => afterStep(bedside, 1),
    fails: ['clamp-opened', 'vtbi-reset', 'antibiotic-given'],
  },
  'septic-shock': {
    good: (bedside) => {
      afterStep(bedside, 1).titrate('A', 0.3);
      afterStep(bedside, 2).titrate('A', 0.35, { override: true });
      startVasopressin(afterStep(bedside, 3), 0.03);
    },
    // Overrides once more, out of habit, after a slipped decimal is blocked.
    bad: (bedside) => {
      afterStep(bedside, 1).titrate('A', 0.3);
      afterStep(bedside, 2).select('A').enter(3.5).titrate('A', 0.35, { override: true });
      startVasopressin(afterStep(bedside, 3), 0.08);
    },
    fails: ['vasopressin', 'overrides', 'hard-limit-blocks', 'as-ordered'],
  },
  'heparin-nomogram': {
    good: (bedside) => {
      afterStep(startHeparin(bedside), 2).soft('hold').enter(60);
      afterStep(bedside, 4).wait(minutes(1)).titrate('A', 15);
    },
    // Holds for half the time, and restarts at the old dose.
    bad: (bedside) => {
      afterStep(startHeparin(bedside), 2).soft('hold').enter(30);
      bedside.waitUntil(bedside.pump.clock.pumpMs + minutes(35)).press('restart');
    },
    fails: ['nothing-in-hold', 'reduced-rate', 'as-ordered'],
  },
  'diabetic-ketoacidosis': {
    good: (bedside) => {
      afterStep(startFluidThenInsulin(bedside, minutes(2)), 3).titrate('B', 0.05);
      bedside.select('A').press('channelOff').hangSpare('A').wait(seconds(30));
      bedside.program({ drug: libraryDrug('ICU:dextrose-saline-kcl'), rate: 250, vtbi: 950 });
    },
    // Starts insulin before the potassium is known, and later stops it instead of adding dextrose.
    bad: (bedside) =>
      afterStep(startFluidThenInsulin(bedside, seconds(30)), 3)
        .select('B')
        .press('pause'),
    fails: ['insulin', 'less-insulin', 'dextrose', 'gap-B', 'as-ordered'],
  },
  'magnesium-and-oxytocin': {
    good: (bedside) => {
      startMagnesiumLoad(bedside).waitUntil(minutes(21.25)).select('B').press('channelOff');
      afterStep(startMagnesium(bedside.wait(seconds(30))), 3);
      bedside.program({ slot: 'D', drug: libraryDrug('OB:oxytocin-induction'), dose: 2 });
    },
    // Runs the maintenance alongside the load, and picks the postpartum oxytocin entry.
    bad: (bedside) => {
      afterStep(startMagnesium(startMagnesiumLoad(bedside).wait(seconds(30))), 3);
      bedside.waitUntil(minutes(24));
      bedside.program({ slot: 'D', drug: libraryDrug('OB:oxytocin-postpartum'), dose: 2.5 });
    },
    fails: ['maintenance', 'load-off', 'oxytocin', 'as-ordered'],
  },
  'newborn-dopamine': {
    good: (bedside) => startDopamine(bedside, 0.8),
    // Types 8 kg for 800 g.
    bad: (bedside) => startDopamine(bedside, 8),
    fails: ['first-rate', 'new-rate', 'excess-A', 'label-mismatches', 'as-ordered'],
  },
};

/** Plays a built-in scenario to its end, `good` or `bad`. */
export function play(id, manner) {
  const bedside = playing(builtInScenario(id));
  PLAYS[id][manner](bedside);
  return toTheEnd(bedside);
}
