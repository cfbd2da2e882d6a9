import { doseFromVolume, minutesAtRate, roundDose } from '@/services/clinical/dose';
import { isSameDrug } from '@/services/clinical/label';
import type { CheckResult, Difference } from '@/services/debrief/checks/checkResult';
import { judgeChecks } from '@/services/debrief/checks/checks';
import { activeProgram, flowingLabel, shareOf } from '@/services/debrief/flow';
import { readRun } from '@/services/debrief/run';
import { hasCode } from '@/services/debrief/standingEvents';
import { deliveredDose } from '@/services/pump/orders';
import type { Program } from '@/services/pump/program';
import type { ChannelReading } from '@/services/pump/reading';
import type { SessionEvent } from '@/services/session/eventLog';
import type { Bilingual } from '@/utils/bilingual';
import { roundHalfUp } from '@/utils/ratio';

import { answerTo, type Brief } from './brief';
import { FIELDS, type Feedback, type Field } from './feedbackSchema';
import { likelySlips } from './likelySlips';

function minutesOf({ basis, vtbiMl, rateMlH }: Program, volumeMl = vtbiMl): number {
  if (basis.field === 'duration' && basis.volumeMl === volumeMl) return basis.minutes;
  return roundHalfUp(minutesAtRate(volumeMl, rateMlH), 2);
}

function hangingName({ prescription }: Brief, reading: ChannelReading): Bilingual {
  return flowingLabel(reading)?.name ?? prescription.drugName;
}

function fieldOf(difference: Difference): Field {
  const field = difference.field === 'mismatch' ? difference.mismatch.field : difference.field;
  return field === 'entry' || field === 'concentration' ? 'drug' : field;
}

/** The Set check's differences, told field by field. */
function fieldsOf(brief: Brief, reading: ChannelReading, wrong: Difference[]): Feedback['fields'] {
  const { prescription } = brief;
  const program = reading.programs[prescription.segment];
  if (!program) return [];
  const faulty = new Set(wrong.map(fieldOf));
  if (!isSameDrug(hangingName(brief, reading), prescription.drugName)) faulty.add('hanging');
  if (program.drug?.id === brief.entry.id) faulty.delete('drug');
  const { dose, rateMlH } = answerTo(brief);
  // The check finds a wrong rate. Whether the dose or the time led to it is read from the figures.
  const isDose = program.doseValue === dose?.value && program.doseUnit === dose.unit;
  const isSpoilt = faulty.has('rate') || faulty.has('drug') || faulty.has('weight');
  if (isSpoilt && !isDose) faulty.add('dose');
  const isTimed = prescription.kind === 'timed';
  if (isTimed && faulty.has('rate') && minutesOf(program) !== prescription.minutes) {
    faulty.add('duration');
  }
  if (program.rateMlH === rateMlH) faulty.delete('rate');
  const shown: Record<Field, boolean> = {
    hanging: brief.twist === 'lookAlike',
    drug: true,
    syringeSize: reading.syringeSizeMl !== null,
    weight: program.weightKg !== null,
    dose: program.doseValue !== null,
    duration: isTimed && program.basis.field === 'duration',
    rate: true,
    vtbi: prescription.segment !== 'bolus',
  };
  return FIELDS.filter((field) => shown[field]).map((field) => ({
    field,
    isRight: !faulty.has(field),
  }));
}

function givenBy({ prescription, patient }: Brief, reading: ChannelReading): Feedback['given'] {
  const program = activeProgram(reading);
  const label = flowingLabel(reading);
  if (!program || !label) return null;
  const { rateMlH } = program;
  const { weightKg } = patient;
  const drugName = label.name;
  const share = shareOf({ ...reading, flowMlH: rateMlH }, prescription, weightKg);
  const exact = deliveredDose(prescription, label, weightKg, rateMlH);
  if (!exact || reading.segment !== prescription.segment) {
    return { drugName, dose: rateMlH, unit: 'mL/h', minutes: null, share: null };
  }
  if (prescription.kind === 'continuous') {
    const dose = share === 1 ? prescription.dose : roundDose(exact);
    return { drugName, dose, unit: prescription.unit, minutes: null, share };
  }
  const { unit } = prescription;
  const volumeMl = Math.min(program.vtbiMl, label.diluentMl);
  const dose = roundDose(doseFromVolume(volumeMl, { unit, strength: label, weightKg }));
  return { drugName, dose, unit, minutes: minutesOf(program, volumeMl), share };
}

function programmedIn(brief: Brief, reading: ChannelReading): Feedback['programmed'] {
  const program = reading.programs[brief.prescription.segment];
  if (!program) return null;
  const { drug, weightKg, doseValue, doseUnit, rateMlH, vtbiMl } = program;
  const { syringeSizeMl } = reading;
  const minutes = minutesOf(program);
  const hanging = hangingName(brief, reading);
  return { hanging, drug, syringeSizeMl, weightKg, doseValue, doseUnit, rateMlH, vtbiMl, minutes };
}

function verdictOf(checks: readonly CheckResult[]): Feedback['verdict'] {
  const unmet = checks.filter(({ verdict }) => verdict !== 'met');
  if (unmet.length === 0) return 'right';
  return unmet.every(({ check }) => check.id === 'hardLimitBlock') ? 'caught' : 'wrong';
}

/** Explains what the debrief's checks made of an exercise that has been stopped. */
export function feedbackOn(brief: Brief, log: readonly SessionEvent[], skipped = false): Feedback {
  const run = readRun(log);
  const checks = judgeChecks(run);
  const evidence = checks.map((result) => result.evidence);
  const wrong = evidence.find((each) => each.code === 'differs')?.wrong ?? [];
  const questioned = run.events.some(hasCode('orderQuestioned'));
  const isUnanswered = questioned || (skipped && brief.skill !== 'findError');
  const last = run.events.filter(hasCode('reading')).at(-1)?.detail.reading;
  const reading = isUnanswered ? undefined : last;
  // Running into the limit is how an unsafe order is found out, and no field of one is right.
  const isSafe = brief.twist !== 'unsafe';
  const blocks = isSafe ? run.events.filter(hasCode('hardLimitBlock')) : [];
  const blocked = blocks.map(({ detail: { breach } }) => ({
    value: breach.value,
    unit: breach.unit,
  }));
  const beforeBlock = run.events
    .filter(hasCode('labelMismatch'))
    .filter(({ seq }) => seq < (blocks[0]?.seq ?? 0))
    .map(({ detail }) => detail.mismatch);
  const slips = isSafe ? likelySlips(brief, { reading, wrong, blocked, beforeBlock }) : [];
  const isEarly = checks.some(
    ({ check, verdict }) => check.id === 'restartRefused' && verdict !== 'met',
  );
  return {
    brief,
    verdict: skipped ? 'skipped' : verdictOf(checks),
    questioned,
    programmed: reading ? programmedIn(brief, reading) : null,
    fields: reading && isSafe ? fieldsOf(brief, reading, wrong) : [],
    given: reading ? givenBy(brief, reading) : null,
    blocked,
    slips: isEarly ? [...slips, 'restartedEarly'] : slips,
    missedAction: evidence.find((each) => each.code === 'outOfOrder')?.missing ?? null,
  };
}
