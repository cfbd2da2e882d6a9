import assert from 'node:assert/strict';

import { alarmsOn, stopsDelivery } from '@/services/pump/alarmPolicy';
import { msUntilPumpEvent } from '@/services/pump/pump';
import { readChannel } from '@/services/pump/reading';
import { SLOTS } from '@/services/pump/slots';

// The limits are worked out again here in plain floating point, apart from the code under test.
const SIZE = { ng: 1e-6, mcg: 1e-3, mg: 1, g: 1e3, milliunits: 1e-3, units: 1, mEq: 1, mmol: 1 };
const PER_HOUR = { min: 60, h: 1, day: 1 / 24 };
const SLACK = 1 + 1e-9;

function doseIn(unit, volumeMl, { drug, weightKg }) {
  const parts = unit.split('/');
  const perMl =
    parts[0] === 'mL'
      ? 1
      : (drug.concentrationAmount * SIZE[drug.concentrationUnit]) / SIZE[parts[0]] / drug.diluentMl;
  return (volumeMl * perMl) / (parts.includes('kg') ? weightKg : 1) / (PER_HOUR[parts.at(-1)] ?? 1);
}

/** Some value that rounds to what the pump runs must be inside the hard limits. */
function checkHardLimits({ hardMin, hardMax }, values) {
  assert(Math.min(...values) <= (hardMax ?? Infinity) * SLACK, 'above a hard limit');
  assert(Math.max(...values) * SLACK >= (hardMin ?? 0), 'below a hard limit');
}

function checkProgram({ kind, program }, module, careArea) {
  const { drug, rateMlH, vtbiMl, weightKg } = program;
  const fastest = Math.min(careArea.maxRateMlH, module.type === 'syringe' ? 200 : 999);
  assert(rateMlH >= 0.1 && rateMlH <= fastest, 'rate out of range');
  assert((weightKg ?? 0) <= careArea.maxWeightKg, 'weight out of range');
  if (!drug) return;
  const halfStep = rateMlH < 100 ? 0.005 : 0.05;
  const rates = [rateMlH - halfStep, rateMlH + halfStep];
  const minutesFor = (volumeMl) => rates.map((rate) => (volumeMl / rate) * 60);
  const dosesIn = (unit, amounts) => amounts.map((amount) => doseIn(unit, amount, program));
  if (kind === 'bolus') {
    const { unit, cap, shortestMin } = drug.bolus;
    const volumes = [vtbiMl - 0.0005, vtbiMl + 0.0005];
    checkHardLimits(drug.bolus, dosesIn(unit, volumes));
    checkHardLimits({ hardMin: shortestMin }, minutesFor(vtbiMl));
    if (cap) checkHardLimits({ hardMax: cap.amount }, dosesIn(cap.unit, volumes));
  } else if (drug.doseUnit === 'minutes') {
    checkHardLimits(drug, minutesFor(drug.diluentMl));
  } else {
    checkHardLimits(drug, dosesIn(drug.doseUnit, rates));
  }
}

const inContainers = ({ line }) =>
  (line.primary?.remaining ?? 0) + (line.secondary?.remaining ?? 0);
const isStopped = (pump, slot) => alarmsOn(pump.alarms, slot).some(stopsDelivery);

function checkChannel(pump, slot) {
  const module = pump.modules[slot];
  const { infusion, line } = module;
  const segments = [infusion?.bolus, infusion?.secondary, infusion?.primary].filter(Boolean);
  for (const segment of segments) checkProgram(segment, module, pump.careArea);
  for (const { remaining } of [...segments, line.primary, line.secondary].filter(Boolean)) {
    assert(Number.isSafeInteger(remaining) && remaining >= 0, 'a volume is negative or not whole');
  }
  if (infusion?.run !== 'running') return;
  assert(!isStopped(pump, slot), 'running under a stopping alarm');
  assert(module.attached && !module.doorOpen, 'running while detached or open');
  assert(inContainers(module) > 0, 'running with no fluid');
  const isComplete = alarmsOn(pump.alarms, slot).some((alarm) => alarm.kind === 'complete');
  assert.equal(infusion.complete, isComplete, 'KVO and its alarm disagree');
}

function checkFlow(before, command, after, slot) {
  const was = before.modules[slot];
  const delivered = after.modules[slot].delivered - was.delivered;
  if (command.type !== 'elapse') return;
  assert.equal(delivered, inContainers(was) - inContainers(after.modules[slot]), 'volume is lost');
  if (was.infusion?.run !== 'running') assert.equal(delivered, 0, 'flow on a stopped channel');
}

/** The last reading in the log tells the truth about the channel. */
function checkRecord({ pump, events }, slot) {
  const last = events.findLast(
    ({ moduleSlot, detail }) =>
      detail.code === 'rewound' || (detail.code === 'reading' && moduleSlot === slot),
  );
  if (last?.detail.code === 'rewound') return;
  assert.equal(last?.detail.reading.flowMlH ?? 0, readChannel(pump, slot).flowMlH, 'stale reading');
}

/** Throws unless everything that must always hold does, after one command. */
export function checkInvariants(before, command, bedside) {
  const { pump, events, refusal } = bedside;
  for (const slot of SLOTS) {
    checkChannel(pump, slot);
    checkFlow(before.pump, command, pump, slot);
    checkRecord(bedside, slot);
    if (refusal) assert.equal(pump.modules[slot].infusion, before.pump.modules[slot].infusion);
  }
  const alarmKeys = pump.alarms.map(({ slot, kind }) => `${slot} ${kind}`);
  assert.equal(new Set(alarmKeys).size, alarmKeys.length, 'an alarm is raised twice');
  assert(msUntilPumpEvent(pump) > 0, 'something is overdue');
  assert.equal(events.at(-1)?.seq ?? 0, events.length, 'a gap in the log');
  for (let index = Math.max(1, before.lastSeq); index < events.length; index += 1) {
    assert(events[index].simTime >= events[index - 1].simTime, 'the log went back in time');
  }
  if (pump.draft) assert.equal(pump.draft.slot, pump.selected);
  const figures = Object.values(bedside.display ?? {}).filter((each) => typeof each === 'number');
  assert(figures.every(Number.isFinite), 'the display has no number to show');
}
