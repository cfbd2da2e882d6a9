import { isSameConcentration, isSameDrug } from '@/services/clinical/label';
import { isRightWeight } from '@/services/clinical/weight';
import { shownRate, type Program } from '@/services/pump/program';
import type { ChannelReading } from '@/services/pump/reading';
import type { SessionEvent } from '@/services/session/eventLog';
import { roundHalfUp, subtract } from '@/utils/ratio';

import { isSetAsOrdered } from './asOrdered';
import { metIf, notReached, type CheckOf, type Difference, type Judgement } from './checkResult';
import { deadlineOf } from './moments';
import type { Run } from './run';
import { hasCode } from './standingEvents';

type SetCheck = CheckOf<'set'>;

/** What the channel was doing from an event on. `wrong` is null while the segment is not running. */
interface Attempt {
  event: SessionEvent;
  wrong: Difference[] | null;
}

const STARTED_BY = { primary: 'started', secondary: 'secondaryStarted', bolus: 'bolusStarted' };

/** A scenario keeps its own copy of an entry, so the library's may have another id. */
function isEntry(run: Run, drugId: string, { drug }: Program): boolean {
  const wanted = run.scenario?.drugs.find(({ id }) => id === drugId);
  if (!drug || !wanted) return false;
  const isNamed = drug.id === wanted.id || isSameDrug(drug.name, wanted.name);
  return isNamed && isSameConcentration(drug, wanted);
}

/** Typing the rate that the pump would have computed from the dose is setting that dose. */
function isDose(check: SetCheck, dose: number, program: Program): boolean {
  if (program.basis.field === 'dose' || check.segment === 'bolus')
    return program.doseValue === dose;
  return shownRate({ ...program, basis: { field: 'dose', dose } }) === program.rateMlH;
}

function isWeight({ patient }: Run, wanted: number, { weightKg }: Program): boolean {
  if (weightKg === null) return false;
  return patient?.weightKg === wanted ? isRightWeight(weightKg, patient) : weightKg === wanted;
}

function differences(
  run: Run,
  check: SetCheck,
  reading: ChannelReading,
  vtbiMl: number,
): Difference[] | null {
  const program = reading.programs[check.segment];
  if (!program || reading.run !== 'running' || reading.segment !== check.segment) return null;
  const { drugId, rateMlH, doseValue, weightKg, syringeSizeMl } = check;
  const wrong: Difference[] = reading.mismatches.map((mismatch) => ({
    field: 'mismatch',
    mismatch,
  }));
  const isTold = (...fields: string[]): boolean =>
    reading.mismatches.some(({ field }) => fields.includes(field));

  if (drugId !== null && !isEntry(run, drugId, program) && !isTold('drug', 'concentration')) {
    wrong.push({ field: 'entry', drug: program.drug });
  }
  if (weightKg !== null && !isWeight(run, weightKg, program) && !isTold('weight')) {
    wrong.push({ field: 'weight', value: program.weightKg });
  }
  if (doseValue !== null && !isDose(check, doseValue, program)) {
    wrong.push({ field: 'dose', value: program.doseValue, unit: program.doseUnit });
  }
  const isOffOrder = check.asOrdered && !isSetAsOrdered(run, check, reading);
  if (isOffOrder || (rateMlH !== null && program.rateMlH !== rateMlH)) {
    wrong.push({ field: 'rate', value: program.rateMlH });
  }
  if (vtbiMl < (check.vtbiMinMl ?? 0) || vtbiMl > (check.vtbiMaxMl ?? Infinity)) {
    wrong.push({ field: 'vtbi', value: vtbiMl });
  }
  if (syringeSizeMl !== null && reading.syringeSizeMl !== syringeSizeMl && !isTold('syringeSize')) {
    wrong.push({ field: 'syringeSize', value: reading.syringeSizeMl });
  }
  return wrong;
}

/** Until the learner types a VTBI, it is what was left at handover. */
function stagedVtbi({ scenario }: Run, { slot, segment }: SetCheck): number {
  const module = scenario?.initialState.modules.find((each) => each.slot === slot);
  const staged = segment === 'secondary' ? module?.secondary?.programmed : module?.programmed;
  return staged ? roundHalfUp(subtract(staged.vtbiMl, staged.infusedMl), 3) : 0;
}

function attemptsAt(run: Run, check: SetCheck): Attempt[] {
  const attempts: Attempt[] = [];
  let vtbiMl = stagedVtbi(run, check);
  let reading: ChannelReading | null = null;
  for (const event of run.events.filter(({ moduleSlot }) => moduleSlot === check.slot)) {
    const { detail } = event;
    let isChange = detail.code === 'reading';
    if (detail.code === 'reading') {
      reading = detail.reading;
    } else if (detail.code === 'titrated' && detail.segment === check.segment) {
      vtbiMl = detail.typedVtbiMl ?? vtbiMl;
      // Typing the same VTBI again refills it and changes no reading.
      isChange = JSON.stringify(detail.from) === JSON.stringify(detail.program);
    } else if (detail.code === STARTED_BY[check.segment] && 'program' in detail) {
      vtbiMl = detail.program.vtbiMl;
    }
    if (isChange && reading)
      attempts.push({ event, wrong: differences(run, check, reading, vtbiMl) });
  }
  return attempts;
}

function wasOverruled(run: Run, { slot, segment }: SetCheck, dueMs: number): boolean {
  return run.events.filter(hasCode('orderGiven')).some(({ by, pumpMs, detail }) => {
    const { prescription } = detail.order;
    const covers = prescription?.segment === segment && prescription.slots.includes(slot);
    return by === 'instructor' && covers && pumpMs <= dueMs;
  });
}

export function judgeSet(run: Run, check: SetCheck): Judgement {
  const due = deadlineOf(run, check.by);
  const opens = check.from && deadlineOf(run, check.from);
  if (check.from && !opens) return notReached({ code: 'neverCame', moment: check.from });
  if (!due) return notReached({ code: 'neverCame', moment: check.by });

  const made = attemptsAt(run, check).filter(
    (attempt, index, all) =>
      attempt.wrong && (all[index + 1]?.event.seq ?? Infinity) > due.orderSeq,
  );
  const attempts = check.asOrdered ? made.slice(-1) : made;
  const atMs = attempts.find(({ wrong }) => wrong?.length === 0)?.event.pumpMs;
  if (atMs !== undefined && opens && atMs < opens.atMs) {
    return metIf(false, { code: 'early', atMs, opensMs: opens.atMs });
  }
  if (atMs !== undefined && atMs <= due.atMs) return metIf(true, { code: 'done', atMs });
  if (wasOverruled(run, check, due.atMs)) return notReached({ code: 'instructorStepped' });
  if (atMs !== undefined) return metIf(false, { code: 'late', atMs, dueMs: due.atMs });
  if (!due.passed) return notReached({ code: 'endedEarly' });
  const inTime = attempts.filter(({ event }) => event.pumpMs <= due.atMs);
  const wrong = (inTime.at(-1) ?? attempts[0])?.wrong;
  return metIf(false, wrong ? { code: 'differs', wrong } : { code: 'notDone' });
}
